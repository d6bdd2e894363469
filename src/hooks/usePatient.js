import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import {
  isPatientExpired,
  selectStoredPatient,
} from '../redux/slices/patientSlice';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, EXPIRY_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/**
 * Returns the `patient` to calculate for, which is null when there is none or
 * it has expired, and the `expiredPatient` that awaits confirmation. The caller
 * re-renders when either changes, not on each clock check.
 */
export function usePatient() {
  const storedPatient = useSelector(selectStoredPatient);
  const hasPatient = storedPatient !== null;
  const subscribe = useCallback(
    listener => (hasPatient ? subscribeToClock(listener) : () => {}),
    [hasPatient],
  );
  const isExpired = useSyncExternalStore(
    subscribe,
    () => hasPatient && isPatientExpired(storedPatient, Date.now()),
  );
  return {
    patient: isExpired ? null : storedPatient,
    expiredPatient: isExpired ? storedPatient : null,
  };
}
