import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../../components';
import { spacing } from '../../../../styles';

/** Labelled `figures`, side by side while they fit. `variant` is their text variant. */
export function Figures({ figures, variant = 'result' }) {
  return (
    <View style={styles.figures}>
      {figures.map(({ label, text, detail }) => (
        <View key={label} accessible style={styles.figure}>
          <ThemedText variant="overline" color="textMuted">
            {label}
          </ThemedText>
          <ThemedText variant={variant} color="doseText">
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
