/**
 * A failed request. `code` is the server's error code, or 'offline' for a
 * timeout, a 5xx and any reply that is not the server's.
 */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {string} details.code
   * @param {string} details.message Technical; show `getErrorText` instead.
   * @param {number} [details.status] Absent when no reply arrived.
   * @param {Record<string, string>} [details.fields] User text by field path.
   * @param {string} [details.serverCode] The code in the body of a 5xx.
   * @param {object} [details.config] The axios request.
   */
  constructor({ code, message, status, fields, serverCode, config }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields ?? {};
    this.serverCode = serverCode;
    // Not enumerable, so a logged error shows no token or request body.
    Object.defineProperty(this, 'config', { value: config });
  }
}

/** Codes that describe the caller or the connection, not the request. */
const TRANSIENT_CODES = [
  'offline',
  'canceled',
  'token_invalid',
  'member_removed',
  'membership_not_found',
];

/** Whether the server would refuse the same request again. */
export function isPermanentRefusal(error) {
  return (
    error instanceof ApiError &&
    !TRANSIENT_CODES.includes(error.code) &&
    ![408, 429].includes(error.status)
  );
}

const TEXT_BY_CODE = {
  offline: 'No connection. Check your signal and try again.',
  version_conflict: 'Item changed by someone else – reload',
  validation_failed: 'Check the marked fields and try again.',
  admin_required: 'Only an admin can do that.',
  token_invalid: 'Sign in again to continue.',
  member_removed: 'An admin removed you from this organization.',
  membership_not_found: 'Join an organization to continue.',
  not_found: 'This item was removed.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  payload_too_large: 'This is too large to save. Shorten it and try again.',
  file_too_large:
    'This file is too large. PDFs can be up to 25 MB, images 15 MB and spreadsheets 5 MB.',
  not_a_pdf: 'This file is not a PDF. Choose a PDF file.',
  pdf_damaged:
    'This PDF is damaged or incomplete and does not open. Download or export it again.',
  pdf_password_required:
    'This PDF needs a password to open. Save a copy without the password and upload that.',
  pdf_too_many_pages:
    'This PDF has more than 2,000 pages. Divide it into smaller files.',
  file_too_complex:
    'This file is too complex to read. Export it again and upload the new copy.',
  not_an_image: 'Choose a JPEG, PNG or WebP image.',
  image_damaged: 'This image is damaged and does not open.',
  image_too_many_pixels:
    'This image is larger than 64 megapixels. Choose a smaller one.',
  document_in_use:
    'An item in your library uses this file. Remove it from that item first.',
  ranges_review_required:
    'Items open at pages of this PDF. Replace it under Admin, PDFs, where you can check their pages.',
  storage_failed:
    'This phone could not save. Free up some storage, then sync again.',
  keychain_failed: 'Unlock this phone, then try again.',
  search_index_failed:
    'Search may be out of date. Free up some storage, then sync again.',
  download_failed:
    'Some files did not download. Check your signal and free storage, then sync again.',
  door_codes_unavailable:
    'Door codes need a sync. Connect to the internet and try again.',
};

const FALLBACK_TEXT = 'Something went wrong. Try again.';

/**
 * Returns the text to show the user for any error.
 * @param {{code?: string, serverCode?: string}} error
 * @param {Record<string, string>} [extraTextByCode] Adds or overrides texts.
 */
export function getErrorText(error, extraTextByCode = {}) {
  const textByCode = { ...TEXT_BY_CODE, ...extraTextByCode };
  return (
    textByCode[error?.serverCode] ?? textByCode[error?.code] ?? FALLBACK_TEXT
  );
}
