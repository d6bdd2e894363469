import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Notice, ThemedIcon, Touchable } from '../../../../components';
import { useCachedFile } from '../../../../hooks/useCachedFile';
import { useServices } from '../../../../hooks/useServices';
import { useTheme } from '../../../../hooks/useTheme';
import { repairCachedFile } from '../../../../redux/fileThunks';
import { radius, spacing } from '../../../../styles';

/** A cached image that opens in the zooming viewer. `label` says what it belongs to. */
export function ContentImage({ documentId, label }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { ImageView } = useServices();
  const { colors } = useTheme();
  const { status, uri } = useCachedFile(documentId);

  if (status === 'missing') {
    return (
      <Notice
        icon={ImageOff}
        message="This picture is not on the phone yet. It downloads at the next sync."
      />
    );
  }
  return (
    <Touchable
      aria-label={`Enlarge picture: ${label}`}
      disabled={!uri}
      onPress={() => navigation.navigate('ImageViewer', { documentId, label })}
      style={[styles.frame, { backgroundColor: colors.inset }]}
    >
      {uri && (
        <ImageView
          uri={uri}
          contentFit="contain"
          onError={() => dispatch(repairCachedFile(documentId))}
          style={styles.image}
        />
      )}
      <View style={[styles.zoomHint, { backgroundColor: colors.card }]}>
        <ThemedIcon icon={ZoomIn} size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 5 / 3,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
  zoomHint: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 6,
    borderRadius: radius.badge,
  },
});
