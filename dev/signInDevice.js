import { completeSignIn, startApp } from '../src/redux/sessionThunks';
import { createAppStore } from '../src/redux/store';
import { syncNow } from '../src/redux/syncThunks';

/**
 * Signs in and syncs without rendering, so that the next launch with these
 * `services` opens from the cache.
 */
export async function signInDevice(services, tokens) {
  const store = createAppStore(services);
  await store.dispatch(startApp());
  await store.dispatch(completeSignIn(tokens));
  await store.dispatch(syncNow());
}
