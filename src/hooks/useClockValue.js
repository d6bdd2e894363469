import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Well under a second, so that a countdown never appears to skip one.
const POLL_INTERVAL_MS = 200;

// One clock serves all listeners, so that the patient bar and every dose expire together.
const listeners = new Set();
let stopClock = null;

function startClock() {
  const notifyListeners = () => listeners.forEach(listener => listener());
  const intervalId = setInterval(notifyListeners, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Calls `listener` several times a second and on a return to the foreground. Returns the unsubscribe function. */
export function subscribeToClock(listener) {
  listeners.add(listener);
  stopClock ??= startClock();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopClock?.();
      stopClock = null;
    }
  };
}

/** Returns `getValue(now)`, a primitive. The caller re-renders only when it changes. */
export function useClockValue(getValue) {
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now()));
}
