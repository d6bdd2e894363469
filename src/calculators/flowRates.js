import { Decimal, roundToPlaces } from './decimal';
import { calculateVolume } from './dose';
import { assertInRange, assertOneOf, RANGES } from './ranges';

export const DROP_FACTORS = [10, 15, 20, 60];

/** Liters of oxygen per psi, by cylinder size. */
export const CYLINDER_FACTORS = { D: 0.16, E: 0.28, M: 1.56, G: 2.41, H: 3.14 };
export const RESIDUAL_PRESSURE_PSI = 200;

/**
 * Whole drops for a flow of `dividend` ÷ `divisor` mL/min. Dividing last keeps
 * a repeating decimal from hiding an exact half.
 */
export function calculateDropsPerMinute(dividend, divisor, dropFactor) {
  assertOneOf('dropFactor', dropFactor, DROP_FACTORS);
  return roundToPlaces(Decimal(dividend).times(dropFactor).div(divisor), 0);
}

export function calculateDripRate({ volumeMl, dropFactor, durationMinutes }) {
  assertInRange('volumeMl', volumeMl);
  assertInRange('durationMinutes', durationMinutes);
  return {
    dropsPerMinute: calculateDropsPerMinute(
      volumeMl,
      durationMinutes,
      dropFactor,
    ),
  };
}

/** `amountPerMinute` and `concentrationPerMl` are in the same unit. */
export function calculateInfusionRate({
  amountPerMinute,
  concentrationPerMl,
  dropFactor,
}) {
  assertInRange('amountPerMinute', amountPerMinute, RANGES.doseValue);
  assertInRange('concentrationPerMl', concentrationPerMl, RANGES.doseValue);
  return {
    mlPerHour: calculateVolume({ concentrationPerMl }, amountPerMinute, 60),
    dropsPerMinute: calculateDropsPerMinute(
      amountPerMinute,
      concentrationPerMl,
      dropFactor,
    ),
  };
}

/** The concentration of `drugMg` in a bag, in `unit` (`'mg'` or `'mcg'`) per mL. */
export function calculateBagConcentration({ drugMg, volumeMl, unit }) {
  assertInRange('drugMg', drugMg);
  assertInRange('volumeMl', volumeMl);
  assertOneOf('unit', unit, ['mg', 'mcg']);
  return Decimal(drugMg)
    .times(unit === 'mcg' ? 1000 : 1)
    .div(volumeMl)
    .prec(6)
    .toNumber();
}

export function calculateOxygenDuration({
  cylinderSize,
  pressurePsi,
  flowLpm,
}) {
  assertOneOf('cylinderSize', cylinderSize, Object.keys(CYLINDER_FACTORS));
  assertInRange('pressurePsi', pressurePsi);
  assertInRange('flowLpm', flowLpm);
  return {
    durationMinutes: Decimal(pressurePsi)
      .minus(RESIDUAL_PRESSURE_PSI)
      .times(CYLINDER_FACTORS[cylinderSize])
      .div(flowLpm)
      .round(0, Decimal.roundDown)
      .toNumber(),
  };
}
