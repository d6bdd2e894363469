import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { createConfig } from './config';
import { DateTimeInput } from './DateTimeInput';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { imagePicker } from './imagePicker';
import { ImageView } from './ImageView';
import { createKeyValueStore } from './keyValueStore';
import { linking } from './linking';
import { createLocalNotifications } from './localNotifications';
import { createLocation } from './location';
import { createNetwork } from './network';
import { PdfView } from './PdfView';
import { createPushService } from './pushService';
import { createSearchDatabase } from './searchDatabase';
import { secureStore } from './secureStore';

// In milliseconds. iOS uses only the pauses, and always vibrates for 400 ms.
const VIBRATION_PATTERNS = { tick: 40, alert: [0, 500, 250, 500, 250, 500] };

// iPads report "iPadOS".
const getPlatform = () =>
  DeviceInfo.getSystemName() === 'Android' ? 'android' : 'ios';

/** The phone's implementation of `services`; dev/services holds the stand-ins. */
export function createDeviceServices() {
  const config = createConfig();
  const keyValueStore = createKeyValueStore();
  const localNotifications = createLocalNotifications();

  return {
    config,
    deviceInfo: { getPlatform },
    keyValueStore,
    secureStore,
    fileStore,
    searchDatabase: createSearchDatabase(),
    network: createNetwork(config.apiUrl),
    location: createLocation(),
    pushService: createPushService({
      config,
      keyValueStore,
      localNotifications,
    }),
    reminders: {
      schedule: localNotifications.schedule,
      cancel: localNotifications.cancel,
      cancelAll: localNotifications.cancelScheduled,
    },
    clipboard: { setText: async text => Clipboard.setString(text) },
    keepAwake: {
      activate: activateKeepAwakeAsync,
      deactivate: deactivateKeepAwake,
    },
    haptics: {
      vibrate: async kind => Vibration.vibrate(VIBRATION_PATTERNS[kind]),
    },
    linking,
    documentPicker,
    imagePicker,
    PdfView,
    ImageView,
    DateTimeInput,
  };
}
