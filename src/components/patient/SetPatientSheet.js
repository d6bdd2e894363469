import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { BottomSheet, Button, SegmentedControl } from '..';
import { setPatient } from '../../redux/slices/patientSlice';
import { AgeTiles, TapeTiles } from './PatientTiles';
import { PatientWeightForm } from './PatientWeightForm';

const ENTRY_METHODS = [
  { value: 'age', label: 'Age', Component: AgeTiles },
  { value: 'tape', label: 'Tape color', Component: TapeTiles },
  { value: 'weight', label: 'Weight', Component: PatientWeightForm },
];

/** Visible while mounted. Any entry replaces the whole patient and closes it. */
export function SetPatientSheet({ onClose }) {
  const dispatch = useDispatch();
  const [method, setMethod] = useState('age');
  const { Component } = ENTRY_METHODS.find(({ value }) => value === method);

  return (
    <BottomSheet
      isVisible
      title="Set patient"
      onClose={onClose}
      headerContent={
        <SegmentedControl
          label="Set patient by"
          options={ENTRY_METHODS}
          value={method}
          onChange={setMethod}
        />
      }
      footer={
        method !== 'weight' && (
          <Button
            variant="secondary"
            label="Adult or known weight"
            onPress={() => setMethod('weight')}
          />
        )
      }
    >
      <Component
        onSubmit={entry => {
          dispatch(setPatient(entry));
          onClose();
        }}
      />
    </BottomSheet>
  );
}
