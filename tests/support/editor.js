import { screen } from '@testing-library/react-native';
import { renderApp } from './device';

/** Helpers of the editor tests. `getAdmin` returns the running test's admin. */
export function createEditorHelpers(getAdmin) {
  return {
    createItem: item => getAdmin().sendRequest('POST', '/content', item),
    fetchItem: ({ id }) => getAdmin().sendRequest('GET', `/content/${id}`),
    fetchLibrary: () => getAdmin().sendRequest('GET', '/sync'),
    async openEditor(params, routeName = 'ContentEditor') {
      const device = await renderApp({ account: getAdmin() });
      await device.navigate(routeName, params);
      return device;
    },
  };
}

export const waitForHome = () => screen.findByRole('tab', { name: 'Home' });
