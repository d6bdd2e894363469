import { useEffect, useRef } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { subscribeToClock } from '../../hooks/useClockValue';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useTimerAlerts } from '../../hooks/useTimerAlerts';
import {
  clockSetBack,
  expiredSummariesRemoved,
  isSummaryExpired,
  selectRunningTimers,
  selectSummaries,
} from '../../redux/slices/timersSlice';
import { getLastEventSeconds, getTimestamp } from '../../utils/timers';

const KEEP_AWAKE_TAG = 'timers';
const CLOCK_TOLERANCE_MS = 2000;
const EXPIRY_CHECK_INTERVAL_MS = 60_000;

function useKeepAwake() {
  const { keepAwake } = useServices();
  useEffect(() => {
    const logFailure = error => console.warn('keepAwake failed.', error);
    keepAwake.activate(KEEP_AWAKE_TAG).catch(logFailure);
    return () => {
      keepAwake.deactivate(KEEP_AWAKE_TAG).catch(logFailure);
    };
  }, [keepAwake]);
}

/** Without it, a clock that is set back would stop the timers until it caught up. */
function useClockCorrection() {
  const store = useStore();
  const previousTimeRef = useRef(0);
  useEffect(
    () =>
      subscribeToClock(() => {
        const now = Date.now();
        for (const timer of selectRunningTimers(store.getState())) {
          // After a relaunch, the last event is the latest time known.
          const lastEventTime = getTimestamp(timer, getLastEventSeconds(timer));
          const offsetMs =
            Math.max(previousTimeRef.current, lastEventTime) - now;
          if (offsetMs > CLOCK_TOLERANCE_MS) {
            store.dispatch(clockSetBack({ kind: timer.kind, offsetMs }));
          }
        }
        previousTimeRef.current = now;
      }),
    [store],
  );
}

function RunningTimerEffects({ timers }) {
  useKeepAwake();
  useClockCorrection();
  useTimerAlerts(timers);
  return null;
}

function SummaryExpiry({ summaries }) {
  const dispatch = useDispatch();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const hasExpired = summaries.some(summary => isSummaryExpired(summary, now));
  useEffect(() => {
    if (hasExpired) {
      dispatch(expiredSummariesRemoved({ now: Date.now() }));
    }
  }, [dispatch, hasExpired, now]);
  return null;
}

/** Does the timers' work that must not depend on which screen is open. Draws nothing. */
export function TimerWatcher() {
  const timers = useSelector(selectRunningTimers);
  const summaries = useSelector(selectSummaries);
  return (
    <>
      {timers.length > 0 && <RunningTimerEffects timers={timers} />}
      {summaries.length > 0 && <SummaryExpiry summaries={summaries} />}
    </>
  );
}
