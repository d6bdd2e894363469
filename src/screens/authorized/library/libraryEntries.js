import { sortNaturally } from '../../../utils/naturalSort';

const PDF_CATEGORY = 'PDFs';

// The list that shows a mode's PDFs that are published on their own.
const PDF_LIST_TYPES = { medical: 'protocol', operations: 'sop' };

/**
 * Returns the rows of one library list, each `{id, title, category, updatedAt}`
 * with either its `item` or its `document`.
 */
export function listLibraryEntries(items, documents, { type, mode }) {
  const itemEntries = items
    .filter(item => item.type === type && item.mode === mode)
    .map(item => ({
      id: item.id,
      title: item.title,
      category: item.body.category,
      updatedAt: item.updatedAt,
      item,
    }));
  const documentEntries = documents
    .filter(
      document =>
        type === PDF_LIST_TYPES[mode] &&
        document.mode === mode &&
        document.status === 'published' &&
        document.mediaType === 'application/pdf',
    )
    .map(document => ({
      id: document.id,
      title: document.title || document.fileName,
      category: PDF_CATEGORY,
      updatedAt: document.updatedAt,
      document,
    }));
  return [...itemEntries, ...documentEntries];
}

// Timestamps are fixed-width UTC, so they order as strings.
export const compareNewestFirst = (first, second) =>
  Number(first.updatedAt < second.updatedAt) -
  Number(first.updatedAt > second.updatedAt);

/** Returns a sorted copy. `sort` is 'title', or 'updated' for newest first. */
export function sortEntries(entries, sort) {
  const entriesByTitle = sortNaturally(entries, entry => entry.title);
  return sort === 'updated'
    ? entriesByTitle.sort(compareNewestFirst)
    : entriesByTitle;
}

export const listCategories = entries =>
  sortNaturally([
    ...new Set(entries.map(entry => entry.category).filter(Boolean)),
  ]);
