import {
  buildIndexedItem,
  createIndexedLibrary,
} from '../../tests/support/searchLibrary';

async function searchText(text, query) {
  return (await createIndexedLibrary({ pageTexts: [text] })).search(query);
}

test.each([
  ['siezure', 'seizure'],
  ['anaphalaxis', 'anaphylaxis'],
  ['acountability', 'accountability'],
  ['numonia', 'pneumonia'],
  ['haemorrhage', 'hemorrhage'],
  ['febrile siezure', 'febrile seizure'],
  ['ventala', 'ventilation'],
  ['acountab', 'accountability'],
  ['rourniquet', 'tourniquet'],
])('corrects %j to %j and says so', async (query, correctedQuery) => {
  expect(await searchText(correctedQuery, query)).toMatchObject({
    correctedQuery,
    groups: [{ count: 1 }],
  });
});

test.each([
  ['hydralazine', 'hydroxyzine'],
  ['amioderone', 'amiodarone'],
  ['dobutamine', 'dopamine'],
  ['clonidine', 'klonopin'],
  ['sodium nitrite', 'sodium nitrate'],
  ['zofrn', 'zofran'],
  ['hydral', 'hydration'],
  ['valum', 'value, value and valium'],
  ['hypokalemia', 'hyperkalemia'],
])(
  'never shows %j results from a library that has only %j',
  async (query, text) => {
    expect(await searchText(text, query)).toMatchObject({
      correctedQuery: null,
      groups: [],
    });
  },
);

test('offers a near drug name as a suggestion', async () => {
  expect((await searchText('hydroxyzine', 'hydralazine')).suggestions).toEqual([
    'hydroxyzine',
  ]);
});

test('suggests a brand name whose generic is in the library', async () => {
  expect((await searchText('naloxone', 'narcon')).suggestions).toEqual([
    'narcan',
  ]);
});

test("treats the name of the agency's own medication as a drug", async () => {
  const { search } = await createIndexedLibrary({
    content: [buildIndexedItem('Zorvex', { type: 'medication' })],
  });

  expect(await search('zorvax')).toMatchObject({
    groups: [],
    suggestions: ['zorvex'],
  });
});

test('says so when it leaves out a final letter', async () => {
  expect(
    (await searchText('vitamin B, 1 mg/kg', 'vitamin k')).correctedQuery,
  ).toBe('vitamin');
});

test('leaves a word that has a match as typed', async () => {
  expect(
    (await searchText('breech and breach', 'breech')).correctedQuery,
  ).toBeNull();
});

test('suggests the usual spelling when the library shares the typo', async () => {
  const { search } = await createIndexedLibrary({
    pageTexts: ['diarhea', ...Array(3).fill('diarrhea')],
  });

  expect(await search('diarhea')).toMatchObject({
    groups: [{ count: 1 }],
    suggestions: ['diarrhea'],
  });
});

test('suggests fewer words when no page has them all', async () => {
  expect(
    await searchText('pelvic binder', 'pelvic binder placement'),
  ).toMatchObject({
    groups: [],
    suggestions: ['pelvic binder'],
  });
});

test('does not suggest a word of a deleted item', async () => {
  const { search, searchIndex } = await createIndexedLibrary({
    content: [buildIndexedItem('Eclampsia')],
  });

  await searchIndex.applyChanges({
    deletedIds: ['Eclampsia'],
    cursor: 'second',
  });

  expect(await search('eclampsya')).toMatchObject({
    correctedQuery: null,
    suggestions: [],
  });
});
