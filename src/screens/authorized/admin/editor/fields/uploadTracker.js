import { createContext, useContext, useEffect } from 'react';

/** The setter of the editor's count of running uploads, which must end before a save. */
export const UploadCountContext = createContext(null);

export function useUploadTracking(isUploading) {
  const setUploadCount = useContext(UploadCountContext);
  useEffect(() => {
    if (!isUploading) {
      return undefined;
    }
    setUploadCount(count => count + 1);
    return () => setUploadCount(count => count - 1);
  }, [isUploading, setUploadCount]);
}
