/** Pure edits of the section list that an admin reviews before splitting a manual. */
import { v4 as createUuid } from 'uuid';
import { getRangesInDocument } from '../documents/documentUsage';

const sortByPage = sections =>
  [...sections].sort((first, second) => first.firstPage - second.firstPage);

/** A range whose pages an item already opens starts out skipped. */
export function createSections(ranges, items, documentId) {
  const existingRanges = items.flatMap(item =>
    getRangesInDocument(item, documentId).map(range => ({
      ...range,
      title: item.title,
    })),
  );
  return ranges.map(range => {
    const sharesPage = ranges.some(
      other => other !== range && other.firstPage === range.firstPage,
    );
    const isInLibrary = existingRanges.some(
      existing =>
        existing.firstPage <= range.firstPage &&
        range.lastPage <= existing.lastPage &&
        (!sharesPage || existing.title === range.title),
    );
    return {
      ...range,
      id: createUuid(),
      isInLibrary,
      isSkipped: range.isSkipped || isInLibrary,
    };
  });
}

export const replaceSection = (sections, edited) =>
  sortByPage(
    sections.map(section => (section.id === edited.id ? edited : section)),
  );

/** Gives the section's pages to the one before it. */
export function mergeWithPrevious(sections, section) {
  const index = sections.findIndex(({ id }) => id === section.id);
  const previous = sections[index - 1];
  // A skipped cover or divider does not name the merged section.
  const named = previous.isSkipped && !section.isSkipped ? section : previous;
  const merged = {
    ...named,
    firstPage: Math.min(previous.firstPage, section.firstPage),
    lastPage: Math.max(previous.lastPage, section.lastPage),
  };
  return [
    ...sections.slice(0, index - 1),
    merged,
    ...sections.slice(index + 1),
  ];
}

/** Returns the `sections` with a new one, `added`, that starts at `page`. */
export function splitAtPage(sections, section, page) {
  const added = {
    ...section,
    id: createUuid(),
    title: `Page ${page}`,
    referenceCode: null,
    firstPage: page,
    isSkipped: false,
  };
  const shortened = { ...section, lastPage: page - 1 };
  return {
    added,
    sections: sortByPage([...replaceSection(sections, shortened), added]),
  };
}
