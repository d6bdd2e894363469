import { useState } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button, Notice } from '..';
import { formatKilograms, isWeightPlausible } from '../../calculators';
import { formatImplausibleWeight } from './patientText';

/**
 * Submits a typed `entry`, asking first when its weight does not fit its age.
 * A press with a null `entry` calls `onInvalid`.
 */
export function PatientEntryButton({ label, entry, onSubmit, onInvalid }) {
  const [questionedEntry, setQuestionedEntry] = useState(null);

  const submitEntry = () => {
    if (entry === null) {
      onInvalid();
    } else if (isWeightPlausible(entry.weightKg, entry.ageMonths)) {
      onSubmit(entry);
    } else {
      Keyboard.dismiss();
      setQuestionedEntry(entry);
    }
  };

  if (entry === null || !shallowEqual(entry, questionedEntry)) {
    return <Button label={label} onPress={submitEntry} />;
  }
  // "Go back" takes the first button's position, so a double tap confirms nothing.
  return (
    <>
      <Notice
        role="alert"
        tone="danger"
        message={formatImplausibleWeight(entry)}
      />
      <Button
        label={`Use ${formatKilograms(entry.weightKg)}`}
        onPress={() => onSubmit(entry)}
      />
      <Button
        variant="secondary"
        label="Go back"
        onPress={() => setQuestionedEntry(null)}
      />
    </>
  );
}
