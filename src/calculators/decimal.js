import Big from 'big.js';

/** A private big.js constructor, so that its precision affects no other user. */
export const Decimal = Big();
Decimal.DP = 40;

/** Three significant digits below 100, and a whole number from 100. */
export function roundAmount(value, roundingMode = Decimal.roundHalfUp) {
  return value.abs().lt(100)
    ? value.prec(3, roundingMode)
    : value.round(0, roundingMode);
}

/** Steps of 0.1 from 1, steps of 0.01 from 0.1, two significant digits below. */
export function roundVolume(value, roundingMode = Decimal.roundHalfUp) {
  return value.gte(1)
    ? value.round(1, roundingMode)
    : value.prec(2, roundingMode);
}

/** Rounds half up; a value that would become 0 keeps two significant digits. */
export function roundToPlaces(value, decimalPlaceCount) {
  const exactValue = Decimal(value);
  const roundedValue = exactValue.round(decimalPlaceCount);
  return (roundedValue.eq(0) ? exactValue.prec(2) : roundedValue).toNumber();
}
