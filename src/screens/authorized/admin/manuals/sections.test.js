import { createSections, mergeWithPrevious, splitAtPage } from './sections';

const buildSection = (title, firstPage, lastPage, isSkipped = false) => ({
  id: title,
  title,
  firstPage,
  lastPage,
  isSkipped,
});
const buildItem = (title, firstPage, lastPage) => ({
  title,
  body: { documentRanges: [{ documentId: 'manual', firstPage, lastPage }] },
});
const summarize = sections =>
  sections.map(({ title, firstPage, lastPage }) => [
    title,
    firstPage,
    lastPage,
  ]);

const seizure = buildSection('Seizure', 2, 4);
const burns = buildSection('Burns', 5, 6);

test('merging gives the pages to the section above', () => {
  expect(summarize(mergeWithPrevious([seizure, burns], burns))).toEqual([
    ['Seizure', 2, 6],
  ]);
});

test('merging into a skipped divider keeps the title of the protocol', () => {
  const divider = buildSection('Medical', 1, 1, true);

  expect(mergeWithPrevious([divider, seizure], seizure)).toEqual([
    { ...seizure, firstPage: 1 },
  ]);
});

test('splitting loses no page', () => {
  expect(summarize(splitAtPage([seizure, burns], seizure, 4).sections)).toEqual(
    [
      ['Seizure', 2, 3],
      ['Page 4', 4, 4],
      ['Burns', 5, 6],
    ],
  );
});

test('skips a range that a renamed item already opens', () => {
  const sections = createSections(
    [seizure, burns],
    [buildItem('Fits', 2, 4)],
    'manual',
  );

  expect(sections.map(section => section.isSkipped)).toEqual([true, false]);
});

test('keeps a section that only shares its page with an item', () => {
  const ranges = [
    buildSection('Seatbelts', 3, 3),
    buildSection('Backing', 3, 3),
  ];

  const sections = createSections(
    ranges,
    [buildItem('Seatbelts', 3, 3)],
    'manual',
  );

  expect(sections.map(section => section.isSkipped)).toEqual([true, false]);
});
