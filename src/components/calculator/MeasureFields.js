import { StyleSheet, View } from 'react-native';
import { FieldRow, SegmentedControl } from '..';
import { formatKilograms, formatPounds } from '../../calculators';
import { sizes, spacing } from '../../styles';
import { NumberField } from './NumberField';

const WEIGHT_UNITS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
];
const AGE_UNITS = [
  { value: 'years', label: 'yr' },
  { value: 'months', label: 'mo' },
  { value: 'days', label: 'day' },
];

/** A unit selector that lines up with the field beside it. */
export function UnitControl(controlProps) {
  return (
    <View style={styles.unitCell}>
      <SegmentedControl {...controlProps} style={styles.unitControl} />
    </View>
  );
}

function MeasureField({ input, unitLabel, units, isOptional, ...fieldProps }) {
  return (
    <FieldRow>
      <NumberField
        value={input.text}
        error={isOptional && input.text.trim() === '' ? null : input.error}
        onChangeText={input.setText}
        {...fieldProps}
      />
      <UnitControl
        label={unitLabel}
        options={units}
        value={input.unit}
        onChange={input.setUnit}
      />
    </FieldRow>
  );
}

/** Takes the `input` of useWeightInput(), and shows the weight in both units. */
export function WeightField({ input, hint, ...fieldProps }) {
  const conversionText =
    input.value !== null &&
    `${formatKilograms(input.value)} = ${formatPounds(input.value)}`;
  return (
    <MeasureField
      input={input}
      label="Weight"
      unit={input.unit}
      hint={conversionText || hint}
      unitLabel="Weight unit"
      units={WEIGHT_UNITS}
      {...fieldProps}
    />
  );
}

/** Takes the `input` of useAgeInput(). */
export function AgeField({ input, ...fieldProps }) {
  return (
    <MeasureField
      input={input}
      label="Age"
      unit={input.unit}
      unitLabel="Age unit"
      units={AGE_UNITS}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  unitCell: { paddingTop: spacing.xs },
  unitControl: { minHeight: sizes.control },
});
