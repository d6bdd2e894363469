import { TIMEOUT_MS } from './client';
import { ApiError } from './errors';

/**
 * Runs a transfer of any duration, and aborts it with the code 'offline' after
 * TIMEOUT_MS without progress.
 *
 * @param {(signal: AbortSignal, reportProgress: () => void) => Promise} transfer
 * @param {AbortSignal} [callerSignal]
 */
export async function runWithProgressTimeout(transfer, callerSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let isSettled = false;
  let timer;

  function restartTimer() {
    clearTimeout(timer);
    // axios can deliver a throttled progress event after the response.
    if (!isSettled) {
      timer = setTimeout(abort, TIMEOUT_MS);
    }
  }

  restartTimer();
  callerSignal?.addEventListener('abort', abort);
  if (callerSignal?.aborted) {
    abort();
  }
  try {
    return await transfer(controller.signal, restartTimer);
  } catch (error) {
    if (controller.signal.aborted && !callerSignal?.aborted) {
      throw new ApiError({
        code: 'offline',
        message: `The transfer made no progress for ${TIMEOUT_MS} ms`,
      });
    }
    throw error;
  } finally {
    isSettled = true;
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abort);
  }
}

/**
 * Sends a multipart form and returns the response body. Null and undefined
 * fields are omitted.
 *
 * @param {object} request `method`, `url`, an optional `signal`, and:
 * @param {{sizeBytes: number | null, uploadPart: object}} [request.file] From a picker service.
 * @param {number} [request.maxBytes] The server's limit for `file`.
 * @param {object} [request.fields]
 * @param {(fraction: number) => void} [request.onProgress] From 0 to 1.
 */
export async function sendMultipart(
  api,
  {
    method,
    url,
    file,
    maxBytes,
    fields = {},
    onProgress,
    signal: callerSignal,
  },
) {
  // The server closes the connection mid-upload, which would read as offline.
  if (file?.sizeBytes > maxBytes) {
    throw new ApiError({
      code: 'file_too_large',
      message: `file.sizeBytes ${file.sizeBytes} exceeds maxBytes ${maxBytes}`,
    });
  }
  const form = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value !== null && value !== undefined)
    .forEach(([name, value]) => form.append(name, String(value)));
  if (file) {
    form.append('file', file.uploadPart);
  }
  const { data } = await runWithProgressTimeout(
    (signal, reportProgress) =>
      api.request({
        method,
        url,
        data: form,
        // Android rejects a form that has axios's default content type.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal,
        onUploadProgress(event) {
          reportProgress();
          onProgress?.(event.progress ?? 0);
        },
      }),
    callerSignal,
  );
  return data;
}
