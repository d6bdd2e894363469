import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

const MESSAGE_CHANNEL = { id: 'messages', name: 'Messages and updates' };
const TIMER_CHANNEL = { id: 'timers', name: 'Timers' };

const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

/** Android parses notification text as HTML, which would drop "<60 bpm". */
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/[&<>\n]/g, character => HTML_ESCAPES[character])
    : text;

const isAuthorized = settings =>
  settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

async function buildNotification({ id, title, body = '', data = {} }, channel) {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      // Without it a tap does not open the app.
      pressAction: { id: 'default' },
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      }),
    },
    ios: { sound: 'default' },
  };
}

/** Android drops an exact alarm that the user has not allowed, and Doze delays others. */
async function selectAlarmType() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_ALARM_CLOCK;
}

/** Returns `onPress`. A tap waits for the first listener, and is reported once. */
function listenForPresses() {
  const listeners = new Set();
  const pressedIds = new Set();
  let pendingData = null;

  // A tap that launches the app arrives as an event and as the initial notification.
  function reportPress({ id, data = {} }) {
    if (!pressedIds.has(id)) {
      pressedIds.add(id);
      pendingData = listeners.size === 0 ? data : null;
      listeners.forEach(listener => listener(data));
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (pendingData) {
      listener(pendingData);
      pendingData = null;
    }
    // Asked only now, because Android reads it from the activity.
    notifee.getInitialNotification().then(
      initial => initial && reportPress(initial.notification),
      error => console.warn('getInitialNotification failed.', error),
    );
    return () => {
      listeners.delete(listener);
    };
  };
}

/**
 * The only importer of notifee. Call it once, when the bundle loads: notifee
 * allows one background handler, and needs it before any screen is drawn.
 */
export function createLocalNotifications() {
  return {
    onPress: listenForPresses(),
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    async display(fields) {
      await notifee.displayNotification(
        await buildNotification(fields, MESSAGE_CHANNEL),
      );
    },
    clearDisplayed: () => notifee.cancelDisplayedNotifications(),
    /** Replaces a reminder with the same `id`. Rejects a `timestamp` that has passed. */
    async schedule({ timestamp, ...fields }) {
      await notifee.createTriggerNotification(
        await buildNotification(fields, TIMER_CHANNEL),
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          alarmManager: { type: await selectAlarmType() },
        },
      );
    },
    cancel: id => notifee.cancelNotification(id),
    cancelScheduled: () => notifee.cancelTriggerNotifications(),
  };
}
