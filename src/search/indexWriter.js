import {
  buildEntryUpsert,
  buildPageSetReplacement,
  buildRecordDeletion,
} from './indexStatements';
import { generatePageEntries } from './pageEntries';
import {
  buildContentEntry,
  buildDocumentEntry,
  buildHospitalEntry,
} from './recordEntries';

// Indexing returns to the event loop after this much text, about three pages.
const BATCH_CHARACTER_COUNT = 8000;
const MERGE_PAGE_COUNT = 100;
const ENTRY_OVERHEAD_CHARACTER_COUNT = 200;

function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

function getPageSetFingerprint({ sha256, pageTexts }) {
  const characterCount = pageTexts.reduce((sum, text) => sum + text.length, 0);
  return `${sha256}:${pageTexts.length}:${characterCount}`;
}

async function selectChangedPageSets(database, documents) {
  if (documents.length === 0) {
    return [];
  }
  const rows = await database.execute(
    'SELECT record_id, fingerprint FROM page_sets',
    [],
  );
  const fingerprints = new Map(
    rows.map(row => [row.record_id, row.fingerprint]),
  );
  return documents.filter(
    document =>
      fingerprints.get(document.id) !== getPageSetFingerprint(document),
  );
}

async function selectAbsentIds(database, records) {
  const currentIds = new Set(records.map(record => record.id));
  const rows = await database.execute(
    'SELECT DISTINCT record_id FROM entries',
    [],
  );
  return rows.map(row => row.record_id).filter(id => !currentIds.has(id));
}

/**
 * Merges the FTS5 segments that many short transactions leave, since a query
 * reads every segment. A negative page count starts a full merge, and a step
 * that changes fewer than two rows found no work.
 */
async function mergeSegments(database) {
  const getChangeCount = async () =>
    (await database.execute('SELECT total_changes() AS count', []))[0].count;
  for (let pageCount = -MERGE_PAGE_COUNT; ; pageCount = MERGE_PAGE_COUNT) {
    const previousCount = await getChangeCount();
    await database.executeBatch([
      [
        `INSERT INTO entry_text (entry_text, rank) VALUES ('merge', ${pageCount})`,
        [],
      ],
    ]);
    if ((await getChangeCount()) - previousCount < 2) {
      return;
    }
    await yieldToEventLoop();
  }
}

/**
 * Writes one sync response in short transactions. Every step is idempotent and
 * the cursor is written last, so the next sync repairs an interrupted write.
 */
export async function writeChanges(database, changes) {
  const { content = [], hospitals = [], deletedIds = [] } = changes;
  const documents = (changes.documents ?? []).filter(
    document => !document.mediaType?.startsWith('image/'),
  );
  const records = [...content, ...hospitals, ...documents];
  // Null `pageTexts` means that the indexed pages are unchanged.
  const changedDocuments = await selectChangedPageSets(
    database,
    documents.filter(document => document.pageTexts),
  );
  const totalCount = changedDocuments.reduce(
    (sum, document) => sum + document.pageTexts.length,
    records.length,
  );
  const knownTerms = new Set();
  let statements = [];
  let characterCount = 0;
  let completedCount = 0;

  async function commitBatch() {
    await database.executeBatch(statements);
    statements = [];
    characterCount = 0;
    changes.onProgress?.({ completedCount, totalCount });
  }

  async function addEntry(entry) {
    statements.push(...buildEntryUpsert(entry, knownTerms));
    characterCount += entry.text.length + ENTRY_OVERHEAD_CHARACTER_COUNT;
    completedCount += 1;
    if (characterCount >= BATCH_CHARACTER_COUNT) {
      await commitBatch();
      await yieldToEventLoop();
    }
  }

  for (const item of content) {
    await addEntry(buildContentEntry(item));
  }
  for (const hospital of hospitals) {
    await addEntry(buildHospitalEntry(hospital));
  }
  for (const document of documents) {
    await addEntry(buildDocumentEntry(document));
  }
  for (const document of changedDocuments) {
    statements.push(...buildPageSetReplacement(document));
    for (const entry of generatePageEntries(document)) {
      await addEntry(entry);
    }
    statements.push([
      'UPDATE page_sets SET fingerprint = ? WHERE record_id = ?',
      [getPageSetFingerprint(document), document.id],
    ]);
  }
  if (changedDocuments.length > 0) {
    await commitBatch();
    await mergeSegments(database);
  }
  const removedIds = changes.isFullSync
    ? await selectAbsentIds(database, records)
    : deletedIds;
  statements.push(...buildRecordDeletion(removedIds), [
    // Only a full sync may create the cursor: a delta written into an index
    // that was lost meanwhile must not make that index look complete.
    changes.isFullSync
      ? "INSERT OR REPLACE INTO settings (value, name) VALUES (?, 'cursor')"
      : "UPDATE settings SET value = ? WHERE name = 'cursor'",
    [changes.cursor],
  ]);
  await commitBatch();
}
