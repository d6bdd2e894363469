import { differenceInDays } from 'date-fns/differenceInDays';
import { shallowEqual } from 'react-redux';

/** A change that needs no acknowledgement loses its badge after this long. */
const RECENT_DAY_COUNT = 30;

/** The current change, after the earlier ones that the member has not read. */
export function listChanges(item, seenVersion = 0) {
  if (!item?.change) {
    return [];
  }
  const earlierChanges = (item.earlierUnreadChanges ?? []).filter(
    change => change.requiresAcknowledgement || change.version > seenVersion,
  );
  return [...earlierChanges, item.change];
}

/**
 * Each dose row as it was before its latest change. The oldest version alone
 * would hide a wrong dose that was published and then corrected.
 */
function listPreviousDoseRows(item, snapshots) {
  const findRow = ({ doseRows }, id) => doseRows.find(row => row.id === id);
  const newestFirst = [...snapshots].reverse();
  const rowIds = new Set(
    snapshots.flatMap(({ doseRows }) => doseRows.map(row => row.id)),
  );
  return [...rowIds].flatMap(id => {
    const differingSnapshot = newestFirst.find(
      snapshot => !shallowEqual(findRow(snapshot, id), findRow(item, id)),
    );
    return findRow(differingSnapshot ?? item, id) ?? [];
  });
}

/** What to compare `item` with to show listChanges, or null for a first publication. */
export function getBaseline(item, seenVersion) {
  const snapshots = listChanges(item, seenVersion)
    .map(change => change.previous)
    .filter(Boolean);
  if (snapshots.length === 0) {
    return null;
  }
  return { ...snapshots[0], doseRows: listPreviousDoseRows(item, snapshots) };
}

/** An acknowledgement covers its version and every earlier one. */
export function needsAcknowledgement(item, acknowledgedVersion = 0) {
  // Home runs this for every item at launch, so it builds no list.
  const isUnacknowledged = change =>
    change.requiresAcknowledgement && change.version > acknowledgedVersion;
  return item?.change
    ? isUnacknowledged(item.change) ||
        (item.earlierUnreadChanges?.some(isUnacknowledged) ?? false)
    : false;
}

/**
 * @param {object} reader
 * @param {string} [reader.memberId] An item is not new to its author.
 * @param {number} [reader.acknowledgedVersion]
 * @param {number} [reader.seenVersion]
 * @param {string} [reader.joinedAt] Earlier changes are not news to the member.
 * @returns {'new' | 'updated' | null}
 */
export function getChangeBadge(item, reader, now = Date.now()) {
  if (!item?.change) {
    return null;
  }
  const {
    acknowledgedVersion = 0,
    seenVersion = 0,
    joinedAt,
    memberId,
  } = reader;
  const { version, publishedAt, previous } = item.change;
  const isOwnNewItem = !previous && item.updatedBy === memberId;
  const isUnseen =
    !isOwnNewItem &&
    version > Math.max(seenVersion, acknowledgedVersion) &&
    !(Date.parse(publishedAt) < Date.parse(joinedAt)) &&
    differenceInDays(now, publishedAt) < RECENT_DAY_COUNT;
  if (!isUnseen && !needsAcknowledgement(item, acknowledgedVersion)) {
    return null;
  }
  return previous ? 'updated' : 'new';
}
