import { showSystemNotice } from './systemNotice';

/** The preview takes an app link as a parameter: `/?link=<encoded URL>`. */
function consumeInitialUrl() {
  const url = new URLSearchParams(window.location.search).get('link');
  window.history.replaceState(null, '', window.location.pathname);
  return url;
}

export function createLinking() {
  const initialUrl = consumeInitialUrl();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: () => () => {},
    openPhone: number => showSystemNotice(`A phone would call ${number}`),
    openDirections: ({ name, addressText }) =>
      showSystemNotice(
        `A phone would open its map app for ${name ?? addressText}`,
      ),
    openSettings: () => showSystemNotice('A phone would open its settings'),
    shareText: text => showSystemNotice(`A phone would share:\n${text}`),
  };
}
