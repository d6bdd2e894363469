import { StyleSheet, View } from 'react-native';
import { formatDoseRule } from '../../../../calculators';
import { Badge, ThemedText } from '../../../../components';
import { DoseChangeBadge } from '../../../../components/changes/DoseChangeBadge';
import { ChipFigures } from '../../../../components/dose/ChipFigures';
import { DoseChangeNotice } from '../../../../components/dose/DoseChangeNotice';
import { AddAgeButton } from '../../../../components/patient/AddAgeButton';
import { useClockValue } from '../../../../hooks/useClockValue';
import { usePreviousDoseRow } from '../../../../hooks/usePreviousDoseRow';
import { useTheme } from '../../../../hooks/useTheme';
import { radius, spacing } from '../../../../styles';
import { bindUnits } from '../../../../utils/quantityText';
import {
  findLastEvent,
  getElapsedSeconds,
  listDueReminders,
} from '../../../../utils/timers';
import { formatDuration } from '../../../../utils/timerText';

function LastGivenText({ timer, action }) {
  const lastEvent = findLastEvent(timer, action);
  const text = useClockValue(now =>
    lastEvent
      ? `Last given ${formatDuration(getElapsedSeconds(timer, now) - lastEvent.elapsedSeconds)} ago`
      : 'None given yet',
  );
  return <ThemedText variant="secondary">{text}</ThemedText>;
}

/** The next epinephrine or shock, and the time since the last. `dose` is getNextDose's result. */
export function NextDoseCard({ timer, action, title, dose, patient }) {
  const { colors } = useTheme();
  const { medication, doseRow, doseText, problem, ruleTexts = [] } = dose;
  const previousRow = usePreviousDoseRow(doseRow);
  const isDue = useClockValue(now =>
    listDueReminders(timer, now).some(({ id }) => id === action),
  );
  const detailTexts = doseRow
    ? [
        [...new Set([formatDoseRule(doseRow), doseRow.note, dose.note])]
          .filter(Boolean)
          .join(' · '),
      ]
    : ruleTexts;
  const warnings = [
    problem && `No dose shown. ${problem}`,
    ...(doseText?.notes.map(note => note.text) ?? []),
  ].filter(Boolean);
  const restingBorderColor = doseText ? colors.accentBorder : colors.card;

  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: doseText ? colors.accentTint : colors.card,
          borderColor: isDue ? colors.danger : restingBorderColor,
        },
      ]}
    >
      <View style={styles.columns}>
        <View style={styles.titleColumn}>
          <View style={styles.titleRow}>
            <ThemedText variant="bodyBold">{title}</ThemedText>
            {isDue && <Badge tone="danger" label="Due" />}
            {doseRow && (
              <DoseChangeBadge medication={medication} doseRowId={doseRow.id} />
            )}
          </View>
          <LastGivenText timer={timer} action={action} />
        </View>
        {doseText && <ChipFigures {...doseText} />}
      </View>
      {detailTexts.map(text => (
        <ThemedText key={text} variant="secondary" color="textMuted">
          {bindUnits(text)}
        </ThemedText>
      ))}
      {warnings.map(text => (
        <ThemedText key={text} variant="secondaryBold" color="warning">
          {text}
        </ThemedText>
      ))}
      {previousRow && <DoseChangeNotice previousRow={previousRow} />}
      {dose.isAgeRequired && <AddAgeButton patient={patient} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  titleColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
