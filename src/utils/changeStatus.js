import { differenceInDays } from 'date-fns';

/** A change that needs no acknowledgement loses its badge after this long. */
const RECENT_DAY_COUNT = 30;

/** The current change, after the earlier ones that the member had not read at its sync. */
export function listChanges(item) {
  return item?.change
    ? [...(item.earlierUnreadChanges ?? []), item.change]
    : [];
}

/** The version to compare `item` with, or null for its first publication. */
export function getBaseline(item) {
  return listChanges(item).find(change => change.previous)?.previous ?? null;
}

/** An acknowledgement covers its version and every earlier one. */
export function needsAcknowledgement(item, acknowledgedVersion = 0) {
  return listChanges(item).some(
    change =>
      change.requiresAcknowledgement && change.version > acknowledgedVersion,
  );
}

/**
 * @param {object} reader
 * @param {number} [reader.acknowledgedVersion]
 * @param {number} [reader.seenVersion]
 * @param {string} [reader.joinedAt] Earlier changes are not news to the member.
 * @returns {'new' | 'updated' | null}
 */
export function getChangeBadge(item, reader, now = Date.now()) {
  if (!item?.change) {
    return null;
  }
  const { acknowledgedVersion = 0, seenVersion = 0, joinedAt } = reader;
  const { version, publishedAt, previous } = item.change;
  const isUnseen =
    version > Math.max(seenVersion, acknowledgedVersion) &&
    !(Date.parse(publishedAt) < Date.parse(joinedAt)) &&
    differenceInDays(now, publishedAt) < RECENT_DAY_COUNT;
  if (!isUnseen && !needsAcknowledgement(item, acknowledgedVersion)) {
    return null;
  }
  return previous ? 'updated' : 'new';
}
