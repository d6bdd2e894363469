import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing, TONES } from '../styles';
import { ThemedText } from './ThemedText';

/** Bold capitals on a tint. `keepsCase` is for units and page numbers. */
export function Badge({ label, tone = 'neutral', keepsCase = false, style }) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      <ThemedText
        variant="captionBold"
        color={color}
        style={!keepsCase && styles.capitals}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  capitals: { textTransform: 'uppercase' },
});
