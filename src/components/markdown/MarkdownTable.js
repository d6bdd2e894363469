import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../styles';
import { bindUnits } from '../../utils/quantityText';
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
    .flatMap(cell => bindUnits(getPlainText(cell.tokens)).split(' '))
    .map(word => word.length);
  return (
    Math.max(MIN_COLUMN_WIDTH, Math.max(...wordLengths) * CHARACTER_WIDTH) *
      fontScale +
    2 * spacing.sm
  );
}

function GridRows({ rows, columnWidths }) {
  const { colors } = useTheme();
  return (
    <View role="table">
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          role="row"
          style={[
            styles.gridRow,
            rowIndex === 0
              ? { backgroundColor: colors.inset }
              : [styles.separated, { borderTopColor: colors.divider }],
          ]}
        >
          {cells.map((cell, columnIndex) => (
            <View
              key={columnIndex}
              role={cell.header ? 'columnheader' : 'cell'}
              style={[styles.cell, { flex: columnWidths[columnIndex] }]}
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
  );
}

function StackedRows({ token: { header, rows } }) {
  const { colors } = useTheme();
  return rows.map((cells, rowIndex) => (
    <View
      key={rowIndex}
      style={[
        styles.cell,
        rowIndex > 0 && [styles.separated, { borderTopColor: colors.divider }],
      ]}
    >
      {cells.map((cell, columnIndex) => (
        <View key={columnIndex} style={styles.stackedCell}>
          <InlineText
            variant="secondary"
            color="textMuted"
            tokens={header[columnIndex].tokens}
            style={styles.stackedLabel}
          />
          <InlineText
            variant="secondary"
            tokens={cell.tokens}
            isBold={columnIndex === 0}
            style={styles.stackedValue}
          />
        </View>
      ))}
    </View>
  ));
}

/**
 * Draws a table token. When its columns do not fit, each row becomes a list of
 * labelled values: scrolling sideways could cut "100" to "10" at the edge.
 */
export function MarkdownTable({ token }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(Infinity);
  const rows = [token.header, ...token.rows];
  const columnWidths = token.header.map((_, index) =>
    getColumnWidth(
      rows.map(cells => cells[index]),
      fontScale,
    ),
  );
  const isStacked =
    token.rows.length > 0 &&
    columnWidths.reduce((sum, width) => sum + width) > frameWidth;
  return (
    <View
      style={[styles.frame, { borderColor: colors.divider }]}
      onLayout={event => setFrameWidth(event.nativeEvent.layout.width)}
    >
      {isStacked ? (
        <StackedRows token={token} />
      ) : (
        <GridRows rows={rows} columnWidths={columnWidths} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.chip, overflow: 'hidden' },
  gridRow: { flexDirection: 'row' },
  separated: { borderTopWidth: 1 },
  cell: { padding: spacing.sm, gap: 2 },
  stackedCell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  stackedLabel: { minWidth: '28%' },
  stackedValue: { flexShrink: 1 },
});
