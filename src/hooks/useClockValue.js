import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Well under a second, so that a countdown never appears to skip one.
const POLL_INTERVAL_MS = 200;

/** Calls `listener` several times a second and on a return to the foreground. Returns the unsubscribe function. */
export function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', () => listener());
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns `getValue(now)`, a primitive. The caller re-renders only when it changes. */
export function useClockValue(getValue) {
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now()));
}
