import { ApiError } from '../api/errors';
import { downloadVerifiedFile } from '../sync/cachedFiles';

/**
 * Resolves to the URI of a file that a revision names, downloading it unless it
 * is cached. The next sync removes a file that no document uses.
 *
 * @param {{id: string, sha256: string}} file `id` is the document's.
 */
export const downloadRevisionFile =
  file => async (dispatch, getState, dependencies) => {
    const { fileStore } = dependencies.services;
    const { scope } = dependencies.runtime;
    const isAvailable =
      (await fileStore.listFiles()).includes(file.sha256) ||
      (await downloadVerifiedFile(dependencies, scope, file).catch(
        () => false,
      ));
    if (!isAvailable) {
      const message = `Downloading file ${file.sha256} failed`;
      throw new ApiError({ code: 'offline', message });
    }
    return fileStore.getFileUri(file.sha256);
  };
