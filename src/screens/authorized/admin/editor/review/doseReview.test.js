import { compareDoseRows } from './doseReview';

const ROW = {
  id: 'row',
  population: 'pediatric',
  route: 'IV',
  unit: 'mg',
  dosePerKg: 0.14,
  maxDose: 10,
  concentrationPerMl: 5,
};

const listWarningKinds = (previousRows, nextRows) =>
  compareDoseRows(previousRows, nextRows).flatMap(({ warnings }) =>
    warnings.map(warning => warning.kind),
  );

test('leaves out a row that has not changed', () => {
  expect(compareDoseRows([ROW], [{ ...ROW, note: 'Slowly' }])).toEqual([]);
});

test('includes an unchanged row when the medication goes live again', () => {
  expect(
    compareDoseRows([ROW], [ROW], { includesUnchanged: true }),
  ).toHaveLength(1);
});

test('lists a removed row', () => {
  expect(compareDoseRows([ROW], [])).toEqual([
    { previous: ROW, next: null, warnings: [] },
  ]);
});

test.each([
  ['a fourfold dose', { dosePerKg: 0.56 }, []],
  ['a fivefold dose', { dosePerKg: 0.7 }, ['dose']],
  ['a fifth of the dose', { dosePerKg: 0.028 }, ['dose']],
  ['a tenfold maximum', { maxDose: 100 }, ['dose']],
  [
    'a fifth of the concentration',
    { concentrationPerMl: 1 },
    ['concentration'],
  ],
  ['another unit', { unit: 'mcg' }, ['unit']],
  ['a dose that becomes an infusion', { isPerMinute: true }, ['unit']],
  ['a removed pediatric maximum', { maxDose: null }, ['noMaximum']],
])('warns as expected about %s', (_, changes, expectedKinds) => {
  expect(listWarningKinds([ROW], [{ ...ROW, ...changes }])).toEqual(
    expectedKinds,
  );
});

test('warns when removing a maximum multiplies the amount', () => {
  const previous = { ...ROW, population: 'adult', maxDose: 2 };

  expect(
    listWarningKinds([previous], [{ ...previous, maxDose: null }]),
  ).toEqual(['dose']);
});

test('compares a retyped row with the row that it replaces', () => {
  expect(
    listWarningKinds([ROW], [{ ...ROW, id: 'other', dosePerKg: 1.4 }]),
  ).toEqual(['dose']);
});

test('compares a retyped row with the removed row of its weight band', () => {
  const infantRow = { ...ROW, id: 'infant', maxWeightKg: 10, dosePerKg: 1 };
  const childRow = { ...ROW, id: 'child', minWeightKg: 10 };

  expect(
    listWarningKinds(
      [infantRow, childRow],
      [{ ...childRow, id: 'other', dosePerKg: 1.4 }],
    ),
  ).toEqual(['dose']);
});

test.each([
  ['a large intramuscular volume', { route: 'IM', concentrationPerMl: 0.5 }],
  ['a volume too small to draw up', { concentrationPerMl: 500 }],
  ['a bolus of liters', { concentrationPerMl: 0.005 }],
])('warns about %s in a first publication', (_, changes) => {
  expect(listWarningKinds([], [{ ...ROW, ...changes }])).toEqual(['volume']);
});

test('accepts an adult fluid bolus', () => {
  const fluidRow = {
    id: 'fluid',
    population: 'adult',
    route: 'IV',
    unit: 'mL',
    dosePerKg: 20,
  };

  expect(listWarningKinds([], [fluidRow])).toEqual([]);
});
