import { DICTIONARY_WORDS, getEquivalents, isDrugName } from './dictionary';
import { isSingleLetter, isStopWord, splitWords } from './queryWords';
import {
  compareCosts,
  getMaxEditCount,
  isCorrectable,
  MAX_CORRECTION_COST,
  rankSpellings,
} from './spelling';
import { selectSimilarWords, selectWordFrequencies } from './vocabulary';

const MAX_CANDIDATE_COUNT = 6;
const MAX_SUGGESTION_COUNT = 3;
const MAX_UNKNOWN_WORD_COUNT = 3;
// A candidate this much further than the best one is not worth offering.
const MAX_COST_SPREAD = 0.5;
// Words that share this many letters, such as ventilate and ventilator, are offered once.
const STEM_LENGTH = 6;
const MAX_RARE_MATCH_COUNT = 2;
const MIN_RARE_WORD_LENGTH = 7;
const COMMON_SPELLING_FACTOR = 3;
const NO_CORRECTION = { correctedQuery: null, suggestions: [] };

async function filterAsync(values, predicate) {
  const results = await Promise.all(values.map(predicate));
  return values.filter((_, index) => results[index]);
}

function replaceWords(query, words, replacements) {
  return words.reduceRight(
    (text, word, index) =>
      text.slice(0, word.start) + replacements[index] + text.slice(word.end),
    query,
  );
}

/** Ranks the words that start with `prefix` and end with `suffix`. */
async function rankCandidates(
  database,
  name,
  { prefix = '', suffix = '' },
  catalog,
) {
  const toolWords = catalog.toolEntries.flatMap(entry =>
    entry.titleTerms.split(' '),
  );
  const otherWords = DICTIONARY_WORDS.concat(toolWords).filter(
    word => word.startsWith(prefix) && word.endsWith(suffix),
  );
  const libraryWords = await selectSimilarWords(
    database,
    name,
    `${prefix}*${suffix}`,
    getMaxEditCount(name),
  );
  return rankSpellings(name, [...libraryWords, ...otherWords]);
}

/** Returns the spellings of `name` that have matches, the likeliest first. */
async function findSpellings(database, name, { catalog, countMatches }) {
  // The first letter is rarely wrong, and it narrows the vocabulary the most.
  let candidates = await rankCandidates(
    database,
    name,
    { prefix: name[0] },
    catalog,
  );
  if (!(candidates[0]?.cost <= MAX_CORRECTION_COST)) {
    const suffix = name.slice(-3);
    candidates.push(
      ...(await rankCandidates(database, name, { suffix }, catalog)),
    );
    candidates.sort(compareCosts);
  }
  candidates = candidates.slice(0, MAX_CANDIDATE_COUNT);
  if (candidates.length > 1) {
    const frequencies = await selectWordFrequencies(
      database,
      candidates.map(({ word }) => word),
    );
    candidates.sort(
      (first, second) =>
        compareCosts(first, second) ||
        frequencies.get(second.word) - frequencies.get(first.word),
    );
  }
  const spellings = [];
  for (const candidate of candidates) {
    const isNear =
      spellings.length === 0 ||
      candidate.cost <= spellings[0].cost + MAX_COST_SPREAD;
    const stemLength = isDrugName(candidate.word)
      ? Infinity
      : Math.min(name.length, STEM_LENGTH);
    const isOtherForm = spellings.some(({ word }) =>
      candidate.word.startsWith(word.slice(0, stemLength)),
    );
    const matchCount =
      isNear && !isOtherForm && spellings.length < MAX_SUGGESTION_COUNT
        ? await countMatches(candidate.word)
        : 0;
    if (matchCount > 0) {
      spellings.push({ ...candidate, matchCount });
    }
  }
  return spellings;
}

const isKnownTerm = name => isDrugName(name) || getEquivalents(name).length > 0;

/** A drug is never replaced and never a replacement; nor is a known term replaced. */
function isSafeCorrection(name, [spelling], catalog) {
  return (
    spelling.cost <= MAX_CORRECTION_COST &&
    !isKnownTerm(name) &&
    !isDrugName(spelling.word) &&
    !catalog.medicationTerms.has(spelling.word)
  );
}

function getShorterQueries(query, words) {
  return words.length < 2
    ? []
    : words
        .map(word =>
          replaceWords(query, [word], ['']).replace(/\s+/g, ' ').trim(),
        )
        .reverse();
}

/**
 * Returns far more common spellings of a one-word query with few matches,
 * because a manual can contain the same typo as the query.
 */
export async function suggestCommonSpellings(
  database,
  query,
  matchCount,
  context,
) {
  const [{ name }, ...otherWords] = splitWords(query);
  if (
    matchCount > MAX_RARE_MATCH_COUNT ||
    otherWords.length > 0 ||
    name.length < MIN_RARE_WORD_LENGTH ||
    !isCorrectable(name) ||
    isKnownTerm(name)
  ) {
    return [];
  }
  return (await findSpellings(database, name, context))
    .filter(
      spelling =>
        spelling.cost <= MAX_CORRECTION_COST &&
        spelling.matchCount >= matchCount * COMMON_SPELLING_FACTOR &&
        !spelling.word.startsWith(name),
    )
    .slice(0, 1)
    .map(spelling => spelling.word);
}

/**
 * Proposes other queries for one that has no match.
 *
 * @param {object} context
 * @param {import('./catalog').Catalog} context.catalog
 * @param {(query: string) => Promise<number>} context.countMatches
 * @returns {Promise<{correctedQuery: string | null, suggestions: string[]}>}
 *   `correctedQuery` may be shown at once; a suggestion needs a tap.
 */
export async function correctQuery(database, query, context) {
  const hasMatches = async text => (await context.countMatches(text)) > 0;
  const words = splitWords(query).filter(word => !isStopWord(word.name));
  // One letter is usually the start of the next word, so the results stay, with a notice.
  if (words.length > 1 && isSingleLetter(words[words.length - 1].name)) {
    const [shorterQuery] = getShorterQueries(query, words);
    if (await hasMatches(shorterQuery)) {
      return { correctedQuery: shorterQuery, suggestions: [] };
    }
  }
  const unknownWords =
    words.length === 1
      ? words
      : await filterAsync(words, async word => !(await hasMatches(word.name)));
  if (unknownWords.length > MAX_UNKNOWN_WORD_COUNT) {
    return NO_CORRECTION;
  }
  const spellingLists = await Promise.all(
    unknownWords.map(({ name }) =>
      isCorrectable(name) ? findSpellings(database, name, context) : [],
    ),
  );
  if (unknownWords.length > 0 && spellingLists.every(list => list.length > 0)) {
    const queries = Array.from({ length: MAX_SUGGESTION_COUNT }, (_, rank) =>
      replaceWords(
        query,
        unknownWords,
        spellingLists.map(list => (list[rank] ?? list[0]).word),
      ).trim(),
    );
    const distinctQueries = [...new Set(queries)];
    const suggestions =
      words.length === 1
        ? distinctQueries
        : await filterAsync(distinctQueries, hasMatches);
    const isSafe =
      suggestions[0] === queries[0] &&
      unknownWords.every((word, index) =>
        isSafeCorrection(word.name, spellingLists[index], context.catalog),
      );
    if (isSafe) {
      return {
        correctedQuery: suggestions[0],
        suggestions: suggestions.slice(1),
      };
    }
    if (suggestions.length > 0) {
      return { correctedQuery: null, suggestions };
    }
  }
  const shorterQueries = await filterAsync(
    getShorterQueries(query, words),
    hasMatches,
  );
  return {
    correctedQuery: null,
    suggestions: shorterQueries.slice(0, MAX_SUGGESTION_COUNT),
  };
}
