import { getTerms, normalizeText } from './tokenize';

/**
 * What the cache holds now. The index may be ahead of it after an interrupted
 * sync, so the catalog decides which matches are shown, and in which mode.
 *
 * @typedef {object} CatalogRecord
 * @property {string} type A content type, `document`, `hospital` or `tool`.
 * @property {string[] | null} modes Null for both modes.
 * @property {object} source The cached record or the tool.
 *
 * @typedef {ReturnType<typeof buildCatalog>} Catalog
 */

function addToList(listsByKey, key, value) {
  const values = listsByKey.get(key) ?? [];
  if (!values.includes(value)) {
    listsByKey.set(key, [...values, value]);
  }
}

function getReferencedDocumentIds(item) {
  const ranges = item.body?.documentRanges ?? [];
  return [
    ...(item.documentIds ?? []),
    ...ranges.map(range => range.documentId),
  ];
}

function buildToolEntry(tool) {
  return {
    tool,
    titleTerms: normalizeText(
      [tool.title, tool.keywords ?? []].flat().join(' '),
    ),
    subtitleTerms: normalizeText(tool.subtitle ?? ''),
  };
}

export function buildCatalog({
  content = [],
  documents = [],
  hospitals = [],
  tools = [],
}) {
  const records = new Map();
  const modesByDocumentId = new Map();
  const itemsByMedicationId = new Map();
  for (const item of content) {
    records.set(item.id, { type: item.type, modes: [item.mode], source: item });
    getReferencedDocumentIds(item).forEach(id =>
      addToList(modesByDocumentId, id, item.mode),
    );
    item.medicationLinks?.forEach(link =>
      addToList(itemsByMedicationId, link.medicationId, item),
    );
  }
  for (const document of documents) {
    const modes = [
      document.mode,
      ...(modesByDocumentId.get(document.id) ?? []),
    ];
    records.set(document.id, { type: 'document', modes, source: document });
  }
  for (const hospital of hospitals) {
    records.set(hospital.id, {
      type: 'hospital',
      modes: null,
      source: hospital,
    });
  }
  for (const tool of tools) {
    const modes = tool.mode ? [tool.mode] : null;
    records.set(tool.id, { type: 'tool', modes, source: tool });
  }
  const medicationNames = content
    .filter(item => item.type === 'medication')
    .flatMap(item => [item.title, ...(item.tags ?? [])]);
  return {
    records,
    itemsByMedicationId,
    toolEntries: tools.map(buildToolEntry),
    medicationTerms: new Set(getTerms(medicationNames.join(' '))),
  };
}

/**
 * Returns the items whose page ranges hold `page` of this exact file, the
 * narrowest range first.
 */
export function findCoveringItems(content, document, page) {
  return content
    .flatMap(item =>
      (item.body?.documentRanges ?? [])
        .filter(
          range =>
            range.documentId === document.id &&
            range.sha256 === document.sha256 &&
            range.firstPage <= page &&
            page <= range.lastPage,
        )
        .slice(0, 1)
        .map(range => ({ item, pageSpan: range.lastPage - range.firstPage })),
    )
    .sort((first, second) => first.pageSpan - second.pageSpan)
    .map(({ item }) => item);
}

/** Returns the items that cover `page`, then those that attach the whole file. */
export function findRelatedItems(content, document, page) {
  const attachingItems = content.filter(
    item =>
      item.documentIds?.includes(document.id) ||
      item.id === document.contentItemId,
  );
  return [
    ...new Set([
      ...findCoveringItems(content, document, page),
      ...attachingItems,
    ]),
  ];
}
