import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../styles';

/** Chips that scroll sideways through the gutter, or chips and badges that wrap when `wraps`. */
export function ChipRow({ wraps = false, children, ...viewProps }) {
  if (wraps) {
    return (
      <View style={styles.wrappingRow} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
      {...viewProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
