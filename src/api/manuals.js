/** @typedef {import('./schema').components['schemas']} Schemas */

const getReplacementPath = (documentId, replacementId) =>
  `/documents/${documentId}/replacements/${replacementId}`;

/** @returns {Promise<Schemas['SplitProposal']>} */
export async function fetchSplitProposal(api, documentId) {
  const { data } = await api.get(`/documents/${documentId}/split`);
  return data;
}

/**
 * @param {Schemas['SplitRequest']} request
 * @returns {Promise<Schemas['SplitResult']>}
 */
export async function splitManual(api, documentId, request) {
  const { data } = await api.post(`/documents/${documentId}/split`, request);
  return data;
}

/** @returns {Promise<Schemas['ReplacementProposal']>} */
export async function fetchReplacementProposal(api, documentId, replacementId) {
  const { data } = await api.get(getReplacementPath(documentId, replacementId));
  return data;
}

/**
 * @param {Schemas['ReplacementRequest']} request
 * @returns {Promise<Schemas['DocumentDetail']>}
 */
export async function applyReplacement(
  api,
  documentId,
  replacementId,
  request,
) {
  const path = getReplacementPath(documentId, replacementId);
  const { data } = await api.post(path, request);
  return data;
}
