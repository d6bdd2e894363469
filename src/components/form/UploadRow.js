import Upload from 'lucide-react-native/icons/upload';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, spacing } from '../../styles';
import { ProgressBar } from '../ProgressBar';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';
import { FieldMessage } from './FieldFrame';

/** The dashed row that starts an upload. `progress` is 0 to 1 during one, and null otherwise. */
export function UploadRow({
  label,
  hint,
  icon = Upload,
  progress = null,
  error,
  onPress,
}) {
  const { colors } = useTheme();
  const isUploading = progress !== null;
  const progressText =
    progress < 1
      ? `Uploading… ${Math.round(progress * 100)}%`
      : 'Checking the file…';
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={label}
        aria-busy={isUploading}
        disabled={isUploading}
        onPress={onPress}
        style={[
          styles.row,
          {
            backgroundColor: colors.accentTint,
            borderColor: error ? colors.danger : colors.accentBorder,
          },
        ]}
      >
        <ThemedIcon icon={icon} color="accentText" />
        <View style={styles.texts}>
          <ThemedText variant="bodyBold" color="accentText">
            {isUploading ? progressText : label}
          </ThemedText>
          {isUploading && (
            <ProgressBar
              fraction={progress}
              label="Upload progress"
              style={styles.progress}
            />
          )}
          {!isUploading && hint ? (
            <ThemedText variant="secondary" color="textMuted">
              {hint}
            </ThemedText>
          ) : null}
        </View>
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
  progress: { marginVertical: 7 },
});
