import { StyleSheet, View } from 'react-native';
import { ThemedText } from '..';

/** The patient's dose, or the rule itself when there is no patient. */
export function ChipFigures({ amountText, preparationText }) {
  return (
    <View style={styles.doseColumn}>
      <ThemedText variant="dose" color="doseText" style={styles.figure}>
        {amountText}
      </ThemedText>
      {preparationText ? (
        <ThemedText
          variant="secondaryBold"
          color="doseText"
          style={styles.figure}
        >
          {preparationText}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  doseColumn: {
    maxWidth: '100%',
    marginLeft: 'auto',
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  figure: { textAlign: 'right' },
});
