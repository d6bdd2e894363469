import { COLLECTIONS, isValidRecord, mapCollections } from './collections';
import { readValues, removeKeysWhere, writeValues } from './jsonStore';
import { getCheckpointKey, getIdListKey, getRecordKeyPrefix } from './keys';
import { getSessionValuesByKey } from './storedSession';

/**
 * @typedef {object} Checkpoint
 * @property {string | null} cursor The server's `syncedAt`; null forces a full sync.
 * @property {number | null} lastSyncedAt Device time, for display only.
 * @property {string | null} doorCodeKeyId The key that encrypted the door codes.
 */

export const EMPTY_LIBRARY = {
  records: mapCollections(() => ({})),
  checkpoint: { cursor: null, lastSyncedAt: null, doorCodeKeyId: null },
};

async function listIdsFromKeys(keyValueStore, keyPrefix) {
  const keys = await keyValueStore.getAllKeys();
  return keys
    .filter(key => key.startsWith(keyPrefix))
    .map(key => key.slice(keyPrefix.length));
}

async function readCollection(keyValueStore, organizationId, collection) {
  const keyPrefix = getRecordKeyPrefix(organizationId, collection);
  const [storedIds] = await readValues(keyValueStore, [
    getIdListKey(organizationId, collection),
  ]);
  let isIntact = Array.isArray(storedIds);
  const ids = isIntact
    ? storedIds
    : await listIdsFromKeys(keyValueStore, keyPrefix);
  const records = await readValues(
    keyValueStore,
    ids.map(id => keyPrefix + id),
  );
  const recordsById = {};
  records.forEach((record, index) => {
    if (isValidRecord(collection, record) && record.id === ids[index]) {
      recordsById[ids[index]] = record;
    } else {
      isIntact = false;
    }
  });
  return { recordsById, isIntact };
}

/**
 * Reads an organization's records. A corrupt record is skipped and clears the
 * cursor, so the rest stays readable and the next sync is a full one.
 */
export async function readLibrary(keyValueStore, organizationId) {
  const [[storedCheckpoint], ...results] = await Promise.all([
    readValues(keyValueStore, [getCheckpointKey(organizationId)]),
    ...COLLECTIONS.map(collection =>
      readCollection(keyValueStore, organizationId, collection),
    ),
  ]);
  const checkpoint = { ...EMPTY_LIBRARY.checkpoint, ...storedCheckpoint };
  if (results.some(result => !result.isIntact)) {
    checkpoint.cursor = null;
  }
  return {
    records: mapCollections(
      collection => results[COLLECTIONS.indexOf(collection)].recordsById,
    ),
    checkpoint,
  };
}

/**
 * Stores one sync in one atomic batch. A collection's id list is rewritten only
 * when its ids change, so the cost of an edit is independent of library size.
 *
 * @param {object} commit `member`, `organization`, `checkpoint`, and:
 * @param {Record<string, import('../sync/mergeChanges').CollectionUpdate>} commit.updates
 */
export function commitLibrary(
  keyValueStore,
  { member, organization, checkpoint, updates },
) {
  const valuesByKey = {
    ...getSessionValuesByKey({ status: 'ready', member, organization }),
    [getCheckpointKey(organization.id)]: checkpoint,
  };
  for (const collection of COLLECTIONS) {
    const { recordsById, changedRecords, hasChangedIds } = updates[collection];
    const keyPrefix = getRecordKeyPrefix(organization.id, collection);
    for (const record of changedRecords) {
      valuesByKey[keyPrefix + record.id] = record;
    }
    if (hasChangedIds) {
      valuesByKey[getIdListKey(organization.id, collection)] =
        Object.keys(recordsById);
    }
  }
  return writeValues(keyValueStore, valuesByKey);
}

/** Removes the stored records that are not in `records`. */
export function removeUnusedRecords(keyValueStore, organizationId, records) {
  const keyPrefixes = mapCollections(collection =>
    getRecordKeyPrefix(organizationId, collection),
  );
  return removeKeysWhere(keyValueStore, key =>
    COLLECTIONS.some(
      collection =>
        key.startsWith(keyPrefixes[collection]) &&
        !records[collection][key.slice(keyPrefixes[collection].length)],
    ),
  );
}
