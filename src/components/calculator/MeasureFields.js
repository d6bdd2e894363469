import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedControl } from '..';
import { formatKilograms, formatPounds } from '../../calculators';
import { sizes, spacing } from '../../styles';
import { NumberField } from './NumberField';

const MIN_INPUT_WIDTH = 96;
// At this scale the two already stack on a phone, and each still fits its width.
const MAX_WIDTH_SCALE = 1.7;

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
export function UnitControl({ style, ...controlProps }) {
  return (
    <View style={[styles.unitCell, style]}>
      <SegmentedControl {...controlProps} style={styles.unitControl} />
    </View>
  );
}

function MeasureField({ input, unitLabel, units, isOptional, ...fieldProps }) {
  const { fontScale } = useWindowDimensions();
  const getCellStyle = minWidth => ({
    flex: 1,
    minWidth: minWidth * Math.min(fontScale, MAX_WIDTH_SCALE),
  });
  return (
    <View style={styles.row}>
      <NumberField
        value={input.text}
        unit={units.find(unit => unit.value === input.unit).label}
        error={isOptional && input.text.trim() === '' ? null : input.error}
        onChangeText={input.setText}
        style={getCellStyle(MIN_INPUT_WIDTH)}
        {...fieldProps}
      />
      <UnitControl
        label={unitLabel}
        options={units}
        value={input.unit}
        onChange={input.setUnit}
        style={getCellStyle(units.length * sizes.touchTarget + spacing.xs)}
      />
    </View>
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
      unitLabel="Age unit"
      units={AGE_UNITS}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  unitCell: { paddingTop: spacing.xs },
  unitControl: { minHeight: sizes.control },
});
