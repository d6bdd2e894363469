import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createMemoryServices } from '../../dev/services/memory/createMemoryServices';
import { renderDeviceHook } from '../../tests/support/renderDeviceHook';
import { MEMBERSHIP } from '../../tests/support/stubSync';
import { libraryOpened } from '../redux/actions';
import { selectIsOffline } from '../redux/slices/syncSlice';
import { createAppStore } from '../redux/store';
import { syncNow } from '../redux/syncThunks';
import { EMPTY_LIBRARY } from '../storage/libraryCache';
import { useSyncTriggers } from './useSyncTriggers';

jest.mock('../redux/syncThunks', () => ({
  syncNow: jest.fn(() => ({ type: 'test/syncNow' })),
}));

const MINUTE_MS = 60_000;

let controls;
let store;

function setAppState(appState) {
  AppState.currentState = appState;
  const [, listener] = AppState.addEventListener.mock.calls.at(-1);
  act(() => listener(appState));
}

beforeEach(() => {
  jest.useFakeTimers();
  syncNow.mockClear();
  AppState.currentState = 'active';
  const device = createMemoryServices();
  controls = device.controls;
  store = createAppStore(device.services);
  store.dispatch(
    libraryOpened({ ...MEMBERSHIP, ...EMPTY_LIBRARY, deviceState: {} }),
  );
  renderDeviceHook(useSyncTriggers, store);
});

afterEach(() => jest.useRealTimers());

test('syncs at launch', () => {
  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('syncs every 15 minutes in the foreground', () => {
  jest.advanceTimersByTime(30 * MINUTE_MS);

  expect(syncNow).toHaveBeenCalledTimes(3);
});

test('does not sync periodically in the background', () => {
  setAppState('background');

  jest.advanceTimersByTime(30 * MINUTE_MS);

  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('syncs on return to the foreground', () => {
  setAppState('background');
  setAppState('active');

  expect(syncNow).toHaveBeenCalledTimes(2);
});

test('is offline as soon as the network goes', () => {
  act(() => controls.setOnline(false));

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('syncs on reconnect', () => {
  act(() => controls.setOnline(false));
  act(() => controls.setOnline(true));

  expect(syncNow).toHaveBeenCalledTimes(2);
});

test('retries every minute while offline', () => {
  act(() => controls.setOnline(false));

  jest.advanceTimersByTime(2 * MINUTE_MS);

  expect(syncNow).toHaveBeenCalledTimes(3);
});
