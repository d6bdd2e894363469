import { shallowEqual } from 'react-redux';
import {
  downloadVerifiedFile,
  matchFilesToDocuments,
  removeCorruptFiles,
  removeFilesExcept,
} from '../sync/cachedFiles';
import {
  cachedFilesChanged,
  selectCachedFileHashes,
} from './slices/filesSlice';
import { selectDocuments } from './slices/librarySlice';
import { selectMissingDocuments, syncStateChanged } from './slices/syncSlice';

const selectUsedHashes = state => Object.values(selectCachedFileHashes(state));

const refreshCachedFiles =
  scope =>
  async (dispatch, getState, { services }) => {
    const fileNames = await services.fileStore.listFiles();
    scope.throwIfClosed();
    const previousHashes = selectCachedFileHashes(getState());
    const hashes = matchFilesToDocuments(
      selectDocuments(getState()),
      fileNames,
      previousHashes,
    );
    if (!shallowEqual(hashes, previousHashes)) {
      dispatch(cachedFilesChanged(hashes));
    }
  };

/** Returns whether every download succeeded. */
const downloadMissingFiles =
  scope => async (dispatch, getState, dependencies) => {
    // Smallest first, so a weak signal or a full disk still gets the most files.
    const documents = [...selectMissingDocuments(getState())].sort(
      (first, second) => first.sizeBytes - second.sizeBytes,
    );
    let isComplete = true;
    for (const [completedCount, document] of documents.entries()) {
      // Two documents can share a file, and a pull can remove one meanwhile.
      const isMissing = selectMissingDocuments(getState()).some(
        ({ sha256 }) => sha256 === document.sha256,
      );
      if (isMissing) {
        const totalCount = documents.length;
        const downloadProgress = { phase: 'files', completedCount, totalCount };
        dispatch(syncStateChanged({ downloadProgress }));
        if (!(await downloadVerifiedFile(dependencies, scope, document))) {
          isComplete = false;
        }
        await dispatch(refreshCachedFiles(scope));
      }
    }
    return isComplete;
  };

/** Verifies the cached files, downloads the missing ones and removes the rest. */
export const syncFiles =
  scope =>
  (dispatch, getState, { services: { fileStore } }) =>
    scope.shareDownload(async () => {
      if (scope.signal.aborted) {
        return;
      }
      let isComplete = false;
      dispatch(syncStateChanged({ isDownloading: true }));
      try {
        await dispatch(refreshCachedFiles(scope));
        await removeCorruptFiles(
          fileStore,
          scope,
          selectUsedHashes(getState()),
        );
        await dispatch(refreshCachedFiles(scope));
        // Before the downloads, which may need the space, and after them.
        await removeFilesExcept(fileStore, scope, selectUsedHashes(getState()));
        isComplete = await dispatch(downloadMissingFiles(scope));
        await removeFilesExcept(fileStore, scope, selectUsedHashes(getState()));
      } catch {
        // The next sync retries what is still missing.
      }
      if (!scope.signal.aborted) {
        dispatch(
          syncStateChanged({
            isDownloading: false,
            downloadProgress: null,
            downloadErrorCode: isComplete ? null : 'download_failed',
          }),
        );
      }
    });

/**
 * Call it when a viewer cannot open a file. If the file is corrupt or gone, it
 * becomes missing and is downloaded again. Never rejects.
 */
export const repairCachedFile =
  documentId =>
  async (dispatch, getState, { runtime: { scope } }) => {
    if (scope) {
      scope.verifiedHashes.delete(
        selectCachedFileHashes(getState())[documentId],
      );
      await dispatch(syncFiles(scope));
    }
  };
