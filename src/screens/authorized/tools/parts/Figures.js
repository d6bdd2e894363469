import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../../components';
import { spacing } from '../../../../styles';

// Any larger, and a range such as 82.5–330 breaks across lines.
const MAX_SCALES = { result: 1.3, dose: 2 };

/** Labelled `figures`, side by side while they fit. `variant` is their text variant. */
export function Figures({ figures, variant = 'result' }) {
  return (
    <View style={styles.figures}>
      {figures.map(({ label, text, detail }) => (
        <View key={label} accessible style={styles.figure}>
          <ThemedText variant="overline" color="textMuted">
            {label}
          </ThemedText>
          <ThemedText
            variant={variant}
            color="doseText"
            maxFontSizeMultiplier={MAX_SCALES[variant]}
          >
            {text}
          </ThemedText>
          {detail ? (
            <ThemedText variant="secondaryBold">{detail}</ThemedText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.md,
  },
  figure: { flexShrink: 1, minWidth: '46%' },
});
