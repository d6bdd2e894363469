import List from 'lucide-react-native/icons/list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, Notice, Screen } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { repairCachedFile } from '../../../redux/fileThunks';
import {
  pageViewed,
  selectLastPage,
} from '../../../redux/slices/readingPositionsSlice';
import { spacing } from '../../../styles';
import { joinDetails } from '../../../utils/text';
import { ContentsSheet } from './ContentsSheet';
import { FindBar } from './FindBar';
import { getFindBlocker } from './findLimitations';
import { RelatedItems } from './RelatedItems';
import { UnreadableFile } from './UnavailableFile';

/**
 * One cached file. The document's page count, outline, text and ranges describe
 * its current file, so none of them is applied to a superseded one.
 *
 * @param {{query?: string, page?: number}} props.opening
 */
export function DocumentReader({ document, file, opening, pinButton }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { PdfView } = useServices();
  const { sha256, isSuperseded } = file;
  const documentId = document.id;
  const lastPage = useSelector(state =>
    selectLastPage(state, documentId, sha256),
  );
  const requestedPage =
    !isSuperseded && Math.min(opening.page, document.pageCount);
  const [initialPage, setInitialPage] = useState(
    requestedPage || lastPage || 1,
  );
  const [page, setPage] = useState(initialPage);
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const pdfViewRef = useRef(null);
  const findBlocker = getFindBlocker(document, file);

  useEffect(() => {
    dispatch(pageViewed({ documentId, sha256, page }));
  }, [dispatch, documentId, sha256, page]);

  function showPage(nextPage) {
    setPage(nextPage);
    pdfViewRef.current?.setPage(nextPage);
  }

  function handleError() {
    setHasFailed(true);
    setInitialPage(page);
    dispatch(repairCachedFile(documentId));
  }

  if (hasFailed) {
    return (
      <Screen title={document.title} actions={pinButton}>
        <UnreadableFile onRetry={() => setHasFailed(false)} />
      </Screen>
    );
  }
  return (
    <Screen
      title={document.title}
      subtitle={joinDetails(
        isSuperseded ? `Page ${page}` : `Page ${page} of ${document.pageCount}`,
        document.status === 'draft' && !document.contentItemId && 'Draft',
      )}
      actions={
        <>
          {!isSuperseded && (
            <IconButton
              icon={List}
              label="Contents and go to page"
              onPress={() => setIsContentsOpen(true)}
            />
          )}
          {pinButton}
        </>
      }
      headerContent={
        isSuperseded ? (
          <Notice message="Superseded. This is the old version, and its pages may differ. The new one opens here once it has downloaded." />
        ) : (
          <RelatedItems document={document} page={page} />
        )
      }
      footer={
        findBlocker ? (
          <Notice tone="neutral" message={findBlocker} />
        ) : (
          <FindBar
            document={document}
            opening={opening}
            page={page}
            showPage={showPage}
          />
        )
      }
      isScrollable={false}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.viewerPage }]}>
        <PdfView
          ref={pdfViewRef}
          uri={file.uri}
          initialPage={initialPage}
          onPageChange={setPage}
          onError={handleError}
          style={[styles.pages, { backgroundColor: colors.viewerPage }]}
        />
      </View>
      {isContentsOpen && !isSuperseded && (
        <ContentsSheet
          document={document}
          page={page}
          onSelectPage={showPage}
          onClose={() => setIsContentsOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  pages: { flex: 1 },
});
