/** @typedef {import('./schema').components['schemas']['AccountResponse']} Account */

/** @returns {Promise<Account>} */
export async function fetchAccount(api) {
  const { data } = await api.get('/account');
  return data;
}

/** @returns {Promise<Account>} */
export async function updateAccount(api, { displayName }) {
  const { data } = await api.put('/account', { displayName });
  return data;
}

export async function changePassword(api, { currentPassword, newPassword }) {
  await api.put('/account/password', { currentPassword, newPassword });
}

/** An organization's only member is refused unless `deletesOrganization`. */
export async function deleteAccount(api, { deletesOrganization }) {
  await api.delete('/account', { params: { deletesOrganization } });
}

/** An organization's only member is refused unless `deletesOrganization`. */
export async function leaveOrganization(api, { deletesOrganization }) {
  await api.post('/leave', undefined, { params: { deletesOrganization } });
}
