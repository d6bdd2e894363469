import { formatQuantity, formatRange } from './format';
import { formatAge } from './measures';
import { assertInRange, assertOneOf } from './ranges';

/**
 * @typedef {object} Patient
 * @property {number} weightKg
 * @property {number | null} ageMonths
 * @property {'adult' | 'pediatric'} population
 */

export const DOSE_UNITS = ['mg', 'mcg', 'g', 'mEq', 'units', 'mL', 'J'];
export const UNITS_WITHOUT_CONCENTRATION = ['mL', 'J'];
export const POPULATION_LABELS = { adult: 'Adult', pediatric: 'Pediatric' };

const POPULATIONS = Object.keys(POPULATION_LABELS);

/** The fields that decide what is given, and to whom. */
const RULE_FIELDS = [
  'population',
  'route',
  'unit',
  'dosePerKg',
  'fixedDose',
  'rangeUpperBound',
  'minDose',
  'maxDose',
  'concentrationPerMl',
  'isPerMinute',
  'minWeightKg',
  'maxWeightKg',
  'minAgeMonths',
  'maxAgeMonths',
];

const KNOWN_FIELDS = [
  ...RULE_FIELDS,
  'id',
  'medicationId',
  'indication',
  'note',
];

export const isPresent = value => value !== null && value !== undefined;

export const getDoseUnit = doseRow => doseRow.unit ?? 'mg';

/** The unit of a calculated amount: `mg`, or `mg/min` for an infusion. */
export const getAmountUnit = doseRow =>
  `${getDoseUnit(doseRow)}${doseRow.isPerMinute ? '/min' : ''}`;

/** The unit of the row's own dose: `mg`, `mg/kg`, `mcg/kg/min`. */
export const getRuleUnit = doseRow =>
  isPresent(doseRow.dosePerKg)
    ? getAmountUnit({ ...doseRow, unit: `${getDoseUnit(doseRow)}/kg` })
    : getAmountUnit(doseRow);

/**
 * False for a row from a newer server, whose unit, population or extra field
 * could change the dose in a way that this version cannot calculate.
 */
export function isDoseRowSupported(doseRow) {
  return (
    DOSE_UNITS.includes(getDoseUnit(doseRow)) &&
    POPULATIONS.includes(doseRow.population) &&
    Object.entries(doseRow).every(
      ([field, value]) => KNOWN_FIELDS.includes(field) || !isPresent(value),
    )
  );
}

/** Compares two rows, ignoring their ids, indications and notes. */
export function hasSameRule(firstRow, secondRow) {
  const getValue = (doseRow, field) =>
    field === 'unit' ? getDoseUnit(doseRow) : doseRow[field] || null;
  return RULE_FIELDS.every(
    field => getValue(firstRow, field) === getValue(secondRow, field),
  );
}

/** The rule without its limits: `0.2 mg/kg`, `1–1.5 mg/kg`. */
export function formatBaseDose(doseRow) {
  const { dosePerKg, fixedDose, rangeUpperBound } = doseRow;
  return formatRange(
    dosePerKg ?? fixedDose,
    rangeUpperBound,
    getRuleUnit(doseRow),
  );
}

/** `['min 0.1 mg', 'max 0.5 mg']`, without the limits that the row lacks. */
export function listDoseLimits(doseRow) {
  return Object.entries({ min: doseRow.minDose, max: doseRow.maxDose })
    .filter(([, limit]) => isPresent(limit))
    .map(
      ([name, limit]) =>
        `${name} ${formatQuantity(limit, getAmountUnit(doseRow))}`,
    );
}

/** `0.2 mg/kg · max 10 mg`, or `Update the app` for an unsupported row. */
export function formatDoseRule(doseRow) {
  // The population plays no part in the rule, so a row may omit it here.
  return isDoseRowSupported({ ...doseRow, population: 'adult' })
    ? [formatBaseDose(doseRow), ...listDoseLimits(doseRow)].join(' · ')
    : 'Update the app';
}

/** `5 mg/mL`, or null for a row without a concentration. */
export function formatConcentration(doseRow) {
  return isPresent(doseRow.concentrationPerMl)
    ? formatQuantity(doseRow.concentrationPerMl, `${getDoseUnit(doseRow)}/mL`)
    : null;
}

function formatBand(min, max, formatBound) {
  if (min && isPresent(max)) {
    return `${formatBound(min)} to under ${formatBound(max)}`;
  }
  if (min) {
    return `${formatBound(min)} and over`;
  }
  return isPresent(max) ? `under ${formatBound(max)}` : null;
}

/** Who a row is for: `Pediatric, 1 month and over, under 40 kg`. */
export function formatDoseCriteria(doseRow) {
  return [
    POPULATION_LABELS[doseRow.population],
    formatBand(doseRow.minAgeMonths, doseRow.maxAgeMonths, formatAge),
    formatBand(doseRow.minWeightKg, doseRow.maxWeightKg, weightKg =>
      formatQuantity(weightKg, 'kg'),
    ),
  ]
    .filter(Boolean)
    .join(', ');
}

const isInBand = (value, min, max) =>
  value >= (min ?? 0) && value < (max ?? Infinity);

export const isInWeightBand = (doseRow, weightKg) =>
  isInBand(weightKg, doseRow.minWeightKg, doseRow.maxWeightKg);

export const isInAgeBand = (doseRow, ageMonths) =>
  isInBand(ageMonths, doseRow.minAgeMonths, doseRow.maxAgeMonths);

export const hasWeightBand = doseRow =>
  Boolean(doseRow.minWeightKg) || isPresent(doseRow.maxWeightKg);

export const hasAgeBand = doseRow =>
  Boolean(doseRow.minAgeMonths) || isPresent(doseRow.maxAgeMonths);

/**
 * @param {object} doseRow
 * @param {Patient} patient
 * @returns {'applicable' | 'notApplicable' | 'ageRequired'}
 */
export function getDoseApplicability(doseRow, patient) {
  const { weightKg, ageMonths, population } = patient ?? {};
  assertInRange('weightKg', weightKg);
  assertOneOf('population', population, POPULATIONS);
  if (isPresent(ageMonths)) {
    assertInRange('ageMonths', ageMonths);
  }

  if (doseRow.population !== population || !isInWeightBand(doseRow, weightKg)) {
    return 'notApplicable';
  }
  if (!hasAgeBand(doseRow)) {
    return 'applicable';
  }
  if (!isPresent(ageMonths)) {
    return 'ageRequired';
  }
  return isInAgeBand(doseRow, ageMonths) ? 'applicable' : 'notApplicable';
}
