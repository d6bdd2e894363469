import { selectRankedEntries, TIER_SCORES } from './ranking';
import { buildResult } from './resultRow';
import { loadEntryTexts } from './searchCache';

/** @typedef {{type: string, count: number, results: import('./resultRow').Result[]}} ResultGroup */

const GROUP_ORDER = [
  'protocol',
  'medication',
  'procedure',
  'sop',
  'checklist',
  'equipment',
  'tool',
  'hospital',
  'document',
];
const DEFAULT_RECORD_LIMIT = 3;
const DEFAULT_PAGE_LIMIT = 5;

const isTitleMatch = entry => entry.tier >= TIER_SCORES.title;

/** A chip holds no copy of the drug's name, so the index cannot find these. */
function getLinkingEntries(entries, catalog, isInMode) {
  const listedIds = new Set(entries.map(entry => entry.recordId));
  const linkingEntries = [];
  for (const { recordId } of entries.filter(isTitleMatch)) {
    for (const item of catalog.itemsByMedicationId.get(recordId) ?? []) {
      if (!listedIds.has(item.id) && isInMode(catalog.records.get(item.id))) {
        listedIds.add(item.id);
        const text = `Uses ${catalog.records.get(recordId).source.title}`;
        linkingEntries.push({ recordId: item.id, tier: 0, text });
      }
    }
  }
  return linkingEntries;
}

/** Groups with a title match come first, and otherwise keep their usual order. */
function groupRecordEntries(entries, catalog, limits) {
  const entriesByType = new Map(GROUP_ORDER.map(type => [type, []]));
  for (const entry of entries) {
    entriesByType.get(catalog.records.get(entry.recordId).type)?.push(entry);
  }
  const groups = [...entriesByType]
    .filter(([, groupEntries]) => groupEntries.length > 0)
    .map(([type, groupEntries]) => ({
      type,
      count: groupEntries.length,
      entries: groupEntries.slice(0, limits[type] ?? DEFAULT_RECORD_LIMIT),
    }));
  return [
    ...groups.filter(group => isTitleMatch(group.entries[0])),
    ...groups.filter(group => !isTitleMatch(group.entries[0])),
  ];
}

/**
 * Ranks the matches of the current mode and builds the rows that are shown.
 *
 * @param {import('./findMatches').Matches} matches
 * @returns {Promise<ResultGroup[]>}
 */
export async function buildResultGroups(
  database,
  matches,
  { cache, scope, limits },
) {
  const { parsedQuery, matchers, recordIds, pageCount } = matches;
  const { catalog, isInMode, pageSetIds } = scope;
  const recordEntries = await selectRankedEntries(database, parsedQuery, {
    isPage: false,
    ids: recordIds,
    matchCount: recordIds.length,
    limit: recordIds.length,
  });
  const pageEntries = await selectRankedEntries(database, parsedQuery, {
    isPage: true,
    ids: pageSetIds,
    matchCount: pageCount,
    limit: limits.page ?? DEFAULT_PAGE_LIMIT,
  });
  const toolEntries = matches.toolEntries
    .map(toolEntry => ({
      recordId: toolEntry.tool.id,
      tier: matchers.isMatch(toolEntry.titleTerms) ? TIER_SCORES.title : 0,
      text: toolEntry.tool.subtitle,
    }))
    .sort((first, second) => second.tier - first.tier);
  const linkingEntries = parsedQuery.isTitleOnly
    ? []
    : getLinkingEntries(recordEntries, catalog, isInMode);

  const groups = groupRecordEntries(
    [...recordEntries, ...toolEntries, ...linkingEntries],
    catalog,
    limits,
  );
  if (pageEntries.length > 0) {
    groups.push({ type: 'page', count: pageCount, entries: pageEntries });
  }
  const storedTexts = await loadEntryTexts(
    database,
    cache,
    groups.flatMap(group =>
      group.entries.flatMap(entry => entry.entryId ?? []),
    ),
  );
  return groups.map(({ type, count, entries }) => ({
    type,
    count,
    results: entries.map(entry =>
      buildResult(entry, storedTexts.get(entry.entryId), { catalog, matchers }),
    ),
  }));
}
