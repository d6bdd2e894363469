import { distance } from 'fastest-levenshtein';

const MIN_WORD_LENGTH = 4;
const MIN_PHONETIC_LENGTH = 6;
const MIN_OMISSION_LENGTH = 6;
const PREFIX_COST = 0.4;
const FIRST_LETTER_COST = 0.4;
const PHONETIC_COST = 0.9;

/** One edit, or a spelling with the same phonetic key, costs less than this. */
export const MAX_CORRECTION_COST = 1.5;

/** Returns a key that phonetic and British spellings share with the right one. */
function getPhoneticKey(word) {
  return word
    .replace(/^p(?=[nst])/, '')
    .replace(/ph/g, 'f')
    .replace(/^x|z|c(?=[eiy])/g, 's')
    .replace(/ch|ck|c|q/g, 'k')
    .replace(/([rt])h/g, '$1')
    .replace(/[aeiouy]+/g, 'a')
    .replace(/(.)\1/g, '$1')
    .replace(/a$/, '');
}

/** The edit distance, counting a first pair of swapped letters as one edit. */
function countEdits(word, candidate) {
  const editCount = distance(word, candidate);
  if (editCount < 2 || editCount > 4) {
    return editCount;
  }
  let index = 0;
  while (word[index] === candidate[index]) {
    index += 1;
  }
  const isSwap =
    word[index] === candidate[index + 1] &&
    word[index + 1] === candidate[index];
  return isSwap
    ? 1 + distance(word.slice(index + 2), candidate.slice(index + 2))
    : editCount;
}

/** The edits from an unfinished `word` to the start of `candidate`. */
function countPrefixEdits(word, candidate) {
  const editCount = countEdits(word, candidate.slice(0, word.length));
  // An omitted letter shifts the rest, which looks like two edits at equal lengths.
  return editCount === 2 && word.length >= MIN_OMISSION_LENGTH
    ? Math.min(editCount, countEdits(word, candidate.slice(0, word.length + 1)))
    : editCount;
}

export function getMaxEditCount(word) {
  if (word.length <= 5) {
    return 1;
  }
  return word.length <= 8 ? 2 : 3;
}

export const compareCosts = (first, second) => first.cost - second.cost;

function getCost(word, phoneticKey, candidate) {
  const extraLength = candidate.length - word.length;
  const editCount = extraLength > 3 ? Infinity : countEdits(word, candidate);
  const costs = [editCount];
  if (
    word.length >= MIN_PHONETIC_LENGTH &&
    editCount <= Math.min(4, word.length / 2) &&
    getPhoneticKey(candidate) === phoneticKey
  ) {
    costs.push(PHONETIC_COST + editCount / 8);
  }
  if (extraLength > 0 && editCount > 1) {
    const prefixEditCount = countPrefixEdits(word, candidate);
    if (prefixEditCount <= (word.length > 7 ? 2 : 1)) {
      costs.push(prefixEditCount + PREFIX_COST);
    }
  }
  const isSameStart = word[0] === candidate[0] || word[0] === candidate[1];
  return Math.min(...costs) + (isSameStart ? 0 : FIRST_LETTER_COST);
}

export function isCorrectable(word) {
  return word.length >= MIN_WORD_LENGTH && /^[a-z]+$/.test(word);
}

/**
 * Returns the `candidates` that `word` may be a misspelling of, nearest first.
 *
 * @returns {{word: string, cost: number}[]}
 */
export function rankSpellings(word, candidates) {
  const phoneticKey = getPhoneticKey(word);
  const maxCost = getMaxEditCount(word) + 0.5;
  const spellings = [];
  for (const candidate of new Set(candidates)) {
    const cost =
      candidate === word ? Infinity : getCost(word, phoneticKey, candidate);
    if (cost <= maxCost) {
      spellings.push({ word: candidate, cost });
    }
  }
  return spellings.sort(
    (first, second) =>
      compareCosts(first, second) || first.word.length - second.word.length,
  );
}
