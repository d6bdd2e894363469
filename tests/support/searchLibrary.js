import { createMemorySearchDatabase } from '../../dev/services/memory/searchDatabase';
import { buildCatalog } from '../../src/search/catalog';
import { createSearchIndex } from '../../src/search/searchIndex';

export const buildIndexedItem = (
  title,
  { markdown = '', body, ...fields } = {},
) => ({
  id: title,
  type: 'protocol',
  mode: 'medical',
  title,
  tags: [],
  body: { sections: [{ heading: '', markdown }], ...body },
  ...fields,
});

export const buildIndexedDocument = (pageTexts, fields) => ({
  id: 'manual',
  title: 'Manual',
  mode: 'medical',
  sha256: 'first-edition',
  pageTexts,
  ...fields,
});

/** Returns the text of segments, with each match in square brackets. */
export const formatSegments = segments =>
  segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

/** A real index over `records`, with a catalog of the same records. `pageTexts` adds one PDF. */
export async function createIndexedLibrary({
  pageTexts,
  ...otherRecords
} = {}) {
  const document = pageTexts && buildIndexedDocument(pageTexts);
  const records = document
    ? { ...otherRecords, documents: [document] }
    : otherRecords;
  const database = createMemorySearchDatabase();
  const searchIndex = createSearchIndex(database);
  await searchIndex.applyChanges({
    ...records,
    isFullSync: true,
    cursor: 'first',
  });

  const search = (query, options) =>
    searchIndex.search(query, { catalog: buildCatalog(records), ...options });
  const listResults = async (query, options) =>
    (await search(query, options)).groups.flatMap(group => group.results);

  return {
    database,
    document,
    searchIndex,
    search,
    /** Returns a page number for each PDF result, and an id for each other result. */
    listMatches: async (query, options) =>
      (await listResults(query, options)).map(
        ({ page, record }) => page ?? record.id,
      ),
    getSnippet: async query =>
      formatSegments((await listResults(query))[0].snippet),
  };
}
