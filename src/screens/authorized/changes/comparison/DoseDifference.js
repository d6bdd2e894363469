import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isDoseRowSupported } from '../../../../calculators';
import { FieldRow, ThemedText } from '../../../../components';
import { useTheme } from '../../../../hooks/useTheme';
import { selectContentItems } from '../../../../redux/slices/librarySlice';
import { radius, spacing } from '../../../../styles';
import {
  formatDoseSummary,
  formatDoseTitle,
} from '../../admin/editor/dose/doseLabels';
import {
  findLinkingProtocols,
  joinTitles,
} from '../../admin/editor/linkedProtocols';
import { DiffText } from './DiffText';

function FactBox({ label, tone, facts, isSuperseded }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={`${label}: ${facts.join(', ')}`}
      style={[styles.box, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <ThemedText variant="secondaryBold" color={tone}>
        {label}
      </ThemedText>
      {facts.map(fact => (
        <ThemedText
          key={fact}
          variant="title"
          color={tone}
          style={isSuperseded && styles.superseded}
        >
          {fact}
        </ThemedText>
      ))}
    </View>
  );
}

/** One entry of compareDoses. While `isPending`, the earlier rule still applies. */
export function DoseDifference({
  previous,
  next,
  was,
  now,
  noteParts,
  previousLabel,
  nextLabel,
  isPending,
}) {
  const row = next ?? previous;
  const protocols = findLinkingProtocols(
    useSelector(selectContentItems),
    'doseRowId',
    [row.id],
  );
  return (
    <View style={styles.container}>
      <ThemedText variant="bodyBold">{formatDoseTitle(row)}</ThemedText>
      {was.length + now.length > 0 && (
        <FieldRow>
          {previous && (
            <FactBox
              label={next ? previousLabel : 'Removed'}
              tone="danger"
              facts={was}
              isSuperseded={!isPending}
            />
          )}
          {next && (
            <FactBox
              label={previous ? nextLabel : 'Added'}
              tone="success"
              facts={now}
            />
          )}
        </FieldRow>
      )}
      {previous && next && isDoseRowSupported(next) && (
        <ThemedText variant="secondary">
          {nextLabel}: {formatDoseSummary(next)}
        </ThemedText>
      )}
      <DiffText parts={noteParts} />
      {protocols.length > 0 && (
        <ThemedText variant="secondary" color="textMuted">
          Used in {joinTitles(protocols)}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  box: { flexGrow: 1, padding: spacing.md, borderRadius: radius.control },
  superseded: { textDecorationLine: 'line-through' },
});
