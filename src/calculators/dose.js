import { Decimal, roundAmount, roundVolume } from './decimal';
import { DOSE_UNITS, getDoseUnit, isPresent } from './doseRow';
import { assertInRange, assertOneOf, RANGES } from './ranges';

const QUANTITY_FIELDS = [
  'dosePerKg',
  'fixedDose',
  'rangeUpperBound',
  'minDose',
  'maxDose',
  'concentrationPerMl',
];

function assertDoseInput(doseRow, weightKg) {
  const { dosePerKg, fixedDose, rangeUpperBound, minDose, maxDose } = doseRow;
  assertOneOf('unit', getDoseUnit(doseRow), DOSE_UNITS);
  if (isPresent(dosePerKg) === isPresent(fixedDose)) {
    throw new RangeError(
      `Exactly one of dosePerKg and fixedDose is required, received ${dosePerKg} and ${fixedDose}`,
    );
  }
  QUANTITY_FIELDS.filter(field => isPresent(doseRow[field])).forEach(field =>
    assertInRange(field, doseRow[field], RANGES.doseValue),
  );
  if ((rangeUpperBound ?? Infinity) < (dosePerKg ?? fixedDose)) {
    throw new RangeError(
      `rangeUpperBound must be at least ${dosePerKg ?? fixedDose}, received ${rangeUpperBound}`,
    );
  }
  if ((minDose ?? 0) > (maxDose ?? Infinity)) {
    throw new RangeError(
      `minDose must be at most maxDose ${maxDose}, received ${minDose}`,
    );
  }
  if (isPresent(dosePerKg) || isPresent(weightKg)) {
    assertInRange('weightKg', weightKg);
  }
}

/**
 * The unrounded dose at each end of the row's range, lower end first:
 * `ruleAmount` before the limits, and `exactAmount` after them.
 */
export function calculateExactDoses(doseRow, weightKg) {
  assertDoseInput(doseRow, weightKg);
  const { dosePerKg, fixedDose, rangeUpperBound, minDose, maxDose } = doseRow;
  return [dosePerKg ?? fixedDose, rangeUpperBound]
    .filter(isPresent)
    .map(ruleValue => {
      const ruleAmount = Decimal(ruleValue).times(
        isPresent(dosePerKg) ? weightKg : 1,
      );
      const isCapped = isPresent(maxDose) && ruleAmount.gt(maxDose);
      const isRaisedToMinimum = isPresent(minDose) && ruleAmount.lt(minDose);
      const limit = isCapped ? maxDose : minDose;
      const exactAmount =
        isCapped || isRaisedToMinimum ? Decimal(limit) : ruleAmount;
      return { ruleAmount, exactAmount, isCapped, isRaisedToMinimum };
    });
}

/** Rounds half up, or down where rounding up would pass `maxValue`. */
function roundWithinMaximum(round, value, maxValue) {
  const roundedValue = round(value);
  return isPresent(maxValue) && roundedValue.gt(maxValue)
    ? round(value, Decimal.roundDown)
    : roundedValue;
}

function roundDoseAmount({ fixedDose, minDose, maxDose }, exactAmount) {
  // The agency's own figures show as entered.
  if (isPresent(fixedDose) || (isPresent(maxDose) && exactAmount.eq(maxDose))) {
    return exactAmount.toNumber();
  }
  if (isPresent(minDose) && exactAmount.eq(minDose)) {
    return minDose;
  }
  const amount = roundWithinMaximum(roundAmount, exactAmount, maxDose);
  return Math.max(amount.toNumber(), minDose ?? 0);
}

/**
 * The volume of `doseCount` times `exactAmount`, rounded once. Sixty doses of
 * a per-minute amount give the volume per hour.
 */
export function calculateVolume(
  { concentrationPerMl, maxDose },
  exactAmount,
  doseCount = 1,
) {
  const convertToMl = amount =>
    Decimal(amount).times(doseCount).div(concentrationPerMl);
  return roundWithinMaximum(
    roundVolume,
    convertToMl(exactAmount),
    isPresent(maxDose) ? convertToMl(maxDose) : null,
  ).toNumber();
}

/**
 * @typedef {object} Dose
 * @property {number} amount In the row's unit; per minute for an infusion.
 * @property {number | null} volumeMl Null without a concentration.
 * @property {boolean} isCapped
 * @property {boolean} isRaisedToMinimum
 * @property {Dose | null} upperBound The upper end of a range.
 */

/**
 * @param {object} doseRow
 * @param {number | null} [weightKg] Optional for a fixed dose.
 * @returns {Dose}
 * @throws {RangeError} for an invalid row or weight
 */
export function calculateDose(doseRow, weightKg) {
  const [lowerBound, upperBound = null] = calculateExactDoses(
    doseRow,
    weightKg,
  ).map(({ exactAmount, isCapped, isRaisedToMinimum }) => ({
    amount: roundDoseAmount(doseRow, exactAmount),
    volumeMl: isPresent(doseRow.concentrationPerMl)
      ? calculateVolume(doseRow, exactAmount)
      : null,
    isCapped,
    isRaisedToMinimum,
    upperBound: null,
  }));
  return { ...lowerBound, upperBound };
}
