const SNAPSHOT_KEY = 'database';
// A first sync writes hundreds of batches, and each copy is of the whole database.
const MAX_IMMEDIATE_SAVE_PAGE_COUNT = 500;
const DEFERRED_SAVE_DELAY_MS = 5000;
const READ_STATEMENT = /^\s*(SELECT|WITH)\b/i;

function deserializeDatabase({ capi, wasm }, database, bytes) {
  const resultCode = capi.sqlite3_deserialize(
    database.pointer,
    'main',
    wasm.allocFromTypedArray(bytes),
    BigInt(bytes.length),
    BigInt(bytes.length),
    capi.SQLITE_DESERIALIZE_FREEONCLOSE | // eslint-disable-line no-bitwise
      capi.SQLITE_DESERIALIZE_RESIZEABLE,
  );
  database.checkRc(resultCode);
}

function executeStatement(database, sql, parameters = []) {
  return database.exec({
    sql,
    bind: parameters.length > 0 ? parameters : undefined,
    rowMode: 'object',
    returnValue: 'resultRows',
  });
}

/**
 * SQLite in memory, copied to `storage` after each write or, when it is large,
 * once writes pause. SQLite's own browser persistence needs response headers
 * that Metro does not send.
 */
export function createBrowserSearchDatabase(sqlite, storage) {
  let pendingDatabase = null;
  let saveTimeout;

  async function loadDatabase() {
    const [bytes] = await storage.getMany([SNAPSHOT_KEY]);
    const database = new sqlite.oo1.DB();
    if (bytes) {
      deserializeDatabase(sqlite, database, bytes);
    }
    return database;
  }

  function openDatabase() {
    pendingDatabase ??= loadDatabase();
    return pendingDatabase;
  }

  function writeSnapshot(database) {
    const bytes = sqlite.capi.sqlite3_js_db_export(database.pointer);
    return storage.setMany([[SNAPSHOT_KEY, bytes]]);
  }

  async function saveDatabase(database) {
    clearTimeout(saveTimeout);
    const pageCount = database.selectValue('PRAGMA page_count');
    if (pageCount === 0) {
      // The export throws for a database that has no page yet.
      await storage.clear();
    } else if (pageCount <= MAX_IMMEDIATE_SAVE_PAGE_COUNT) {
      await writeSnapshot(database);
    } else {
      saveTimeout = setTimeout(writeSnapshot, DEFERRED_SAVE_DELAY_MS, database);
    }
  }

  return {
    async execute(sql, parameters) {
      const database = await openDatabase();
      const rows = executeStatement(database, sql, parameters);
      if (!READ_STATEMENT.test(sql)) {
        await saveDatabase(database);
      }
      return rows;
    },
    async executeBatch(statements) {
      const database = await openDatabase();
      database.transaction(() => {
        for (const [sql, parameters] of statements) {
          executeStatement(database, sql, parameters);
        }
      });
      await saveDatabase(database);
    },
    async reset() {
      const previousDatabase = openDatabase();
      pendingDatabase = previousDatabase.then(async database => {
        clearTimeout(saveTimeout);
        database.close();
        await storage.clear();
        return loadDatabase();
      });
      await pendingDatabase;
    },
  };
}
