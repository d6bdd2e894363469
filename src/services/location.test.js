import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createLocation } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {
    const values = new Map();
    return {
      getItem: async key => values.get(key) ?? null,
      setItem: async (key, value) => values.set(key, value),
    };
  },
}));

const DENIED = { code: 1 };
const TIMEOUT = { code: 3 };

const failPositions = error =>
  Geolocation.getCurrentPosition.mockImplementation((_, reject) =>
    reject(error),
  );

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test('does not prompt while reading the permission', async () => {
    Geolocation.getCurrentPosition.mockClear();

    expect(await createLocation().getPermission()).toBe('undetermined');
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('does not read a missing fix as a refusal', async () => {
    failPositions(TIMEOUT);

    expect(await createLocation().requestPermission()).toBe('granted');
  });

  test('notices a permission that was revoked in Settings', async () => {
    const location = createLocation();
    failPositions(TIMEOUT);
    await location.requestPermission();

    failPositions(DENIED);

    expect(await location.getPermission()).toBe('denied');
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('remembers a refusal', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    const location = createLocation();

    await location.requestPermission();

    expect(await location.getPermission()).toBe('denied');
  });

  test('uses GPS when the network gives no position', async () => {
    Geolocation.getCurrentPosition.mockImplementation(
      (resolve, reject, { enableHighAccuracy }) =>
        enableHighAccuracy
          ? resolve({ coords: { latitude: 39.7, longitude: -105 } })
          : reject(TIMEOUT),
    );

    expect(await createLocation().getPosition()).toEqual({
      lat: 39.7,
      lng: -105,
    });
  });
});
