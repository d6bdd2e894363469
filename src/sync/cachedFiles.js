import { getAuthorizationHeaders } from '../api/client';
import { getDocumentFileUrl } from '../api/documents';
import { fetchMembership } from '../api/session';
import { runWithProgressTimeout } from '../api/transfer';

// A file is named by its sha256 only once it is verified.
const TEMPORARY_SUFFIX = '.download';

/**
 * Returns the sha256 of the file that opens for each document: its current file
 * or, until that one is verified, its previous file.
 */
export function matchFilesToDocuments(documents, fileNames, previousHashes) {
  const existingNames = new Set(fileNames);
  return Object.fromEntries(
    documents
      .map(({ id, sha256 }) => [
        id,
        [sha256, previousHashes[id]].find(hash => existingNames.has(hash)),
      ])
      .filter(([, hash]) => hash),
  );
}

/** Hashes each file once per launch, and removes those that are corrupt. */
export async function removeCorruptFiles(fileStore, scope, hashes) {
  for (const sha256 of hashes) {
    if (!scope.verifiedHashes.has(sha256)) {
      // A read error proves nothing, and the file may be the only copy offline.
      const actualHash = await fileStore.hashFile(sha256).catch(() => null);
      if (actualHash === sha256) {
        scope.verifiedHashes.add(sha256);
      } else if (actualHash !== null) {
        await scope.write(() => fileStore.removeFile(sha256));
      }
    }
  }
}

/** Removes every other file, including what an interrupted download left. */
export async function removeFilesExcept(fileStore, scope, usedHashes) {
  const usedNames = new Set(usedHashes);
  for (const fileName of await fileStore.listFiles()) {
    if (!usedNames.has(fileName)) {
      await scope.write(() => fileStore.removeFile(fileName));
    }
  }
}

async function requestFile({ api, services, tokenStore }, scope, document) {
  const headers = getAuthorizationHeaders(await tokenStore.getTokens());
  const { status } = await runWithProgressTimeout(
    (signal, onProgress) =>
      services.fileStore.downloadFile({
        url: getDocumentFileUrl(api, document),
        fileName: document.sha256 + TEMPORARY_SUFFIX,
        headers,
        onProgress,
        signal,
      }),
    scope.signal,
  );
  return status;
}

/**
 * Downloads a document's file and keeps it only if its sha256 matches. Returns
 * whether it was kept. Throws when the network or the disk fails.
 */
export async function downloadVerifiedFile(dependencies, scope, document) {
  const { fileStore } = dependencies.services;
  const { sha256 } = document;
  const temporaryName = sha256 + TEMPORARY_SUFFIX;
  try {
    let status = await requestFile(dependencies, scope, document);
    if (status === 401) {
      // Downloads bypass the axios client; any request through it refreshes.
      await fetchMembership(dependencies.api);
      status = await requestFile(dependencies, scope, document);
    }
    if (
      status === 200 &&
      (await fileStore.hashFile(temporaryName)) === sha256
    ) {
      await scope.write(() => fileStore.moveFile(temporaryName, sha256));
      scope.verifiedHashes.add(sha256);
      return true;
    }
    await fileStore.removeFile(temporaryName);
    return false;
  } catch (error) {
    await fileStore.removeFile(temporaryName).catch(() => {});
    throw error;
  }
}
