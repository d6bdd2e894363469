import { useEffect, useState } from 'react';
import {
  FormProvider,
  useController,
  useForm,
  useWatch,
} from 'react-hook-form';
import {
  DOSE_UNITS,
  formatAge,
  getAmountUnit,
  getRuleUnit,
  parseInRange,
  POPULATION_LABELS,
  RANGES,
} from '../../../../../calculators';
import {
  BottomSheet,
  Button,
  DiscardEditsSheet,
  ErrorNotice,
  FieldRow,
  FormTextField,
  GroupLabel,
  SelectField,
} from '../../../../../components';
import { WorkedDoses } from '../../../../../components/dose/WorkedDoses';
import { FormSegmentedControl, FormSwitchRow } from '../fields/FormChoices';
import {
  canBePerMinute,
  createDoseFormValues,
  hasConcentration,
  parseDoseForm,
} from './doseForm';

const POPULATION_OPTIONS = Object.entries(POPULATION_LABELS).map(
  ([value, label]) => ({ value, label }),
);
const UNIT_OPTIONS = DOSE_UNITS.map(unit => ({ value: unit, label: unit }));
const BASIS_OPTIONS = [
  { value: 'dosePerKg', label: 'Per kg' },
  { value: 'fixedDose', label: 'Fixed' },
];

function resolveDoseForm(values) {
  const { doseRow, errors } = parseDoseForm(values);
  const fieldErrors = Object.entries(errors).map(([field, message]) => [
    field,
    { type: 'validate', message },
  ]);
  return { values: doseRow ?? {}, errors: Object.fromEntries(fieldErrors) };
}

function formatAgeHint(text) {
  const { value } = parseInRange(text, RANGES.ageMonths);
  return value >= 12 ? formatAge(value) : null;
}

function DecimalField(fieldProps) {
  return (
    <FormTextField
      keyboardType="decimal-pad"
      autoComplete="off"
      {...fieldProps}
    />
  );
}

function DoseFields() {
  const values = useWatch();
  const { field: unitField } = useController({ name: 'unit' });
  const { doseRow } = parseDoseForm(values);
  const unitSource = {
    unit: values.unit,
    isPerMinute: values.isPerMinute && canBePerMinute(values.unit),
    [values.basis]: 1,
  };
  const ruleUnit = getRuleUnit(unitSource);
  const amountUnit = getAmountUnit(unitSource);

  return (
    <>
      <FormSegmentedControl
        name="population"
        label="Population"
        options={POPULATION_OPTIONS}
      />
      <FieldRow>
        <FormTextField
          name="route"
          label="Route"
          placeholder="IV / IO"
          maxLength={200}
          autoCorrect={false}
        />
        <SelectField
          label="Unit"
          options={UNIT_OPTIONS}
          value={unitField.value}
          onChange={unitField.onChange}
        />
      </FieldRow>
      <FormSegmentedControl
        name="basis"
        label="Kind of dose"
        options={BASIS_OPTIONS}
      />
      <FieldRow>
        <DecimalField name="dose" label="Dose" unit={ruleUnit} />
        <DecimalField name="maxDose" label="Max dose" unit={amountUnit} />
      </FieldRow>
      {hasConcentration(values.unit) && (
        <DecimalField
          name="concentrationPerMl"
          label="Concentration"
          unit={`${values.unit}/mL`}
          hint="Without it, crews see no volume."
        />
      )}
      {doseRow && <WorkedDoses doseRow={doseRow} />}

      <GroupLabel>Optional</GroupLabel>
      <FormTextField
        name="indication"
        label="Indication"
        placeholder="Cardiac arrest"
        maxLength={200}
      />
      <FieldRow>
        <DecimalField
          name="rangeUpperBound"
          label="Range up to"
          unit={ruleUnit}
        />
        <DecimalField name="minDose" label="Min dose" unit={amountUnit} />
      </FieldRow>
      {canBePerMinute(values.unit) && (
        <FormSwitchRow
          name="isPerMinute"
          title="Infusion"
          subtitle="The dose and its limits are per minute"
        />
      )}
      <FormTextField
        name="note"
        label="Note"
        placeholder="Repeat every 3–5 min"
        multiline
        maxLength={5000}
      />

      <GroupLabel>Only for some patients</GroupLabel>
      <FieldRow>
        <DecimalField name="minWeightKg" label="From weight" unit="kg" />
        <DecimalField name="maxWeightKg" label="Under weight" unit="kg" />
      </FieldRow>
      <FieldRow>
        <DecimalField
          name="minAgeMonths"
          label="From age"
          unit="months"
          hint={formatAgeHint(values.minAgeMonths)}
        />
        <DecimalField
          name="maxAgeMonths"
          label="Under age"
          unit="months"
          hint={formatAgeHint(values.maxAgeMonths)}
        />
      </FieldRow>
    </>
  );
}

/** Edits `doseRow`, which for a new row holds only an id. Mount it to open it. */
export function DoseRowSheet({ title, doseRow, onDone, onClose }) {
  const form = useForm({
    defaultValues: createDoseFormValues(doseRow),
    resolver: resolveDoseForm,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitted, errors } = form.formState;
  const [isDiscarding, setIsDiscarding] = useState(false);

  // An edit revalidates only its own field, but may resolve another field's error.
  useEffect(() => {
    const subscription = form.watch(() => {
      const invalidNames = Object.keys(form.formState.errors);
      if (invalidNames.length > 0) {
        form.trigger(invalidNames);
      }
    });
    return () => subscription.unsubscribe();
  }, [form]);

  if (isDiscarding) {
    return (
      <DiscardEditsSheet
        isVisible
        onConfirm={onClose}
        onClose={() => setIsDiscarding(false)}
      />
    );
  }
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      footer={
        <>
          <ErrorNotice
            message={
              isSubmitted && Object.keys(errors).length > 0
                ? 'Check the marked fields.'
                : null
            }
          />
          <Button label="Done" onPress={form.handleSubmit(onDone)} />
        </>
      }
    >
      <FormProvider {...form}>
        <DoseFields />
      </FormProvider>
    </BottomSheet>
  );
}
