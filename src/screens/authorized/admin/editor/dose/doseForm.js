import {
  formatInputText,
  isPresent,
  parseInRange,
  RANGES,
  UNITS_WITHOUT_CONCENTRATION,
} from '../../../../../calculators';

const AMOUNT_RANGE = { ...RANGES.doseValue, max: 10_000_000 };
const WEIGHT_BAND_RANGE = { ...RANGES.weightKg, min: 0 };

const OPTIONAL_NUMBER_RANGES = {
  rangeUpperBound: AMOUNT_RANGE,
  minDose: AMOUNT_RANGE,
  maxDose: AMOUNT_RANGE,
  concentrationPerMl: AMOUNT_RANGE,
  minWeightKg: WEIGHT_BAND_RANGE,
  maxWeightKg: WEIGHT_BAND_RANGE,
  minAgeMonths: RANGES.ageMonths,
  maxAgeMonths: RANGES.ageMonths,
};
const OPTIONAL_NUMBER_FIELDS = Object.keys(OPTIONAL_NUMBER_RANGES);

export const hasConcentration = unit =>
  !UNITS_WITHOUT_CONCENTRATION.includes(unit);
export const canBePerMinute = unit => unit !== 'J';

/** The form's values for `doseRow`. `dose` and `basis` stand for dosePerKg or fixedDose. */
export function createDoseFormValues(doseRow) {
  return {
    id: doseRow.id,
    population: doseRow.population ?? null,
    route: doseRow.route ?? '',
    indication: doseRow.indication ?? '',
    note: doseRow.note ?? '',
    unit: doseRow.unit ?? 'mg',
    isPerMinute: doseRow.isPerMinute ?? false,
    basis: isPresent(doseRow.fixedDose) ? 'fixedDose' : 'dosePerKg',
    dose: formatInputText(doseRow.dosePerKg ?? doseRow.fixedDose),
    ...Object.fromEntries(
      OPTIONAL_NUMBER_FIELDS.map(field => [
        field,
        formatInputText(doseRow[field]),
      ]),
    ),
  };
}

const exceeds = (value, limit) =>
  isPresent(value) && isPresent(limit) && value > limit;
const isEmptyBand = (min, max) => isPresent(max) && max <= (min ?? 0);

function findCrossFieldErrors(row) {
  const dose = row.dosePerKg ?? row.fixedDose;
  return [
    [
      isPresent(dose) && isEmptyBand(dose, row.rangeUpperBound),
      'rangeUpperBound',
      'The top of the range must be above the dose',
    ],
    [
      isPresent(row.fixedDose) &&
        exceeds(row.minDose, row.rangeUpperBound ?? row.fixedDose),
      'minDose',
      'The minimum cannot be above the fixed dose',
    ],
    [
      exceeds(row.minDose, row.maxDose),
      'minDose',
      'The minimum cannot be above the maximum',
    ],
    [
      exceeds(row.fixedDose, row.maxDose),
      'maxDose',
      'The maximum cannot be below the fixed dose',
    ],
    [
      isEmptyBand(row.minWeightKg, row.maxWeightKg),
      'maxWeightKg',
      'Must be above the lower weight',
    ],
    [
      isEmptyBand(row.minAgeMonths, row.maxAgeMonths),
      'maxAgeMonths',
      'Must be above the lower age',
    ],
  ]
    .filter(([isViolated]) => isViolated)
    .map(([, field, message]) => [field, message]);
}

/**
 * Reads the form. `doseRow` is null unless `errors`, which maps a form field to
 * its message, is empty.
 */
export function parseDoseForm({ basis, dose, ...values }) {
  const errors = {};
  const parseField = (field, text, range) => {
    const { value, error } = parseInRange(text, range);
    if (error) {
      errors[field] = text.trim() === '' ? 'Enter the dose' : error;
    }
    return value;
  };

  const doseRow = {
    ...values,
    route: values.route.trim(),
    indication: values.indication.trim(),
    note: values.note.trim(),
    isPerMinute: values.isPerMinute && canBePerMinute(values.unit),
    dosePerKg: null,
    fixedDose: null,
    [basis]: parseField('dose', dose, AMOUNT_RANGE),
  };
  OPTIONAL_NUMBER_FIELDS.forEach(field => {
    const isHidden =
      field === 'concentrationPerMl' && !hasConcentration(values.unit);
    doseRow[field] =
      isHidden || values[field].trim() === ''
        ? null
        : parseField(field, values[field], OPTIONAL_NUMBER_RANGES[field]);
  });
  if (!doseRow.population) {
    errors.population = 'Choose adult or pediatric';
  }
  if (!doseRow.route) {
    errors.route = 'Enter the route';
  }
  Object.assign(errors, Object.fromEntries(findCrossFieldErrors(doseRow)));

  return { doseRow: Object.keys(errors).length === 0 ? doseRow : null, errors };
}
