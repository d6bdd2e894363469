import { Decimal } from './decimal';

const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;
// "IN" is a route only as a whole list entry: "IV in 100 mL" must not change.
const INTRANASAL_PATTERN = /(^|[/,]\s*|\bor\s+)IN(?=\s*($|[/,(]|or\b|via\b))/gi;
const SUBCUTANEOUS_PATTERN = /\b(SC|SQ|sub[ -]?Q)\b/gi;

/** `value` as the text of an input: no exponent and no thousands separator. */
export function formatInputText(value) {
  return value === null || value === undefined ? '' : Decimal(value).toFixed();
}

/** Follows ISMP: a leading zero, no trailing zero, and thousands separators. */
export function formatNumber(value) {
  if (!Number.isFinite(value)) {
    throw new RangeError(`value must be a finite number, received ${value}`);
  }
  const [integerDigits, ...fractionDigits] = formatInputText(value).split('.');
  return [
    integerDigits.replace(THOUSANDS_BOUNDARY_PATTERN, ','),
    ...fractionDigits,
  ].join('.');
}

/**
 * Formats without rounding: `1,000 mg`, `0.5 mL`, `4.0 mm`, `27%`.
 *
 * @param {number} value
 * @param {string} unit
 */
export function formatQuantity(value, unit) {
  const numberText = formatNumber(value);
  if (unit === '%') {
    return `${numberText}%`;
  }
  if (unit === 'mm' && Number.isInteger(value)) {
    return `${numberText}.0 mm`;
  }
  return `${numberText} ${value === 1 ? unit.replace(/^units/, 'unit') : unit}`;
}

/** `1–1.5 mg`, or one quantity when `upperValue` is absent or equal. */
export function formatRange(lowerValue, upperValue, unit) {
  return (upperValue ?? lowerValue) === lowerValue
    ? formatQuantity(lowerValue, unit)
    : `${formatNumber(lowerValue)}–${formatQuantity(upperValue, unit)}`;
}

/** Spells out the route abbreviations that ISMP lists as error-prone. */
export function formatRoute(route) {
  return route
    .trim()
    .replace(INTRANASAL_PATTERN, '$1intranasal')
    .replace(SUBCUTANEOUS_PATTERN, 'subcut');
}
