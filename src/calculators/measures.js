import { formatCount } from '../utils/text';
import { Decimal, roundToPlaces } from './decimal';
import { formatQuantity } from './format';
import { isInRange, parseInRange, RANGES } from './ranges';

const KG_PER_LB = 0.45359237;
const CM_PER_INCH = 2.54;
const DAYS_PER_MONTH = 30.4375;

// The kilogram range in pounds, rounded inward.
const WEIGHT_LB_RANGE = { min: 1.2, max: 661, unit: 'lb' };

const FEET_RANGE = { min: 0, max: 8, unit: 'ft', isInteger: true };

const AGE_UNITS = {
  days: {
    range: { min: 0, max: 365, unit: 'days' },
    convertToMonths: days => days / DAYS_PER_MONTH,
  },
  months: { range: RANGES.ageMonths, convertToMonths: months => months },
  years: {
    range: RANGES.ageYears,
    convertToMonths: years => Decimal(years).times(12).toNumber(),
  },
};

function convertField({ value, error }, convert) {
  return { value: value === null ? null : convert(value), error };
}

/** Reads a weight typed in `'kg'` or `'lb'`, as unrounded kilograms. */
export function parseWeight(text, unit) {
  return unit === 'kg'
    ? parseInRange(text, RANGES.weightKg)
    : convertField(parseInRange(text, WEIGHT_LB_RANGE), pounds =>
        Decimal(pounds).times(KG_PER_LB).toNumber(),
      );
}

/** Reads an age typed in `'days'`, `'months'` or `'years'`, as months. */
export function parseAge(text, unit) {
  const { range, convertToMonths } = AGE_UNITS[unit];
  return convertField(parseInRange(text, range), convertToMonths);
}

/**
 * Reads feet and inches as centimeters. Either may be empty, and inches run
 * past 11 only without feet.
 *
 * @returns {{value: number | null, feetError: string | null, inchesError: string | null}}
 */
export function parseFeetAndInches(feetText, inchesText) {
  const isFeetEmpty = feetText.trim() === '';
  const isInchesEmpty = inchesText.trim() === '';
  const feet = parseInRange(
    isFeetEmpty && !isInchesEmpty ? '0' : feetText,
    FEET_RANGE,
  );
  const inches = parseInRange(isInchesEmpty ? '0' : inchesText, {
    min: 0,
    max: feet.value ? 11.9 : 98,
    unit: 'in',
  });
  const errors = { feetError: feet.error, inchesError: inches.error };
  if (feet.error || inches.error) {
    return { value: null, ...errors };
  }
  const lengthCm = Decimal(feet.value)
    .times(12)
    .plus(inches.value)
    .times(CM_PER_INCH)
    .toNumber();
  return isInRange(lengthCm, RANGES.lengthCm)
    ? { value: lengthCm, ...errors }
    : {
        value: null,
        feetError: 'Enter above 0, up to 8 ft 2 in',
        inchesError: null,
      };
}

export function convertCmToInches(lengthCm) {
  return Decimal(lengthCm).div(CM_PER_INCH);
}

export function convertKgToLb(weightKg) {
  return Decimal(weightKg).div(KG_PER_LB).toNumber();
}

export function convertMonthsToDays(ageMonths) {
  return Math.round(ageMonths * DAYS_PER_MONTH);
}

export function getCompletedYears(ageMonths) {
  return Math.floor(ageMonths / 12);
}

export function formatKilograms(weightKg) {
  return formatQuantity(roundToPlaces(weightKg, weightKg < 10 ? 2 : 1), 'kg');
}

export function formatPounds(weightKg) {
  const pounds = convertKgToLb(weightKg);
  return formatQuantity(roundToPlaces(pounds, pounds < 20 ? 1 : 0), 'lb');
}

/** Kilograms to the gram, so that a formula can be checked by hand. */
export function formatFormulaWeight(weightKg) {
  return formatQuantity(roundToPlaces(weightKg, 3), 'kg');
}

/** `6 days`, `18 months`, `4 years`, `4 years 6 months`. */
export function formatAge(ageMonths) {
  if (ageMonths < 1) {
    return formatCount(convertMonthsToDays(ageMonths), 'day');
  }
  const monthCount = Math.floor(ageMonths);
  if (monthCount < 24 && monthCount !== 12) {
    return formatCount(monthCount, 'month');
  }
  const yearsText = formatCount(getCompletedYears(monthCount), 'year');
  return monthCount % 12 === 0
    ? yearsText
    : `${yearsText} ${formatCount(monthCount % 12, 'month')}`;
}
