import { Decimal, roundAmount } from './decimal';
import { assertInRange, assertOneOf, RANGES } from './ranges';

export const RULE_OF_NINES_MIN_AGE_YEARS = 16;

/** Expands `{Arm: 9}` to `{leftArm: 9, rightArm: 9}`. */
const createPairedRegions = percentByPart =>
  Object.fromEntries(
    Object.entries(percentByPart).flatMap(([part, percent]) => [
      [`left${part}`, percent],
      [`right${part}`, percent],
    ]),
  );

// `head` includes the neck in this chart.
const RULE_OF_NINES = {
  head: 9,
  anteriorTrunk: 18,
  posteriorTrunk: 18,
  genitalia: 1,
  ...createPairedRegions({ Arm: 9, Leg: 18 }),
};

const LUND_BROWDER_COLUMNS = [
  { minAgeYears: 0, head: 19, thigh: 5.5, lowerLeg: 5 },
  { minAgeYears: 1, head: 17, thigh: 6.5, lowerLeg: 5 },
  { minAgeYears: 5, head: 13, thigh: 8, lowerLeg: 5.5 },
  { minAgeYears: 10, head: 11, thigh: 8.5, lowerLeg: 6 },
  { minAgeYears: 15, head: 9, thigh: 9, lowerLeg: 6.5 },
];

/** Percent of body surface by region: rule of nines, or Lund-Browder under 16. */
export function getBurnChart(ageYears) {
  assertInRange('ageYears', ageYears);
  if (ageYears >= RULE_OF_NINES_MIN_AGE_YEARS) {
    return RULE_OF_NINES;
  }
  const { head, thigh, lowerLeg } = LUND_BROWDER_COLUMNS.filter(
    column => ageYears >= column.minAgeYears,
  ).pop();
  return {
    head,
    neck: 2,
    anteriorTrunk: 13,
    posteriorTrunk: 13,
    genitalia: 1,
    ...createPairedRegions({
      Buttock: 2.5,
      UpperArm: 4,
      Forearm: 3,
      Hand: 2.5,
      Thigh: thigh,
      LowerLeg: lowerLeg,
      Foot: 3.5,
    }),
  };
}

/**
 * `burnedFractions` maps regions of the age's chart to 0–1. The result is
 * unrounded, because it is the input of `calculateParkland`.
 */
export function calculateBurnArea({ ageYears, burnedFractions }) {
  const chart = getBurnChart(ageYears);
  if (!burnedFractions) {
    throw new RangeError(
      `burnedFractions must be an object, received ${burnedFractions}`,
    );
  }
  const tbsaPercent = Object.entries(burnedFractions).reduce(
    (total, [region, fraction]) => {
      assertOneOf('burnedFractions key', region, Object.keys(chart));
      assertInRange(`burnedFractions.${region}`, fraction, RANGES.fraction);
      return total.plus(Decimal(chart[region]).times(fraction));
    },
    Decimal(0),
  );
  return { tbsaPercent: tbsaPercent.toNumber() };
}

export function calculateParkland({ weightKg, tbsaPercent }) {
  assertInRange('weightKg', weightKg);
  assertInRange('tbsaPercent', tbsaPercent);
  const totalMl = Decimal(4).times(weightKg).times(tbsaPercent);
  return {
    totalMl: roundAmount(totalMl).toNumber(),
    first8HoursMl: roundAmount(totalMl.div(2)).toNumber(),
  };
}

/** The American Burn Association's prehospital starting rates. */
export const BURN_STARTING_RATES = [
  { label: '5 years and under', mlPerHour: 125 },
  { label: '6–13 years', mlPerHour: 250 },
  { label: '14 years and over', mlPerHour: 500 },
];
