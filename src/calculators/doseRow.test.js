import {
  formatDoseCriteria,
  formatDoseRule,
  getDoseApplicability,
  hasSameRule,
  isDoseRowSupported,
} from '.';

const buildRow = fields => ({
  population: 'pediatric',
  route: 'IM',
  unit: 'mg',
  dosePerKg: 0.2,
  ...fields,
});
const CHILD = { weightKg: 16, ageMonths: 48, population: 'pediatric' };

test.each([
  ['a row without bands', {}, {}, 'applicable'],
  ['the other population', { population: 'adult' }, {}, 'notApplicable'],
  ['a weight at the lower bound', { minWeightKg: 16 }, {}, 'applicable'],
  ['a weight at the upper bound', { maxWeightKg: 16 }, {}, 'notApplicable'],
  ['an age at the lower bound', { minAgeMonths: 48 }, {}, 'applicable'],
  ['an age at the upper bound', { maxAgeMonths: 48 }, {}, 'notApplicable'],
  [
    'a 6-day-old and a row from 1 month',
    { minAgeMonths: 1 },
    { ageMonths: 0.2 },
    'notApplicable',
  ],
  ['a newborn aged 0', { maxAgeMonths: 1 }, { ageMonths: 0 }, 'applicable'],
  [
    'an age band and no age',
    { minAgeMonths: 1 },
    { ageMonths: null },
    'ageRequired',
  ],
  [
    'an excluded weight and no age',
    { minAgeMonths: 1, minWeightKg: 20 },
    { ageMonths: null },
    'notApplicable',
  ],
])(
  'getDoseApplicability judges %s',
  (_, rowFields, patientFields, expectedApplicability) => {
    expect(
      getDoseApplicability(buildRow(rowFields), { ...CHILD, ...patientFields }),
    ).toBe(expectedApplicability);
  },
);

test('getDoseApplicability rejects a missing patient', () => {
  expect(() => getDoseApplicability(buildRow(), null)).toThrow(RangeError);
});

test.each([
  [{ maxDose: 10 }, '0.2 mg/kg · max 10 mg'],
  [
    { dosePerKg: 1, rangeUpperBound: 1.5, minDose: 5 },
    '1–1.5 mg/kg · min 5 mg',
  ],
  [{ dosePerKg: null, fixedDose: 5000, unit: 'units' }, '5,000 units'],
  [
    { unit: 'mcg', isPerMinute: true, maxDose: 20 },
    '0.2 mcg/kg/min · max 20 mcg/min',
  ],
  [{ unit: 'mmol' }, 'Update the app'],
])('formatDoseRule shows %j as %s', (fields, expectedText) => {
  expect(formatDoseRule(buildRow(fields))).toBe(expectedText);
});

test('formatDoseCriteria says who a row is for', () => {
  expect(
    formatDoseCriteria(
      buildRow({ minAgeMonths: 1, minWeightKg: 5, maxWeightKg: 40 }),
    ),
  ).toBe('Pediatric, 1 month and over, 5 kg to under 40 kg');
});

test.each([
  [{ unit: 'mmol' }, false],
  [{ population: 'geriatric' }, false],
  [{ dosePerSquareMeter: 0 }, false],
  [{ dosePerSquareMeter: null }, true],
])('isDoseRowSupported judges %j as %p', (fields, expectedSupport) => {
  expect(isDoseRowSupported(buildRow(fields))).toBe(expectedSupport);
});

test.each([
  [{ concentrationPerMl: 1 }, false],
  [{ route: 'IV' }, false],
  [{ note: 'Slowly', maxDose: null, isPerMinute: false }, true],
])('hasSameRule judges the change %j as %p', (fields, expectedEquality) => {
  expect(hasSameRule(buildRow(), buildRow(fields))).toBe(expectedEquality);
});
