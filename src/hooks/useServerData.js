import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useApi } from './useApi';

/**
 * Loads data that is not cached, and again after each sync. The previous `data`
 * stays while a reload runs or after it fails.
 *
 * @param {(api: object) => Promise<any>} fetchData Must keep its identity between renders.
 * @returns {{data: any, error: Error | null, reload: () => Promise<void>}}
 */
export function useServerData(fetchData) {
  const api = useApi();
  const lastSyncedAt = useSelector(state => state.sync.checkpoint.lastSyncedAt);
  const [result, setResult] = useState({ data: null, error: null });
  const latestRequestId = useRef(0);

  const reload = useCallback(async () => {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setResult(previous => ({ ...previous, error: null }));
    const outcome = await fetchData(api).then(
      data => ({ data }),
      error => ({ error }),
    );
    if (requestId === latestRequestId.current) {
      setResult(previous => ({ ...previous, ...outcome }));
    }
  }, [api, fetchData]);

  useEffect(() => {
    reload();
  }, [lastSyncedAt, reload]);

  return { ...result, reload };
}
