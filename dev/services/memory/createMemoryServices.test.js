import { createMemoryServices } from './createMemoryServices';

test('stores no value of a batch that holds one over 2 MB', async () => {
  const { keyValueStore } = createMemoryServices().services;

  const write = keyValueStore.setMany({
    small: 'a',
    large: 'é'.repeat(1024 * 1024 + 1),
  });

  await expect(write).rejects.toThrow('"large" has 2097154 bytes');
  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test('rolls back a batch when one statement fails', async () => {
  const { searchDatabase } = createMemoryServices().services;
  await searchDatabase.execute('CREATE VIRTUAL TABLE pages USING fts5(text)');

  const write = searchDatabase.executeBatch([
    ['INSERT INTO pages VALUES (?)', ['airway']],
    ['INSERT INTO missing_table VALUES (1)'],
  ]);

  await expect(write).rejects.toThrow('missing_table');
  expect(await searchDatabase.execute('SELECT * FROM pages')).toEqual([]);
});

test('hashes a moved file with SHA-256', async () => {
  const { services, controls } = createMemoryServices();
  await controls.writeFile('partial', new TextEncoder().encode('abc'));

  await services.fileStore.moveFile('partial', 'complete');

  expect(await services.fileStore.hashFile('complete')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('rejects only the scripted number of calls', async () => {
  const { services, controls } = createMemoryServices();

  controls.failCalls('secureStore.getSecret');

  await expect(services.secureStore.getSecret('key')).rejects.toThrow();
  await expect(services.secureStore.getSecret('key')).resolves.toBeNull();
});
