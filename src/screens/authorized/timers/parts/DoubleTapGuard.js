import { createContext, useContext, useRef } from 'react';

const DOUBLE_TAP_MS = 400;

const LastTapTimeContext = createContext(null);

/**
 * Spans a timer's buttons and sheets, because a sheet that opens or closes puts
 * a different button under the second tap.
 */
export function DoubleTapGuard({ children }) {
  const lastTapTimeRef = useRef(0);
  return (
    <LastTapTimeContext value={lastTapTimeRef}>{children}</LastTapTimeContext>
  );
}

/** Returns `handler`, made to ignore the second tap of a double tap. */
export function useSingleTapHandler(handler) {
  const lastTapTimeRef = useContext(LastTapTimeContext);
  return (...args) => {
    if (Math.abs(Date.now() - lastTapTimeRef.current) >= DOUBLE_TAP_MS) {
      lastTapTimeRef.current = Date.now();
      handler(...args);
    }
  };
}
