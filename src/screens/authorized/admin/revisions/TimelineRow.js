import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  ThemedIcon,
  ThemedText,
  Touchable,
} from '../../../../components';
import { useTheme } from '../../../../hooks/useTheme';
import { radius, spacing } from '../../../../styles';
import { formatPeriod } from './revisionPeriods';

const DOT_SIZE = 14;
const DOT_OFFSET = spacing.xl;

/** A revision's card beside the timeline's rail. */
export function TimelineRow({ revision, isFirst, isLast, onPress }) {
  const { colors } = useTheme();
  const isLive = !revision.endedAt;
  const lineColor = { backgroundColor: colors.outline };
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.upperLine, !isFirst && lineColor]} />
        <View
          style={[
            styles.dot,
            {
              backgroundColor: isLive ? colors.success : colors.card,
              borderColor: isLive ? colors.success : colors.outline,
            },
          ]}
        />
        <View style={[styles.lowerLine, !isLast && lineColor]} />
      </View>
      <Touchable
        onPress={onPress}
        style={[styles.card, { backgroundColor: colors.card }]}
      >
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <ThemedText variant="bodyBold">
              Version {revision.version}
            </ThemedText>
            {isLive && <Badge label="Live" tone="success" />}
          </View>
          {revision.note ? <ThemedText>{revision.note}</ThemedText> : null}
          <ThemedText variant="secondary" color="textMuted">
            {formatPeriod(revision)}
            {'\n'}
            {revision.authorName}
          </ThemedText>
        </View>
        <ThemedIcon icon={ChevronRight} color="accentText" size={20} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  // Reaches across the gap that RowList leaves between cards.
  rail: { alignItems: 'center', marginBottom: -spacing.md },
  upperLine: { width: 2, height: DOT_OFFSET },
  lowerLine: { width: 2, flex: 1 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderRadius: DOT_SIZE / 2,
  },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
