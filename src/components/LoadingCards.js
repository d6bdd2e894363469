import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../styles';
import { Card } from './Card';

/** Skeleton cards that stand for content that is loading. */
export function LoadingCards({ count = 3 }) {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.divider };
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.icon, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine, fill]} />
            <View style={[styles.line, styles.subtitleLine, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  icon: { width: 40, height: 40, borderRadius: radius.control },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: 6 },
  titleLine: { width: '70%' },
  subtitleLine: { width: '40%' },
});
