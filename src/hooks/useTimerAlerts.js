import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import {
  findCurrentRosc,
  listCurrentAlerts,
  listUpcomingAlerts,
} from '../utils/timers';
import { subscribeToClock } from './useClockValue';
import { useMetronome } from './useMetronome';
import { useServices } from './useServices';

// A new vibration cancels the current one, so beats are silent during an alert.
const ALERT_VIBRATION_MS = 2500;

const isInBackground = appState =>
  ['background', 'inactive'].includes(appState);

function useIsInBackground() {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return isInBackground(appState);
}

const createWarningLogger = operation => error =>
  console.warn(`${operation} failed.`, error);

async function replaceNotifications(reminders, timers) {
  await reminders.cancelAll().catch(createWarningLogger('reminders.cancelAll'));
  const alerts = timers.flatMap(timer => listUpcomingAlerts(timer, Date.now()));
  await Promise.all(
    alerts.map(alert =>
      reminders
        .schedule(alert)
        .catch(createWarningLogger('reminders.schedule')),
    ),
  );
}

/** There is no cleanup: Android unmounts a dismissed app, whose reminders must still fire. */
function useNotifications(timers, isBackground) {
  const { reminders } = useServices();
  const queueRef = useRef(Promise.resolve());
  useEffect(() => {
    queueRef.current = queueRef.current.then(() =>
      replaceNotifications(reminders, isBackground ? timers : []),
    );
  }, [isBackground, reminders, timers]);
}

function useVibrations(timers, isBackground) {
  const { haptics } = useServices();
  const [raisedAlertIds] = useState(() => new Set());
  const lastAlertTimeRef = useRef(0);

  useEffect(() => {
    if (isBackground) {
      return undefined;
    }
    return subscribeToClock(() => {
      const now = Date.now();
      const newAlerts = timers
        .flatMap(timer => listCurrentAlerts(timer, now))
        .filter(alert => !raisedAlertIds.has(alert.id));
      if (newAlerts.length > 0) {
        newAlerts.forEach(alert => raisedAlertIds.add(alert.id));
        lastAlertTimeRef.current = now;
        haptics.vibrate('alert');
        AccessibilityInfo.announceForAccessibility(
          newAlerts.map(alert => alert.title).join('. '),
        );
      }
    });
  }, [haptics, isBackground, raisedAlertIds, timers]);

  const hasMetronome = timers.some(
    timer => timer.isMetronomeOn && !findCurrentRosc(timer),
  );
  useMetronome(hasMetronome && !isBackground, () => {
    if (Math.abs(Date.now() - lastAlertTimeRef.current) > ALERT_VIBRATION_MS) {
      haptics.vibrate('tick');
    }
  });
}

/** Vibrates for the running `timers` in the foreground, and schedules notifications in the background. */
export function useTimerAlerts(timers) {
  const isBackground = useIsInBackground();
  useVibrations(timers, isBackground);
  useNotifications(timers, isBackground);
}
