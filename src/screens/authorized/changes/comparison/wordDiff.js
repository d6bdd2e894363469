import { diffArrays } from 'diff';

// Bounds the quadratic search. A larger rewrite shows as removed, then added.
const MAX_EDIT_LENGTH = 600;

// Only whitespace separates words. diffWords also splits at punctuation, and
// would show 0.5 changed to 0.25 as "0." followed by "5" and "25".
const splitWords = text => text.match(/\S+\s*/g) ?? [];

const isSameWord = (first, second) => first.trim() === second.trim();

function getKind({ added, removed }) {
  if (added) {
    return 'added';
  }
  return removed ? 'removed' : 'unchanged';
}

/** @returns {{kind: 'added' | 'removed' | 'unchanged', text: string}[]} */
export function diffText(previousText, nextText) {
  const previousWords = splitWords(previousText);
  const nextWords = splitWords(nextText);
  const parts = diffArrays(previousWords, nextWords, {
    comparator: isSameWord,
    maxEditLength: MAX_EDIT_LENGTH,
  }) ?? [
    { removed: true, value: previousWords },
    { added: true, value: nextWords },
  ];
  return parts
    .filter(part => part.value.length > 0)
    .map(part => ({ kind: getKind(part), text: part.value.join('') }));
}
