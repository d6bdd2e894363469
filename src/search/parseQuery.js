import { completePhrase } from './dictionary';
import {
  getEquivalentPatterns,
  getMinPrefixLength,
  getSingular,
  getSplits,
  getTypedPatterns,
  isSingleLetter,
  isStopWord,
  splitWords,
} from './queryWords';

/**
 * A pattern is a run of adjacent terms, joined by spaces. A term that ends in
 * `*` is a prefix: `sodium* bicarb*`.
 *
 * @typedef {object} ParsedQuery
 * @property {string[]} literals The whole query as typed, in whole words.
 * @property {string[]} phrases The whole query, with prefixes and equivalents.
 * @property {string[][][]} conjunctions Every way to match, `phrases` included.
 *   Each is a list of required concepts, and a concept is a list of alternative patterns.
 * @property {boolean} hasSeveralWords
 */

const MAX_PHRASE_COUNT = 16;
const MAX_NAME_WORD_COUNT = 6;
const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve'.split(
    ' ',
  );

const removeDuplicates = values => [...new Set(values)];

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

/** A letter counts only beside its neighbor, or `vitamin k` would find vitamin B by `kg`. */
function bindSingleLetter(concept, index, concepts) {
  if (concepts.length === 1 || !isSingleLetter(concept.name)) {
    return concept;
  }
  const [letter] = concept.patterns;
  const patterns = [
    ...(concepts[index - 1]?.patterns ?? []).map(
      pattern => `${pattern} ${letter}`,
    ),
    ...(concepts[index + 1]?.patterns ?? []).map(
      pattern => `${letter} ${pattern}`,
    ),
  ];
  return { ...concept, patterns };
}

function getRequiredConcepts(concepts) {
  const required = concepts
    .map(bindSingleLetter)
    .filter(concept => !concept.isOptional);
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
      /^[a-z]+$/.test(names[index] + name) && !isStopWord(name)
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

/** `twelve lead` also finds `12 lead`. Only as a phrase, since most pages have numerals. */
function getNumeralPhrases(names) {
  const terms = names.map(name =>
    NUMBER_WORDS.includes(name) ? NUMBER_WORDS.indexOf(name) : name,
  );
  return terms.some(Number.isInteger) ? [terms.join(' ')] : [];
}

/**
 * @param {string} query
 * @param {object} options
 * @param {(subword: string) => boolean} options.isKnownSubword False for a subword
 *   of a split word that cannot match. Each pattern left out saves index reads.
 * @param {boolean} [options.isAbbreviationPrefix] Treats an abbreviation as
 *   the start of a word too, as `par` is of `paramedic`.
 * @returns {ParsedQuery | null} Null when `query` has no letter or digit.
 */
export function parseQuery(
  query,
  { isKnownSubword, isAbbreviationPrefix = false },
) {
  const names = splitWords(query).map(word => word.name);
  if (names.length === 0) {
    return null;
  }
  const words = names.map((name, index) => ({
    name,
    // A final "a" is a name, as in "class a", or the start of a word.
    isOptional: isStopWord(name) || (name === 'a' && index < names.length - 1),
    patterns: removeDuplicates([
      ...getTypedPatterns(
        name,
        getMinPrefixLength(names, index),
        isAbbreviationPrefix,
      ),
      ...getEquivalentPatterns(name),
    ]),
    splits: getSplits(name)
      .filter(subwords => subwords.every(isKnownSubword))
      .map(subwords => subwords.join(' ')),
  }));
  const literal = names.join(' ');
  const literals = removeDuplicates([
    literal,
    getSingular(literal),
    `${literal}s`,
  ]);
  if (words.length === 1) {
    const [phrases] = getRequiredConcepts(words);
    return {
      literals,
      phrases,
      conjunctions: [[phrases]],
      hasSeveralWords: false,
    };
  }
  const concepts = mergeKnownPhrases(words);
  const readings = concepts.length < words.length ? [words, concepts] : [words];
  const respelledPhrases = [
    ...getJoinedPhrases(names),
    ...getNumeralPhrases(names),
  ];
  return {
    literals,
    phrases: removeDuplicates([
      ...combinePatterns(concepts.map(concept => concept.patterns)),
      ...respelledPhrases,
    ]),
    conjunctions: [
      ...readings.map(getRequiredConcepts),
      ...respelledPhrases.map(phrase => [[phrase]]),
    ],
    hasSeveralWords: true,
  };
}
