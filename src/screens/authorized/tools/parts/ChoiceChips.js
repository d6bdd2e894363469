import { StyleSheet, View } from 'react-native';
import { formatInputText, parseDecimal } from '../../../../calculators';
import {
  Chip,
  ChipRow,
  FieldMessage,
  ThemedText,
} from '../../../../components';
import { spacing } from '../../../../styles';

/** One choice among `options` of `{value, label}`. `hint` shows until one is chosen. */
export function ChoiceChips({ label, options, value, hint, onChange }) {
  return (
    <View style={styles.container}>
      <ThemedText variant="secondaryBold" color="textMuted">
        {label}
      </ThemedText>
      <ChipRow wraps role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          />
        ))}
      </ChipRow>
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
  chip: { flexGrow: 1, paddingHorizontal: 10 },
});
