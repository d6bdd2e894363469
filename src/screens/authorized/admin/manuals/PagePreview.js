import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, ThemedText } from '../../../../components';
import { useCachedFile } from '../../../../hooks/useCachedFile';
import { useServices } from '../../../../hooks/useServices';
import { useTheme } from '../../../../hooks/useTheme';
import { radius, spacing } from '../../../../styles';

const PREVIEW_HEIGHT = 240;

/** One page of the cached `document`, with buttons that turn the page. */
export function PagePreview({ document, page, onChangePage }) {
  const { PdfView } = useServices();
  const { colors } = useTheme();
  const file = useCachedFile(document.id);
  const pdfRef = useRef(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isReady = file.sha256 === document.sha256 && !hasFailed;

  useEffect(() => {
    pdfRef.current?.setPage(page);
  }, [page]);

  return (
    <View>
      <View style={[styles.frame, { backgroundColor: colors.viewerPage }]}>
        {isReady ? (
          <PdfView
            ref={pdfRef}
            uri={file.uri}
            initialPage={page}
            isSinglePage
            onError={() => setHasFailed(true)}
            style={styles.fill}
          />
        ) : (
          <ThemedText variant="secondary" style={styles.message}>
            {hasFailed
              ? 'This page did not open.'
              : 'The page appears when the PDF is on this phone.'}
          </ThemedText>
        )}
      </View>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          disabled={page <= 1}
          onPress={() => onChangePage(page - 1)}
        />
        <ThemedText variant="secondaryBold" aria-live="polite">
          Page {page} of {document.pageCount}
        </ThemedText>
        <IconButton
          icon={ChevronRight}
          label="Next page"
          disabled={page >= document.pageCount}
          onPress={() => onChangePage(page + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: PREVIEW_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  fill: { flex: 1 },
  message: { padding: spacing.lg, textAlign: 'center' },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
