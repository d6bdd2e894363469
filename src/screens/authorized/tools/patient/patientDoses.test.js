import {
  buildDoseRow,
  buildMedication,
} from '../../../../../tests/support/builders';
import { listPatientDoses } from './patientDoses';

const CHILD = { weightKg: 16, ageMonths: null, population: 'pediatric' };

const buildDrug = (title, rowFields, fields) =>
  buildMedication({ title, doseRows: [buildDoseRow(rowFields)], ...fields });

test('groups by indication whatever its letter case, with unnamed ones last', () => {
  const medications = [
    buildDrug('Saline', { indication: '' }),
    buildDrug('Midazolam', { indication: 'seizure' }),
    buildDrug('Diazepam', { indication: 'Seizure' }),
    buildDrug('Fentanyl', { indication: 'Pain' }),
  ];

  expect(
    listPatientDoses(medications, CHILD).map(({ heading, medication }) => [
      heading,
      medication.title,
    ]),
  ).toEqual([
    ['Pain', 'Fentanyl'],
    ['Seizure', 'Diazepam'],
    [null, 'Midazolam'],
    ['Other', 'Saline'],
  ]);
});

test.each([
  ['omits a draft', {}, { status: 'draft' }, 0],
  ['omits a row that does not apply', { population: 'adult' }, {}, 0],
  ['keeps a row that needs an age', { minAgeMonths: 1 }, {}, 1],
  ['keeps an unsupported row', { population: 'neonatal' }, {}, 1],
])('%s', (_, rowFields, fields, expectedCount) => {
  expect(
    listPatientDoses([buildDrug('Midazolam', rowFields, fields)], CHILD),
  ).toHaveLength(expectedCount);
});
