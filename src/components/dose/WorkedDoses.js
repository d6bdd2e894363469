import { StyleSheet, View } from 'react-native';
import { ThemedText } from '..';
import {
  formatDose,
  formatKilograms,
  isDoseRowSupported,
  isInWeightBand,
} from '../../calculators';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../styles';

const EXAMPLE_WEIGHTS_KG = [3, 16, 70, 120];

/** The dose at each example weight, or null for a row that is not yet valid. */
function listExamples(doseRow) {
  try {
    return EXAMPLE_WEIGHTS_KG.map(weightKg => ({
      weightKg,
      doseText: formatDose(doseRow, weightKg),
    }));
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}

/**
 * What `doseRow` gives at four weights, so that an admin sees a misplaced
 * decimal point before publishing. Empty while the row is invalid.
 */
export function WorkedDoses({ doseRow }) {
  const { colors } = useTheme();
  const examples = isDoseRowSupported(doseRow) && listExamples(doseRow);
  if (!examples) {
    return null;
  }
  return (
    <View style={[styles.table, { backgroundColor: colors.inset }]}>
      <ThemedText variant="overline" color="textMuted">
        Worked doses
      </ThemedText>
      {examples.map(({ weightKg, doseText }) => (
        <View key={weightKg} style={styles.row}>
          <ThemedText
            variant="secondary"
            color="textMuted"
            style={styles.weight}
          >
            {formatKilograms(weightKg)}
          </ThemedText>
          {isInWeightBand(doseRow, weightKg) ? (
            <ThemedText
              variant="secondaryBold"
              color="doseText"
              style={styles.dose}
            >
              {doseText.summaryText}
            </ThemedText>
          ) : (
            <ThemedText
              variant="secondary"
              color="textMuted"
              style={styles.dose}
            >
              Not for this weight
            </ThemedText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { padding: spacing.md, gap: spacing.xs, borderRadius: radius.control },
  row: { flexDirection: 'row', gap: spacing.sm },
  weight: { minWidth: 52 },
  dose: { flex: 1 },
});
