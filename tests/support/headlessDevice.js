import axios from 'axios';
import { createMemoryServices } from '../../dev/services/memory/createMemoryServices';
import { saveDeviceState } from '../../src/redux/deviceState';
import { completeSignIn, startApp } from '../../src/redux/sessionThunks';
import { createAppStore } from '../../src/redux/store';
import { syncNow } from '../../src/redux/syncThunks';

const WRITE_METHODS = {
  keyValueStore: ['setMany', 'removeMany', 'clear'],
  secureStore: ['setSecret', 'removeSecret', 'clear'],
  fileStore: ['downloadFile', 'moveFile', 'removeFile', 'clear'],
  searchDatabase: ['executeBatch', 'reset'],
};

/** Returns `services` with `checkWrite(name)` called before each write. */
function interceptWrites(services, checkWrite) {
  const interceptedServices = { ...services };
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    interceptedServices[serviceName] = { ...services[serviceName] };
    for (const methodName of methodNames) {
      interceptedServices[serviceName][methodName] = async (...args) => {
        checkWrite(`${serviceName}.${methodName}`);
        return services[serviceName][methodName](...args);
      };
    }
  }
  return interceptedServices;
}

/** One process of the app. Once it is killed, none of its writes take effect. */
function startProcess(services, faults) {
  const appProcess = { isKilled: false };
  appProcess.store = createAppStore(
    interceptWrites(services, writeName => {
      appProcess.isKilled ||= faults.shouldKill(writeName);
      if (appProcess.isKilled || faults.shouldFailWrite(writeName)) {
        throw new Error(`Injected failure of ${writeName}`);
      }
    }),
  );
  const { defaults } = appProcess.store.dependencies.api;
  const sendRequest = axios.getAdapter(defaults.adapter);
  defaults.adapter = async config => {
    const createNetworkError = () =>
      new axios.AxiosError('Injected network failure', 'ERR_NETWORK', config);
    if (appProcess.isKilled || faults.isOffline) {
      throw createNetworkError();
    }
    const response = await sendRequest(config);
    if (faults.shouldLoseReply()) {
      throw createNetworkError();
    }
    return response;
  };
  return appProcess;
}

const NO_FAULTS = {
  isOffline: false,
  shouldKill: () => false,
  shouldFailWrite: () => false,
  shouldLoseReply: () => false,
};

/**
 * A simulated phone that runs the real store and sync code with no screens.
 * With `tokens` it is signed in, and has not synced yet.
 */
export async function createHeadlessDevice({ apiUrl, tokens }) {
  const { services, controls } = createMemoryServices({ apiUrl });
  services.pushService = { clear: async () => {} };
  const faults = { ...NO_FAULTS };
  let appProcess = null;

  const device = {
    services,
    controls,
    dispatch: action => appProcess.store.dispatch(action),
    select: (selector, ...args) =>
      selector(appProcess.store.getState(), ...args),
    getStore: () => appProcess.store,
    getDependencies: () => appProcess.store.dependencies,
    sync: () => device.dispatch(syncNow()),
    isKilled: () => appProcess.isKilled,

    /** Replaces the injected faults; see NO_FAULTS for the options. */
    setFaults(nextFaults = {}) {
      Object.assign(faults, NO_FAULTS, nextFaults);
    },

    /** Ends the running process and starts a new one on the same stores. */
    async relaunch() {
      if (appProcess) {
        await device.dispatch(saveDeviceState());
        appProcess.isKilled = true;
      }
      appProcess = startProcess(services, faults);
      await device.dispatch(startApp());
    },

    /** The text of every key-value entry, by key. */
    async readStoredTexts() {
      const { keyValueStore } = services;
      return keyValueStore.getMany(await keyValueStore.getAllKeys());
    },

    /** The ids of the records that the search index holds, sorted. */
    async readIndexedIds() {
      await device.getDependencies().searchIndex.getCursor();
      const rows = await services.searchDatabase.execute(
        'SELECT DISTINCT record_id FROM entries ORDER BY record_id',
      );
      return rows.map(row => row.record_id);
    },
  };

  await device.relaunch();
  if (tokens) {
    await device.dispatch(completeSignIn(tokens));
  }
  return device;
}

export async function createSyncedDevice(account) {
  const device = await createHeadlessDevice(account);
  await device.sync();
  return device;
}
