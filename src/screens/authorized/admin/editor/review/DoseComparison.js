import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CheckRow, FieldRow, ThemedText } from '../../../../../components';
import { WorkedDoses } from '../../../../../components/dose/WorkedDoses';
import { useTheme } from '../../../../../hooks/useTheme';
import { selectContentItems } from '../../../../../redux/slices/librarySlice';
import { radius, spacing } from '../../../../../styles';
import { formatDoseSummary, formatDoseTitle } from '../dose/doseLabels';
import { findLinkingProtocols, joinTitles } from '../linkedProtocols';

function DoseVersion({ label, tone, doseRow, otherRow }) {
  const { colors } = useTheme();
  const hasOwnTitle =
    otherRow && formatDoseTitle(otherRow) !== formatDoseTitle(doseRow);
  return (
    <View style={[styles.rule, { backgroundColor: colors[`${tone}Tint`] }]}>
      <ThemedText variant="secondaryBold" color={tone}>
        {label}
      </ThemedText>
      {hasOwnTitle && (
        <ThemedText variant="secondary">{formatDoseTitle(doseRow)}</ThemedText>
      )}
      <ThemedText variant="bodyBold" color="doseText">
        {formatDoseSummary(doseRow, otherRow ? '\n' : undefined)}
      </ThemedText>
    </View>
  );
}

function WorkedVersion({ label, tone, doseRow }) {
  return (
    <View>
      {label && (
        <ThemedText variant="overline" color={tone}>
          {label}
        </ThemedText>
      )}
      <WorkedDoses doseRow={doseRow} />
    </View>
  );
}

/** One entry of compareDoseRows: old beside new, the protocols affected and its warnings. */
export function DoseComparison({
  medicationTitle,
  previous,
  next,
  warnings,
  confirmedIds,
  onToggleWarning,
}) {
  const { colors } = useTheme();
  const protocols = findLinkingProtocols(
    useSelector(selectContentItems),
    'doseRowId',
    [(next ?? previous).id],
  );
  return (
    <View style={styles.container}>
      <View>
        <ThemedText variant="bodyBold">{medicationTitle}</ThemedText>
        <ThemedText variant="secondary" color="textMuted">
          {formatDoseTitle(next ?? previous)}
        </ThemedText>
      </View>
      <FieldRow>
        {previous && (
          <DoseVersion
            label={next ? 'Was' : 'Removed'}
            tone="danger"
            doseRow={previous}
            otherRow={next}
          />
        )}
        {next && (
          <DoseVersion
            label={previous ? 'Now' : 'New'}
            tone="success"
            doseRow={next}
            otherRow={previous}
          />
        )}
      </FieldRow>
      {previous && next && (
        <WorkedVersion label="Was" tone="danger" doseRow={previous} />
      )}
      {next && (
        <WorkedVersion
          label={previous && 'Now'}
          tone="success"
          doseRow={next}
        />
      )}
      {protocols.length > 0 && (
        <ThemedText variant="secondary" color="textMuted">
          {next ? 'Used in' : 'Its chip is removed from'}{' '}
          {joinTitles(protocols)}
        </ThemedText>
      )}
      {warnings.map(warning => (
        <View
          key={warning.id}
          style={[styles.warning, { backgroundColor: colors.warningTint }]}
        >
          <CheckRow
            title={warning.text}
            subtitle="I checked this, and it is right."
            isChecked={confirmedIds.includes(warning.id)}
            onChange={() => onToggleWarning(warning.id)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.lg },
  rule: { flexGrow: 1, padding: spacing.md, borderRadius: radius.control },
  warning: { paddingHorizontal: spacing.md, borderRadius: radius.control },
});
