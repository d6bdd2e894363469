import { useNavigation } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { StyleSheet, View } from 'react-native';
import { Notice, ThemedText, Touchable } from '..';
import {
  formatBaseDose,
  formatConcentration,
  formatDose,
  formatDoseCriteria,
  formatDoseRule,
  formatRoute,
  getDoseApplicability,
  isDoseRowSupported,
  listDoseLimits,
} from '../../calculators';
import { usePatient } from '../../hooks/usePatient';
import { usePreviousDoseRow } from '../../hooks/usePreviousDoseRow';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../styles';
import { bindUnits } from '../../utils/quantityText';
import { AddAgeButton } from '../patient/AddAgeButton';
import { ChipFigures } from './ChipFigures';
import { DoseChangeNotice } from './DoseChangeNotice';
import { DoseChipTitle } from './DoseChipTitle';
import { formatMismatch, UNSUPPORTED_DOSE_MESSAGE } from './doseDescriptions';

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

function ChipBody({
  medication,
  doseRow,
  note,
  showsMedicationName,
  showsIndication = showsMedicationName,
  badge,
}) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { patient, expiredPatient } = usePatient();
  const previousRow = usePreviousDoseRow(doseRow);
  const applicability = patient && getDoseApplicability(doseRow, patient);
  const doseText =
    applicability === 'applicable' && formatDose(doseRow, patient.weightKg);
  const isExcluded = applicability === 'notApplicable';
  const ruleText = formatDoseRule(doseRow);
  const ruleDetailText = patient
    ? ruleText
    : joinParts(...listDoseLimits(doseRow), formatConcentration(doseRow));
  // A calculated dose fits the patient, so its criteria need no line.
  const contextText = joinParts(
    !doseText && formatDoseCriteria(doseRow),
    showsIndication && doseRow.indication,
  );
  const mismatchText = isExcluded && formatMismatch(doseRow, patient);
  const warnings = [
    ...(doseText ? doseText.notes.map(({ text }) => text) : []),
    applicability === 'ageRequired' && 'This dose depends on age',
    expiredPatient && 'Confirm the patient to see the dose',
  ].filter(Boolean);
  // Exploring by touch reaches only the pressable, so its label has the outcome.
  const accessibilityLabel = [
    `Calculate ${medication.title} ${formatRoute(doseRow.route)}, ${formatDoseCriteria(doseRow)}, ${ruleText}`,
    doseText && `Give ${doseText.summaryText}`,
    mismatchText,
    ...(doseText ? [] : warnings),
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <View style={styles.chip}>
      {/* Lies under the content, because the name is a pressable of its own. */}
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() =>
          navigation.navigate('Tool', {
            toolId: 'dose',
            medicationId: medication.id,
            doseRowId: doseRow.id,
          })
        }
        style={[
          StyleSheet.absoluteFill,
          styles.surface,
          {
            backgroundColor: isExcluded ? colors.card : colors.accentTint,
            borderColor: isExcluded ? colors.divider : colors.accentBorder,
          },
        ]}
      />
      <View style={styles.columns}>
        <View style={styles.ruleColumn}>
          <DoseChipTitle {...{ medication, doseRow, showsMedicationName }} />
          {ruleDetailText ? (
            <View style={styles.inert}>
              <ThemedText variant="secondary" color="textMuted">
                {bindUnits(ruleDetailText)}
              </ThemedText>
            </View>
          ) : null}
        </View>
        {doseText && <ChipFigures {...doseText} />}
        {!patient && <ChipFigures amountText={formatBaseDose(doseRow)} />}
      </View>
      <View style={styles.details}>
        {contextText ? (
          <ThemedText
            variant={patient ? 'secondary' : 'secondaryBold'}
            color={isExcluded ? 'textMuted' : 'text'}
          >
            {contextText}
          </ThemedText>
        ) : null}
        {isExcluded && (
          <ThemedText variant="secondaryBold">{mismatchText}</ThemedText>
        )}
        {warnings.map(warning => (
          <ThemedText key={warning} variant="secondaryBold" color="warning">
            {bindUnits(warning)}
          </ThemedText>
        ))}
        {[...new Set([doseRow.note, note])].filter(Boolean).map(noteText => (
          <ThemedText key={noteText} variant="secondary">
            {bindUnits(noteText)}
          </ThemedText>
        ))}
        {badge ? <View style={styles.badge}>{badge}</View> : null}
        {previousRow && <DoseChangeNotice previousRow={previousRow} />}
      </View>
      {applicability === 'ageRequired' && (
        <View style={styles.action}>
          <AddAgeButton patient={patient} />
        </View>
      )}
    </View>
  );
}

/**
 * A dose row: its rule, and the current patient's dose where the row applies.
 * The drug name opens the medication, and the rest opens the calculator.
 *
 * @param {object} props
 * @param {object} [props.medication] Absent when it is not in the cache.
 * @param {object} [props.doseRow] Absent when the medication no longer has it.
 * @param {string} [props.note] The note of a protocol's link.
 * @param {boolean} [props.showsMedicationName] False on the medication's own
 *   page, which is the only place that shows a draft's doses.
 * @param {boolean} [props.showsIndication] False under a heading that names it.
 * @param {React.ReactNode} [props.badge]
 */
export function DoseChip({ showsMedicationName = true, ...bodyProps }) {
  const { medication, doseRow } = bodyProps;
  const isUnpublished = showsMedicationName && medication?.status === 'draft';
  if (!medication || !doseRow || isUnpublished) {
    return (
      <Notice
        tone="neutral"
        icon={CircleSlash}
        message="Medication not available"
      />
    );
  }
  if (!isDoseRowSupported(doseRow)) {
    return (
      <Notice message={`${medication.title}: ${UNSUPPORTED_DOSE_MESSAGE}`} />
    );
  }
  return <ChipBody showsMedicationName={showsMedicationName} {...bodyProps} />;
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.md, paddingVertical: 11 },
  surface: { borderWidth: 1, borderRadius: radius.control },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
  ruleColumn: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  details: { gap: 2, pointerEvents: 'none' },
  badge: { alignItems: 'flex-start' },
  action: { marginTop: spacing.sm },
});
