async function readResponseBytes(response, onProgress) {
  const reader = response.body.getReader();
  const chunks = [];
  let receivedBytes = 0;
  let result = await reader.read();
  while (!result.done) {
    chunks.push(result.value);
    receivedBytes += result.value.length;
    onProgress?.(receivedBytes);
    result = await reader.read();
  }
  return new Uint8Array(await new Blob(chunks).arrayBuffer());
}

/**
 * @param storage The result of createMemoryStorage or createBrowserStorage.
 * @param {(fileName: string, bytes?: Uint8Array) => string} createUri
 */
export function createFileStore(storage, createUri) {
  async function readFile(fileName) {
    const [bytes] = await storage.getMany([fileName]);
    if (!bytes) {
      throw new Error(`File "${fileName}" does not exist.`);
    }
    return bytes;
  }

  return {
    // As on a phone, the body of an error response is written to the file too.
    async downloadFile({ url, headers, fileName, onProgress, signal }) {
      const response = await fetch(url, { headers, signal, cache: 'no-store' });
      const bytes = await readResponseBytes(response, onProgress);
      await storage.setMany([[fileName, bytes]]);
      return { status: response.status };
    },
    async hashFile(fileName) {
      const bytes = await readFile(fileName);
      const digest = await crypto.subtle.digest('SHA-256', bytes);
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    async moveFile(sourceName, destinationName) {
      await storage.setMany([[destinationName, await readFile(sourceName)]]);
      await storage.removeMany([sourceName]);
    },
    listFiles: () => storage.getKeys(),
    removeFile: fileName => storage.removeMany([fileName]),
    async getFileUri(fileName) {
      const [bytes] = await storage.getMany([fileName]);
      return createUri(fileName, bytes);
    },
    clear: () => storage.clear(),
  };
}
