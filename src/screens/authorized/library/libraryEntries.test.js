import { listLibraryEntries, sortEntries } from './libraryEntries';

const buildPdf = fields => ({
  mode: 'medical',
  status: 'published',
  mediaType: 'application/pdf',
  ...fields,
});
const DOCUMENTS = [
  buildPdf({ id: 'medicalPdf' }),
  buildPdf({ id: 'operationsPdf', mode: 'operations' }),
  buildPdf({ id: 'attachedPdf', status: 'draft' }),
  buildPdf({ id: 'image', mediaType: 'image/jpeg' }),
];
const ITEMS = [
  { id: 'protocol', type: 'protocol', mode: 'medical', body: {} },
  { id: 'medicalChecklist', type: 'checklist', mode: 'medical', body: {} },
  {
    id: 'operationsChecklist',
    type: 'checklist',
    mode: 'operations',
    body: {},
  },
];

test.each([
  ['protocol', 'medical', ['protocol', 'medicalPdf']],
  ['sop', 'operations', ['operationsPdf']],
  ['checklist', 'operations', ['operationsChecklist']],
])('the %s list of %s mode holds %p', (type, mode, expectedIds) => {
  expect(
    listLibraryEntries(ITEMS, DOCUMENTS, { type, mode }).map(entry => entry.id),
  ).toEqual(expectedIds);
});

test.each([
  ['title', ['M-2', 'M-10']],
  ['updated', ['M-10', 'M-2']],
])('sorting by %s gives %p', (sort, expectedTitles) => {
  const entries = [
    { title: 'M-10', updatedAt: '2027-01-05T00:00:00.000Z' },
    { title: 'M-2', updatedAt: '2027-01-04T00:00:00.000Z' },
  ];
  expect(sortEntries(entries, sort).map(entry => entry.title)).toEqual(
    expectedTitles,
  );
});
