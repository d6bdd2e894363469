import { useState } from 'react';
import {
  parseFeetAndInches,
  parseInRange,
  RANGES,
} from '../../../../calculators';
import { FieldRow, SegmentedControl } from '../../../../components';
import { NumberField } from '../../../../components/calculator/NumberField';

const HEIGHT_UNITS = [
  { value: 'cm', label: 'Centimeters' },
  { value: 'ft', label: 'Feet, inches' },
];

/** A height or length. `value` is in centimeters, or null while it is invalid. */
export function useHeightInput() {
  const [form, setForm] = useState({
    unit: 'cm',
    cm: '',
    feet: '',
    inches: '',
  });
  const parsedForm =
    form.unit === 'cm'
      ? parseInRange(form.cm, RANGES.lengthCm)
      : parseFeetAndInches(form.feet, form.inches);
  const createSetter = name => text =>
    setForm(currentForm => ({ ...currentForm, [name]: text }));
  return { ...parsedForm, form, createSetter };
}

/** Takes the `input` of useHeightInput(). `error` is the caller's, for a valid number. */
export function HeightField({ label, input, error }) {
  const { form, createSetter } = input;
  return (
    <>
      <SegmentedControl
        label={`${label} unit`}
        options={HEIGHT_UNITS}
        value={form.unit}
        onChange={createSetter('unit')}
      />
      {form.unit === 'cm' ? (
        <NumberField
          label={label}
          unit="cm"
          value={form.cm}
          error={input.error ?? error}
          onChangeText={createSetter('cm')}
        />
      ) : (
        <FieldRow>
          <NumberField
            label="Feet"
            unit="ft"
            keyboardType="number-pad"
            value={form.feet}
            error={input.feetError ?? error}
            onChangeText={createSetter('feet')}
          />
          <NumberField
            label="Inches"
            unit="in"
            value={form.inches}
            error={input.inchesError}
            onChangeText={createSetter('inches')}
          />
        </FieldRow>
      )}
    </>
  );
}
