import { useEffect, useEffectEvent } from 'react';

export const BEATS_PER_MINUTE = 110;
const BEAT_INTERVAL_MS = 60_000 / BEATS_PER_MINUTE;

/**
 * Calls `onBeat` while `isEnabled`. Beats fall on multiples of the interval, so
 * late timeouts do not slow the rate and every caller is in phase.
 */
export function useMetronome(isEnabled, onBeat) {
  const handleBeat = useEffectEvent(onBeat);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let timeoutId;
    function scheduleBeat() {
      const now = Date.now();
      // Rounding keeps a timeout that fires early from repeating its beat.
      const nextBeatIndex = Math.round(now / BEAT_INTERVAL_MS) + 1;
      timeoutId = setTimeout(
        () => {
          handleBeat();
          scheduleBeat();
        },
        nextBeatIndex * BEAT_INTERVAL_MS - now,
      );
    }
    scheduleBeat();
    return () => clearTimeout(timeoutId);
  }, [isEnabled]);
}
