import {
  formatAge,
  formatConcentration,
  formatDoseCriteria,
  formatDoseRule,
  formatKilograms,
  formatRoute,
  isInWeightBand,
} from '../../calculators';

export const UNSUPPORTED_DOSE_MESSAGE =
  'Update the app to see this dose. This version cannot read it.';

/** Every part of a row that decides the dose, in one line. */
export function formatFullRule(doseRow) {
  return [
    formatDoseRule(doseRow),
    formatConcentration(doseRow),
    formatRoute(doseRow.route),
    formatDoseCriteria(doseRow),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Why `doseRow` does not apply to `patient`. */
export function formatMismatch(doseRow, patient) {
  if (doseRow.population !== patient.population) {
    return `Not for ${patient.population === 'adult' ? 'an adult' : 'a pediatric'} patient`;
  }
  return isInWeightBand(doseRow, patient.weightKg)
    ? `Not for age ${formatAge(patient.ageMonths)}`
    : `Not for ${formatKilograms(patient.weightKg)}`;
}
