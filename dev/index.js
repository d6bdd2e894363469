import { registerRootComponent } from 'expo';
import { App } from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createAppStore } from '../src/redux/store';
import { createBrowserServices } from './services/browser/createBrowserServices';
import { signInDevice } from './signInDevice';

// dev/public/bootstrap.js fills `window.preview`. Playwright adds `tokens` to
// it, and reads `services`, `store` and `navigationRef` from it.
async function startPreview({ apiUrl, sqlite, tokens }) {
  const services = createBrowserServices({ apiUrl, sqlite });
  if (tokens) {
    await signInDevice(services, tokens);
  }
  const store = createAppStore(services);
  Object.assign(window.preview, { services, store, navigationRef });
  registerRootComponent(() => <App services={services} store={store} />);
}

startPreview(window.preview);
