import { correctQuery, suggestCommonSpellings } from './correctQuery';
import { selectMatchCounts } from './indexReader';
import { createQueryMatchers } from './matching';
import { parseQuery } from './parseQuery';
import { isSingleLetter, listWordPieces } from './queryWords';
import { buildResultGroups } from './resultGroups';
import { selectKnownWords, VOCABULARY_WORD_PATTERN } from './vocabulary';

/**
 * @typedef {object} SearchResponse
 * @property {string} query As typed.
 * @property {string | null} correctedQuery Set when the groups are its results.
 * @property {string[]} suggestions
 * @property {import('./resultGroups').ResultGroup[]} groups
 * @property {number} otherModeCount
 */

const sumCounts = matches =>
  matches.reduce((sum, match) => sum + match.count, 0);

/** One letter starts a word on nearly every page, so it searches titles only. */
function restrictSingleLetter(parsedQuery) {
  const [literal] = parsedQuery.literals;
  return isSingleLetter(literal)
    ? { ...parsedQuery, phrases: [`${literal}*`], isTitleOnly: true }
    : parsedQuery;
}

async function findMatches(database, parsedQuery, catalog) {
  const matchers = createQueryMatchers(parsedQuery);
  const matches = [];
  for (const { recordId, sha256, count } of await selectMatchCounts(
    database,
    parsedQuery,
  )) {
    const record = catalog.records.get(recordId);
    if (record && (!sha256 || sha256 === record.source.sha256)) {
      matches.push({ recordId, sha256, count, record });
    }
  }
  for (const toolEntry of catalog.toolEntries) {
    if (
      matchers.isMatch(`${toolEntry.titleTerms} ${toolEntry.subtitleTerms}`)
    ) {
      const recordId = toolEntry.tool.id;
      matches.push({
        recordId,
        count: 1,
        record: catalog.records.get(recordId),
        toolEntry,
      });
    }
  }
  return { parsedQuery, matchers, matches };
}

/**
 * Calls `search` with the parsed query. Without a match it tries again with
 * abbreviations as prefixes, since `par` may be the start of `paramedic`.
 */
export async function searchWithFallback(database, query, search) {
  const knownWords = await selectKnownWords(database, listWordPieces(query));
  const isKnownPiece = piece =>
    !VOCABULARY_WORD_PATTERN.test(piece) || knownWords.includes(piece);
  const parsedQuery = parseQuery(query, { isKnownPiece });
  if (!parsedQuery) {
    return { matches: [] };
  }
  const found = await search(parsedQuery);
  if (found.matches.length > 0) {
    return found;
  }
  const prefixQuery = parseQuery(query, {
    isKnownPiece,
    isAbbreviationPrefix: true,
  });
  return prefixQuery.phrases[0] === parsedQuery.phrases[0]
    ? found
    : search(prefixQuery);
}

/**
 * @param {object} options
 * @param {import('./catalog').Catalog} options.catalog
 * @param {'medical' | 'operations' | null} [options.mode] Null for both modes.
 * @param {Object<string, number>} [options.limits] Result counts by group type.
 * @returns {Promise<SearchResponse>}
 */
export async function searchLibrary(
  database,
  query,
  { catalog, mode = null, limits = {} },
) {
  // Correction probes the query that it then shows.
  const searchesByText = new Map();
  function findQueryMatches(text) {
    if (!searchesByText.has(text)) {
      const search = parsedQuery =>
        findMatches(database, restrictSingleLetter(parsedQuery), catalog);
      searchesByText.set(text, searchWithFallback(database, text, search));
    }
    return searchesByText.get(text);
  }
  const isInMode = record =>
    !mode || !record.modes || record.modes.includes(mode);

  const context = {
    catalog,
    countMatches: async text =>
      sumCounts((await findQueryMatches(text)).matches),
  };

  let found = await findQueryMatches(query);
  const matchCount = sumCounts(found.matches);
  const correction =
    matchCount === 0
      ? await correctQuery(database, query, context)
      : {
          correctedQuery: null,
          suggestions: await suggestCommonSpellings(
            database,
            query,
            matchCount,
            context,
          ),
        };
  if (correction.correctedQuery) {
    found = await findQueryMatches(correction.correctedQuery);
  }
  return {
    query,
    ...correction,
    groups:
      found.matches.length > 0
        ? await buildResultGroups(database, found, {
            catalog,
            limits,
            isInMode,
          })
        : [],
    otherModeCount: sumCounts(
      found.matches.filter(match => !isInMode(match.record)),
    ),
  };
}
