import { getEquivalents, isDrugName, isDrugNamePrefix } from './dictionary';
import { isSingleLetter, isStopWord, splitWords } from './queryWords';
import { isCorrectable, MAX_CORRECTION_COST } from './spelling';
import { findSpellings, MAX_SUGGESTION_COUNT } from './spellingCandidates';

const MAX_UNKNOWN_WORD_COUNT = 3;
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

const isKnownTerm = name => isDrugName(name) || getEquivalents(name).length > 0;

/**
 * A drug is never replaced and never a replacement; nor is a known term replaced.
 * A word that starts a drug name, or is as near to one, may be that drug.
 */
function isSafeCorrection(name, spellings, catalog) {
  const [{ cost: bestCost }] = spellings;
  const isDrug = word => isDrugName(word) || catalog.medicationTerms.has(word);
  return (
    bestCost <= MAX_CORRECTION_COST &&
    !isKnownTerm(name) &&
    !isDrugNamePrefix(name) &&
    !spellings.some(({ word, cost }) => cost === bestCost && isDrug(word))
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
  const commonSpellings = await filterAsync(
    await findSpellings(database, name, context),
    async ({ word, cost }) =>
      cost <= MAX_CORRECTION_COST &&
      !word.startsWith(name) &&
      (await context.countMatches(word)) >= matchCount * COMMON_SPELLING_FACTOR,
  );
  return commonSpellings.slice(0, 1).map(spelling => spelling.word);
}

/**
 * Proposes other queries for one that has no match.
 *
 * @param {object} context
 * @param {import('./findMatches').Scope} context.scope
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
        isSafeCorrection(
          word.name,
          spellingLists[index],
          context.scope.catalog,
        ),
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
