import { findInDocument, getHitContext } from './findInDocument';
import { writeChanges } from './indexWriter';
import { ensureSchema, isCorruptionError } from './schema';
import { createSearchCache } from './searchCache';
import { searchLibrary } from './searchLibrary';

/**
 * The full-text index, which is also the only store of PDF page texts.
 *
 * @param {object} searchDatabase `services.searchDatabase`
 */
export function createSearchIndex(searchDatabase) {
  let generation = 0;
  let schemaPromise = null;
  let resetPromise = Promise.resolve();
  let cache = createSearchCache();

  /** A search in progress keeps the old cache, so it cannot fill the new one. */
  function clearCache() {
    cache = createSearchCache();
  }

  /** Deletes the index. An operation in progress rejects and writes nothing more. */
  function reset() {
    generation += 1;
    clearCache();
    schemaPromise = null;
    const deletion = resetPromise.then(() => searchDatabase.reset());
    resetPromise = deletion.catch(() => {});
    return deletion;
  }

  async function runOperation(operation) {
    const startGeneration = generation;
    const guardMethod =
      methodName =>
      (...parameters) => {
        if (generation !== startGeneration) {
          throw new Error('The search index was reset during the operation');
        }
        return searchDatabase[methodName](...parameters);
      };
    const database = {
      execute: guardMethod('execute'),
      executeBatch: statements =>
        guardMethod('executeBatch')(statements).finally(clearCache),
      reset: guardMethod('reset'),
    };
    try {
      schemaPromise ??= resetPromise.then(() => ensureSchema(database));
      await schemaPromise;
      return await operation(database);
    } catch (error) {
      if (generation === startGeneration) {
        schemaPromise = null;
        if (isCorruptionError(error)) {
          await reset();
        }
      }
      throw error;
    }
  }

  /**
   * Returns the cursor of the last complete `applyChanges`, or null when the
   * index is empty, lost or unreadable and needs a full sync. Never rejects.
   *
   * @returns {Promise<string | null>}
   */
  async function getCursor() {
    try {
      const rows = await runOperation(database =>
        database.execute(
          "SELECT value FROM settings WHERE name = 'cursor'",
          [],
        ),
      );
      return rows[0]?.value ?? null;
    } catch {
      return null;
    }
  }

  /**
   * Applies one sync response, yielding to the event loop as it goes. A full
   * sync also removes the records that it does not list.
   *
   * @param {object} changes
   * @param {object[]} [changes.content]
   * @param {object[]} [changes.documents] With `pageTexts`.
   * @param {object[]} [changes.hospitals] As the server sends them.
   * @param {string[]} [changes.deletedIds]
   * @param {boolean} changes.isFullSync
   * @param {string} changes.cursor
   * @param {(progress: {completedCount: number, totalCount: number}) => void} [changes.onProgress]
   */
  function applyChanges(changes) {
    return runOperation(database => writeChanges(database, changes));
  }

  const bindQuery =
    query =>
    (...parameters) =>
      runOperation(database => query(database, ...parameters));

  return {
    applyChanges,
    getCursor,
    reset,
    search: bindQuery((database, query, options) =>
      searchLibrary(database, cache, query, options),
    ),
    findInDocument: bindQuery(findInDocument),
    getHitContext: bindQuery(getHitContext),
  };
}
