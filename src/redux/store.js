import { configureStore } from '@reduxjs/toolkit';
import { createApiClient } from '../api/client';
import { createSearchIndex } from '../search/searchIndex';
import { createTokenStore } from '../storage/tokenStore';
import { getChangedSliceNames, saveDeviceState } from './deviceState';
import { rootReducer } from './rootReducer';
import { handleApiError } from './syncThunks';

const persistenceMiddleware = store => next => action => {
  const previousState = store.getState();
  const result = next(action);
  if (getChangedSliceNames(store.getState(), previousState).length > 0) {
    store.dispatch(saveDeviceState());
  }
  return result;
};

/**
 * Creates the one store of a JavaScript runtime; background fetch uses it too.
 * `store.dependencies` is the extra argument of every thunk.
 */
export function createAppStore(services) {
  const tokenStore = createTokenStore(services.secureStore);
  const dependencies = {
    services,
    tokenStore,
    api: createApiClient({
      baseUrl: services.config.apiUrl,
      tokenStore,
      onError: error => store.dispatch(handleApiError(error)),
    }),
    searchIndex: createSearchIndex(services.searchDatabase),
    runtime: {
      /** The sync scope of the open library, or null. */
      scope: null,
      /** Resolves when every queued change of session has finished. */
      sessionQueue: Promise.resolve(),
    },
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse the whole library on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(persistenceMiddleware),
    devTools: false,
  });
  return { ...store, dependencies };
}
