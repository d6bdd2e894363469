import { Decimal, roundToPlaces } from './decimal';
import { convertCmToInches } from './measures';
import { assertInRange, assertOneOf, RANGES } from './ranges';

export const DEVINE_BASE_WEIGHT_KG = { male: 50, female: 45.5 };

function calculateTube(ageYears, baseDiameterMm) {
  const diameterMm = Decimal(ageYears).div(4).plus(baseDiameterMm);
  const roundToTubeSize = roundingMode =>
    diameterMm.times(2).round(0, roundingMode).div(2).toNumber();
  return {
    innerDiameterMm: diameterMm.toNumber(),
    depthCm: diameterMm.times(3).toNumber(),
    tubeSizesMm: [
      ...new Set([Decimal.roundDown, Decimal.roundUp].map(roundToTubeSize)),
    ],
  };
}

/** `tubeSizesMm` lists the one or two 0.5 mm sizes nearest the formula value. */
export function calculateEttSize({ ageYears }) {
  assertInRange('ageYears', ageYears, RANGES.ettAgeYears);
  return {
    uncuffed: calculateTube(ageYears, 4),
    cuffed: calculateTube(ageYears, 3.5),
  };
}

function calculateDevineWeight({ sex, heightCm }) {
  assertOneOf('sex', sex, Object.keys(DEVINE_BASE_WEIGHT_KG));
  assertInRange('heightCm', heightCm);
  return convertCmToInches(heightCm)
    .minus(60)
    .times(2.3)
    .plus(DEVINE_BASE_WEIGHT_KG[sex]);
}

export function calculateIdealBodyWeight({ sex, heightCm }) {
  return {
    weightKg: roundToPlaces(calculateDevineWeight({ sex, heightCm }), 1),
  };
}

/** 6–8 mL per kilogram of the unrounded ideal body weight. */
export function calculateTidalVolume({ sex, heightCm }) {
  const weightKg = calculateDevineWeight({ sex, heightCm });
  return {
    minMl: roundToPlaces(weightKg.times(6), 0),
    maxMl: roundToPlaces(weightKg.times(8), 0),
  };
}
