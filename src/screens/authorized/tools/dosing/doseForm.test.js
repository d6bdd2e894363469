import { parseDoseForm } from './doseForm';

const RANGE_ROW = {
  unit: 'mg',
  dosePerKg: 1,
  rangeUpperBound: 2,
  minDose: 5,
  maxDose: 100,
};

const listErrors = ({ fields }) =>
  fields.filter(field => field.error).map(({ name, error }) => [name, error]);

test('keeps the fields that were not edited', () => {
  expect(parseDoseForm(RANGE_ROW, { maxDose: '80' }).doseRow).toMatchObject({
    ...RANGE_ROW,
    maxDose: 80,
  });
});

test('gives no row while a maximum is unreadable, instead of an uncapped one', () => {
  expect(parseDoseForm(RANGE_ROW, { maxDose: '1,000' }).doseRow).toBeNull();
});

test.each([
  [{ dosePerKg: '' }, ['dosePerKg', 'Enter a number above 0']],
  [{ dosePerKg: '3' }, ['rangeUpperBound', 'Must not be below the dose']],
  [{ maxDose: '4' }, ['minDose', 'Must not be above the max dose']],
])('reports the edit %j beside its field', (edits, expectedError) => {
  expect(listErrors(parseDoseForm(RANGE_ROW, edits))).toEqual([expectedError]);
});

test('ignores a typed concentration once the unit is joules', () => {
  expect(
    parseDoseForm({ unit: 'J' }, { dosePerKg: '2', concentrationPerMl: '5' })
      .doseRow,
  ).toEqual({ unit: 'J', dosePerKg: 2, maxDose: null });
});
