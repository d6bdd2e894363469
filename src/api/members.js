/** @typedef {import('./schema').components['schemas']['RosterEntryResponse']} RosterEntry */

/** @returns {Promise<RosterEntry[]>} */
export async function fetchMembers(api) {
  const { data } = await api.get('/members');
  return data;
}

export async function inviteMember(api, email) {
  await api.post('/members', { email });
}

/** @returns {Promise<RosterEntry>} */
export async function changeMemberRole(api, id, role) {
  const { data } = await api.put(`/members/${id}`, { role });
  return data;
}

export async function removeMember(api, id) {
  await api.delete(`/members/${id}`);
}
