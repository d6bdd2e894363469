import { configureStore } from '@reduxjs/toolkit';
import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { createMemoryServices } from '../../../dev/services/memory/createMemoryServices';
import { ServicesContext } from '../../hooks/useServices';
import { rootReducer } from '../../redux/rootReducer';
import {
  metronomeToggled,
  selectSummaries,
  selectTimer,
  timerEnded,
} from '../../redux/slices/timersSlice';
import { logEvent, startTimer } from '../../redux/timerThunks';
import { getElapsedSeconds } from '../../utils/timers';
import { TimerWatcher } from './TimerWatcher';

const HOUR_SECONDS = 3600;
const appStateListeners = new Set();

const advanceTime = seconds =>
  act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const shiftClock = seconds => jest.setSystemTime(Date.now() + seconds * 1000);
const setAppState = appState =>
  act(async () =>
    [...appStateListeners].forEach(listener => listener(appState)),
  );

async function startWatchedTimer(kind = 'arrest') {
  const { services, controls } = createMemoryServices();
  const store = configureStore({ reducer: rootReducer });
  const renderWatcher = () =>
    render(
      <ServicesContext value={services}>
        <Provider store={store}>
          <TimerWatcher />
        </Provider>
      </ServicesContext>,
    );
  const dispatch = action => act(async () => store.dispatch(action));
  const { unmount } = renderWatcher();
  await dispatch(startTimer(kind));
  return {
    controls,
    dispatch,
    store,
    unmount,
    renderWatcher,
    endTimer: () => dispatch(timerEnded({ kind, now: Date.now() })),
    getElapsed: () =>
      getElapsedSeconds(selectTimer(store.getState(), kind), Date.now()),
    countVibrations: pattern =>
      controls.getCalls('haptics.vibrate').filter(([name]) => name === pattern)
        .length,
    listScheduled: () => [...controls.state.scheduledReminders.values()],
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => jest.useRealTimers());

test('vibrates once when the rhythm check becomes due', async () => {
  const { countVibrations } = await startWatchedTimer();
  await advanceTime(119);
  expect(countVibrations('alert')).toBe(0);
  await advanceTime(30);
  expect(countVibrations('alert')).toBe(1);
});

test('schedules repeating notifications in the background', async () => {
  const { listScheduled } = await startWatchedTimer('incident');
  const startTime = Date.now();
  await setAppState('background');
  expect(listScheduled().slice(0, 2)).toMatchObject([
    { title: 'PAR due', timestamp: startTime + 600_000 },
    { title: 'PAR due', timestamp: startTime + 1_200_000 },
  ]);
});

test('cancels notifications on a return to the foreground', async () => {
  const { listScheduled } = await startWatchedTimer();
  await setAppState('background');
  await setAppState('active');
  expect(listScheduled()).toEqual([]);
});

test('keeps notifications when the app is dismissed', async () => {
  const { listScheduled, unmount } = await startWatchedTimer();
  await setAppState('background');
  unmount();
  await advanceTime(1);
  expect(listScheduled()).toHaveLength(10);
});

test('counts the time that the phone was locked', async () => {
  const { getElapsed } = await startWatchedTimer();
  await advanceTime(30);
  await setAppState('background');
  shiftClock(210);
  await setAppState('active');
  expect(getElapsed()).toBe(240);
});

test('keeps the screen awake until the timer ends', async () => {
  const { controls, endTimer } = await startWatchedTimer();
  expect(controls.state.keepAwakeTags.size).toBe(1);
  await endTimer();
  expect(controls.state.keepAwakeTags.size).toBe(0);
});

test('the metronome beats 110 times a minute', async () => {
  jest.setSystemTime(new Date(2026, 0, 4, 3, 12, 0, 100));
  const { countVibrations, dispatch } = await startWatchedTimer();
  await dispatch(metronomeToggled({ kind: 'arrest' }));
  await advanceTime(60);
  expect(countVibrations('tick')).toBe(110);
});

test('the metronome is silent after ROSC', async () => {
  const { countVibrations, dispatch } = await startWatchedTimer();
  await dispatch(metronomeToggled({ kind: 'arrest' }));
  await dispatch(logEvent('arrest', { type: 'rosc', label: 'ROSC' }));
  await advanceTime(5);
  expect(countVibrations('tick')).toBe(0);
});

test('keeps counting after the clock is set back', async () => {
  const { getElapsed } = await startWatchedTimer();
  await advanceTime(50);
  shiftClock(-HOUR_SECONDS);
  await advanceTime(10.5);
  expect(getElapsed()).toBe(60);
});

test('resumes from the last event when the clock was set back while closed', async () => {
  const { dispatch, getElapsed, renderWatcher, unmount } =
    await startWatchedTimer();
  await advanceTime(50);
  await dispatch(logEvent('arrest', { type: 'shock', label: 'Shock 1' }));
  unmount();
  shiftClock(-HOUR_SECONDS);
  renderWatcher();
  await advanceTime(10.5);
  expect(getElapsed()).toBe(60);
});

test('removes a summary after 24 hours', async () => {
  const { endTimer, store } = await startWatchedTimer();
  await endTimer();
  shiftClock(24 * HOUR_SECONDS - 90);
  await advanceTime(60);
  expect(selectSummaries(store.getState())).toHaveLength(1);
  await advanceTime(60);
  expect(selectSummaries(store.getState())).toEqual([]);
});
