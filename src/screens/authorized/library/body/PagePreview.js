import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../../components';
import { useServices } from '../../../../hooks/useServices';
import { useTheme } from '../../../../hooks/useTheme';
import { radius } from '../../../../styles';
import { useAttachment } from './useAttachment';

const LETTER_ASPECT_RATIO = 8.5 / 11;

/** The first page of a page range, which opens the viewer there. */
export function PagePreview({ attachment }) {
  const { PdfView } = useServices();
  const { colors } = useTheme();
  const { file, page, pagesText, openViewer } = useAttachment(attachment);
  const [failedUri, setFailedUri] = useState(null);
  if (!page || !file.uri || file.uri === failedUri) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Open ${pagesText.toLowerCase()}`}
      onPress={openViewer}
      style={[styles.frame, { backgroundColor: colors.paper }]}
    >
      <View aria-hidden style={styles.page}>
        <PdfView
          key={`${file.uri}/${page}`}
          isSinglePage
          uri={file.uri}
          initialPage={page}
          onError={() => setFailedUri(file.uri)}
          style={styles.page}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: LETTER_ASPECT_RATIO,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  page: { flex: 1, pointerEvents: 'none' },
});
