import { revealDoorCodes } from '../../src/redux/doorCodeThunks';
import { selectSyncStatus } from '../../src/redux/slices/syncSlice';
import { mapCollections } from '../../src/storage/collections';

const sortById = records =>
  [...records].sort((first, second) => first.id.localeCompare(second.id));

/** The device's records in the form in which the server sends them. */
async function readDeviceRecords(device) {
  const library = device.select(state => state.library);
  const records = mapCollections(collection =>
    sortById(Object.values(library[collection])),
  );
  records.hospitals = await Promise.all(
    records.hospitals.map(
      async ({ doorCodeLabels, encryptedDoorCodes, ...hospital }) => ({
        ...hospital,
        doorCodes: await device.dispatch(revealDoorCodes(hospital.id)),
      }),
    ),
  );
  return records;
}

async function readStoredRecordIds(device) {
  const keys = await device.services.keyValueStore.getAllKeys();
  return keys
    .filter(key => key.includes(':record:'))
    .map(key => key.split(':').at(-1))
    .sort();
}

/**
 * Asserts that the device's records, stored keys, search index and files are
 * exactly what a full sync would give its member.
 */
export async function expectDeviceToMatchServer(device) {
  const { data } = await device.getDependencies().api.get('/sync');
  const expected = mapCollections(collection => sortById(data[collection]));
  expected.documents = expected.documents.map(
    ({ pageTexts, ...document }) => document,
  );
  const getSortedIds = lists =>
    lists
      .flat()
      .map(({ id }) => id)
      .sort();
  const { fileStore } = device.services;
  const fileHashes = await Promise.all(
    (await fileStore.listFiles()).map(fileStore.hashFile),
  );

  expect(await readDeviceRecords(device)).toEqual(expected);
  expect(await readStoredRecordIds(device)).toEqual(
    getSortedIds(Object.values(expected)),
  );
  expect(await device.readIndexedIds()).toEqual(
    getSortedIds([expected.content, expected.documents, expected.hospitals]),
  );
  expect(fileHashes.sort()).toEqual(
    [...new Set(expected.documents.map(({ sha256 }) => sha256))].sort(),
  );
  expect(device.select(selectSyncStatus)).toMatchObject({
    isReadyOffline: true,
    isOffline: false,
    error: null,
  });
}
