import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { spacing } from '../styles';

const STACKING_FONT_SCALE = 1.5;

/** Lays buttons or fields side by side at equal widths, and stacks them under large text. */
export function FieldRow({ children }) {
  const isStacked = useFontScale() >= STACKING_FONT_SCALE;
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={!isStacked && styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
