import { formatDoseSummary } from './doseLabels';

const ROW = {
  population: 'adult',
  route: 'IM',
  unit: 'mg',
  dosePerKg: 0.2,
  maxDose: 10,
  concentrationPerMl: 5,
};

test('keeps each figure on one line with its unit', () => {
  expect(formatDoseSummary(ROW)).toBe(
    '0.2\u00A0mg/kg · max\u00A010\u00A0mg · 5\u00A0mg/mL',
  );
});

test('shows no number for a row that this version cannot read', () => {
  expect(formatDoseSummary({ ...ROW, unit: 'mmol' })).toBe('Update the app');
});
