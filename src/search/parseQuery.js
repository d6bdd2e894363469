import {
  completePhrase,
  getEquivalents,
  isAbbreviation,
  isDrugName,
} from './dictionary';
import { tokenize } from './tokenize';

/**
 * A pattern is a run of adjacent terms, joined by spaces. A term that ends in
 * `*` is a prefix: `sodium* bicarb*`.
 *
 * @typedef {object} ParsedQuery
 * @property {string[]} literals The whole query as typed, in whole words.
 * @property {string[]} phrases The whole query, with prefixes and equivalents.
 * @property {string[][][]} conjunctions Ways to match scattered words. Each is
 *   a list of required concepts, and a concept is a list of alternative patterns.
 */

export const MAX_QUERY_LENGTH = 100;
const MAX_TERM_COUNT = 12;
const MAX_PHRASE_COUNT = 16;
const MAX_NAME_WORD_COUNT = 6;
const MIN_EQUIVALENT_PREFIX_LENGTH = 5;
const STOP_WORDS = new Set(
  'an and at by do for from how in is of on or the to what when with'.split(
    ' ',
  ),
);
const UNITS = new Set('g j kg l lb mcg meq mg ml mm'.split(' '));

const isNumber = term => /^\d/.test(term);
const isShort = term => term.length <= 2 || isNumber(term);
const removeDuplicates = values => [...new Set(values)];

/** Groups terms into words. `SpO2`, `M-12`, `1:10,000` and `5 mg` are one word each. */
export function splitWords(query) {
  const text = query.slice(0, MAX_QUERY_LENGTH);
  const words = [];
  tokenize(text, MAX_TERM_COUNT).forEach((token, index, tokens) => {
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
  });
  return words;
}

export function isOptionalWord(name) {
  return STOP_WORDS.has(name) || (name.length === 1 && !isNumber(name));
}

function getSingular(name) {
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

function getTypedPatterns(name, isLastWord, isAbbreviationPrefix) {
  const lastTerm = name.slice(name.lastIndexOf(' ') + 1);
  // A number is never a prefix: D5 must not find D50, nor 5 mg find 50 mg.
  const isPrefix =
    !isNumber(lastTerm) &&
    !UNITS.has(lastTerm) &&
    lastTerm.length >= (isLastWord ? 2 : 3) &&
    (isAbbreviationPrefix || !isAbbreviation(name));
  const singular = getSingular(name);
  return [
    isPrefix ? `${name}*` : name,
    ...(singular === name ? [] : [singular]),
    ...getStemPatterns(singular),
    ...(/[^aeiou]y$/.test(name) ? [name.replace(/y$/, 'ies')] : []),
    ...(/^[a-z]+ [a-z]+$/.test(name) ? [name.replace(' ', '')] : []),
  ];
}

function getEquivalentPatterns(name) {
  return removeDuplicates([name, getSingular(name)])
    .flatMap(getEquivalents)
    .map(equivalent =>
      /[a-z]*$/.exec(equivalent)[0].length >= MIN_EQUIVALENT_PREFIX_LENGTH
        ? `${equivalent}*`
        : equivalent,
    );
}

/** `nonrebreather` also finds `non-rebreather`, and a word that extraction split. */
function getSplits(name) {
  if (!/^[a-z]{4,20}$/.test(name) || isAbbreviation(name)) {
    return [];
  }
  return Array.from({ length: name.length - 2 }, (_, index) => [
    name.slice(0, index + 1),
    name.slice(index + 1),
  ]);
}

/** Returns the pieces that the words of `query` can be split into. */
export function listWordPieces(query) {
  return splitWords(query).flatMap(word => getSplits(word.name).flat());
}

function findKnownPhrase(names, startIndex) {
  const maxEndIndex = Math.min(names.length, startIndex + MAX_NAME_WORD_COUNT);
  for (let endIndex = maxEndIndex; endIndex > startIndex + 1; endIndex -= 1) {
    const text = names.slice(startIndex, endIndex).join(' ');
    const isUnfinished =
      endIndex === names.length && names[endIndex - 1].length >= 3;
    const equivalents = [
      text,
      text.replace(/ /g, ''),
      isUnfinished && completePhrase(text),
    ]
      .filter(Boolean)
      .flatMap(getEquivalentPatterns);
    if (equivalents.length > 0) {
      return { endIndex, equivalents };
    }
  }
  return null;
}

function combinePatterns(concepts) {
  return concepts.reduce((phrases, patterns) =>
    phrases
      .flatMap(phrase => patterns.map(pattern => `${phrase} ${pattern}`))
      .slice(0, MAX_PHRASE_COUNT),
  );
}

/** Merges each run of words that the dictionary knows into one concept. */
function mergeKnownPhrases(words) {
  const names = words.map(word => word.name);
  const concepts = [];
  for (let index = 0; index < words.length;) {
    const phrase = findKnownPhrase(names, index);
    if (phrase) {
      const typed = words
        .slice(index, phrase.endIndex)
        .map(word => word.patterns[0]);
      concepts.push({
        patterns: removeDuplicates([typed.join(' '), ...phrase.equivalents]),
        splits: [],
      });
    } else {
      concepts.push(words[index]);
    }
    index = phrase?.endIndex ?? index + 1;
  }
  return concepts;
}

function getRequiredConcepts(concepts) {
  const required = concepts.filter(concept => !concept.isOptional);
  return (required.length > 0 ? required : concepts).map(concept => [
    ...concept.patterns,
    ...concept.splits,
  ]);
}

/** `beta blocker` also finds `betablocker`. */
function getJoinedPhrases(names) {
  return names
    .slice(1)
    .flatMap((name, index) =>
      /^[a-z]+$/.test(names[index] + name) && !isOptionalWord(name)
        ? [
            [
              ...names.slice(0, index),
              names[index] + name,
              ...names.slice(index + 2),
            ].join(' '),
          ]
        : [],
    );
}

/**
 * @param {string} query
 * @param {object} options
 * @param {(piece: string) => boolean} options.isKnownPiece False for a piece
 *   of a split word that cannot match. Each pattern left out saves index reads.
 * @param {boolean} [options.isAbbreviationPrefix] Treats an abbreviation as
 *   the start of a word too, as `par` is of `paramedic`.
 * @returns {ParsedQuery | null} Null when `query` has no letter or digit.
 */
export function parseQuery(
  query,
  { isKnownPiece, isAbbreviationPrefix = false },
) {
  const names = splitWords(query).map(word => word.name);
  if (names.length === 0) {
    return null;
  }
  const words = names.map((name, index) => ({
    name,
    isOptional: isOptionalWord(name),
    patterns: removeDuplicates([
      ...getTypedPatterns(
        name,
        index === names.length - 1,
        isAbbreviationPrefix,
      ),
      ...getEquivalentPatterns(name),
    ]),
    splits: getSplits(name)
      .filter(pieces => pieces.every(isKnownPiece))
      .map(pieces => pieces.join(' ')),
  }));
  const literal = names.join(' ');
  const literals = removeDuplicates([
    literal,
    getSingular(literal),
    `${literal}s`,
  ]);
  if (words.length === 1) {
    return {
      literals,
      phrases: getRequiredConcepts(words)[0],
      conjunctions: [],
    };
  }
  const concepts = mergeKnownPhrases(words);
  const readings = [words];
  if (concepts.length > 1 && concepts.length < words.length) {
    readings.push(concepts);
  }
  return {
    literals,
    phrases: removeDuplicates([
      ...combinePatterns(concepts.map(concept => concept.patterns)),
      ...getJoinedPhrases(names),
    ]),
    conjunctions: readings.map(getRequiredConcepts),
  };
}
