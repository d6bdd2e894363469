import { StyleSheet, View } from 'react-native';
import { ThemedText } from '..';
import {
  formatDose,
  formatKilograms,
  isDoseRowSupported,
  isInWeightBand,
} from '../../calculators';
import { spacing } from '../../styles';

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

const LIMIT_LABELS = { capped: 'capped', raised: 'raised to min' };

function ExampleDose({ doseText }) {
  const limitLabels = doseText.notes.map(note => LIMIT_LABELS[note.kind]);
  return (
    <>
      <ThemedText variant="secondaryBold" color="doseText" style={styles.text}>
        {doseText.amountText}
      </ThemedText>
      {[doseText.volumeText, ...limitLabels].filter(Boolean).map(line => (
        <ThemedText
          key={line}
          variant="secondary"
          color="textMuted"
          style={styles.text}
        >
          {line}
        </ThemedText>
      ))}
    </>
  );
}

/**
 * What `doseRow` gives at four weights, so that an admin sees a misplaced
 * decimal point before publishing. Empty while the row is invalid. It sits
 * under the row's rule, which names the concentration.
 */
export function WorkedDoses({ doseRow }) {
  const examples = isDoseRowSupported(doseRow) && listExamples(doseRow);
  if (!examples) {
    return null;
  }
  return (
    <View role="group" aria-label="Worked doses" style={styles.table}>
      {examples.map(({ weightKg, doseText }) => (
        <View key={weightKg} accessible style={styles.cell}>
          <ThemedText variant="captionBold" color="textMuted">
            {formatKilograms(weightKg)}
          </ThemedText>
          {isInWeightBand(doseRow, weightKg) ? (
            <ExampleDose doseText={doseText} />
          ) : (
            <ThemedText
              variant="secondary"
              color="textMuted"
              style={styles.text}
            >
              No dose
            </ThemedText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  text: { textAlign: 'center' },
});
