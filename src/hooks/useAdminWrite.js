import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { syncRecords } from '../redux/syncThunks';
import { useApi } from './useApi';

// After these, the server may hold a version that the cache lacks.
const STALE_CACHE_CODES = ['version_conflict', 'not_found', 'offline'];

/**
 * Returns `runWrite(api => request)`, which sends the request, waits until the
 * cache shows its effect, and resolves to its result. A write is never queued:
 * offline, it rejects with an ApiError.
 */
export function useAdminWrite() {
  const api = useApi();
  const dispatch = useDispatch();

  return useCallback(
    async write => {
      try {
        const result = await write(api);
        await dispatch(syncRecords());
        return result;
      } catch (error) {
        if (STALE_CACHE_CODES.includes(error.code)) {
          dispatch(syncRecords());
        }
        throw error;
      }
    },
    [api, dispatch],
  );
}
