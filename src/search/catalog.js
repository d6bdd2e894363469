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
  // A new edition that awaits its page review is not in use yet.
  for (const document of documents.filter(
    ({ replacesDocumentId }) => !replacesDocumentId,
  )) {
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

const getRanges = (item, document) =>
  (item.body?.documentRanges ?? []).filter(
    range => range.documentId === document.id,
  );

/** Returns `{item, firstPage, lastPage}` for each page range that names this exact file. */
export function listCoveredRanges(content, document) {
  return content
    .filter(item => item.body?.documentRanges?.length > 0)
    .flatMap(item =>
      getRanges(item, document)
        .filter(range => range.sha256 === document.sha256)
        .map(({ firstPage, lastPage }) => ({ item, firstPage, lastPage })),
    );
}

/** Returns the items whose ranges hold `page`, the narrowest range first. */
export function findCoveringItems(content, document, page) {
  const getPageSpan = range => range.lastPage - range.firstPage;
  return listCoveredRanges(content, document)
    .filter(range => range.firstPage <= page && page <= range.lastPage)
    .sort(
      (first, second) =>
        getPageSpan(first) - getPageSpan(second) ||
        first.item.title.localeCompare(second.item.title),
    )
    .map(range => range.item);
}

/** Returns the items that cover `page`, then those that attach the whole file. */
export function findRelatedItems(content, document, page) {
  const attachingItems = content.filter(
    item =>
      item.documentIds?.includes(document.id) &&
      getRanges(item, document).length === 0,
  );
  return [
    ...new Set([
      ...findCoveringItems(content, document, page),
      ...attachingItems,
    ]),
  ];
}
