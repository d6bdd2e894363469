/** Returns the item's page ranges in the document. */
export const getRangesInDocument = (item, documentId) =>
  (item.body.documentRanges ?? []).filter(
    range => range.documentId === documentId,
  );

/** Returns the items that open at the document's pages, and those that attach it. */
export function findDocumentUsage(items, documentId) {
  const rangeItems = items.filter(
    item => getRangesInDocument(item, documentId).length > 0,
  );
  const attachingItems = items.filter(item =>
    item.documentIds.includes(documentId),
  );
  const publishedItemCount = new Set(
    [...rangeItems, ...attachingItems].filter(
      item => item.status === 'published',
    ),
  ).size;
  return { rangeItems, attachingItems, publishedItemCount };
}

/** Returns the new edition of the document that waits for its page review. */
export const findReplacement = (documents, documentId) =>
  documents.find(document => document.replacesDocumentId === documentId);

/** False for an image, and for a new edition that waits for its page review. */
export const isLibraryPdf = document =>
  document.mediaType === 'application/pdf' && !document.replacesDocumentId;
