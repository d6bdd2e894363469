import { act, render, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { signInDevice } from '../../dev/signInDevice';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createAppStore } from '../../src/redux/store';
import { syncNow } from '../../src/redux/syncThunks';
import { startNetworkProxy } from './networkProxy';
import './setupAcceptance';
import { createTestServices } from './testServices';

const proxies = [];
let renderedApp = null;

function closeApp() {
  renderedApp?.unmount();
  renderedApp = null;
}

afterEach(async () => {
  closeApp();
  await Promise.all(proxies.splice(0).map(proxy => proxy.stop()));
});

/**
 * A simulated phone with its own stores and network link. With `account` it is
 * signed in and synced. With `usesSocket: false` it gets no live updates.
 * Other options go to createMemoryServices.
 */
export async function createDevice({
  account,
  apiUrl = account?.apiUrl ?? process.env.TEST_API_URL,
  ...options
} = {}) {
  const proxy = await startNetworkProxy(apiUrl);
  proxies.push(proxy);
  const { services, controls } = createTestServices({
    apiUrl: proxy.url,
    ...options,
  });
  if (account) {
    await signInDevice(services, account.tokens);
  }
  let store;

  return {
    services,
    controls,
    /** The Redux store of the running app. */
    getStore: () => store,
    closeApp,
    /** Starts the app from its stores, after closing any app that is rendered. */
    async launchApp() {
      closeApp();
      store = createAppStore(services);
      renderedApp = render(<App services={services} store={store} />);
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    },
    /** Opens a stack route; a tab is `navigate('Tabs', {screen: 'Library'})`. */
    navigate: (routeName, params) =>
      act(async () => navigationRef.navigate(routeName, params)),
    async sync() {
      await store.dispatch(syncNow());
      await act(async () => {});
    },
    async setAirplaneMode(isEnabled) {
      proxy.setConnected(!isEnabled);
      await act(async () => controls.setOnline(!isEnabled));
    },
  };
}

/** Creates a device and launches the app on it. */
export async function renderApp(options) {
  const device = await createDevice(options);
  await device.launchApp();
  return device;
}
