import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../styles';
import { InlineText } from './InlineText';

const MIN_COLUMN_WIDTH = 48;
const CHARACTER_WIDTH = 7.5;

const getPlainText = tokens =>
  tokens
    .map(token => (token.tokens ? getPlainText(token.tokens) : token.raw))
    .join('');

/** Fits the column's longest word, so that no drug name or number is split. */
function getColumnWidth(cells, fontScale) {
  const wordLengths = cells
    .flatMap(cell => getPlainText(cell.tokens).split(/\s+/))
    .map(word => word.length);
  return (
    Math.max(MIN_COLUMN_WIDTH, Math.max(...wordLengths) * CHARACTER_WIDTH) *
      fontScale +
    2 * spacing.sm
  );
}

/** Draws a table token. Columns share the width, and scroll sideways when they do not fit. */
export function MarkdownTable({ token }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const rows = [token.header, ...token.rows];
  const columnWidths = token.header.map((_, index) =>
    getColumnWidth(
      rows.map(cells => cells[index]),
      fontScale,
    ),
  );
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={[styles.frame, { borderColor: colors.divider }]}
      contentContainerStyle={styles.content}
    >
      <View role="table" style={styles.content}>
        {rows.map((cells, rowIndex) => (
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
                style={[styles.cell, { width: columnWidths[columnIndex] }]}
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
