import { diffArrays } from 'diff';
import { listEntryGroups } from './versionEntries';
import { diffText } from './wordDiff';

const isChanged = parts => parts.some(part => part.kind !== 'unchanged');

/** Numbers repeated ids, such as two page ranges of one PDF. */
function indexEntries(entries) {
  const countById = {};
  return new Map(
    entries.map(entry => {
      countById[entry.id] = (countById[entry.id] ?? 0) + 1;
      return [`${entry.id}:${countById[entry.id]}`, entry];
    }),
  );
}

function listRemarks(previous, next, isMoved) {
  if (!previous || !next) {
    return [next ? 'Added' : 'Removed'];
  }
  return [
    isMoved && 'Moved',
    previous.text === next.text &&
      previous.source !== next.source &&
      'Formatting or links changed',
    ...Object.keys(next.markers ?? {}).filter(
      remark => previous.markers[remark] !== next.markers[remark],
    ),
  ].filter(Boolean);
}

function compareEntryLists(previousEntries, nextEntries) {
  const previousByKey = indexEntries(previousEntries);
  const nextByKey = indexEntries(nextEntries);
  return diffArrays([...previousByKey.keys()], [...nextByKey.keys()])
    .flatMap(({ added, removed, value: keys }) =>
      // A moved entry is both removed and added; it shows at its new position.
      keys
        .filter(key => !(removed && nextByKey.has(key)))
        .map(key => {
          const previous = previousByKey.get(key);
          const next = nextByKey.get(key);
          return {
            label: (next ?? previous).label,
            remarks: listRemarks(previous, next, added),
            headingParts: diffText(
              previous?.heading ?? '',
              next?.heading ?? '',
            ),
            textParts: diffText(previous?.text ?? '', next?.text ?? ''),
          };
        }),
    )
    .filter(
      ({ remarks, headingParts, textParts }) =>
        remarks.length > 0 || isChanged(headingParts) || isChanged(textParts),
    );
}

/**
 * Compares everything but the dose rows of two versions of an item.
 *
 * @param {{itemsById: object, documentsById: object}} library
 * @returns {{title: string, entries: object[]}[]} The groups that differ.
 */
export function compareEntries(previous, next, library) {
  const previousGroups = listEntryGroups(previous, library);
  return Object.entries(listEntryGroups(next, library))
    .map(([title, entries]) => ({
      title,
      entries: compareEntryLists(previousGroups[title], entries),
    }))
    .filter(group => group.entries.length > 0);
}
