import { readValues, writeValues } from './jsonStore';
import { SESSION_KEYS } from './keys';

/**
 * @typedef {object} StoredSession
 * @property {'signedOut' | 'needsOrganization' | 'ready'} status
 * @property {boolean} [wasRemoved]
 * @property {object} [member] The owner of the cache, whatever the status.
 * @property {object} [organization]
 */

const isValidSession = session =>
  session?.status === 'ready'
    ? Boolean(session.member?.userId && session.organization?.id)
    : ['signedOut', 'needsOrganization'].includes(session?.status);

/** @returns {Promise<StoredSession | null>} Null after an install or a sign-out. */
export async function readSession(keyValueStore) {
  const copies = await readValues(keyValueStore, SESSION_KEYS);
  return copies.find(isValidSession) ?? null;
}

export function getSessionValuesByKey(session) {
  return Object.fromEntries(SESSION_KEYS.map(key => [key, session]));
}

/** @param {StoredSession | null} session */
export function writeSession(keyValueStore, session) {
  return writeValues(keyValueStore, getSessionValuesByKey(session));
}

export function isSameMembership(first, second) {
  return (
    first?.member?.userId === second.member.userId &&
    first.organization.id === second.organization.id
  );
}
