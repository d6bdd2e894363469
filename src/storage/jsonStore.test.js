import { createKeyValueStore } from '../../dev/services/keyValueStore';
import { createMemoryStorage } from '../../dev/services/memory/storage';
import { readValues, removeKeysWhere, writeValues } from './jsonStore';

const LARGE_TEXT = '→'.repeat(1_200_000);

let keyValueStore;

beforeEach(() => {
  keyValueStore = createKeyValueStore(createMemoryStorage());
});

test('stores a value that exceeds the 2 MB limit of one key', async () => {
  await writeValues(keyValueStore, { item: LARGE_TEXT });

  const [value] = await readValues(keyValueStore, ['item']);

  expect(value === LARGE_TEXT).toBe(true);
});

test('never splits a surrogate pair between chunks', async () => {
  await writeValues(keyValueStore, { item: '🚑'.repeat(300_000) });

  const chunks = await keyValueStore.getMany(['item#0', 'item#1']);

  expect(Object.values(chunks).map(chunk => chunk.isWellFormed())).toEqual([
    true,
    true,
  ]);
});

test('reads a value with a missing chunk as null', async () => {
  await writeValues(keyValueStore, { item: LARGE_TEXT });
  await keyValueStore.removeMany(['item#1']);

  expect(await readValues(keyValueStore, ['item'])).toEqual([null]);
});

test('reads corrupt and absent values as null, and the rest intact', async () => {
  await keyValueStore.setMany({ corrupt: '{"ti', intact: '{"version":2}' });

  const values = await readValues(keyValueStore, [
    'corrupt',
    'absent',
    'intact',
  ]);

  expect(values).toEqual([null, null, { version: 2 }]);
});

test('removes the chunks of a value that became small', async () => {
  await writeValues(keyValueStore, { item: LARGE_TEXT });
  await writeValues(keyValueStore, { item: 'small' });

  await removeKeysWhere(keyValueStore, () => false);

  expect(await keyValueStore.getAllKeys()).toEqual(['item']);
});

test('keeps the chunks of a value in use', async () => {
  await writeValues(keyValueStore, { item: LARGE_TEXT });

  await removeKeysWhere(keyValueStore, () => false);

  expect(await keyValueStore.getAllKeys()).toHaveLength(4);
});
