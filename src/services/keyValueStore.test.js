import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createKeyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

/** AsyncStorage on Android 11: 999 keys per call, and 2 MB of UTF-8 per value. */
function installStorage() {
  const rows = new Map();
  const disk = { remainingWriteCount: Infinity };
  const bindKeys = keys => {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return keys;
  };
  createAsyncStorage.mockReturnValue({
    getMany: async keys =>
      Object.fromEntries(
        bindKeys(keys).map(key => [key, rows.get(key)?.toString() ?? null]),
      ),
    async setMany(values) {
      const entries = bindKeys(Object.keys(values)).map(key => [
        key,
        Buffer.from(values[key]),
      ]);
      if (entries.some(([, bytes]) => bytes.length > 2 * 1024 * 1024)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      if (disk.remainingWriteCount-- <= 0) {
        throw new Error('database or disk is full');
      }
      entries.forEach(([key, bytes]) => rows.set(key, bytes));
    },
    removeMany: async keys => bindKeys(keys).forEach(key => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
    clear: async () => rows.clear(),
  });
  return disk;
}

const buildBatch = value =>
  Object.fromEntries(
    Array.from({ length: 2500 }, (_, index) => [`item/${index}`, value]),
  );

const KEYS = Object.keys(buildBatch(''));

test('stores a batch with more keys than SQLite can bind', async () => {
  installStorage();
  const store = createKeyValueStore();
  const batch = buildBatch('₂🚑'.repeat(150));

  await store.setMany(batch);

  expect(await store.getMany(await store.getAllKeys())).toEqual(batch);
});

test('removes more keys than SQLite can bind', async () => {
  installStorage();
  const store = createKeyValueStore();
  await store.setMany(buildBatch('old'));

  await store.removeMany(KEYS);

  expect(await store.getAllKeys()).toEqual([]);
});

test('changes nothing when the first write of a large batch fails', async () => {
  const disk = installStorage();
  const store = createKeyValueStore();
  await store.setMany(buildBatch('old'));
  disk.remainingWriteCount = 0;

  await expect(store.setMany(buildBatch('new'))).rejects.toThrow('full');

  expect(await store.getMany(KEYS)).toEqual(buildBatch('old'));
});

test.each([1, 2, 3])(
  'reads the whole batch at a relaunch when the disk filled after %i writes',
  async writeCount => {
    installStorage().remainingWriteCount = writeCount;
    await createKeyValueStore().setMany(buildBatch('new'));

    const store = createKeyValueStore();

    expect(await store.getMany(await store.getAllKeys())).toEqual(
      buildBatch('new'),
    );
  },
);

test('does not restore a removed key from an interrupted batch', async () => {
  const disk = installStorage();
  disk.remainingWriteCount = 1;
  await createKeyValueStore().setMany(buildBatch('new'));
  disk.remainingWriteCount = Infinity;

  await createKeyValueStore().removeMany(['item/0']);

  expect(await createKeyValueStore().getMany(['item/0', 'item/1'])).toEqual({
    'item/0': null,
    'item/1': 'new',
  });
});

test('keeps a write that follows a large batch', async () => {
  installStorage();
  const store = createKeyValueStore();

  await Promise.all([
    store.setMany(buildBatch('batch')),
    store.setMany({ 'item/2499': 'later' }),
  ]);

  expect(await store.getMany(['item/2499'])).toEqual({ 'item/2499': 'later' });
});
