import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing, TONES } from '../styles';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const DEFAULT_ICONS = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** A tinted `message` with an icon. `children` follow it, for detail or an action. */
export function Notice({
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  message,
  style,
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
      {...viewProps}
    >
      <View style={styles.row}>
        <ThemedIcon icon={icon} color={color} size={20} />
        <ThemedText
          variant="secondaryBold"
          color={color}
          style={styles.message}
        >
          {message}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
