import { buildMatchExpression, buildSearchExpression } from './matching';
import { LIST_VALUES, PAGE_SET_ID } from './schema';

const FILE_PAGE_SET_ID =
  '(SELECT id FROM page_sets WHERE record_id = ? AND sha256 = ?)';

/** Returns `{id, recordId, sha256}` for each indexed file. */
export async function selectPageSets(database) {
  // One row crosses from SQLite to JavaScript much faster than many.
  const [{ pageSets }] = await database.execute(
    `SELECT json_group_array(json_object('id', id, 'recordId', record_id, 'sha256', sha256))
       AS pageSets FROM page_sets`,
    [],
  );
  return JSON.parse(pageSets);
}

/**
 * Returns the ids of the matching records, and the number of matching pages in
 * `pageSetIds` and in `otherModePageSetIds`.
 */
export async function selectMatches(
  database,
  parsedQuery,
  { pageSetIds, otherModePageSetIds },
) {
  // GROUP BY would sort every match, which costs more than finding them.
  const [row] = await database.execute(
    `SELECT json_group_array((SELECT record_id FROM entries WHERE id = entry_text.rowid))
         FILTER (WHERE ${PAGE_SET_ID} = 0) AS recordIds,
       count(*) FILTER (WHERE ${PAGE_SET_ID} IN ${LIST_VALUES}) AS pageCount,
       count(*) FILTER (WHERE ${PAGE_SET_ID} IN ${LIST_VALUES}) AS otherModePageCount
     FROM entry_text WHERE entry_text MATCH ?`,
    [
      JSON.stringify(pageSetIds),
      JSON.stringify(otherModePageSetIds),
      buildSearchExpression(parsedQuery),
    ],
  );
  return { ...row, recordIds: JSON.parse(row.recordIds) };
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
    `SELECT page, body AS terms FROM entry_text JOIN entries ON id = entry_text.rowid
     WHERE entry_text MATCH ? AND ${PAGE_SET_ID} = ${FILE_PAGE_SET_ID} ORDER BY page`,
    [`body : ${buildMatchExpression(parsedQuery)}`, id, sha256],
  );
}

/** Returns the original text of a page, or null when the index lacks it. */
export async function selectPageText(database, { id, sha256 }, page) {
  const rows = await database.execute(
    `SELECT text FROM entry_text WHERE rowid =
       (SELECT entries.id FROM entries JOIN page_sets USING (record_id)
        WHERE record_id = ? AND page = ? AND sha256 = ?)`,
    [id, page, sha256],
  );
  return rows[0]?.text ?? null;
}
