import { useRef, useState } from 'react';
import { getErrorText } from '../api/errors';
import { setFieldErrors } from '../utils/formErrors';

/**
 * Tracks one async action of the user. `run(...args)` resolves to `{result}` or
 * `{error}`, and is refused while a run is in progress. `extraTextByCode` is
 * getErrorText's.
 */
export function useAction(action, extraTextByCode) {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  // State updates too late to stop a double tap.
  const isRunningRef = useRef(false);

  const run = async (...args) => {
    if (isRunningRef.current) {
      return { error: new Error('The action is already running') };
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      return { result: await action(...args) };
    } catch (actionError) {
      setError(actionError);
      return { error: actionError };
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return {
    run,
    isRunning,
    error,
    errorText: error && getErrorText(error, extraTextByCode),
    clearError: () => setError(null),
  };
}

/**
 * useAction for a react-hook-form `form`: `submit()` validates, then calls
 * `action(values)`. The server's field errors appear beside their fields.
 */
export function useFormAction(form, action, extraTextByCode) {
  const { run, ...status } = useAction(async values => {
    try {
      await action(values);
    } catch (error) {
      const fieldPaths = Object.keys(error.fields ?? {});
      if (!fieldPaths.some(path => form.getValues(path) !== undefined)) {
        throw error;
      }
      setFieldErrors(form, error);
    }
  }, extraTextByCode);

  return { ...status, submit: () => form.handleSubmit(run)() };
}
