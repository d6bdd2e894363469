import { withErrorCode } from './errors';
import { parseJsonOrNull } from './jsonStore';

const SECRET_NAME = 'tokens';

/**
 * Keeps `{sessionToken, refreshToken}` in the keychain, with a copy in memory.
 * A keychain failure is thrown and never cached, so the next call retries.
 */
export function createTokenStore(secureStore) {
  // Undefined until the keychain has been read; null when signed out.
  let cachedTokens;

  async function getTokens() {
    if (cachedTokens === undefined) {
      const text = await withErrorCode(
        'keychain_failed',
        secureStore.getSecret(SECRET_NAME),
      );
      // A save or clear during the read is newer than `text`.
      if (cachedTokens === undefined) {
        cachedTokens = parseJsonOrNull(text);
      }
    }
    return cachedTokens;
  }

  function saveTokens({ sessionToken, refreshToken }) {
    cachedTokens = { sessionToken, refreshToken };
    return withErrorCode(
      'keychain_failed',
      secureStore.setSecret(SECRET_NAME, JSON.stringify(cachedTokens)),
    );
  }

  function clearTokens() {
    cachedTokens = null;
    return secureStore.removeSecret(SECRET_NAME);
  }

  return { getTokens, saveTokens, clearTokens };
}
