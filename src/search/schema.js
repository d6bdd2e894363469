/** Increment when the tables or the normalization change; the index is then rebuilt. */
const FORMAT_VERSION = 6;

// An entry is one record (`page` is null) or one PDF page. `entry_text` shares
// its rowid, and holds normalized terms beside the original `text`. The ascii
// tokenizer only has to split those terms at spaces.
const SCHEMA_STATEMENTS = [
  `CREATE TABLE entries (
    id INTEGER PRIMARY KEY,
    record_id TEXT NOT NULL,
    sha256 TEXT,
    page INTEGER,
    is_listing INTEGER NOT NULL
  )`,
  'CREATE INDEX entries_by_record ON entries (record_id, page)',
  `CREATE VIRTUAL TABLE entry_text USING fts5(
    title, keywords, body, text UNINDEXED,
    tokenize = "ascii tokenchars '.'", prefix = '1 2 3'
  )`,
  'CREATE TABLE vocabulary (term TEXT PRIMARY KEY) WITHOUT ROWID',
  'CREATE TABLE page_sets (record_id TEXT PRIMARY KEY, fingerprint TEXT NOT NULL)',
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
