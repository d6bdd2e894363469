import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

const POSITION_OPTIONS = { timeout: 20_000, maximumAge: 60_000 };
const PERMISSION_PROBE_OPTIONS = { timeout: 1000, maximumAge: 60_000 };
const WAS_REQUESTED_KEY = 'wasLocationRequested';
const PERMISSION_DENIED_CODE = 1;

const requestPosition = options =>
  new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, options);
  });

// The library reports no permission status on iOS, and its requestAuthorization
// never answers a second call. A position request prompts, or fails at once
// when denied.
const probeIosPermission = options =>
  requestPosition(options).then(
    () => true,
    error => error.code !== PERMISSION_DENIED_CODE,
  );

const iosPermission = {
  check: async wasRequested =>
    wasRequested && probeIosPermission(PERMISSION_PROBE_OPTIONS),
  request: () => probeIosPermission(POSITION_OPTIONS),
};

const androidPermission = {
  // Precise location includes it, and approximate location is enough.
  check: () =>
    PermissionsAndroid.check(
      PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
    ),
  async request() {
    await PermissionsAndroid.requestMultiple([
      PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
      PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
    ]);
    return androidPermission.check();
  },
};

export function createLocation() {
  const isAndroid = Platform.OS === 'android';
  const permission = isAndroid ? androidPermission : iosPermission;
  // Separate from the app's store: the system's answer outlives a sign-out.
  const storage = createAsyncStorage('permissions');
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  return {
    async getPermission() {
      const wasRequested = (await storage.getItem(WAS_REQUESTED_KEY)) !== null;
      if (await permission.check(wasRequested)) {
        return 'granted';
      }
      return wasRequested ? 'denied' : 'undetermined';
    },

    async requestPermission() {
      const isGranted = await permission.request();
      await storage.setItem(WAS_REQUESTED_KEY, 'true');
      return isGranted ? 'granted' : 'denied';
    },

    async getPosition() {
      // Android uses GPS or the network, not both. GPS fails indoors, and the
      // network fails with no signal.
      const accuracies = isAndroid ? [true, false] : [false];
      const { coords } = await Promise.any(
        accuracies.map(enableHighAccuracy =>
          requestPosition({ ...POSITION_OPTIONS, enableHighAccuracy }),
        ),
      );
      return { lat: coords.latitude, lng: coords.longitude };
    },
  };
}
