import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { fetchDocument } from '../../../../api/documents';
import { ProgressBar, ThemedText } from '../../../../components';
import { useApi } from '../../../../hooks/useApi';
import { syncNow } from '../../../../redux/syncThunks';

const POLL_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 5000;

/** Polls until it unmounts, and syncs when the server has finished. */
function useExtractedPageCount(documentId) {
  const api = useApi();
  const dispatch = useDispatch();
  const [pageCount, setPageCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    let timer;
    async function pollProgress() {
      // The offline banner already reports a failure.
      const document = await fetchDocument(api, documentId).catch(() => null);
      if (!isMounted) {
        return;
      }
      const isPending = document?.textStatus === 'pending';
      if (document) {
        setPageCount(document.extractedPageCount);
      }
      if (document && !isPending) {
        dispatch(syncNow());
      }
      timer = setTimeout(
        pollProgress,
        isPending ? POLL_INTERVAL_MS : RETRY_INTERVAL_MS,
      );
    }
    pollProgress();
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [api, dispatch, documentId]);

  return pageCount;
}

/** The progress of a document whose `textStatus` is 'pending'. */
export function ExtractionProgress({ document }) {
  const extractedPageCount = useExtractedPageCount(document.id);
  return (
    <>
      <ThemedText variant="bodyBold">
        Reading page {Math.min(extractedPageCount + 1, document.pageCount)} of{' '}
        {document.pageCount}
      </ThemedText>
      <ProgressBar
        fraction={extractedPageCount / document.pageCount}
        label="Reading progress"
      />
      <ThemedText variant="secondary" color="textMuted">
        You can leave this screen. The server carries on.
      </ThemedText>
    </>
  );
}
