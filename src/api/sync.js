import { runWithProgressTimeout } from './transfer';

/**
 * @param {string | null} since The previous `syncedAt`; null requests everything.
 * @returns {Promise<import('./schema').components['schemas']['SyncResponse']>}
 */
export async function fetchChanges(api, since, callerSignal) {
  const { data } = await runWithProgressTimeout(
    (signal, reportProgress) =>
      api.get('/sync', {
        params: { since },
        timeout: 0,
        signal,
        onDownloadProgress: reportProgress,
      }),
    callerSignal,
  );
  return data;
}
