import { isPermanentRefusal } from '../api/errors';
import { deletePin, putAcknowledgement, putPin } from '../api/pins';

/**
 * @typedef {object} OutboxEntry
 * @property {string} id
 * @property {'putPin' | 'deletePin' | 'putAcknowledgement'} operation
 * @property {{id: string}} record The pin or acknowledgement.
 */

const REQUESTS_BY_OPERATION = { putPin, deletePin, putAcknowledgement };

/**
 * Sends entries in order and returns the ids of those that the server accepted
 * or refused permanently. Every request is idempotent, so an entry whose reply
 * is lost is sent again.
 */
export async function sendOutbox(api, entries, signal) {
  const settledEntryIds = [];
  for (const entry of entries) {
    try {
      await REQUESTS_BY_OPERATION[entry.operation](api, entry.record, signal);
      settledEntryIds.push(entry.id);
    } catch (error) {
      if (isPermanentRefusal(error)) {
        settledEntryIds.push(entry.id);
      } else if (!error.status) {
        break;
      }
    }
  }
  return settledEntryIds;
}

export const getPinTargetKey = pin =>
  `${pin.mode}:${pin.targetType}:${pin.targetId}`;

/** Returns the pins, by position, as they will be once the outbox is sent. */
export function applyPendingPins(pinsById, entries) {
  const pinsByTarget = new Map(
    Object.values(pinsById).map(pin => [getPinTargetKey(pin), pin]),
  );
  for (const { operation, record } of entries) {
    if (operation === 'putPin') {
      pinsByTarget.set(getPinTargetKey(record), record);
    } else if (operation === 'deletePin') {
      pinsByTarget.delete(getPinTargetKey(record));
    }
  }
  return [...pinsByTarget.values()].sort(
    (first, second) =>
      first.position - second.position || (first.id < second.id ? -1 : 1),
  );
}

export function applyPendingAcknowledgements(acknowledgementsById, entries) {
  return Object.values(acknowledgementsById).concat(
    entries
      .filter(entry => entry.operation === 'putAcknowledgement')
      .map(entry => entry.record),
  );
}
