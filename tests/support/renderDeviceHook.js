import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/hooks/useServices';

/** Renders a hook under the providers of `store` and its services. */
export const renderDeviceHook = (useHook, store) =>
  renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesContext value={store.dependencies.services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
