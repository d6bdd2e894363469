import { Decimal, roundAmount } from './decimal';
import { assertInRange, RANGES } from './ranges';

/** The usual friction coefficient for each hose diameter. */
export const HOSE_SIZES = [
  { label: '1 in', frictionCoefficient: 150 },
  { label: '1½ in', frictionCoefficient: 24 },
  { label: '1¾ in', frictionCoefficient: 15.5 },
  { label: '2½ in', frictionCoefficient: 2 },
  { label: '3 in', frictionCoefficient: 0.8 },
  { label: '4 in', frictionCoefficient: 0.2 },
  { label: '5 in', frictionCoefficient: 0.08 },
];

export function calculatePumpPressure({
  frictionCoefficient,
  flowGpm,
  lengthFt,
  nozzlePsi,
  elevationFt,
  appliancePsi,
}) {
  assertInRange('frictionCoefficient', frictionCoefficient);
  assertInRange('flowGpm', flowGpm);
  assertInRange('lengthFt', lengthFt, RANGES.hoseLengthFt);
  assertInRange('nozzlePsi', nozzlePsi);
  assertInRange('elevationFt', elevationFt);
  assertInRange('appliancePsi', appliancePsi);
  const frictionLossPsi = Decimal(flowGpm)
    .div(100)
    .pow(2)
    .times(frictionCoefficient)
    .times(lengthFt)
    .div(100);
  const pumpPsi = frictionLossPsi
    .plus(nozzlePsi)
    .plus(appliancePsi)
    .plus(Decimal(elevationFt).times(0.5));
  return {
    frictionLossPsi: roundAmount(frictionLossPsi).toNumber(),
    pumpPsi: roundAmount(pumpPsi).toNumber(),
  };
}

export function calculateSmoothBoreFlow({ diameterIn, nozzlePsi }) {
  assertInRange('diameterIn', diameterIn);
  assertInRange('nozzlePsi', nozzlePsi, RANGES.tipPsi);
  const flowGpm = Decimal(diameterIn)
    .pow(2)
    .times(29.7)
    .times(Decimal(nozzlePsi).sqrt());
  return { flowGpm: roundAmount(flowGpm).toNumber() };
}

/** The National Fire Academy formula. */
export function calculateFireFlow({
  lengthFt,
  widthFt,
  floorCount,
  involvementPercent,
  exposureCount,
}) {
  assertInRange('lengthFt', lengthFt, RANGES.buildingSideFt);
  assertInRange('widthFt', widthFt, RANGES.buildingSideFt);
  assertInRange('floorCount', floorCount);
  assertInRange('involvementPercent', involvementPercent);
  assertInRange('exposureCount', exposureCount);
  const flowGpm = Decimal(lengthFt)
    .times(widthFt)
    .times(floorCount)
    .times(1 + 0.25 * exposureCount)
    .times(involvementPercent)
    .div(100)
    .div(3);
  return { flowGpm: roundAmount(flowGpm).toNumber() };
}

export function isFireFlowReliable({ involvementPercent, flowGpm }) {
  return involvementPercent <= 50 && flowGpm <= 1000;
}
