import { useEffect, useRef, useState } from 'react';
import { getErrorText } from '../api/errors';
import { useAdminWrite } from './useAdminWrite';

/**
 * Picks a file and uploads it, for an UploadRow. Unmounting cancels the upload.
 * `startUpload()` resolves to the upload's result, or to null when the user
 * cancels the picker or `errorText` is set.
 *
 * @param {() => Promise<object | null>} pickFile A picker service's function.
 * @param {(api, {file, onProgress, signal}) => Promise} uploadFile
 */
export function useFileUpload(pickFile, uploadFile) {
  const runWrite = useAdminWrite();
  const [progress, setProgress] = useState(null);
  const [errorText, setErrorText] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startUpload() {
    const controller = new AbortController();
    controllerRef.current = controller;
    // axios can report progress after the response.
    const onProgress = fraction =>
      setProgress(current => (current === null ? null : fraction));
    setErrorText(null);
    try {
      const file = await pickFile();
      if (!file) {
        return null;
      }
      setProgress(0);
      return await runWrite(api =>
        uploadFile(api, { file, onProgress, signal: controller.signal }),
      );
    } catch (error) {
      setErrorText(getErrorText(error));
      return null;
    } finally {
      setProgress(null);
    }
  }

  return { startUpload, progress, errorText };
}
