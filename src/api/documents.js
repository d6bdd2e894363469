import { sendMultipart } from './transfer';

/** @typedef {import('./schema').components['schemas']['DocumentDetail']} Document */

const MAX_PDF_BYTES = 25 * 1024 * 1024;
const MAX_IMAGE_BYTES = 15 * 1024 * 1024;

export const getDocumentFileUrl = (api, { id, sha256 }) =>
  api.getUri({ url: `/documents/${id}/file`, params: { sha256 } });

/** @returns {Promise<Document>} With `extractedPageCount`. */
export async function fetchDocument(api, id) {
  const { data } = await api.get(`/documents/${id}`);
  return data;
}

/**
 * @param {object} upload `file`, `onProgress` and `signal` as in `sendMultipart`,
 *   and optionally `title`, `mode`, `status` and `contentItemId`.
 * @returns {Promise<Document>}
 */
export function uploadDocument(api, { file, onProgress, signal, ...fields }) {
  const request = {
    method: 'post',
    url: '/documents',
    fields,
    maxBytes: MAX_PDF_BYTES,
  };
  return sendMultipart(api, { ...request, file, onProgress, signal });
}

/**
 * Takes `id`, `version` and the options of `uploadDocument`. Without `file` it
 * changes only the fields.
 * @returns {Promise<Document>}
 */
export function updateDocument(
  api,
  { id, file, onProgress, signal, ...fields },
) {
  const request = {
    method: 'put',
    url: `/documents/${id}`,
    fields,
    maxBytes: MAX_PDF_BYTES,
  };
  return sendMultipart(api, { ...request, file, onProgress, signal });
}

export async function deleteDocument(api, id) {
  await api.delete(`/documents/${id}`);
}

/** @returns {Promise<Document>} Its id is the value of an `imageDocId`. */
export function uploadImage(api, { file, onProgress, signal }) {
  const request = { method: 'post', url: '/images', maxBytes: MAX_IMAGE_BYTES };
  return sendMultipart(api, { ...request, file, onProgress, signal });
}
