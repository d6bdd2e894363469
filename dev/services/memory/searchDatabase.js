import { Database } from 'node-sqlite3-wasm';

/**
 * SQLite with FTS5 for Jest and benchmarks. Each call takes one statement.
 *
 * @returns {{
 *   execute: (sql: string, parameters?: unknown[]) => Promise<object[]>,
 *   executeBatch: (statements: [string, unknown[]?][]) => Promise<void>,
 *   reset: () => Promise<void>,
 * }}
 */
export function createMemorySearchDatabase() {
  let database = null;

  function openDatabase() {
    database ??= new Database();
    return database;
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
      database?.close();
      database = null;
    },
  };
}
