import { selectEntryTexts, selectPageSets } from './indexReader';

/**
 * What the previous search read and showed.
 * Successive keystrokes mostly list the same
 * pages, and those of a misspelled word are corrected to the same query.
 *
 * @typedef {object} SearchCache
 * @property {Map<number, {terms: string, text: string}>} textsByEntryId
 * @property {object | null} lastSearch
 * @property {object[] | null} pageSets
 */

/** @returns {SearchCache} Valid until the next write to the index. */
export function createSearchCache() {
  return { textsByEntryId: new Map(), lastSearch: null, pageSets: null };
}

export async function loadPageSets(database, cache) {
  cache.pageSets ??= await selectPageSets(database);
  return cache.pageSets;
}

/** Returns `{query, matches, groups}` of the previous search, if it had the same `options`. */
export function getLastSearch({ lastSearch }, options) {
  const hasSameOptions = ['catalog', 'mode', 'limits'].every(
    name => lastSearch?.options[name] === options[name],
  );
  return hasSameOptions ? lastSearch : null;
}

/** Returns the texts of `entryIds`, reading only those that `cache` lacks, and keeps only these. */
export async function loadEntryTexts(database, cache, entryIds) {
  const cachedTexts = cache.textsByEntryId;
  const missingIds = entryIds.filter(id => !cachedTexts.has(id));
  const storedTexts =
    missingIds.length > 0 ? await selectEntryTexts(database, missingIds) : null;
  cache.textsByEntryId = new Map(
    entryIds.map(id => [id, cachedTexts.get(id) ?? storedTexts.get(id)]),
  );
  return cache.textsByEntryId;
}
