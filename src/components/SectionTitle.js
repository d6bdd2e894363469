import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { ThemedText } from './ThemedText';

/** A heading with the accent bar, and an optional `action` at its right. */
export function SectionTitle({ title, action }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.bar, { backgroundColor: colors.accentFill }]} />
      <ThemedText role="heading" variant="heading" style={styles.title}>
        {title}
      </ThemedText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  bar: { width: 4, height: 22 },
  title: { flex: 1, minWidth: '55%' },
});
