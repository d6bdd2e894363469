/** Increment when the tables or the normalization change; the index is then rebuilt. */
const FORMAT_VERSION = 1;

// The id of a page entry is `pageSetId << 32 | isListing << 16 | page`, and that
// of a record entry is below 1 << 32. So a query can filter and count thousands
// of matches by rowid, without reading a row for each.
export const PAGE_SET_SHIFT = 32;
export const LISTING_FLAG = 0x10000;
export const FIRST_PAGE_ENTRY_ID = 2 ** PAGE_SET_SHIFT;
export const PAGE_SET_ID = `(entry_text.rowid >> ${PAGE_SET_SHIFT})`;

/** The values of a parameter that is a JSON array. */
export const LIST_VALUES = '(SELECT value FROM json_each(?))';

// An entry is one record (`page` is null) or one PDF page. `entry_text` shares
// its rowid, and holds normalized terms beside the original `text`. The ascii
// tokenizer only has to split those terms at spaces.
const SCHEMA_STATEMENTS = [
  `CREATE TABLE entries (
    id INTEGER PRIMARY KEY,
    record_id TEXT NOT NULL,
    page INTEGER
  )`,
  'CREATE INDEX entries_by_record ON entries (record_id, page)',
  `CREATE VIRTUAL TABLE entry_text USING fts5(
    title, keywords, body, text UNINDEXED,
    tokenize = "ascii tokenchars '.'", prefix = '1 2 3 4'
  )`,
  'CREATE TABLE vocabulary (term TEXT PRIMARY KEY) WITHOUT ROWID',
  // The pages of one file. `fingerprint` is null until all are written. An id is
  // never reused, because a search in progress may still hold it.
  `CREATE TABLE page_sets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    record_id TEXT NOT NULL UNIQUE,
    sha256 TEXT,
    fingerprint TEXT
  )`,
  'CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT)',
  `PRAGMA user_version = ${FORMAT_VERSION}`,
];

export function isCorruptionError(error) {
  return /malformed|corrupt|not a database|no such table/i.test(
    String(error?.message),
  );
}

/** Creates the tables, replacing a database of another format version. */
export async function ensureSchema(database) {
  const [{ user_version: version }] = await database.execute(
    'SELECT user_version FROM pragma_user_version',
    [],
  );
  if (version === FORMAT_VERSION) {
    return;
  }
  if (version !== 0) {
    await database.reset();
  }
  await database.executeBatch(SCHEMA_STATEMENTS.map(sql => [sql, []]));
}
