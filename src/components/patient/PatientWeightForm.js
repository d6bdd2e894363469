import { useState } from 'react';
import { canEstimateWeight, formatKilograms } from '../../calculators';
import { useAgeInput, useWeightInput } from '../../hooks/usePatientInputs';
import { AgeField, WeightField } from '../calculator/MeasureFields';
import { PatientEntryButton } from './PatientEntryButton';
import { createAgeEntry } from './PatientTiles';

function createEntry(weight, age) {
  if (age.text.trim() !== '' && age.value === null) {
    return null;
  }
  if (weight.value !== null) {
    return {
      weightSource: 'known',
      weightKg: weight.value,
      weightUnit: weight.unit,
      ageMonths: age.value,
    };
  }
  return weight.text.trim() === '' && canEstimateWeight(age.value)
    ? createAgeEntry(age.value)
    : null;
}

/** Always opens empty, so that nothing carries over from the last patient. */
export function PatientWeightForm({ onSubmit }) {
  const weight = useWeightInput(null);
  const age = useAgeInput(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const entry = createEntry(weight, age);
  const isEstimated = entry?.weightSource === 'age';

  return (
    <>
      <WeightField
        input={weight}
        isOptional={isEstimated}
        isSubmitted={isSubmitted}
        hint={
          isEstimated ? `About ${formatKilograms(entry.weightKg)} by age` : null
        }
        autoFocus
      />
      <AgeField input={age} label="Age (optional)" isOptional />
      <PatientEntryButton
        label="Use this patient"
        entry={entry}
        onSubmit={onSubmit}
        onInvalid={() => setIsSubmitted(true)}
      />
    </>
  );
}
