import { createDoseFormValues, parseDoseForm } from './doseForm';

const ROW = {
  id: 'row',
  population: 'pediatric',
  route: 'IM',
  indication: 'Seizure',
  note: '',
  unit: 'mg',
  isPerMinute: false,
  dosePerKg: 0.2,
  fixedDose: null,
  rangeUpperBound: null,
  minDose: null,
  maxDose: 1500,
  concentrationPerMl: 5,
  minWeightKg: null,
  maxWeightKg: 40,
  minAgeMonths: 1,
  maxAgeMonths: null,
};

const parseWith = changes =>
  parseDoseForm({ ...createDoseFormValues(ROW), ...changes });

test('returns an unedited row unchanged', () => {
  expect(parseWith({}).doseRow).toEqual(ROW);
});

test('reads a decimal comma', () => {
  expect(parseWith({ dose: '0,15' }).doseRow.dosePerKg).toBe(0.15);
});

test('clears the per-kg dose when the dose becomes fixed', () => {
  expect(parseWith({ basis: 'fixedDose', dose: '5' }).doseRow).toMatchObject({
    dosePerKg: null,
    fixedDose: 5,
  });
});

test('drops the concentration of a dose in joules', () => {
  expect(parseWith({ unit: 'J' }).doseRow.concentrationPerMl).toBeNull();
});

test.each([
  [{ dose: '' }, { dose: 'Enter the dose' }],
  [{ dose: '-1' }, { dose: 'Enter a number above 0' }],
  [{ maxDose: '1,500' }, { maxDose: 'The comma is unclear. Type 1500 or 1.5' }],
  [{ route: ' ' }, { route: 'Enter the route' }],
  [
    { rangeUpperBound: '0.2' },
    { rangeUpperBound: 'The top of the range must be above the dose' },
  ],
  [{ minDose: '2000' }, { minDose: 'The minimum cannot be above the maximum' }],
  [{ minWeightKg: '40' }, { maxWeightKg: 'Must be above the lower weight' }],
])('refuses %j', (changes, expectedErrors) => {
  expect(parseWith(changes)).toEqual({ doseRow: null, errors: expectedErrors });
});
