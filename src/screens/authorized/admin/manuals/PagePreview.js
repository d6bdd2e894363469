import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, ThemedText } from '../../../../components';
import { useCachedFile } from '../../../../hooks/useCachedFile';
import { useServices } from '../../../../hooks/useServices';
import { useTheme } from '../../../../hooks/useTheme';
import { radius, spacing } from '../../../../styles';

const CROPPED_HEIGHT = 200;
const LETTER_ASPECT_RATIO = 8.5 / 11;

/** One page of the cached `document`, cropped to its heading until it is expanded. */
export function PagePreview({ document, page, onChangePage }) {
  const { PdfView } = useServices();
  const { colors } = useTheme();
  const file = useCachedFile(document.id);
  const pdfRef = useRef(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const isReady = file.sha256 === document.sha256 && !hasFailed;

  useEffect(() => {
    pdfRef.current?.setPage(page);
  }, [page]);

  return (
    <View>
      <View
        style={[
          styles.frame,
          !isExpanded && styles.cropped,
          { backgroundColor: colors.viewerPage, borderColor: colors.divider },
        ]}
      >
        {isReady ? (
          <PdfView
            ref={pdfRef}
            uri={file.uri}
            initialPage={page}
            isSinglePage
            onError={() => setHasFailed(true)}
            style={styles.page}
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
        <ThemedText
          variant="secondaryBold"
          aria-live="polite"
          style={styles.pageNumber}
        >
          Page {page} of {document.pageCount}
        </ThemedText>
        <IconButton
          icon={ChevronRight}
          label="Next page"
          disabled={page >= document.pageCount}
          onPress={() => onChangePage(page + 1)}
        />
        <IconButton
          icon={isExpanded ? Minimize : Maximize}
          label={
            isExpanded ? 'Show the top of the page' : 'Show the whole page'
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The native view would otherwise take the drag that scrolls the sheet.
  frame: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  cropped: { height: CROPPED_HEIGHT },
  page: { width: '100%', aspectRatio: LETTER_ASPECT_RATIO },
  message: { padding: spacing.lg, textAlign: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center' },
  pageNumber: { flex: 1, textAlign: 'center' },
});
