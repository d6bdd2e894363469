import { ApiError } from '../api/errors';
import { fetchChanges } from '../api/sync';
import { mapCollections } from '../storage/collections';
import { createDoorCodeKey, readDoorCodeKey } from '../storage/doorCodes';
import { commitLibrary } from '../storage/libraryCache';
import { isSameMembership } from '../storage/storedSession';
import { mergeChanges } from './mergeChanges';
import { validateSyncResponse } from './validateSyncResponse';

async function loadDoorCodeKey(secureStore, scope) {
  return (
    (await readDoorCodeKey(secureStore)) ??
    scope.write(() => createDoorCodeKey(secureStore))
  );
}

/** Returns the cursor, or null when another store does not match the records. */
async function getUsableCursor(checkpoint, doorCodeKey, searchIndex) {
  const isConsistent =
    checkpoint.doorCodeKeyId === doorCodeKey.id &&
    checkpoint.cursor === (await searchIndex.getCursor());
  return isConsistent ? checkpoint.cursor : null;
}

/** Returns whether the index was updated. A failure must not hold back a dose. */
async function updateSearchIndex(searchIndex, response, scope, onProgress) {
  try {
    await scope.write(() =>
      searchIndex.applyChanges({
        ...response,
        cursor: response.syncedAt,
        onProgress(progress) {
          scope.throwIfClosed();
          onProgress(progress);
        },
      }),
    );
    return true;
  } catch {
    return false;
  }
}

/**
 * Fetches the changes since the checkpoint, indexes them, and stores them in
 * one atomic batch. When it throws, the stored records are unchanged.
 *
 * @param {object} cache The current `member`, `organization`, `records` and `checkpoint`.
 * @returns The next `cache`, with `isIndexed` and `hasRemovals`.
 */
export async function pullChanges(
  { api, services, searchIndex },
  scope,
  cache,
  onIndexProgress,
) {
  const doorCodeKey = await loadDoorCodeKey(services.secureStore, scope);
  const since = await getUsableCursor(
    cache.checkpoint,
    doorCodeKey,
    searchIndex,
  );
  const response = await fetchChanges(api, since, scope.signal);
  validateSyncResponse(response, since);
  const { member, organization } = response;
  if (!isSameMembership(cache, response)) {
    const message = `The user now belongs to organization ${organization.id}`;
    throw Object.assign(new ApiError({ code: 'membership_changed', message }), {
      membership: { member, organization },
    });
  }

  const isIndexed =
    response.syncedAt === since && !response.isFullSync
      ? true
      : await updateSearchIndex(searchIndex, response, scope, onIndexProgress);
  const updates = mergeChanges(cache.records, response, doorCodeKey);
  const checkpoint = {
    cursor: response.syncedAt,
    lastSyncedAt: Date.now(),
    doorCodeKeyId: doorCodeKey.id,
  };
  await scope.write(() =>
    commitLibrary(services.keyValueStore, {
      member,
      organization,
      checkpoint,
      updates,
    }),
  );
  return {
    member,
    organization,
    checkpoint,
    records: mapCollections(collection => updates[collection].recordsById),
    isIndexed,
    hasRemovals: response.isFullSync || response.deletedIds.length > 0,
  };
}
