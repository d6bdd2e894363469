import { open } from '@op-engineering/op-sqlite';
import { OFFLINE_DIRECTORY } from './offlineDirectory';

export function createSearchDatabase() {
  let database = null;

  function openDatabase() {
    database ??= open({ name: 'search.sqlite', location: OFFLINE_DIRECTORY });
    return database;
  }

  return {
    async execute(sql, parameters) {
      const { rows } = await openDatabase().execute(sql, parameters);
      return rows;
    },
    async executeBatch(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length > 0) {
        await openDatabase().executeBatch(statements);
      }
    },
    async reset() {
      const previousDatabase = openDatabase();
      database = null;
      previousDatabase.delete();
    },
  };
}
