import {
  buildIndexedDocument,
  buildIndexedItem,
  createIndexedLibrary,
  formatSegments,
} from '../../tests/support/searchLibrary';
import { buildCatalog } from './catalog';

const getFirstSnippet = response =>
  formatSegments(response.groups[0].results[0].snippet);

test.each([
  ['the same query', 'ketamine'],
  ['the next keystroke', 'ketamin'],
])('shows the text of the latest sync after %s', async (_, previousQuery) => {
  const buildContent = markdown => [buildIndexedItem('Pain', { markdown })];
  const content = buildContent('Ketamine 10 mg');
  const { searchIndex } = await createIndexedLibrary({ content });
  const options = { catalog: buildCatalog({ content }) };
  await searchIndex.search(previousQuery, options);

  await searchIndex.applyChanges({
    content: buildContent('Ketamine 20 mg'),
    cursor: 'second',
  });

  expect(getFirstSnippet(await searchIndex.search('ketamine', options))).toBe(
    '[Ketamine] 20 mg',
  );
});

test('finds a file that a sync added after the previous search', async () => {
  const { searchIndex } = await createIndexedLibrary();
  const documents = [buildIndexedDocument(['apply a splint'])];
  const options = { catalog: buildCatalog({ documents }) };
  await searchIndex.search('splint', options);

  await searchIndex.applyChanges({ documents, cursor: 'second' });

  expect(getFirstSnippet(await searchIndex.search('splint', options))).toBe(
    'apply a [splint]',
  );
});

test('searches the same query again when the mode changes', async () => {
  const documents = [buildIndexedDocument(['apply a splint'])];
  const { searchIndex } = await createIndexedLibrary({ documents });
  const catalog = buildCatalog({ documents });
  await searchIndex.search('splint', { catalog, mode: 'medical' });

  expect(
    await searchIndex.search('splint', { catalog, mode: 'operations' }),
  ).toMatchObject({ groups: [], otherModeCount: 1 });
});

test('announces a correction to the previous query', async () => {
  const documents = [buildIndexedDocument(['treat the seizure'])];
  const { searchIndex } = await createIndexedLibrary({ documents });
  const options = { catalog: buildCatalog({ documents }) };
  await searchIndex.search('seizure', options);

  expect(await searchIndex.search('siezure', options)).toMatchObject({
    correctedQuery: 'seizure',
    groups: [{ count: 1 }],
  });
});
