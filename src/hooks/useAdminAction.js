import { useState } from 'react';
import { getErrorText } from '../api/errors';
import { useAdminWrite } from './useAdminWrite';

/**
 * Tracks one admin write for a button or a sheet. `run(api => request)` resolves
 * to `{result}` or `{error}` and never rejects.
 *
 * @param {Record<string, string>} [extraTextByCode] Passed to getErrorText.
 */
export function useAdminAction(extraTextByCode) {
  const runWrite = useAdminWrite();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function run(write) {
    setIsRunning(true);
    setError(null);
    try {
      return { result: await runWrite(write) };
    } catch (writeError) {
      setError(writeError);
      return { error: writeError };
    } finally {
      setIsRunning(false);
    }
  }

  return {
    run,
    isRunning,
    error,
    errorText:
      error &&
      (Object.values(error.fields ?? {})[0] ??
        getErrorText(error, extraTextByCode)),
    clearError: () => setError(null),
  };
}
