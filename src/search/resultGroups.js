import {
  selectEntryTexts,
  selectRankedEntries,
  TIER_SCORES,
} from './indexReader';
import { buildSnippet, highlightMatches } from './snippets';
import { normalizeText } from './tokenize';

/**
 * @typedef {import('./snippets').Segment} Segment
 *
 * @typedef {object} Result
 * @property {object} record The cached record or the tool.
 * @property {number | null} page
 * @property {Segment[]} title
 * @property {Segment[]} snippet
 *
 * @typedef {{type: string, count: number, results: Result[]}} ResultGroup
 */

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

function buildStoredSnippet({ terms, text }, matchers) {
  const [match] = [
    matchers.matchLiterals,
    matchers.matchPhrases,
    matchers.matchWords,
  ].reduce(
    (matches, matcher) => (matches.length > 0 ? matches : matcher(terms, 1)),
    [],
  );
  return buildSnippet(text, match, matchers.matchWords);
}

/** Returns the first code or tag that matches, since the body may not explain the result. */
function buildKeywordSegments(record, matchers) {
  return [record.body?.referenceCode, ...(record.tags ?? [])]
    .filter(Boolean)
    .map(keyword => highlightMatches(keyword, matchers.matchWords))
    .find(segments => segments.some(segment => segment.isMatch));
}

function buildResult(entry, storedText, { catalog, matchers }) {
  const record = catalog.records.get(entry.recordId).source;
  const title = record.title || record.name || record.fileName;
  const isTitleTyped =
    matchers.matchLiterals(normalizeText(title), 1).length > 0;
  const keywords =
    (!isTitleTyped && buildKeywordSegments(record, matchers)) || [];
  const body = storedText
    ? buildStoredSnippet(storedText, matchers)
    : highlightMatches(entry.text ?? '', matchers.matchWords);
  const separator =
    keywords.length > 0 && body.length > 0
      ? [{ text: ' | ', isMatch: false }]
      : [];
  return {
    record,
    page: entry.page ?? null,
    title: entry.page
      ? [{ text: title, isMatch: false }]
      : highlightMatches(title, matchers.matchWords),
    snippet: [...keywords, ...separator, ...body],
  };
}

/**
 * Ranks the matches of the current mode and builds the rows that are shown.
 *
 * @returns {Promise<ResultGroup[]>}
 */
export async function buildResultGroups(
  database,
  found,
  { catalog, limits, isInMode },
) {
  const { parsedQuery, matchers } = found;
  const matches = found.matches.filter(match => isInMode(match.record));
  const pageMatches = matches.filter(match => match.sha256);
  const pageCount = pageMatches.reduce((sum, match) => sum + match.count, 0);
  const recordMatches = matches.filter(
    match => !match.sha256 && !match.toolEntry,
  );
  const recordEntries = await selectRankedEntries(database, parsedQuery, {
    isPage: false,
    recordIds: recordMatches.map(match => match.recordId),
    matchCount: recordMatches.length,
    limit: recordMatches.length,
  });
  const pageEntries = await selectRankedEntries(database, parsedQuery, {
    isPage: true,
    recordIds: pageMatches.map(match => match.recordId),
    matchCount: pageCount,
    limit: limits.page ?? DEFAULT_PAGE_LIMIT,
  });
  const toolEntries = matches
    .filter(match => match.toolEntry)
    .map(({ recordId, toolEntry }) => ({
      recordId,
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
  const storedTexts = await selectEntryTexts(
    database,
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
