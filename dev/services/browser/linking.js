import { showSystemNotice } from './systemNotice';

/** The preview takes an app link in its fragment: `/#jumpbag://…`. */
function takeAppLink() {
  const url = window.location.hash.slice(1);
  if (!url.startsWith('jumpbag://')) {
    return null;
  }
  window.history.replaceState(null, '', window.location.pathname);
  return url;
}

export function createLinking() {
  const initialUrl = takeAppLink();
  const listeners = new Set();
  window.addEventListener('hashchange', () => {
    const url = takeAppLink();
    if (url) {
      listeners.forEach(listener => listener(url));
    }
  });

  return {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    openPhone: number => showSystemNotice(`A phone would call ${number}`),
    openDirections: ({ name, addressText }) =>
      showSystemNotice(
        `A phone would open its map app for ${name ?? addressText}`,
      ),
    openSettings: () => showSystemNotice('A phone would open its settings'),
    shareText: text => showSystemNotice(`A phone would share:\n${text}`),
  };
}
