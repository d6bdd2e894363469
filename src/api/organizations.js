/** @typedef {import('./schema').components['schemas']['MembershipResponse']} Membership */
/** @typedef {import('./schema').components['schemas']['OrganizationResponse']} Organization */

/** @returns {Promise<Membership>} */
export async function createOrganization(api, { name }) {
  const { data } = await api.post('/organizations', { name });
  return data;
}

/** @returns {Promise<Membership>} */
export async function joinOrganization(api, { inviteCode }) {
  const { data } = await api.post('/join', { inviteCode });
  return data;
}

/**
 * Changes only `name` and the keys of `settings` that are given.
 * @returns {Promise<Organization>}
 */
export async function updateOrganization(api, { id, name, settings }) {
  const { data } = await api.put(`/organizations/${id}`, { name, settings });
  return data;
}

/** @returns {Promise<Organization>} */
export async function rotateInviteCode(api, id) {
  const { data } = await api.post(`/organizations/${id}/invite-code`);
  return data;
}
