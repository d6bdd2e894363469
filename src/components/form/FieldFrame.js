import { StyleSheet, View } from 'react-native';
import { useSurfaceColor } from '../../hooks/useSurfaceColor';
import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, spacing } from '../../styles';
import { ThemedText } from '../ThemedText';

function getFrameColors({ error, isFocused }) {
  if (error) {
    return { border: 'danger', label: 'danger' };
  }
  return isFocused
    ? { border: 'accentBorder', label: 'accentText' }
    : { border: 'outline', label: 'textMuted' };
}

/** The outline that inputs share, with the label in its border and the error or hint below. */
export function FieldFrame({
  label,
  isLabelRaised,
  isFocused,
  error,
  hint,
  style,
  children,
}) {
  const { colors } = useTheme();
  const surfaceColor = useSurfaceColor();
  const frameColors = getFrameColors({ error, isFocused });
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.frame, { borderColor: colors[frameColors.border] }]}>
        {children}
        {isLabelRaised && (
          <ThemedText
            aria-hidden
            variant="caption"
            color={frameColors.label}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={[styles.label, { backgroundColor: surfaceColor }]}
          >
            {label}
          </ThemedText>
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

/** The error, or else the hint, under a control. */
export function FieldMessage({ error, hint }) {
  if (!error && !hint) {
    return null;
  }
  return (
    <ThemedText
      aria-live="polite"
      variant="secondary"
      color={error ? 'danger' : 'textMuted'}
      style={styles.message}
    >
      {error || hint}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingTop: spacing.xs },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  label: {
    position: 'absolute',
    top: -9,
    left: 10,
    maxWidth: '88%',
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  message: { paddingHorizontal: spacing.xs },
});
