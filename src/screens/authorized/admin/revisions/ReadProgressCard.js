import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, ListRow, ProgressBar } from '../../../../components';
import { spacing } from '../../../../styles';
import { useReadReport } from './useRevisionData';

/** Counts current members only, so that the total matches the roster. */
export function summarizeReaders(readers) {
  const activeReaders = readers.filter(reader => reader.isActive);
  const readCount = activeReaders.filter(
    reader => reader.acknowledgedAt,
  ).length;
  return {
    text: `Read by ${readCount} of ${activeReaders.length}`,
    fraction: readCount / activeReaders.length,
  };
}

/** Leads to the read report of a version. */
export function ReadProgressCard({ id, version }) {
  const navigation = useNavigation();
  const { data: report } = useReadReport(id, version);
  const summary = report && summarizeReaders(report.readers);
  return (
    <Card style={styles.card}>
      <ListRow
        title={summary?.text ?? 'Who has read it'}
        subtitle="Admins only"
        onPress={() => navigation.navigate('ReadReport', { id, version })}
      />
      {summary && (
        <ProgressBar
          label={summary.text}
          fraction={summary.fraction}
          style={styles.progress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  progress: { marginBottom: spacing.md },
});
