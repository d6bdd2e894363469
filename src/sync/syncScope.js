import { createSharedRun } from './sharedRun';

/**
 * The lifetime of one open library. Every write to the device goes through
 * `write`, so nothing is stored after `close` resolves, however late a response
 * or a download arrives.
 */
export function createSyncScope(organizationId) {
  const controller = new AbortController();
  const pendingWrites = new Set();

  function throwIfClosed() {
    if (controller.signal.aborted) {
      throw new Error(
        `The library of organization ${organizationId} is closed`,
      );
    }
  }

  async function write(operation) {
    throwIfClosed();
    const promise = operation();
    pendingWrites.add(promise);
    try {
      return await promise;
    } finally {
      pendingWrites.delete(promise);
    }
  }

  async function close() {
    controller.abort();
    await Promise.allSettled([...pendingWrites]);
  }

  return {
    organizationId,
    signal: controller.signal,
    throwIfClosed,
    write,
    close,
    // Separate runs, so that a slow download never delays a dose change.
    sharePull: createSharedRun(),
    shareDownload: createSharedRun(),
    shareSave: createSharedRun(),
    /** The files whose sha256 was checked since the library was opened. */
    verifiedHashes: new Set(),
    /** True at first, because the previous launch may have ended mid-sync. */
    hasUnusedKeys: true,
    /** The state of each persisted slice as last read or written. */
    savedSlices: {},
  };
}
