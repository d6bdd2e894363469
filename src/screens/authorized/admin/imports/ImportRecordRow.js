import { StyleSheet, View } from 'react-native';
import { Badge, ListRow, ThemedText } from '../../../../components';
import { spacing } from '../../../../styles';
import { formatDoseSummary, formatDoseTitle } from '../editor/dose/doseLabels';

function getBadge({ action, isPendingChange }) {
  if (action === 'create') {
    return { label: 'New', tone: 'success' };
  }
  return { label: isPendingChange ? 'Pending' : 'Changed', tone: 'warning' };
}

export function ImportRecordRow({ record }) {
  return (
    <>
      <ListRow
        title={record.title}
        subtitle={record.detail}
        trailing={<Badge {...getBadge(record)} />}
      />
      {record.doseChanges.map(({ previous, next }) => (
        <View key={next.id} style={styles.dose}>
          <ThemedText variant="secondary" color="textMuted">
            {formatDoseTitle(next)}
          </ThemedText>
          <ThemedText variant="bodyBold" color="doseText">
            {formatDoseSummary(next)}
          </ThemedText>
          {previous && (
            <ThemedText variant="secondary" color="danger">
              Was {formatDoseSummary(previous)}
            </ThemedText>
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dose: { paddingBottom: spacing.md },
});
