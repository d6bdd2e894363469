import { useSelector } from 'react-redux';
import {
  formatAge,
  formatDoseCriteria,
  formatKilograms,
  getPopulation,
  hasAgeBand,
  hasWeightBand,
  isInAgeBand,
  isInWeightBand,
  isPresent,
  isWeightPlausible,
} from '../../../../calculators';
import { formatMismatch } from '../../../../components/dose/doseDescriptions';
import { formatImplausibleWeight } from '../../../../components/patient/patientText';
import { usePatient } from '../../../../hooks/usePatient';
import {
  useAgeInput,
  useWeightInput,
} from '../../../../hooks/usePatientInputs';
import { selectPediatricLimits } from '../../../../redux/slices/patientSlice';

function isExcluded(agencyRow, { weightKg, ageMonths, population }) {
  return (
    population !== agencyRow.population ||
    (weightKg !== null && !isInWeightBand(agencyRow, weightKg)) ||
    (ageMonths !== null && !isInAgeBand(agencyRow, ageMonths))
  );
}

/**
 * The weight and age that the dose calculator needs for `agencyRow` (null for
 * a typed rule), and whether the row applies to them. A typed weight or age
 * sets no population, so one that suggests the other population only warns.
 */
export function useDoseSubject(agencyRow) {
  const { patient } = usePatient();
  const limits = useSelector(selectPediatricLimits);
  const weight = useWeightInput(patient);
  const age = useAgeInput(patient);
  const needsWeight =
    !agencyRow || isPresent(agencyRow.dosePerKg) || hasWeightBand(agencyRow);
  const needsAge = Boolean(agencyRow) && hasAgeBand(agencyRow);
  const subject = {
    weightKg: weight.value,
    ageMonths: age.value,
    population: weight.isPrefilled ? patient.population : agencyRow?.population,
  };

  const exclusionText =
    agencyRow && isExcluded(agencyRow, subject)
      ? `${formatMismatch(agencyRow, subject)}. This dose is for: ${formatDoseCriteria(agencyRow)}.`
      : null;
  const isWeightTyped = !weight.isPrefilled && weight.value !== null;
  const isAgeTyped = !age.isPrefilled && age.value !== null;
  const isTyped = isWeightTyped || isAgeTyped;
  const warnings = [
    isTyped &&
      agencyRow &&
      getPopulation(subject, limits) !== agencyRow.population &&
      `This is the ${agencyRow.population} dose. Check that it fits ${isAgeTyped ? `age ${formatAge(age.value)}` : formatKilograms(weight.value)}.`,
    isWeightTyped &&
      patient &&
      weight.value !== patient.weightKg &&
      `Not the current patient’s weight of ${formatKilograms(patient.weightKg)}`,
    isTyped &&
      weight.value !== null &&
      !isWeightPlausible(weight.value, age.value) &&
      formatImplausibleWeight(subject),
  ].filter(Boolean);

  return {
    weight: needsWeight ? weight : null,
    age: needsAge ? age : null,
    exclusionText,
    warnings,
    canCalculate:
      exclusionText === null &&
      (!needsWeight || weight.value !== null) &&
      (!needsAge || age.value !== null),
  };
}
