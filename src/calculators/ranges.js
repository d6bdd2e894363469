import { formatNumber, formatQuantity } from './format';
import { getDecimalError, parseDecimal } from './parse';

/**
 * @typedef {object} Range Both bounds are inclusive unless `excludesMin`.
 * @property {number} min
 * @property {number} max
 * @property {string} [unit]
 * @property {boolean} [excludesMin]
 * @property {boolean} [isInteger]
 */

/** The accepted values of each parameter, for functions and forms alike. */
export const RANGES = {
  weightKg: { min: 0.5, max: 300, unit: 'kg' },
  ageMonths: { min: 0, max: 1440, unit: 'months' },
  ageYears: { min: 0, max: 120, unit: 'years' },
  ettAgeYears: { min: 1, max: 10, unit: 'years' },
  heightCm: { min: 152, max: 250, unit: 'cm' },
  lengthCm: { min: 0, max: 250, unit: 'cm', excludesMin: true },
  doseValue: { min: 0, max: 1e9, excludesMin: true },
  drugMg: { min: 0.01, max: 100000, unit: 'mg' },
  volumeMl: { min: 1, max: 10000, unit: 'mL' },
  durationMinutes: { min: 1, max: 1440, unit: 'min' },
  tbsaPercent: { min: 0, max: 100, unit: '%' },
  fraction: { min: 0, max: 1 },
  pressurePsi: { min: 200, max: 3000, unit: 'psi' },
  flowLpm: { min: 0.25, max: 60, unit: 'L/min' },
  frictionCoefficient: { min: 0.01, max: 1500 },
  flowGpm: { min: 10, max: 2000, unit: 'gpm' },
  hoseLengthFt: { min: 25, max: 5000, unit: 'ft' },
  nozzlePsi: { min: 0, max: 300, unit: 'psi' },
  elevationFt: { min: -1000, max: 1000, unit: 'ft' },
  appliancePsi: { min: 0, max: 200, unit: 'psi' },
  diameterIn: { min: 0.25, max: 4, unit: 'in' },
  tipPsi: { min: 1, max: 300, unit: 'psi' },
  buildingSideFt: { min: 1, max: 2000, unit: 'ft' },
  floorCount: { min: 1, max: 100, isInteger: true },
  involvementPercent: { min: 1, max: 100, unit: '%' },
  exposureCount: { min: 0, max: 10, isInteger: true },
};

export function isInRange(value, { min, max, excludesMin, isInteger }) {
  return (
    (isInteger ? Number.isInteger(value) : Number.isFinite(value)) &&
    (excludesMin ? value > min : value >= min) &&
    value <= max
  );
}

export function assertInRange(name, value, range = RANGES[name]) {
  if (!isInRange(value, range)) {
    const kind = range.isInteger ? 'an integer' : 'a number';
    const interval = `${range.excludesMin ? '(' : '['}${range.min}, ${range.max}]`;
    throw new RangeError(
      `${name} must be ${kind} in ${interval}, received ${value}`,
    );
  }
}

export function assertOneOf(name, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new RangeError(
      `${name} must be one of ${allowedValues.join(', ')}, received ${value}`,
    );
  }
}

function formatRangeError(value, { min, max, unit, excludesMin, isInteger }) {
  const maxText = unit ? formatQuantity(max, unit) : formatNumber(max);
  if (excludesMin) {
    return value > max
      ? `Enter ${maxText} or less`
      : `Enter a number above ${formatNumber(min)}`;
  }
  const kindText = isInteger ? 'a whole number, ' : '';
  return `Enter ${kindText}${formatNumber(min)} to ${maxText}`;
}

/**
 * Reads a field's text. Exactly one of `value` and `error` is null.
 *
 * @param {string} text
 * @param {Range} range
 * @returns {{value: number | null, error: string | null}}
 */
export function parseInRange(text, range) {
  const value = parseDecimal(text);
  if (value === null && (text ?? '').trim() !== '') {
    return { value: null, error: getDecimalError(text) };
  }
  return isInRange(value, range)
    ? { value, error: null }
    : { value: null, error: formatRangeError(value, range) };
}
