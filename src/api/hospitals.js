/** @typedef {import('./schema').components['schemas']['HospitalResponse']} Hospital */

/** @returns {Promise<Hospital>} */
export async function createHospital(api, hospital) {
  const { data } = await api.post('/hospitals', hospital);
  return data;
}

/**
 * A cached hospital has no `doorCodes`: get them with `revealDoorCodes` first.
 * @returns {Promise<Hospital>}
 */
export async function updateHospital(api, hospital) {
  const { data } = await api.put(`/hospitals/${hospital.id}`, hospital);
  return data;
}

export async function deleteHospital(api, id) {
  await api.delete(`/hospitals/${id}`);
}
