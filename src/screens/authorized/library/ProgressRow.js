import { StyleSheet, View } from 'react-native';
import { ProgressBar, ThemedText } from '../../../components';
import { spacing } from '../../../styles';

/** A progress bar with its count, such as "3 of 7", after an optional `prefix`. */
export function ProgressRow({ label, prefix = '', count, totalCount }) {
  return (
    <View style={styles.row}>
      <ProgressBar
        label={label}
        fraction={count / totalCount}
        style={styles.bar}
      />
      <ThemedText variant="secondaryBold">{`${prefix}${count} of ${totalCount}`}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
