import { StyleSheet, View } from 'react-native';
import { RowGroup, ThemedText } from '../../../../components';
import { spacing } from '../../../../styles';
import { bindUnits } from '../../../../utils/quantityText';
import { formatDuration, formatEventTime } from '../../../../utils/timerText';

/** `events` of `timer` in the order given, each with its elapsed time and time of day. */
export function EventLog({ timer, events }) {
  return (
    <RowGroup>
      {events.map(({ label, detail, elapsedSeconds }, index) => (
        <View key={index} accessible style={styles.row}>
          <ThemedText color="textMuted" style={styles.elapsedTime}>
            {formatDuration(elapsedSeconds)}
          </ThemedText>
          <View style={styles.texts}>
            <ThemedText variant="bodyBold">{label}</ThemedText>
            {detail ? (
              <ThemedText variant="secondary">{bindUnits(detail)}</ThemedText>
            ) : null}
          </View>
          <ThemedText variant="caption" color="textMuted">
            {formatEventTime(timer, elapsedSeconds)}
          </ThemedText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  elapsedTime: { minWidth: 44 },
  texts: { flex: 1 },
});
