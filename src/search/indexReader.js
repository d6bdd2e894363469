import { buildAnyExpression, buildMatchExpression } from './matching';

/** Entries sort by the sum of these, then by BM25. */
export const TIER_SCORES = { title: 8, phrase: 2, literal: 1, listing: -16 };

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

/**
 * Returns `{entryId, recordId, page, tier}` for the best matches.
 *
 * @param {object} filter
 * @param {boolean} filter.isPage Selects PDF pages instead of records.
 * @param {string[]} filter.recordIds
 * @param {number} filter.limit
 */
export async function selectRankedEntries(
  database,
  parsedQuery,
  { isPage, recordIds, limit },
) {
  if (recordIds.length === 0) {
    return [];
  }
  // A record's tags and code count as its title. A page's subheadings do not.
  const titleColumns = isPage ? 'title' : '{title keywords}';
  const tiers = parsedQuery.isTitleOnly
    ? []
    : [
        [
          TIER_SCORES.title,
          `${titleColumns} : ${buildMatchExpression(parsedQuery)}`,
        ],
        [TIER_SCORES.literal, buildAnyExpression(parsedQuery.literals)],
        ...(parsedQuery.conjunctions.length > 0
          ? [[TIER_SCORES.phrase, buildAnyExpression(parsedQuery.phrases)]]
          : []),
      ];
  const tierSum = tiers
    .map(([score]) => `${score} * ${IS_MATCHED_BY} + `)
    .join('');
  return database.execute(
    `SELECT entries.id AS entryId, record_id AS recordId, page,
       ${tierSum}${TIER_SCORES.listing} * is_listing AS tier
     FROM ${MATCHING_ENTRIES}
       AND page IS ${isPage ? 'NOT NULL' : 'NULL'} AND +record_id IN ${LIST_VALUES}
     ORDER BY tier DESC, bm25(entry_text, 12, ${isPage ? 2 : 6}, 1), page LIMIT ?`,
    [
      ...tiers.map(([, expression]) => expression),
      getSearchExpression(parsedQuery),
      JSON.stringify(recordIds),
      limit,
    ],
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

/**
 * Returns the words that share the first letter or the ending of `word`. The
 * vocabulary keeps the words of deleted records, so check each for matches.
 */
export async function selectSimilarWords(database, word) {
  const [{ words }] = await database.execute(
    `SELECT group_concat(term, ' ') AS words FROM vocabulary
     WHERE length(term) >= ? AND (substr(term, 1, 1) = ? OR substr(term, -4) = ?)`,
    [word.length - 2, word[0], word.slice(-4)],
  );
  return words ? words.split(' ') : [];
}
