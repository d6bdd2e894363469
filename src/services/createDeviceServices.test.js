import { open } from '@op-engineering/op-sqlite';
import NetInfo from '@react-native-community/netinfo';
import { TurboModuleRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import Config from 'react-native-config';
import * as Keychain from 'react-native-keychain';
import { createTestServices } from '../../tests/support/testServices';
import { registerBackgroundFetch } from './backgroundFetch';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('expo-image', () => ({}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-pdf', () => ({}));

const listMemberNames = services =>
  Object.entries(services).flatMap(([name, service]) => [
    name,
    ...Object.keys(service).map(key => `${name}.${key}`),
  ]);

beforeEach(() => {
  Config.API_URL = 'https://api.example.com/';
});
afterEach(() => jest.restoreAllMocks());

test('has the same members as the stand-ins', () => {
  const standInNames = listMemberNames(createTestServices().services);

  expect(
    [
      ...listMemberNames(createDeviceServices()),
      'pushService.controls',
      'searchDatabase.close',
    ].sort(),
  ).toEqual(standInNames.sort());
});

describe('config', () => {
  test('uses API_URL without its trailing slash', () => {
    expect(createDeviceServices().config.apiUrl).toBe(
      'https://api.example.com',
    );
  });

  test("uses Metro's host in a debug build without API_URL", () => {
    delete Config.API_URL;
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
      getConstants: () => ({ scriptURL: 'http://10.0.2.2:8081/index.bundle' }),
    });

    expect(createDeviceServices().config.apiUrl).toBe('http://10.0.2.2:8000');
  });
});

describe('network', () => {
  test.each([
    [true, null, true],
    [true, true, true],
    [true, false, false],
    [false, null, false],
  ])(
    'with isConnected %s and isInternetReachable %s, isOnline is %s',
    (isConnected, isInternetReachable, expected) => {
      const listener = jest.fn();
      createDeviceServices().network.subscribe(listener);

      NetInfo.addEventListener.mock.lastCall[0]({
        isConnected,
        isInternetReachable,
      });

      expect(listener).toHaveBeenCalledWith(expected);
    },
  );

  test("polls the server's health route", async () => {
    createDeviceServices();

    const [options] = NetInfo.configure.mock.lastCall;

    expect(options.reachabilityUrl).toBe('https://api.example.com/health');
    expect(
      await options.reachabilityTest(Response.json({ status: 'ok' })),
    ).toBe(true);
  });
});

describe('secureStore', () => {
  test('returns null for a missing secret', async () => {
    Keychain.getGenericPassword.mockResolvedValue(false);

    expect(await createDeviceServices().secureStore.getSecret('a')).toBeNull();
  });

  test('rejects when the keychain reports no write', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);

    await expect(
      createDeviceServices().secureStore.setSecret('tokens', 'a'),
    ).rejects.toThrow('"tokens"');
  });

  test("clears only the app's entries", async () => {
    Keychain.getAllGenericPasswordServices.mockResolvedValue([
      'com.jumpbag.tokens',
      'other',
    ]);

    await createDeviceServices().secureStore.clear();

    expect(Keychain.resetGenericPassword.mock.calls).toEqual([
      [{ service: 'com.jumpbag.tokens' }],
    ]);
  });
});

describe('searchDatabase', () => {
  test('opens a new database after a reset', async () => {
    const createDatabase = rows => ({
      execute: async () => ({ rows }),
      delete: jest.fn(),
    });
    const firstDatabase = createDatabase([{ id: 1 }]);
    open.mockReturnValueOnce(firstDatabase);
    open.mockReturnValueOnce(createDatabase([]));
    const { searchDatabase } = createDeviceServices();

    await searchDatabase.reset();

    expect(firstDatabase.delete).toHaveBeenCalled();
    expect(await searchDatabase.execute('SELECT id FROM entries')).toEqual([]);
  });

  test('accepts an empty batch', async () => {
    open.mockReturnValue({
      executeBatch: () => Promise.reject(new Error('No SQL commands provided')),
    });

    await expect(
      createDeviceServices().searchDatabase.executeBatch([]),
    ).resolves.toBeUndefined();
  });
});

test('finishes a background fetch whose task fails', async () => {
  registerBackgroundFetch(() => Promise.reject(new Error('failed')));
  const [headlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

  await expect(headlessTask({ taskId: 'fetch' })).rejects.toThrow('failed');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
