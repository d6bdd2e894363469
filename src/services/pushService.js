import { v4 as createUuid } from 'uuid';
import { openLiveSocket } from './liveSocket';

const TOKEN_KEY = 'pushToken';

function createListenerSet() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

/**
 * Push without a vendor: the `/live` socket receives, and `localNotifications`
 * displays. Each `on…` method returns a function that unsubscribes.
 */
export function createPushService({
  config,
  keyValueStore,
  localNotifications,
  WebSocket = global.WebSocket,
}) {
  const tokenListeners = createListenerSet();
  const receiveListeners = createListenerSet();
  const changeListeners = createListenerSet();
  let closeSocket = null;

  function handleMessage({ type, notification }) {
    if (type === 'notification') {
      receiveListeners.emit(notification);
    } else if (type === 'changed' || type === 'ready') {
      // "ready" counts, because events are lost while the socket is down.
      changeListeners.emit();
    }
  }

  function disconnect() {
    closeSocket?.();
    closeSocket = null;
  }

  return {
    /** Emits this device's token, which lasts until the next wipe. Never prompts. */
    async register() {
      const storedValues = await keyValueStore.getMany([TOKEN_KEY]);
      const token = storedValues[TOKEN_KEY] ?? createUuid();
      await keyValueStore.setMany({ [TOKEN_KEY]: token });
      tokenListeners.emit(token);
    },

    onToken: tokenListeners.addListener,

    /** The listener gets `{id, title, body, targetItemId}`. */
    onReceive: receiveListeners.addListener,

    /** The listener gets `{id, targetItemId}` of a tapped notification, at a cold start too. */
    onOpen: listener =>
      localNotifications.onPress(({ notificationId, targetItemId }) => {
        // A timer's reminder has no notificationId.
        if (notificationId) {
          listener({ id: notificationId, targetItemId: targetItemId || null });
        }
      }),

    /** The listener is called when the server may have changes to sync. */
    onChange: changeListeners.addListener,

    /** Opens the socket, replacing any that is open or waiting to reconnect. */
    connect(getSessionToken) {
      disconnect();
      closeSocket = openLiveSocket({
        url: `${config.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`,
        WebSocket,
        getSessionToken,
        onMessage: handleMessage,
      });
    },

    disconnect,

    hasPermission: () => localNotifications.hasPermission(),

    requestPermission: () => localNotifications.requestPermission(),

    display: ({ id, title, body, targetItemId }) =>
      localNotifications.display({
        id,
        title,
        body,
        // Notifee rejects null in `data`.
        data: { notificationId: id, targetItemId: targetItemId ?? '' },
      }),

    async clear() {
      disconnect();
      await localNotifications.clearDisplayed();
    },
  };
}
