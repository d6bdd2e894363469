import { mapCollections } from '../storage/collections';
import { encryptDoorCodes } from '../storage/doorCodes';

/**
 * @typedef {object} CollectionUpdate
 * @property {Record<string, object>} recordsById The whole collection; the same
 *   object as before when nothing changed.
 * @property {object[]} changedRecords
 * @property {boolean} hasChangedIds
 */

function mergeCollection(cachedById, changedRecords, response) {
  const { isFullSync, deletedIds } = response;
  const removedIds = deletedIds.filter(id => cachedById[id]);
  const hasChangedIds =
    isFullSync ||
    removedIds.length > 0 ||
    changedRecords.some(record => !cachedById[record.id]);
  if (!hasChangedIds && changedRecords.length === 0) {
    return { recordsById: cachedById, changedRecords, hasChangedIds };
  }
  const recordsById = isFullSync ? {} : { ...cachedById };
  for (const id of removedIds) {
    delete recordsById[id];
  }
  for (const record of changedRecords) {
    recordsById[record.id] = record;
  }
  return { recordsById, changedRecords, hasChangedIds };
}

/**
 * Applies a `/sync` response to the cached records without changing them. Page
 * texts are dropped, as the search index stores them, and door codes encrypted.
 *
 * @returns {Record<string, CollectionUpdate>}
 */
export function mergeChanges(records, response, doorCodeKey) {
  const changes = {
    ...response,
    documents: response.documents.map(({ pageTexts, ...document }) => document),
    hospitals: response.hospitals.map(hospital =>
      encryptDoorCodes(hospital, doorCodeKey),
    ),
  };
  return mapCollections(collection =>
    mergeCollection(records[collection], changes[collection], response),
  );
}
