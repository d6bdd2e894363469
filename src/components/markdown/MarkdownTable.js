import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../styles';
import { InlineText } from './InlineText';

const MIN_COLUMN_WIDTH = 100;

/** Draws a table token. Columns share the width, and scroll sideways when they do not fit. */
export function MarkdownTable({ token }) {
  const { colors } = useTheme();
  const columnWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={[styles.frame, { borderColor: colors.divider }]}
      contentContainerStyle={styles.content}
    >
      <View role="table" style={styles.content}>
        {[token.header, ...token.rows].map((cells, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[
              styles.row,
              rowIndex === 0
                ? { backgroundColor: colors.inset }
                : [styles.bodyRow, { borderTopColor: colors.divider }],
            ]}
          >
            {cells.map((cell, columnIndex) => (
              <View
                key={columnIndex}
                role={cell.header ? 'columnheader' : 'cell'}
                style={[styles.cell, { width: columnWidth }]}
              >
                <InlineText
                  variant="secondary"
                  tokens={cell.tokens}
                  isBold={cell.header}
                  style={cell.align && { textAlign: cell.align }}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderWidth: 1, borderRadius: radius.chip },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  bodyRow: { borderTopWidth: 1 },
  cell: { flexGrow: 1, padding: spacing.sm },
});
