import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider, useDispatch } from 'react-redux';
import { ThemeProvider } from './src/components/ThemeProvider';
import { TimerWatcher } from './src/components/timers/TimerWatcher';
import { ToastHost } from './src/components/ToastHost';
import { ServicesContext } from './src/hooks/useServices';
import { useSyncTriggers } from './src/hooks/useSyncTriggers';
import { DeviceEventRouter } from './src/navigation/DeviceEventRouter';
import { RootNavigator } from './src/navigation/RootNavigator';
import { startApp } from './src/redux/sessionThunks';
import { createAppStore } from './src/redux/store';

function AppLifecycle() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(startApp());
  }, [dispatch]);
  useSyncTriggers();
  return null;
}

/**
 * @param {object} props
 * @param {object} props.services The device adapters, or stand-ins for them.
 * @param {object} [props.store] A store that the entry point shares with background tasks.
 */
export function App({ services, store: sharedStore }) {
  const [store] = useState(() => sharedStore ?? createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ThemeProvider>
              <AppLifecycle />
              <TimerWatcher />
              <DeviceEventRouter>
                <RootNavigator />
              </DeviceEventRouter>
              <ToastHost />
            </ThemeProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
