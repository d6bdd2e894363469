import { readValues, writeValues } from '../storage/jsonStore';
import { getSliceKey } from '../storage/keys';
import { PERSISTED_SLICES } from './rootReducer';
import { syncStateChanged } from './slices/syncSlice';

const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A field that a later app version adds to a slice gets its initial value. */
function restoreSlice(initialState, storedState) {
  if (isObject(initialState)) {
    return isObject(storedState)
      ? { ...initialState, ...storedState }
      : initialState;
  }
  return storedState ?? initialState;
}

/** Returns `{[slice name]: state}` of the persisted slices. */
export async function readDeviceState(keyValueStore, organizationId) {
  const storedStates = await readValues(
    keyValueStore,
    PERSISTED_SLICES.map(slice => getSliceKey(organizationId, slice.name)),
  );
  return Object.fromEntries(
    PERSISTED_SLICES.map((slice, index) => [
      slice.name,
      restoreSlice(slice.getInitialState(), storedStates[index]),
    ]),
  );
}

export const getChangedSliceNames = (state, previousState) =>
  PERSISTED_SLICES.map(slice => slice.name).filter(
    name => state[name] !== previousState[name],
  );

/**
 * Writes the persisted slices that changed. A failure shows in the sync status,
 * and the next change or sync retries it. Never rejects.
 */
export const saveDeviceState =
  () =>
  (dispatch, getState, { services, runtime: { scope } }) =>
    scope?.shareSave(async () => {
      const state = getState();
      const names = getChangedSliceNames(state, scope.savedSlices);
      if (names.length === 0) {
        return;
      }
      const valuesByKey = Object.fromEntries(
        names.map(name => [
          getSliceKey(scope.organizationId, name),
          state[name],
        ]),
      );
      let saveErrorCode = null;
      try {
        await scope.write(() =>
          writeValues(services.keyValueStore, valuesByKey),
        );
        for (const name of names) {
          scope.savedSlices[name] = state[name];
        }
      } catch {
        saveErrorCode = 'storage_failed';
      }
      if (
        !scope.signal.aborted &&
        saveErrorCode !== getState().sync.saveErrorCode
      ) {
        dispatch(syncStateChanged({ saveErrorCode }));
      }
    });
