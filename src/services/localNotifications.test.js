import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createLocalNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = { id: 'n1', data: { notificationId: 'n1' } };
const PRESS = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

const emitBackgroundEvent = event =>
  notifee.onBackgroundEvent.mock.lastCall[0](event);

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'HR &lt;60 &amp; falling<br>Start CPR'],
  ['ios', 'HR <60 & falling\nStart CPR'],
])('shows the text as written on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createLocalNotifications().display({
    id: 'n1',
    title: 'Update',
    body: 'HR <60 & falling\nStart CPR',
  });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test('delivers a tap that came before the first listener', async () => {
  const notifications = createLocalNotifications();
  const listener = jest.fn();
  await emitBackgroundEvent(PRESS);

  notifications.onPress(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('reports a launch tap once', async () => {
  notifee.getInitialNotification.mockResolvedValue(PRESS.detail);
  const listener = jest.fn();
  createLocalNotifications().onPress(listener);

  await emitBackgroundEvent(PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores a dismissal', async () => {
  const listener = jest.fn();
  createLocalNotifications().onPress(listener);

  await emitBackgroundEvent({ ...PRESS, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('reads the status %s as %s', async (status, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await createLocalNotifications().hasPermission()).toBe(expected);
});

test.each([
  ['ENABLED', 'SET_ALARM_CLOCK'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, schedules with %s', async (setting, alarmType) => {
  notifee.getNotificationSettings.mockResolvedValue({
    android: { alarm: AndroidNotificationSetting[setting] },
  });

  await createLocalNotifications().schedule({
    id: 'rhythm',
    title: 'Rhythm check',
    timestamp: Date.now() + 120_000,
  });

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger.alarmManager).toEqual({ type: AlarmType[alarmType] });
});
