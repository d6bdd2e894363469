import { getAuthorizationHeaders } from './client';

/**
 * @param {{sessionToken: string}} [tokens] Replaces the stored tokens.
 * @returns {Promise<import('./schema').components['schemas']['MembershipResponse']>}
 */
export async function fetchMembership(api, tokens) {
  const { data } = await api.get('/me', {
    headers: getAuthorizationHeaders(tokens),
  });
  return data;
}

export async function revokeTokens(api, tokens) {
  await api.post(
    '/auth/logout',
    { refreshToken: tokens.refreshToken },
    { headers: getAuthorizationHeaders(tokens) },
  );
}
