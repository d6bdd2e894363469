import { StyleSheet, View } from 'react-native';
import { ThemedText, Touchable } from '..';
import { useBalancedRows } from '../../hooks/useBalancedRows';
import { useTheme } from '../../hooks/useTheme';
import { radius, sizes, spacing } from '../../styles';

function ChoiceTile({ option, isSelected, isRadio, isDense, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      aria-label={
        option.label ??
        [option.title, option.caption].filter(Boolean).join(', ')
      }
      onPress={onPress}
      style={[
        styles.tile,
        {
          backgroundColor: isSelected ? colors.accentTint : colors.card,
          borderColor: isSelected ? colors.accentBorder : colors.divider,
        },
      ]}
    >
      {option.swatchColor ? (
        <View
          style={[
            styles.swatch,
            {
              backgroundColor: option.swatchColor,
              borderColor: colors.outline,
            },
          ]}
        />
      ) : null}
      <ThemedText variant="heading" style={styles.text}>
        {option.title}
      </ThemedText>
      {option.caption ? (
        <ThemedText
          variant={`${isDense ? 'caption' : 'secondary'}${isSelected ? 'Bold' : ''}`}
          style={styles.text}
        >
          {option.caption}
        </ThemedText>
      ) : null}
    </Touchable>
  );
}

/**
 * Large tiles for `options` of `{value, title, caption?, label?, swatchColor?}`.
 * With `value` (null for none) it is a radio group, and without it a set of
 * buttons. It drops columns until each tile has `minTileWidth` at the current
 * text size. `isDense` makes the captions smaller.
 */
export function ChoiceGrid({
  label,
  options,
  value,
  maxColumnCount = 3,
  minTileWidth = 76,
  isDense = false,
  onSelect,
}) {
  const rows = useBalancedRows(options, minTileWidth, maxColumnCount);
  const isRadio = value !== undefined;

  return (
    <View
      role={isRadio ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.grid}
    >
      {rows.map((rowOptions, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowOptions.map(option => (
            <ChoiceTile
              key={option.value}
              option={option}
              isRadio={isRadio}
              isDense={isDense}
              isSelected={option.value === value}
              onPress={() => onSelect(option.value)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  swatch: {
    width: '80%',
    height: 16,
    marginBottom: spacing.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: 5,
  },
  text: { textAlign: 'center' },
});
