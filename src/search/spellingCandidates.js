/** Finds the words of the library and the dictionary that a query word may stand for. */
import { DICTIONARY_WORDS, isDrugName } from './dictionary';
import {
  compareCosts,
  getMaxEditCount,
  MAX_CORRECTION_COST,
  rankSpellings,
} from './spelling';
import { selectSimilarWords, selectWordUsage } from './vocabulary';

export const MAX_SUGGESTION_COUNT = 3;
const MAX_CANDIDATE_COUNT = 6;
// A candidate this much further than the best one is not worth offering.
const MAX_COST_SPREAD = 0.5;
// Words that share this many letters, such as ventilate and ventilator, are offered once.
const STEM_LENGTH = 6;

function compileGlobPatterns(globPatterns) {
  const source = globPatterns
    .join('|')
    .replace(/\?/g, '.')
    .replace(/\*/g, '.*');
  return new RegExp(`^(?:${source})$`);
}

/** Ranks the words that match one of `globPatterns`. */
async function rankCandidates(database, name, globPatterns, catalog) {
  const toolWords = catalog.toolEntries.flatMap(entry =>
    entry.titleTerms.split(' '),
  );
  const expression = compileGlobPatterns(globPatterns);
  const otherWords = DICTIONARY_WORDS.concat(toolWords).filter(word =>
    expression.test(word),
  );
  const libraryWords = await selectSimilarWords(
    database,
    name,
    globPatterns,
    getMaxEditCount(name),
  );
  return rankSpellings(name, libraryWords.concat(otherWords));
}

/** Searches the likely part of the vocabulary, and more only when nothing there is near. */
async function findCandidates(database, name, catalog) {
  // The first letter is rarely wrong, and after one edit elsewhere the second
  // or third letter is still second or third.
  const nextLetters = `[${name.slice(1, 3)}]`;
  const candidates = await rankCandidates(
    database,
    name,
    [`${name[0]}${nextLetters}*`, `${name[0]}?${nextLetters}*`],
    catalog,
  );
  return candidates[0]?.cost <= MAX_CORRECTION_COST
    ? candidates
    : rankCandidates(
        database,
        name,
        [`${name[0]}*`, `*${name.slice(-3)}`],
        catalog,
      );
}

/** Returns the spellings of `name` that have matches, the likeliest first. */
export async function findSpellings(database, name, { scope, countMatches }) {
  const { catalog } = scope;
  const candidates = (await findCandidates(database, name, catalog)).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
  // A single candidate needs no order, and its search is reused to show results.
  const usageByWord =
    candidates.length > 1
      ? await selectWordUsage(
          database,
          candidates.map(({ word }) => word),
          [...scope.pageSetIds, ...scope.otherModePageSetIds],
        )
      : new Map();
  candidates.sort(
    (first, second) =>
      compareCosts(first, second) ||
      usageByWord.get(second.word).entryCount -
        usageByWord.get(first.word).entryCount,
  );
  const hasMatches = async word =>
    usageByWord.get(word)?.isInPageSets || (await countMatches(word)) > 0;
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
    if (
      isNear &&
      !isOtherForm &&
      spellings.length < MAX_SUGGESTION_COUNT &&
      (await hasMatches(candidate.word))
    ) {
      spellings.push(candidate);
    }
  }
  return spellings;
}
