/** @typedef {import('./schema').components['schemas']['TokenResponse']} Tokens */

/** @returns {Promise<Tokens>} */
export async function registerAccount(api, { email, password, displayName }) {
  const { data } = await api.post('/auth/register', {
    email,
    password,
    displayName,
  });
  return data;
}

/** @returns {Promise<Tokens>} */
export async function signInWithPassword(api, { email, password }) {
  const { data } = await api.post('/auth/login', { email, password });
  return data;
}

export async function requestMagicLink(api, email) {
  await api.post('/auth/magic', { email });
}

/** @returns {Promise<Tokens>} */
export async function verifyMagicLink(api, token) {
  const { data } = await api.post('/auth/magic/verify', { token });
  return data;
}
