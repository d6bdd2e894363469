import { selectMatches } from './indexReader';
import { createQueryMatchers } from './matching';
import { isSingleLetter } from './queryWords';

/**
 * What one query matches, before ranking. The lists and `pageCount`
 * describe the current mode.
 *
 * @typedef {object} Matches
 * @property {import('./parseQuery').ParsedQuery} parsedQuery
 * @property {ReturnType<typeof createQueryMatchers>} matchers
 * @property {string[]} recordIds
 * @property {object[]} toolEntries
 * @property {number} pageCount
 * @property {number} otherModeCount
 * @property {number} matchCount The total of both modes.
 */

/** One letter starts a word on nearly every page, so it searches titles only. */
function restrictSingleLetter(parsedQuery) {
  const [literal] = parsedQuery.literals;
  const phrases = [`${literal}*`];
  return isSingleLetter(literal)
    ? { ...parsedQuery, phrases, conjunctions: [[phrases]], isTitleOnly: true }
    : parsedQuery;
}

/**
 * What a search may show: the records and page sets that the catalog holds.
 *
 * @typedef {ReturnType<typeof buildScope>} Scope
 */
export function buildScope(catalog, mode, pageSets) {
  const isInMode = ({ modes }) => !mode || !modes || modes.includes(mode);
  const pageSetIds = [];
  const otherModePageSetIds = [];
  for (const { id, recordId, sha256 } of pageSets) {
    const record = catalog.records.get(recordId);
    if (record?.source.sha256 === sha256) {
      (isInMode(record) ? pageSetIds : otherModePageSetIds).push(id);
    }
  }
  return { catalog, isInMode, pageSetIds, otherModePageSetIds };
}

/** @returns {Promise<Matches>} */
export async function findMatches(database, unrestrictedQuery, scope) {
  const { catalog, isInMode } = scope;
  const parsedQuery = restrictSingleLetter(unrestrictedQuery);
  const matchers = createQueryMatchers(parsedQuery);
  const { recordIds, pageCount, otherModePageCount } = await selectMatches(
    database,
    parsedQuery,
    scope,
  );
  const cachedIds = recordIds.filter(id => catalog.records.has(id));
  const toolEntries = catalog.toolEntries.filter(entry =>
    matchers.isMatch(`${entry.titleTerms} ${entry.subtitleTerms}`),
  );
  const isIdInMode = id => isInMode(catalog.records.get(id));
  const modeIds = cachedIds.filter(isIdInMode);
  const modeToolEntries = toolEntries.filter(({ tool }) => isIdInMode(tool.id));
  const matchCount =
    cachedIds.length + toolEntries.length + pageCount + otherModePageCount;
  return {
    parsedQuery,
    matchers,
    recordIds: modeIds,
    toolEntries: modeToolEntries,
    pageCount,
    otherModeCount:
      matchCount - modeIds.length - modeToolEntries.length - pageCount,
    matchCount,
  };
}
