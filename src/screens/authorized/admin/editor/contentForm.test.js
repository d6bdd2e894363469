import {
  createChecklistItems,
  createEmptyItem,
  createFormValues,
  createSection,
  createSnapshot,
  getFormPath,
} from './contentForm';

const getTexts = items => items.map(item => item.text);

const createSnapshotWith = (type, changes) =>
  createSnapshot({
    ...createFormValues(createEmptyItem({ type, mode: 'medical' })),
    ...changes,
  });

test('strips the bullets and numbers of a pasted list', () => {
  const items = createChecklistItems(
    '• Oxygen\r\n\r\n2) Suction\n- [ ] Monitor\n- Stretcher',
  );

  expect(getTexts(items)).toEqual([
    'Oxygen',
    'Suction',
    'Monitor',
    'Stretcher',
  ]);
});

test('keeps a quantity that starts a pasted line', () => {
  const lines = ['2.5 inch hose', '4 tourniquets', '- 20 °C freezer'];

  expect(getTexts(createChecklistItems(lines.join('\n')))).toEqual(lines);
});

test('saves checklist lines that were typed but not added', () => {
  const snapshot = createSnapshotWith('checklist', {
    newChecklistLines: 'Oxygen',
  });

  expect(getTexts(snapshot.checklistItems)).toEqual(['Oxygen']);
});

test('keeps a thousands separator inside a tag', () => {
  const snapshot = createSnapshotWith('medication', {
    tagsText: 'Adrenalin,Epi 1:10,000, ',
  });

  expect(snapshot.tags).toEqual(['Adrenalin', 'Epi 1:10,000']);
});

test('drops a section that was left empty', () => {
  expect(createSnapshotWith('protocol', {}).body.sections).toEqual([]);
});

test.each([
  ['title', 'title'],
  ['doseRows.0.maxDose', 'doseRows.0.maxDose'],
  ['tags.3', 'tagsText'],
  ['body.indications', 'indicationLines'],
  ['checklistItems.0.text', 'newChecklistLines'],
  ['body.sections.0.imageDocId', 'body.sections.1.imageDocId'],
])('shows the server error at %s beside %s', (path, expectedPath) => {
  const sections = [createSection(), { ...createSection(), heading: 'Use' }];
  const values = {
    body: { sections },
    medicationLinks: [],
    checklistItems: [],
  };

  expect(getFormPath(path, values)).toBe(expectedPath);
});
