import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { BottomSheet, Button, ThemedText } from '..';
import { formatKilograms } from '../../calculators';
import { useAgeInput } from '../../hooks/usePatientInputs';
import { setPatientAge } from '../../redux/slices/patientSlice';
import { AgeField } from '../calculator/MeasureFields';
import { PatientEntryButton } from './PatientEntryButton';

function AddAgeSheet({ patient, onClose }) {
  const dispatch = useDispatch();
  const age = useAgeInput(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { weightKg } = patient;

  return (
    <BottomSheet isVisible title="Patient’s age" onClose={onClose}>
      <ThemedText color="textMuted">
        The weight stays {formatKilograms(weightKg)}.
      </ThemedText>
      <AgeField input={age} isSubmitted={isSubmitted} autoFocus />
      <PatientEntryButton
        label="Use this age"
        entry={age.value === null ? null : { weightKg, ageMonths: age.value }}
        onSubmit={entry => {
          dispatch(setPatientAge(entry.ageMonths));
          onClose();
        }}
        onInvalid={() => setIsSubmitted(true)}
      />
    </BottomSheet>
  );
}

/** Adds an age to a `patient` that has only a weight. */
export function AddAgeButton({ patient }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={Plus}
        label="Add age"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AddAgeSheet patient={patient} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
