import { NavigationContext } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { DoorCodeRow } from './DoorCodeRow';

jest.mock('../../../redux/doorCodeThunks', () => ({
  revealDoorCodes: () => async () => [{ label: 'EMS room', code: '0042#' }],
}));

const navigation = {
  isFocused: () => true,
  addListener: jest.fn(() => () => {}),
};

const emitEvent = (addListener, eventName, payload) =>
  act(() =>
    addListener.mock.calls
      .filter(([name]) => name === eventName)
      .forEach(([, listener]) => listener(payload)),
  );

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(
    <Provider store={configureStore({ reducer: () => null })}>
      <NavigationContext value={navigation}>
        <DoorCodeRow hospitalId="hospital" codeIndex={0} label="EMS room" />
      </NavigationContext>
    </Provider>,
  );
  await act(async () => fireEvent.press(screen.getByRole('button')));
});

afterEach(() => jest.useRealTimers());

test('still shows the code after 14 seconds', () => {
  act(() => jest.advanceTimersByTime(14_000));
  expect(screen.getByText('0042#')).toBeOnTheScreen();
});

test('masks the code after 15 seconds', () => {
  act(() => jest.advanceTimersByTime(15_000));
  expect(screen.queryByText('0042#')).toBeNull();
});

test('masks the code when the app leaves the foreground', () => {
  emitEvent(AppState.addEventListener, 'change', 'inactive');
  expect(screen.queryByText('0042#')).toBeNull();
});

test('masks the code when another screen opens', () => {
  emitEvent(navigation.addListener, 'blur');
  expect(screen.queryByText('0042#')).toBeNull();
});
