import { ApiError } from '../api/errors';
import { StorageError } from '../storage/errors';
import { removeUnusedRecords } from '../storage/libraryCache';
import { sendOutbox } from '../sync/outbox';
import { pullChanges } from '../sync/pullChanges';
import { changesCommitted } from './actions';
import { saveDeviceState } from './deviceState';
import { syncFiles } from './fileThunks';
import { completeJoin, handleSessionError } from './sessionThunks';
import { selectOutboxEntries } from './slices/outboxSlice';
import { syncStateChanged } from './slices/syncSlice';

const selectCache = ({ session, library, sync }) => ({
  member: session.member,
  organization: session.organization,
  records: library,
  checkpoint: sync.checkpoint,
});

/** Sends the outbox and pulls. Returns the code of a partial failure, or null. */
const exchangeChanges = scope => async (dispatch, getState, dependencies) => {
  const { api, services } = dependencies;
  const settledEntryIds = await sendOutbox(
    api,
    selectOutboxEntries(getState()),
    scope.signal,
  );
  scope.throwIfClosed();
  const { isIndexed, hasRemovals, ...cache } = await pullChanges(
    dependencies,
    scope,
    selectCache(getState()),
    progress =>
      dispatch(
        syncStateChanged({ indexProgress: { phase: 'index', ...progress } }),
      ),
  );
  scope.throwIfClosed();
  // An entry leaves the outbox only with the records that reflect it.
  dispatch(changesCommitted({ ...cache, settledEntryIds }));

  scope.hasUnusedKeys ||= hasRemovals;
  if (scope.hasUnusedKeys) {
    await scope.write(() =>
      removeUnusedRecords(
        services.keyValueStore,
        scope.organizationId,
        cache.records,
      ),
    );
    scope.hasUnusedKeys = false;
  }
  return isIndexed ? null : 'search_index_failed';
};

function getFailureState(error) {
  if (error.code === 'offline') {
    return { isOffline: true, pullErrorCode: null };
  }
  const hasCode = error instanceof ApiError || error instanceof StorageError;
  return { pullErrorCode: hasCode ? error.code : 'sync_failed' };
}

/** Resolves to `{downloads}` after a pull that succeeded. Never rejects. */
const runPull = scope => (dispatch, getState, dependencies) =>
  scope.sharePull(async () => {
    if (scope.signal.aborted) {
      return {};
    }
    dispatch(syncStateChanged({ isPulling: true }));
    let outcome;
    let downloads;
    try {
      outcome = { pullErrorCode: await dispatch(exchangeChanges(scope)) };
      downloads = dispatch(syncFiles(scope));
    } catch (error) {
      outcome = getFailureState(error);
      if (error.code === 'membership_changed' && !scope.signal.aborted) {
        dispatch(completeJoin(error.membership)).catch(() => {});
      }
    }
    await dispatch(saveDeviceState());
    // A refusal may have queued a sign-out or a wipe.
    await dependencies.runtime.sessionQueue;
    if (!scope.signal.aborted) {
      dispatch(
        syncStateChanged({ ...outcome, isPulling: false, indexProgress: null }),
      );
    }
    return { downloads };
  });

/** Like `syncNow`, but resolves while files are still downloading. */
export const syncRecords =
  () =>
  async (dispatch, getState, { runtime: { scope } }) => {
    if (scope) {
      await dispatch(runPull(scope));
    }
  };

/**
 * Sends the outbox, pulls the changes and downloads missing files. Never
 * rejects: `selectSyncStatus` has the outcome.
 */
export const syncNow =
  () =>
  async (dispatch, getState, { runtime: { scope } }) => {
    if (scope) {
      const { downloads } = await dispatch(runPull(scope));
      await downloads;
      await dispatch(saveDeviceState());
    }
  };

/** Receives every failed request of the signed-in user. */
export const handleApiError =
  error =>
  (dispatch, getState, { runtime }) => {
    // Without an open library, no sync would clear the offline state.
    if (error.code === 'offline' && runtime.scope) {
      dispatch(syncStateChanged({ isOffline: true }));
    } else if (error.code === 'admin_required') {
      dispatch(syncRecords());
    } else {
      dispatch(handleSessionError(error.code));
    }
  };
