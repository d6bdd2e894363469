import fc from 'fast-check';
import {
  BROSELOW_ZONES,
  calculateBurnArea,
  estimateWeightFromAge,
  getBroselowZone,
  getBurnChart,
  getPediatricVitals,
  getPopulation,
  isWeightPlausible,
  VITALS_BANDS,
} from '.';

const PARAMETERS = { seed: 3, numRuns: 500 };

test('the burn chart of any age sums to 100', () => {
  const columnAges = [0, 1, 5, 10, 15, 16].map(ageYears => [ageYears]);
  fc.assert(
    fc.property(fc.double({ min: 0, max: 120, noNaN: true }), ageYears => {
      const burnedFractions = Object.fromEntries(
        Object.keys(getBurnChart(ageYears)).map(region => [region, 1]),
      );

      expect(calculateBurnArea({ ageYears, burnedFractions }).tbsaPercent).toBe(
        100,
      );
    }),
    { ...PARAMETERS, examples: columnAges },
  );
});

describe('getBroselowZone', () => {
  test('puts any length on the tape in exactly one zone', () => {
    const boundaries = BROSELOW_ZONES.map(zone => [zone.minLengthCm]);
    const length = fc
      .integer({ min: 4680, max: 14329 })
      .map(value => value / 100);
    fc.assert(
      fc.property(length, lengthCm => {
        const { neighborZone, ...zone } = getBroselowZone(lengthCm);

        expect(
          BROSELOW_ZONES.filter(
            ({ minLengthCm, maxLengthCm }) =>
              lengthCm >= minLengthCm && lengthCm < maxLengthCm,
          ),
        ).toEqual([zone]);
      }),
      { ...PARAMETERS, examples: boundaries },
    );
  });

  test.each([
    [46.8, 'gray', 3],
    [95.3, 'yellow', 13],
    [95.4, 'white', 16.5],
    [143.3, 'green', 33],
  ])('maps %d cm to %s, %d kg', (lengthCm, color, weightKg) => {
    expect(getBroselowZone(lengthCm)).toMatchObject({ color, weightKg });
  });

  test.each([46.7, 143.4])('returns null for %d cm', lengthCm => {
    expect(getBroselowZone(lengthCm)).toBeNull();
  });

  test.each([
    [94.4, 'white'],
    [96.4, 'yellow'],
    [96.5, undefined],
    [143, undefined],
  ])('names the neighbor of %d cm as %s', (lengthCm, expectedColor) => {
    expect(getBroselowZone(lengthCm).neighborZone?.color).toBe(expectedColor);
  });
});

describe('getPediatricVitals', () => {
  test('puts any age in exactly one band', () => {
    const boundaries = VITALS_BANDS.map(band => [band.minAgeMonths]);
    const age = fc.integer({ min: 0, max: 2400 }).map(value => value / 10);
    fc.assert(
      fc.property(age, ageMonths => {
        const containingBands = VITALS_BANDS.filter(
          (band, index) =>
            ageMonths >= band.minAgeMonths &&
            ageMonths < (VITALS_BANDS[index + 1]?.minAgeMonths ?? Infinity),
        );

        expect(containingBands.map(band => band.label)).toEqual([
          getPediatricVitals(ageMonths).label,
        ]);
      }),
      { ...PARAMETERS, examples: boundaries },
    );
  });

  test('returns the ranges of a 4-year-old', () => {
    expect(getPediatricVitals(48)).toMatchObject({
      heartRate: { min: 80, max: 140 },
      respirations: { min: 22, max: 34 },
      systolic: { min: 89, max: 112 },
    });
  });

  test.each([
    [0.9, 60],
    [11, 70],
    [12, 72],
    [119, 88],
    [120, 90],
    [180, 90],
  ])(
    'sets hypotension at %d months below %d',
    (ageMonths, expectedSystolic) => {
      expect(getPediatricVitals(ageMonths).hypotensionSystolic).toBe(
        expectedSystolic,
      );
    },
  );
});

test.each([
  [1, 4.5],
  [11.9, 9.5],
  [12, 10],
  [71, 18],
  [72, 25],
  [155, 43],
])(
  'estimateWeightFromAge gives %d months %d kg',
  (ageMonths, expectedWeightKg) => {
    expect(estimateWeightFromAge(ageMonths)).toBe(expectedWeightKg);
  },
);

test.each([
  [7.9, false],
  [8, true],
  [32, true],
  [35, false],
])(
  'isWeightPlausible judges %d kg at 4 years as %p',
  (weightKg, expectedPlausibility) => {
    expect(isWeightPlausible(weightKg, 48)).toBe(expectedPlausibility);
  },
);

test.each([
  [{ weightKg: 70, ageMonths: 179 }, undefined, 'pediatric'],
  [{ weightKg: 35, ageMonths: 180 }, undefined, 'adult'],
  [{ weightKg: 40, ageMonths: null }, undefined, 'pediatric'],
  [{ weightKg: 40.1, ageMonths: null }, undefined, 'adult'],
  [{ weightKg: 45, ageMonths: 156 }, { pediatricAgeLimitYears: 13 }, 'adult'],
  [
    { weightKg: 45, ageMonths: null },
    { pediatricWeightLimitKg: 50 },
    'pediatric',
  ],
])(
  'getPopulation judges %j under limits %j as %s',
  (patient, limits, expectedPopulation) => {
    expect(getPopulation(patient, limits)).toBe(expectedPopulation);
  },
);
