import { decryptDoorCodes, readDoorCodeKey } from '../storage/doorCodes';
import { StorageError } from '../storage/errors';
import { selectHospital } from './slices/librarySlice';
import { fullSyncRequested } from './slices/syncSlice';
import { syncRecords } from './syncThunks';

/**
 * Resolves to a hospital's `[{label, code}]`. Keep the result in component state
 * only. Rejects with an error for `getErrorText`.
 */
export const revealDoorCodes =
  hospitalId =>
  async (dispatch, getState, { services }) => {
    const hospital = selectHospital(getState(), hospitalId);
    if (!hospital?.encryptedDoorCodes) {
      return [];
    }
    const key = await readDoorCodeKey(services.secureStore);
    try {
      return decryptDoorCodes(hospital.encryptedDoorCodes, key);
    } catch (error) {
      // The key is missing or the ciphertext is corrupt.
      dispatch(fullSyncRequested());
      dispatch(syncRecords());
      throw new StorageError('door_codes_unavailable', error);
    }
  };
