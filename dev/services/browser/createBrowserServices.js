import { version } from '../../../package.json';
import { createFileStore } from '../fileStore';
import { createKeyValueStore } from '../keyValueStore';
import { createFakePushService } from '../pushService';
import { createSecureStore } from '../secureStore';
import { DateTimeInput } from './DateTimeInput';
import { ImageView } from './ImageView';
import { createLinking } from './linking';
import { location } from './location';
import { PdfView } from './PdfView';
import { documentPicker, imagePicker } from './pickers';
import { createReminders } from './reminders';
import { createBrowserSearchDatabase } from './searchDatabase';
import { createBrowserStorage } from './storage';

const resolveWithoutEffect = async () => {};

const network = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

function createObjectUrlCache() {
  const urlsByFileName = new Map();
  return (fileName, bytes) => {
    if (!bytes) {
      return `blob:missing/${fileName}`;
    }
    if (!urlsByFileName.has(fileName)) {
      urlsByFileName.set(fileName, URL.createObjectURL(new Blob([bytes])));
    }
    return urlsByFileName.get(fileName);
  };
}

/** The preview's services. Their stores are in IndexedDB and survive a reload. */
export function createBrowserServices({ apiUrl, sqlite }) {
  const config = { apiUrl, appVersion: version };
  return {
    config,
    deviceInfo: { getPlatform: () => 'android' },
    keyValueStore: createKeyValueStore(createBrowserStorage('records')),
    secureStore: createSecureStore(createBrowserStorage('secrets')),
    fileStore: createFileStore(
      createBrowserStorage('files'),
      createObjectUrlCache(),
    ),
    searchDatabase: createBrowserSearchDatabase(
      sqlite,
      createBrowserStorage('search'),
    ),
    network,
    location,
    pushService: createFakePushService({ config }),
    clipboard: { setText: text => navigator.clipboard.writeText(text) },
    linking: createLinking(),
    documentPicker,
    imagePicker,
    reminders: createReminders(),
    keepAwake: {
      activate: resolveWithoutEffect,
      deactivate: resolveWithoutEffect,
    },
    haptics: { vibrate: resolveWithoutEffect },
    PdfView,
    ImageView,
    DateTimeInput,
  };
}
