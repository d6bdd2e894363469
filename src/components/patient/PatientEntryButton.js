import { useState } from 'react';
import { Button, ConfirmSheet } from '..';
import {
  estimateWeightFromAge,
  formatAge,
  formatKilograms,
  formatPounds,
  isWeightPlausible,
} from '../../calculators';

function formatImplausibleWeight({ weightKg, ageMonths }) {
  const estimateText = formatKilograms(estimateWeightFromAge(ageMonths));
  return `${formatKilograms(weightKg)} (${formatPounds(weightKg)}) is far from the usual ${estimateText} at ${formatAge(ageMonths)}. Check the age, and that pounds were not typed as kilograms.`;
}

/**
 * Submits a typed `entry`, asking first when its weight does not fit its age.
 * A press with a null `entry` calls `onInvalid`.
 */
export function PatientEntryButton({ label, entry, onSubmit, onInvalid }) {
  const [isConfirming, setIsConfirming] = useState(false);

  const submitEntry = () => {
    if (entry === null) {
      onInvalid();
    } else if (isWeightPlausible(entry.weightKg, entry.ageMonths)) {
      onSubmit(entry);
    } else {
      setIsConfirming(true);
    }
  };

  return (
    <>
      <Button label={label} onPress={submitEntry} />
      {isConfirming && (
        <ConfirmSheet
          isVisible
          title="Is this weight right?"
          message={formatImplausibleWeight(entry)}
          confirmLabel={`Use ${formatKilograms(entry.weightKg)}`}
          cancelLabel="Go back"
          onConfirm={() => onSubmit(entry)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
