import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

const TYPES_BY_KIND = {
  pdf: [types.pdf],
  spreadsheet: [types.csv, types.xlsx],
};

async function resolveCancelAsNull(promise) {
  try {
    return await promise;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** The picker's own URI expires, and may name a file that is still in the cloud. */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'upload' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker = {
  async pickFile(kind) {
    const files = await resolveCancelAsNull(
      pick({ type: TYPES_BY_KIND[kind] }),
    );
    if (!files) {
      return null;
    }
    const [file] = files;
    const name = file.name ?? 'Document';
    return {
      name,
      sizeBytes: file.size,
      uploadPart: {
        uri: await copyToCache(file.uri),
        name,
        // Android refuses to send a part that has no type.
        type: file.type ?? 'application/octet-stream',
      },
    };
  },

  /** Resolves to false when the user cancels. */
  async saveFile({ fileName, mediaType, text }) {
    const safeName = fileName.replace(/[/\\:]/g, '-');
    const path = `${BlobUtil.fs.dirs.CacheDir}/${safeName}`;
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    try {
      const results = await resolveCancelAsNull(
        saveDocuments({
          sourceUris: [
            `file://${path.split('/').map(encodeURIComponent).join('/')}`,
          ],
          fileName: safeName,
          mimeType: mediaType,
          copy: true,
        }),
      );
      if (results?.[0].error) {
        throw new Error(`Saving "${safeName}" failed: ${results[0].error}`);
      }
      return results !== null;
    } finally {
      await BlobUtil.fs.unlink(path);
    }
  },
};
