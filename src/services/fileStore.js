import BlobUtil from 'react-native-blob-util';
import { OFFLINE_DIRECTORY } from './offlineDirectory';

const { fs } = BlobUtil;
const FILE_DIRECTORY = `${OFFLINE_DIRECTORY}/files`;

const getPath = fileName => `${FILE_DIRECTORY}/${fileName}`;

async function removePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function createFileDirectory() {
  try {
    await fs.mkdir(FILE_DIRECTORY);
  } catch (error) {
    if (!(await fs.exists(FILE_DIRECTORY))) {
      throw error;
    }
  }
}

export const fileStore = {
  /** Resolves for any HTTP status, with the body of the response in the file. */
  async downloadFile({ url, headers, fileName, onProgress, signal }) {
    await createFileDirectory();
    if (signal?.aborted) {
      throw new Error(`The download of "${fileName}" was aborted.`);
    }
    const task = BlobUtil.config({ path: getPath(fileName) }).fetch(
      'GET',
      url,
      headers,
    );
    task.progress(receivedBytes => onProgress?.(receivedBytes));
    const cancelTask = () => task.cancel();
    signal?.addEventListener('abort', cancelTask);
    try {
      const response = await task;
      return { status: response.info().status };
    } finally {
      signal?.removeEventListener('abort', cancelTask);
    }
  },

  hashFile: fileName => fs.hash(getPath(fileName), 'sha256'),

  async moveFile(sourceName, destinationName) {
    // iOS refuses to move onto an existing file.
    await removePath(getPath(destinationName));
    await fs.mv(getPath(sourceName), getPath(destinationName));
  },

  listFiles: async () =>
    (await fs.exists(FILE_DIRECTORY)) ? fs.ls(FILE_DIRECTORY) : [],

  removeFile: fileName => removePath(getPath(fileName)),

  getFileUri: async fileName => encodeURI(`file://${getPath(fileName)}`),

  clear: () => removePath(FILE_DIRECTORY),
};
