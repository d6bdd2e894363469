import { createFileStore } from '../fileStore';
import { createKeyValueStore } from '../keyValueStore';
import { createSecureStore } from '../secureStore';
import { createCallRecorder } from './callRecorder';
import { createMemorySearchDatabase } from './searchDatabase';
import { createMemoryStorage } from './storage';

const resolveWithoutEffect = async () => {};

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function createLocation(state) {
  return {
    getPermission: async () => state.locationPermission,
    async requestPermission() {
      if (state.locationPermission === 'undetermined') {
        state.locationPermission = state.locationAnswer;
      }
      return state.locationPermission;
    },
    async getPosition() {
      if (state.locationPermission !== 'granted' || !state.position) {
        throw new Error(
          `No position: locationPermission is "${state.locationPermission}".`,
        );
      }
      return state.position;
    },
  };
}

function createReminders(state) {
  return {
    async schedule(reminder) {
      if (reminder.timestamp <= Date.now()) {
        throw new RangeError(
          `timestamp ${reminder.timestamp} of reminder "${reminder.id}" is not in the future.`,
        );
      }
      state.scheduledReminders.set(reminder.id, reminder);
    },
    async cancel(id) {
      state.scheduledReminders.delete(id);
    },
    cancelAll: async () => state.scheduledReminders.clear(),
  };
}

/**
 * One simulated phone for Jest and benchmarks, without the components and the
 * push service (tests/support/testServices.js adds them). The stores outlive any
 * Redux store, so passing the same `services` again simulates a relaunch.
 *
 * `controls` scripts the phone:
 * - `state`: assign `locationPermission`, `locationAnswer` (the reply to the
 *   prompt), `position` or `initialUrl`; read
 *   `clipboardText`, `keepAwakeTags` or `scheduledReminders`.
 * - `setOnline(isOnline)` and `openUrl(url)` call the app's listeners.
 * - `queuePickedFile({name, bytes, mediaType})` sets the next result of either
 *   picker. With an empty queue the user cancels.
 * - `writeFile(fileName, bytes)` puts a file in `fileStore`.
 * - `getCalls('linking.openPhone')` lists the arguments of each call.
 * - `failCalls('keyValueStore.setMany', {count, error})` rejects the next calls.
 *
 * @param options `apiUrl`, and initial values of `controls.state`.
 */
export function createMemoryServices({
  apiUrl = 'http://api.invalid',
  ...initialState
} = {}) {
  const state = {
    isOnline: true,
    locationPermission: 'undetermined',
    locationAnswer: 'granted',
    position: { lat: 39.74, lng: -104.99 },
    initialUrl: null,
    clipboardText: null,
    keepAwakeTags: new Set(),
    scheduledReminders: new Map(),
    ...initialState,
  };
  const networkListeners = new Set();
  const urlListeners = new Set();
  const pickedFiles = [];
  const fileStorage = createMemoryStorage();
  const pickNextFile = async () => pickedFiles.shift() ?? null;

  const adapters = {
    config: { apiUrl, appVersion: '1.0.0' },
    deviceInfo: { getPlatform: () => 'ios' },
    keyValueStore: createKeyValueStore(createMemoryStorage()),
    secureStore: createSecureStore(createMemoryStorage()),
    fileStore: createFileStore(
      fileStorage,
      fileName => `file:///library/${fileName}`,
    ),
    searchDatabase: createMemorySearchDatabase(),
    network: {
      subscribe(listener) {
        listener(state.isOnline);
        return addListener(networkListeners, listener);
      },
    },
    location: createLocation(state),
    reminders: createReminders(state),
    clipboard: {
      async setText(text) {
        state.clipboardText = text;
      },
    },
    keepAwake: {
      async activate(tag) {
        state.keepAwakeTags.add(tag);
      },
      async deactivate(tag) {
        state.keepAwakeTags.delete(tag);
      },
    },
    haptics: { vibrate: resolveWithoutEffect },
    linking: {
      getInitialUrl: async () => state.initialUrl,
      subscribe: listener => addListener(urlListeners, listener),
      openPhone: resolveWithoutEffect,
      openDirections: resolveWithoutEffect,
      openSettings: resolveWithoutEffect,
      shareText: resolveWithoutEffect,
    },
    documentPicker: { pickFile: pickNextFile, saveFile: async () => true },
    imagePicker: { pickImage: pickNextFile },
  };

  const { wrapService, getCalls, failCalls } = createCallRecorder();
  const services = Object.fromEntries(
    Object.entries(adapters).map(([name, adapter]) => [
      name,
      wrapService(name, adapter),
    ]),
  );

  const controls = {
    state,
    getCalls,
    failCalls,
    setOnline(isOnline) {
      state.isOnline = isOnline;
      networkListeners.forEach(listener => listener(isOnline));
    },
    openUrl: url => urlListeners.forEach(listener => listener(url)),
    queuePickedFile({ name, bytes, mediaType, sizeBytes = bytes.length }) {
      const uploadPart = new File([bytes], name, { type: mediaType });
      pickedFiles.push({ name, sizeBytes, uploadPart });
    },
    writeFile: (fileName, bytes) => fileStorage.setMany([[fileName, bytes]]),
  };

  return { services, controls };
}
