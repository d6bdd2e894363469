import { sendMultipart } from './transfer';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {'medications' | 'hospitals'} ImportKind */

const MAX_SPREADSHEET_BYTES = 5 * 1024 * 1024;

/**
 * @param {ImportKind} kind
 * @param {object} upload `file` and `onProgress` as in `sendMultipart`, `dryRun`,
 *   and an optional `mapping` from field key to column index or null.
 * @returns {Promise<Schemas['ImportResult']>}
 */
export function importSpreadsheet(api, kind, { mapping, dryRun, ...upload }) {
  return sendMultipart(api, {
    method: 'post',
    url: `/imports/${kind}`,
    fields: { dryRun, mapping: mapping && JSON.stringify(mapping) },
    maxBytes: MAX_SPREADSHEET_BYTES,
    ...upload,
  });
}

/**
 * @param {ImportKind} kind
 * @returns {Promise<string>} CSV; with `template`, only its header.
 */
export async function fetchExport(api, kind, { template }) {
  const { data } = await api.get(`/exports/${kind}`, {
    params: { template },
    responseType: 'text',
  });
  return data;
}

/**
 * @param {Schemas['BulkRequest']} request
 * @returns {Promise<Schemas['BulkResult']>}
 */
export async function applyBulkAction(api, request) {
  const { data } = await api.post('/content/bulk', request);
  return data;
}
