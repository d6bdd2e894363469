import { NavigationContext } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useCachedFile } from '../../../../hooks/useCachedFile';
import { useAttachment } from './useAttachment';

jest.mock('../../../../hooks/useCachedFile');

const RANGE = { sha256: 'current', firstPage: 41, lastPage: 43 };
const STATE = { library: { documents: { manual: { sha256: 'current' } } } };
const store = configureStore({ reducer: () => STATE });

const Providers = ({ children }) => (
  <Provider store={store}>
    <NavigationContext value={{}}>{children}</NavigationContext>
  </Provider>
);

function resolveRange(cachedHash) {
  useCachedFile.mockReturnValue({ sha256: cachedHash });
  return renderHook(
    () => useAttachment({ documentId: 'manual', range: RANGE }),
    { wrapper: Providers },
  ).result.current;
}

test('a range applies to the file that it names', () => {
  expect(resolveRange('current')).toMatchObject({
    page: 41,
    pagesText: 'Pages 41–43',
  });
});

test('a range gives no page in a superseded file', () => {
  expect(resolveRange('superseded')).toMatchObject({
    page: undefined,
    pagesText: 'Pages differ in this edition',
  });
});
