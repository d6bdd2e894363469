import { getDictionaryWords, getEquivalents, isDrugName } from './dictionary';
import { selectSimilarWords } from './indexReader';
import { isOptionalWord, splitWords } from './parseQuery';
import { isCorrectable, MAX_CORRECTION_COST, rankSpellings } from './spelling';

const MAX_CANDIDATE_COUNT = 4;
const MAX_SUGGESTION_COUNT = 3;
const MAX_UNKNOWN_WORD_COUNT = 3;
// A candidate this much further than the best one is not worth offering.
const MAX_COST_SPREAD = 0.75;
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

/** Returns the spellings of `name` that have matches, the likeliest first. */
async function findSpellings(database, name, { catalog, countMatches }) {
  const toolWords = catalog.toolEntries.flatMap(entry =>
    entry.titleTerms.split(' '),
  );
  const candidates = [
    ...(await selectSimilarWords(database, name)),
    ...[...getDictionaryWords(), ...toolWords].filter(
      word => word[0] === name[0] || word.endsWith(name.slice(-4)),
    ),
  ];
  const spellings = [];
  for (const spelling of rankSpellings(name, candidates).slice(
    0,
    MAX_CANDIDATE_COUNT,
  )) {
    if (
      spellings.length > 0 &&
      spelling.cost > spellings[0].cost + MAX_COST_SPREAD
    ) {
      break;
    }
    // A longer form of a listed word finds nothing that the word does not.
    if (!spellings.some(({ word }) => spelling.word.startsWith(word))) {
      const matchCount = await countMatches(spelling.word);
      if (matchCount > 0) {
        spellings.push({ ...spelling, matchCount });
      }
    }
  }
  return spellings.sort(
    (first, second) =>
      first.cost - second.cost || second.matchCount - first.matchCount,
  );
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
  const words = splitWords(query).filter(word => !isOptionalWord(word.name));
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
