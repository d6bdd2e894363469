import { createPushService } from '../../src/services/pushService';
import { createKeyValueStore } from './keyValueStore';
import { createMemoryStorage } from './memory/storage';

/** The notification tray of a simulated phone, and the taps on it. */
function createFakeTray() {
  const pressListeners = new Set();
  let pendingPress = null;

  const controls = {
    hasPermission: true,
    allowsNotifications: true,
    displayed: [],
    tap({ id }) {
      const { data } = controls.displayed.find(entry => entry.id === id);
      controls.displayed = controls.displayed.filter(entry => entry.id !== id);
      pendingPress = pressListeners.size === 0 ? data : null;
      pressListeners.forEach(listener => listener(data));
    },
  };
  const isPermitted = () =>
    controls.hasPermission && controls.allowsNotifications;

  const localNotifications = {
    hasPermission: async () => isPermitted(),
    async requestPermission() {
      controls.hasPermission = controls.allowsNotifications;
      return isPermitted();
    },
    async display(notification) {
      if (isPermitted()) {
        controls.displayed.push(notification);
      }
    },
    async clearDisplayed() {
      controls.displayed = [];
    },
    onPress(listener) {
      pressListeners.add(listener);
      if (pendingPress) {
        listener(pendingPress);
        pendingPress = null;
      }
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
  return { localNotifications, controls };
}

/**
 * The real push service over a simulated tray. With `usesSocket: false` it
 * receives only what `controls` scripts:
 * - `receive(notification)` delivers a push.
 * - `displayed` lists the tray, and `tap(entry)` taps one. A tap while the app
 *   is closed is delivered at the next launch.
 * - `hasPermission` is the current permission, and `allowsNotifications` is the
 *   user's answer to the prompt.
 */
export function createFakePushService({
  config,
  usesSocket = true,
  WebSocket,
}) {
  const { localNotifications, controls } = createFakeTray();
  const pushService = createPushService({
    config,
    keyValueStore: createKeyValueStore(createMemoryStorage()),
    localNotifications,
    WebSocket,
  });
  const receiveListeners = new Set();
  controls.receive = notification =>
    receiveListeners.forEach(listener => listener(notification));

  return {
    ...pushService,
    controls,
    connect: usesSocket ? pushService.connect : () => {},
    onReceive(listener) {
      receiveListeners.add(listener);
      const unsubscribe = pushService.onReceive(listener);
      return () => {
        receiveListeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
