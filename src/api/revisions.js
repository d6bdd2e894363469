/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RevisionResponse'][]>} Newest first. */
export async function fetchRevisions(api, id) {
  const { data } = await api.get(`/content/${id}/revisions`);
  return data;
}

/** @returns {Promise<Schemas['DeletedItemResponse'][]>} */
export async function fetchDeletedItems(api) {
  const { data } = await api.get('/content/deleted');
  return data;
}

/**
 * Publishes an earlier version as the next one.
 * @param {Schemas['RestoreRequest']} request `version` is the current version,
 *   or null for a deleted item.
 * @returns {Promise<Schemas['ContentResponse']>}
 */
export async function restoreRevision(api, id, revisionVersion, request) {
  const { data } = await api.post(
    `/content/${id}/revisions/${revisionVersion}/restore`,
    request,
  );
  return data;
}

/**
 * Saves edits beside the live item, replacing its pending change. Without
 * `effectiveAt` they wait for an admin. Rejects with 'version_conflict' when
 * `version` is not the live version, or when `replacesSavedAt` is not the
 * `savedAt` of the current pending change (null if there is none).
 *
 * @param {Schemas['PendingChangeRequest'] & {id: string}} change
 * @returns {Promise<Schemas['ContentResponse']>} The live item.
 */
export async function savePendingChange(api, change) {
  const { data } = await api.put(
    `/content/${change.id}/pending-change`,
    change,
  );
  return data;
}

/** Rejects with 'version_conflict' unless the pending change has this `savedAt`. */
export async function discardPendingChange(api, id, savedAt) {
  await api.delete(`/content/${id}/pending-change`, { params: { savedAt } });
}

/**
 * @param {Schemas['PublishPendingChangeRequest']} request
 * @returns {Promise<Schemas['ContentResponse']>}
 */
export async function publishPendingChange(api, id, request) {
  const { data } = await api.post(
    `/content/${id}/pending-change/publish`,
    request,
  );
  return data;
}

const getReportPath = (id, version) =>
  `/content/${id}/acknowledgements/${version}`;

/** @returns {Promise<Schemas['ReadReport']>} */
export async function fetchReadReport(api, id, version) {
  const { data } = await api.get(getReportPath(id, version));
  return data;
}

/** @returns {Promise<string>} */
export async function fetchReadReportCsv(api, id, version) {
  const { data } = await api.get(`${getReportPath(id, version)}/csv`, {
    responseType: 'text',
  });
  return data;
}

/** @returns {Promise<Schemas['ReminderResponse']>} */
export async function sendReadReminders(api, id, version) {
  const { data } = await api.post(`${getReportPath(id, version)}/reminders`);
  return data;
}
