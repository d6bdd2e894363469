/** The words of a query, and the patterns that each one matches. See parseQuery.js. */
import { getEquivalents, isAbbreviation, isDrugName } from './dictionary';
import { tokenize } from './tokenize';

export const MAX_QUERY_LENGTH = 100;
const MAX_TERM_COUNT = 12;
const MIN_EQUIVALENT_PREFIX_LENGTH = 5;
const STOP_WORDS = new Set(
  'an and at by do does for from how in is much of on or should the to what when with'.split(
    ' ',
  ),
);
const UNITS = new Set('g j kg l lb mcg meq mg ml mm'.split(' '));

const isNumber = term => /^\d/.test(term);
const isShort = term => term.length <= 2 || isNumber(term);

/** Groups terms into words. `SpO2`, `M-12`, `1:10,000` and `5 mg` are one word each. */
export function splitWords(query) {
  const text = query.slice(0, MAX_QUERY_LENGTH);
  const words = [];
  tokenize(text, { lastIndex: MAX_TERM_COUNT - 1 }).forEach(
    (token, index, tokens) => {
      const previous = tokens[index - 1];
      const isContinuation =
        previous &&
        ((isNumber(previous.term) && UNITS.has(token.term)) ||
          (!/\s/.test(text.slice(previous.end, token.start)) &&
            (isShort(previous.term) || isShort(token.term))));
      if (isContinuation) {
        const word = words[words.length - 1];
        word.name += ` ${token.term}`;
        word.end = token.end;
      } else {
        words.push({ name: token.term, start: token.start, end: token.end });
      }
    },
  );
  return words;
}

export const isStopWord = name => STOP_WORDS.has(name);
export const isSingleLetter = name => /^[a-z]$/.test(name ?? '');

export function getSingular(name) {
  if (name.length < 4 || isAbbreviation(name) || /(ss|us|is|\ss)$/.test(name)) {
    return name;
  }
  return name
    .replace(/ies$/, 'y')
    .replace(/(ss|x|ch|sh)es$/, '$1')
    .replace(/([^s])s$/, '$1');
}

/** `suctioning` also finds `suction`, and `ventilate` finds `ventilation`. */
function getStemPatterns(name) {
  const stem = name.replace(
    /(iz)ation$|(at|ct)ion$|(at|iz)e$|ing$|ed$/,
    '$1$2$3',
  );
  return stem !== name && /^[a-z]{5,}$/.test(stem) && !isDrugName(name)
    ? [`${stem}*`]
    : [];
}

/** `hypoglycemic` also finds `hypoglycemia`, and the reverse. */
function getConditionForms(name) {
  const [, stem, lastLetter] = /^([a-z]{5,}i)([ac])$/.exec(name) ?? [];
  return stem && !isDrugName(name)
    ? [stem + (lastLetter === 'a' ? 'c' : 'a')]
    : [];
}

/** The last word may be unfinished, even at one letter when words precede it. */
export function getMinPrefixLength(names, index) {
  if (index < names.length - 1) {
    return 3;
  }
  return index > 0 && isSingleLetter(names[index]) ? 1 : 2;
}

export function getTypedPatterns(name, minPrefixLength, isAbbreviationPrefix) {
  const lastTerm = name.slice(name.lastIndexOf(' ') + 1);
  // A number is never a prefix: D5 must not find D50, nor 5 mg find 50 mg.
  const isPrefix =
    !isNumber(lastTerm) &&
    (isSingleLetter(name) || !UNITS.has(lastTerm)) &&
    lastTerm.length >= minPrefixLength &&
    (isAbbreviationPrefix || !isAbbreviation(name));
  const singular = getSingular(name);
  return [
    isPrefix ? `${name}*` : name,
    ...(singular === name ? [] : [singular]),
    ...getStemPatterns(singular),
    ...getConditionForms(name),
    ...(/[^aeiou]y$/.test(name) ? [name.replace(/y$/, 'ies')] : []),
    ...(/^[a-z]+ [a-z]+$/.test(name) ? [name.replace(' ', '')] : []),
  ];
}

export function getEquivalentPatterns(name) {
  return [name, getSingular(name)]
    .flatMap(getEquivalents)
    .map(equivalent =>
      /[a-z]*$/.exec(equivalent)[0].length >= MIN_EQUIVALENT_PREFIX_LENGTH
        ? `${equivalent}*`
        : equivalent,
    );
}

/** `nonrebreather` also finds `non-rebreather`, and a word that extraction split. */
export function getSplits(name) {
  if (!/^[a-z]{4,20}$/.test(name) || isAbbreviation(name)) {
    return [];
  }
  return Array.from({ length: name.length - 2 }, (_, index) => [
    name.slice(0, index + 1),
    name.slice(index + 1),
  ]);
}

/** Returns the subwords that the words of `query` can be split into. */
export function listSubwords(query) {
  return splitWords(query).flatMap(word => getSplits(word.name).flat());
}
