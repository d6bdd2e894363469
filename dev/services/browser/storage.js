import {
  clear,
  createStore,
  delMany,
  getMany,
  keys,
  setMany,
} from 'idb-keyval';

/** An IndexedDB database with the interface of createMemoryStorage. */
export function createBrowserStorage(name) {
  const store = createStore(`jumpbag-${name}`, 'values');
  return {
    getMany: requestedKeys => getMany(requestedKeys, store),
    setMany: entries => setMany(entries, store),
    removeMany: removedKeys => delMany(removedKeys, store),
    getKeys: () => keys(store),
    clear: () => clear(store),
  };
}
