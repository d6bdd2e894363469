/** A failure of a device store. `code` has a text in `getErrorText`. */
export class StorageError extends Error {
  constructor(code, cause) {
    super(`${code}: ${cause?.message ?? 'no cause'}`);
    this.name = 'StorageError';
    this.code = code;
    this.cause = cause;
  }
}

/** Awaits `promise`, and rethrows its failure as a StorageError with `code`. */
export async function withErrorCode(code, promise) {
  try {
    return await promise;
  } catch (error) {
    throw new StorageError(code, error);
  }
}
