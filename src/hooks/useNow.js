import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Returns the current time in epoch milliseconds. The caller re-renders every
 * `intervalMs`, and when the app returns to the foreground.
 */
export function useNow(intervalMs) {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const intervalId = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
