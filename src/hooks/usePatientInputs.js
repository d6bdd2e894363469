import { useState } from 'react';
import {
  convertKgToLb,
  convertMonthsToDays,
  formatInputText,
  getCompletedYears,
  parseAge,
  parseWeight,
  roundToPlaces,
} from '../calculators';
import { usePatient } from './usePatient';

/** State that is discarded when `patient` is replaced, cleared or expires. */
export function usePatientScopedState(patient, initialValue) {
  const patientKey = patient?.setAt ?? null;
  const [state, setState] = useState({ patientKey, value: initialValue });
  const isCurrent = state.patientKey === patientKey;
  if (!isCurrent) {
    setState({ patientKey, value: initialValue });
  }
  return [
    isCurrent ? state.value : initialValue,
    value => setState({ patientKey, value }),
  ];
}

/** State for examination findings. Unlike a weight, they outlast the patient's expiry. */
export function usePatientFindings(initialValue) {
  const { patient, expiredPatient } = usePatient();
  return usePatientScopedState(patient ?? expiredPatient, initialValue);
}

/**
 * @typedef {object} MeasureInput
 * @property {string} text
 * @property {string} unit
 * @property {number | null} value In kilograms or months, whatever the unit.
 * @property {string | null} error
 * @property {boolean} isPrefilled True while it holds the patient's value.
 * @property {(text: string) => void} setText
 * @property {(unit: string) => void} setUnit
 */

// A change of unit converts a prefilled value, and reinterprets typed text.
function useMeasureInput({
  patient,
  patientValue,
  defaultUnit,
  parse,
  convert,
}) {
  const [typedText, setText] = usePatientScopedState(patient, null);
  const [chosenUnit, setUnit] = usePatientScopedState(patient, null);
  const unit = chosenUnit ?? defaultUnit;
  const isPrefilled = typedText === null && Number.isFinite(patientValue);
  const text = isPrefilled
    ? formatInputText(convert(patientValue, unit))
    : (typedText ?? '');
  const { value, error } = isPrefilled
    ? { value: patientValue, error: null }
    : parse(text, unit);
  return { text, unit, value, error, isPrefilled, setText, setUnit };
}

/** @returns {MeasureInput} A weight, prefilled from `patient` when there is one. */
export function useWeightInput(patient) {
  return useMeasureInput({
    patient,
    patientValue: patient?.weightKg,
    defaultUnit: patient?.weightUnit ?? 'kg',
    parse: parseWeight,
    convert: (weightKg, unit) =>
      roundToPlaces(unit === 'kg' ? weightKg : convertKgToLb(weightKg), 2),
  });
}

function getDefaultAgeUnit(ageMonths) {
  if (!Number.isFinite(ageMonths) || ageMonths >= 24) {
    return 'years';
  }
  return ageMonths < 1 ? 'days' : 'months';
}

/** @returns {MeasureInput} An age, prefilled from `patient` when it has one. */
export function useAgeInput(patient) {
  return useMeasureInput({
    patient,
    patientValue: patient?.ageMonths,
    defaultUnit: getDefaultAgeUnit(patient?.ageMonths),
    parse: parseAge,
    convert: (ageMonths, unit) =>
      ({
        days: convertMonthsToDays,
        months: Math.floor,
        years: getCompletedYears,
      })[unit](ageMonths),
  });
}
