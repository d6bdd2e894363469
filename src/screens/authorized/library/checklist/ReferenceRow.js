import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../../components';
import { spacing } from '../../../../styles';

/** A checklist item with no checkbox. */
export function ReferenceRow({ text, itemNumber }) {
  return (
    <View accessible style={styles.row}>
      <ThemedText variant="bodyBold" color="accentText" style={styles.number}>
        {itemNumber}
      </ThemedText>
      <ThemedText style={styles.text}>{text}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  number: { minWidth: spacing.xl },
  text: { flex: 1 },
});
