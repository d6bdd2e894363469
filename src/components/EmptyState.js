import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { spacing, TONES } from '../styles';
import { Button } from './Button';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

/** An empty, error or removed state: an icon, a title, one sentence and the next action. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  actionLabel,
  onAction,
}) {
  const { colors } = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <ThemedIcon icon={icon} color={color} size={44} />
      </View>
      <ThemedText role="heading" variant="title" style={styles.text}>
        {title}
      </ThemedText>
      {message ? (
        <ThemedText color="textMuted" style={styles.text}>
          {message}
        </ThemedText>
      ) : null}
      {actionLabel ? (
        <Button
          variant="secondary"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 32,
  },
  circle: {
    width: 96,
    height: 96,
    borderRadius: 48,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { width: '100%', maxWidth: 280, marginTop: spacing.sm },
});
