import { useCallback, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import {
  isPatientExpired,
  selectStoredPatient,
} from '../redux/slices/patientSlice';
import { subscribeToClock } from './useClockValue';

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
