import { StyleSheet, View } from 'react-native';
import { formatInputText, parseDecimal } from '../../../../calculators';
import { Chip, FieldMessage, ThemedText } from '../../../../components';
import { useBalancedRows } from '../../../../hooks/useBalancedRows';
import { spacing } from '../../../../styles';

const CHARACTER_WIDTH = 7.5;
const CHIP_PADDING = 6;

/** One choice among `options` of `{value, label}`. `hint` shows until one is chosen. */
export function ChoiceChips({ label, options, value, hint, onChange }) {
  const maxLabelLength = Math.max(
    ...options.map(option => option.label.length),
  );
  const rows = useBalancedRows(
    options,
    maxLabelLength * CHARACTER_WIDTH + 2 * CHIP_PADDING,
  );
  return (
    <View style={styles.container}>
      <ThemedText variant="secondaryBold" color="textMuted">
        {label}
      </ThemedText>
      <View role="radiogroup" aria-label={label} style={styles.container}>
        {rows.map((rowOptions, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowOptions.map(option => (
              <Chip
                key={option.value}
                role="radio"
                label={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
                style={styles.chip}
              />
            ))}
          </View>
        ))}
      </View>
      {value === null && <FieldMessage hint={hint} />}
    </View>
  );
}

/** Common values that fill in a `field` of useNumberFields() with one tap. */
export function PresetChips({ field, ...chipProps }) {
  return (
    <ChoiceChips
      value={parseDecimal(field.value)}
      onChange={value => field.onChangeText(formatInputText(value))}
      {...chipProps}
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  chip: { flex: 1, paddingHorizontal: CHIP_PADDING },
});
