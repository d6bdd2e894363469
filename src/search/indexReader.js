import { buildAnyExpression, buildMatchExpression } from './matching';

/** Entries sort by the sum of these, then by BM25. */
export const TIER_SCORES = { title: 8, phrase: 2, literal: 1, listing: -16 };

const MAX_SCORED_PAGE_COUNT = 300;

const MATCHING_ENTRIES =
  'entry_text JOIN entries ON entries.id = entry_text.rowid WHERE entry_text MATCH ?';
const IS_MATCHED_BY =
  '(entries.id IN (SELECT rowid FROM entry_text WHERE entry_text MATCH ?))';
const LIST_VALUES = '(SELECT value FROM json_each(?))';

function getSearchExpression(parsedQuery) {
  const expression = buildMatchExpression(parsedQuery);
  return parsedQuery.isTitleOnly ? `title : ${expression}` : expression;
}

/** Returns `{recordId, sha256, count}` for each record, and for each file's pages. */
export function selectMatchCounts(database, parsedQuery) {
  return database.execute(
    `SELECT record_id AS recordId, sha256, count(*) AS count
     FROM ${MATCHING_ENTRIES} GROUP BY record_id, sha256`,
    [getSearchExpression(parsedQuery)],
  );
}

function selectEntriesByTier(
  database,
  expression,
  tiers,
  { isPage, recordIds, limit },
) {
  const tierSum = tiers
    .map(([tierScore]) => `${tierScore} * ${IS_MATCHED_BY} + `)
    .join('');
  // A single letter has no tiers, and says too little to be worth scoring.
  const score =
    tiers.length > 0 ? `bm25(entry_text, 12, ${isPage ? 2 : 6}, 1), ` : '';
  return database.execute(
    `SELECT entries.id AS entryId, record_id AS recordId, page,
       ${tierSum}${TIER_SCORES.listing} * is_listing AS tier
     FROM ${MATCHING_ENTRIES}
       AND page IS ${isPage ? 'NOT NULL' : 'NULL'} AND +record_id IN ${LIST_VALUES}
     ORDER BY tier DESC, ${score}page LIMIT ?`,
    [
      ...tiers.map(([, tierExpression]) => tierExpression),
      expression,
      JSON.stringify(recordIds),
      limit,
    ],
  );
}

/**
 * Returns `{entryId, recordId, page, tier}` for the best matches.
 *
 * @param {object} filter
 * @param {boolean} filter.isPage Selects PDF pages instead of records.
 * @param {string[]} filter.recordIds
 * @param {number} filter.matchCount How many entries of these records match.
 * @param {number} filter.limit
 */
export async function selectRankedEntries(database, parsedQuery, filter) {
  const expression = getSearchExpression(parsedQuery);
  if (filter.matchCount === 0) {
    return [];
  }
  if (parsedQuery.isTitleOnly) {
    return selectEntriesByTier(database, expression, [], filter);
  }
  // A record's tags and code count as its title. A page's subheadings do not.
  const titleExpression = `${filter.isPage ? 'title' : '{title keywords}'} : ${expression}`;
  const lowerTiers = [
    [TIER_SCORES.literal, buildAnyExpression(parsedQuery.literals)],
    ...(parsedQuery.conjunctions.length > 0
      ? [[TIER_SCORES.phrase, buildAnyExpression(parsedQuery.phrases)]]
      : []),
  ];
  // Scoring is the main cost. Titles outrank everything, so when they fill the
  // list the other pages need no score.
  if (filter.isPage && filter.matchCount > MAX_SCORED_PAGE_COUNT) {
    const entries = await selectEntriesByTier(
      database,
      titleExpression,
      lowerTiers,
      filter,
    );
    if (entries[filter.limit - 1]?.tier >= 0) {
      return entries;
    }
  }
  return selectEntriesByTier(
    database,
    expression,
    [[TIER_SCORES.title, titleExpression], ...lowerTiers],
    filter,
  );
}

/** Returns a map from entry id to `{terms, text}`: its normalized and original text. */
export async function selectEntryTexts(database, entryIds) {
  const rows = await database.execute(
    `SELECT rowid AS entryId, body AS terms, text FROM entry_text WHERE rowid IN ${LIST_VALUES}`,
    [JSON.stringify(entryIds)],
  );
  return new Map(rows.map(row => [row.entryId, row]));
}

/** Returns `{page, terms}` for the matching pages of one file, in page order. */
export function selectMatchingPages(database, parsedQuery, { id, sha256 }) {
  return database.execute(
    `SELECT page, body AS terms FROM ${MATCHING_ENTRIES}
       AND +record_id = ? AND sha256 = ? ORDER BY page`,
    [`body : ${buildMatchExpression(parsedQuery)}`, id, sha256],
  );
}

/** Returns the original text of a page, or null when the index lacks it. */
export async function selectPageText(database, { id, sha256 }, page) {
  const rows = await database.execute(
    `SELECT text FROM entry_text WHERE rowid =
       (SELECT id FROM entries WHERE record_id = ? AND page = ? AND sha256 = ?)`,
    [id, page, sha256],
  );
  return rows[0]?.text ?? null;
}
