import { Decimal } from './decimal';
import { getCompletedYears } from './measures';
import { assertInRange } from './ranges';

export const BROSELOW_TABLE_VERSION = 1;
export const BROSELOW_MAX_LENGTH_CM = 143.3;
const BOUNDARY_MARGIN_CM = 1;

/** Each zone runs from `minLengthCm`, inclusive, to the next zone. */
export const BROSELOW_ZONES = [
  ['gray', 46.8, 3, 3, 3],
  ['gray', 51.9, 4, 4, 4],
  ['gray', 55, 5, 5, 5],
  ['pink', 59.2, 6, 7, 6.5],
  ['red', 66.9, 8, 9, 8.5],
  ['purple', 74.2, 10, 11, 10.5],
  ['yellow', 83.8, 12, 14, 13],
  ['white', 95.4, 15, 18, 16.5],
  ['blue', 108.3, 19, 23, 21],
  ['orange', 121.5, 24, 29, 26.5],
  ['green', 130.7, 30, 36, 33],
].map(
  ([color, minLengthCm, minWeightKg, maxWeightKg, weightKg], index, rows) => ({
    color,
    weightKg,
    minWeightKg,
    maxWeightKg,
    minLengthCm,
    maxLengthCm: rows[index + 1]?.[1] ?? BROSELOW_MAX_LENGTH_CM,
  }),
);

/**
 * The zone for a length, or null outside the tape. `neighborZone` is the zone
 * across a boundary within 1 cm, or null.
 */
export function getBroselowZone(lengthCm) {
  assertInRange('lengthCm', lengthCm);
  const zoneIndex =
    BROSELOW_ZONES.filter(zone => lengthCm >= zone.minLengthCm).length - 1;
  if (zoneIndex < 0 || lengthCm > BROSELOW_MAX_LENGTH_CM) {
    return null;
  }
  const zone = BROSELOW_ZONES[zoneIndex];
  const isNear = boundaryCm =>
    Decimal(lengthCm).minus(boundaryCm).abs().lte(BOUNDARY_MARGIN_CM);
  const neighborZone =
    (isNear(zone.minLengthCm) && BROSELOW_ZONES[zoneIndex - 1]) ||
    (isNear(zone.maxLengthCm) && BROSELOW_ZONES[zoneIndex + 1]) ||
    null;
  return { ...zone, neighborZone };
}

const createInterval = ([min, max]) => ({ min, max });

/** Each band runs from `minAgeMonths`, inclusive, to the next band. */
export const VITALS_BANDS = [
  ['Under 1 month', 0, [100, 205], [30, 60], [67, 84]],
  ['1–11 months', 1, [100, 190], [30, 60], [72, 104]],
  ['1 year', 12, [100, 190], [24, 40], [86, 106]],
  ['2 years', 24, [98, 140], [24, 40], [86, 106]],
  ['3 years', 36, [80, 140], [24, 40], [89, 112]],
  ['4 years', 48, [80, 140], [22, 34], [89, 112]],
  ['5 years', 60, [75, 140], [22, 34], [89, 112]],
  ['6–9 years', 72, [75, 140], [18, 30], [97, 115]],
  ['10–11 years', 120, [75, 118], [18, 30], [102, 120]],
  ['12 years and over', 144, [60, 100], [15, 20], [110, 131]],
].map(([label, minAgeMonths, heartRate, respirations, systolic]) => ({
  label,
  minAgeMonths,
  heartRate: createInterval(heartRate),
  respirations: createInterval(respirations),
  systolic: createInterval(systolic),
}));

function getHypotensionThreshold(ageMonths) {
  return ageMonths < 1
    ? 60
    : Math.min(70 + 2 * getCompletedYears(ageMonths), 90);
}

/** The band's ranges; a systolic below `hypotensionSystolic` is hypotension. */
export function getPediatricVitals(ageMonths) {
  assertInRange('ageMonths', ageMonths);
  return {
    ...VITALS_BANDS.filter(band => ageMonths >= band.minAgeMonths).pop(),
    hypotensionSystolic: getHypotensionThreshold(ageMonths),
  };
}

/** The APLS formulas cover 1 month to 12 completed years. */
export function canEstimateWeight(ageMonths) {
  return Number.isFinite(ageMonths) && ageMonths >= 1 && ageMonths < 156;
}

/** APLS 2011, in kilograms, from completed months or years. */
export function estimateWeightFromAge(ageMonths) {
  if (!canEstimateWeight(ageMonths)) {
    throw new RangeError(
      `ageMonths must be a number in [1, 156), received ${ageMonths}`,
    );
  }
  const ageYears = getCompletedYears(ageMonths);
  if (ageYears === 0) {
    return 0.5 * Math.floor(ageMonths) + 4;
  }
  return ageYears <= 5 ? 2 * ageYears + 8 : 3 * ageYears + 7;
}

/** False when `weightKg` is under half or over twice the estimate for the age. */
export function isWeightPlausible(weightKg, ageMonths) {
  if (!canEstimateWeight(ageMonths)) {
    return true;
  }
  const estimateKg = estimateWeightFromAge(ageMonths);
  return weightKg >= estimateKg / 2 && weightKg <= estimateKg * 2;
}

/** The population by age or, with no age, by weight, from the agency's limits. */
export function getPopulation(
  { weightKg, ageMonths },
  { pediatricAgeLimitYears = 15, pediatricWeightLimitKg = 40 } = {},
) {
  const isPediatric = Number.isFinite(ageMonths)
    ? ageMonths < pediatricAgeLimitYears * 12
    : weightKg <= pediatricWeightLimitKg;
  return isPediatric ? 'pediatric' : 'adult';
}
