import { correctQuery, suggestCommonSpellings } from './correctQuery';
import { buildScope, findMatches } from './findMatches';
import { searchWithFallback } from './queryFallback';
import { buildResultGroups } from './resultGroups';
import { getLastSearch, loadPageSets } from './searchCache';

/**
 * @typedef {object} SearchResponse
 * @property {string} query As typed.
 * @property {string | null} correctedQuery Set when the groups are its results.
 * @property {string[]} suggestions
 * @property {import('./resultGroups').ResultGroup[]} groups
 * @property {number} otherModeCount
 */

/**
 * @param {import('./searchCache').SearchCache} cache
 * @param {object} options
 * @param {import('./catalog').Catalog} options.catalog
 * @param {'medical' | 'operations' | null} [options.mode] Null for both modes.
 * @param {Object<string, number>} [options.limits] Result counts by group type.
 * @returns {Promise<SearchResponse>}
 */
export async function searchLibrary(database, cache, query, options) {
  const { catalog, mode = null, limits = {} } = options;
  const lastSearch = getLastSearch(cache, options);
  const scope = buildScope(catalog, mode, await loadPageSets(database, cache));
  // Correction probes the query that it then shows.
  const searchesByText = new Map(
    lastSearch ? [[lastSearch.query, lastSearch.matches]] : [],
  );
  function findQueryMatches(text) {
    if (!searchesByText.has(text)) {
      const search = parsedQuery => findMatches(database, parsedQuery, scope);
      searchesByText.set(text, searchWithFallback(database, text, search));
    }
    return searchesByText.get(text);
  }
  const context = {
    scope,
    countMatches: async text => (await findQueryMatches(text)).matchCount,
  };

  const { matchCount } = await findQueryMatches(query);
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
  const shownQuery = correction.correctedQuery ?? query;
  const matches = await findQueryMatches(shownQuery);
  let groups = [];
  if (matches.matchCount > 0) {
    groups =
      shownQuery === lastSearch?.query
        ? lastSearch.groups
        : await buildResultGroups(database, matches, { cache, scope, limits });
    cache.lastSearch = { options, query: shownQuery, matches, groups };
  }
  return {
    query,
    ...correction,
    groups,
    otherModeCount: matches.otherModeCount ?? 0,
  };
}
