import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectCachedFileHashes } from '../redux/slices/filesSlice';
import { selectDocument } from '../redux/slices/librarySlice';
import { selectSyncStatus } from '../redux/slices/syncSlice';
import { useServices } from './useServices';

/**
 * Returns the file that opens for a document. `sha256` names that file, which
 * is the previous one when `isSuperseded`. `uri` is null unless `status` is
 * 'ready'.
 *
 * @returns {{status: 'ready' | 'downloading' | 'missing', uri: string | null, sha256: string | null, isSuperseded: boolean}}
 */
export function useCachedFile(documentId) {
  const { fileStore } = useServices();
  const currentHash = useSelector(
    state => selectDocument(state, documentId)?.sha256,
  );
  const cachedHash = useSelector(
    state => currentHash && selectCachedFileHashes(state)[documentId],
  );
  const isAwaitingDownload = useSelector(
    state =>
      Boolean(currentHash) && !cachedHash && selectSyncStatus(state).isSyncing,
  );
  const [location, setLocation] = useState(null);

  // The URI is never stored: the app's directory moves at each iOS update.
  useEffect(() => {
    let isCurrent = true;
    if (cachedHash) {
      fileStore
        .getFileUri(cachedHash)
        .catch(() => null)
        .then(uri => isCurrent && setLocation({ sha256: cachedHash, uri }));
    }
    return () => {
      isCurrent = false;
    };
  }, [cachedHash, fileStore]);

  const isResolved = Boolean(cachedHash) && location?.sha256 === cachedHash;
  if (isResolved && location.uri) {
    return {
      status: 'ready',
      ...location,
      isSuperseded: cachedHash !== currentHash,
    };
  }
  const isPending = cachedHash ? !isResolved : isAwaitingDownload;
  return {
    status: isPending ? 'downloading' : 'missing',
    uri: null,
    sha256: null,
    isSuperseded: false,
  };
}
