import { rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';

/**
 * SQLite with FTS5 for Jest and benchmarks. Each call takes one statement. The
 * database is in memory unless `filePath` is given.
 *
 * @returns {{
 *   execute: (sql: string, parameters?: unknown[]) => Promise<object[]>,
 *   executeBatch: (statements: [string, unknown[]?][]) => Promise<void>,
 *   reset: () => Promise<void>,
 *   close: () => void,
 * }}
 */
export function createMemorySearchDatabase({ filePath } = {}) {
  let database = null;

  function openDatabase() {
    database ??= new Database(filePath);
    return database;
  }

  function close() {
    database?.close();
    database = null;
  }

  return {
    async execute(sql, parameters = []) {
      return openDatabase().all(sql, parameters);
    },
    async executeBatch(statements) {
      const connection = openDatabase();
      connection.exec('BEGIN');
      try {
        for (const [sql, parameters = []] of statements) {
          connection.run(sql, parameters);
        }
        connection.exec('COMMIT');
      } finally {
        if (connection.inTransaction) {
          connection.exec('ROLLBACK');
        }
      }
    },
    async reset() {
      close();
      if (filePath) {
        rmSync(filePath, { force: true });
      }
    },
    close,
  };
}
