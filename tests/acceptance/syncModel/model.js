import { addMember, createOrganization } from '../../support/accounts';
import { createSyncedDevice } from '../../support/headlessDevice';

const MEMBER_COUNT = 3;

/**
 * @typedef {object} ModelRecord What the test expects the server to hold.
 * @property {'content' | 'document' | 'hospital'} targetType
 * @property {string} title
 * @property {boolean} isPublished
 * @property {string} [documentId] The PDF that a content item attaches.
 */

export async function createModel() {
  const organization = await createOrganization();
  const users = [];
  while (users.length < MEMBER_COUNT) {
    const account = await addMember(organization);
    users.push({
      memberId: account.memberId,
      role: 'member',
      device: await createSyncedDevice(account),
      /** By target id: 'pending', 'confirmed', or 'uncertain' if it may be refused. */
      pinStates: new Map(),
    });
  }
  const adminDevice = await createSyncedDevice(organization.admin);
  return {
    // The app's own client, which refreshes the token during a long run.
    api: adminDevice.getDependencies().api,
    users,
    /** @type {Map<string, ModelRecord>} */
    records: new Map(),
  };
}

export function isVisible(model, user, id) {
  const record = model.records.get(id);
  return (
    Boolean(record) &&
    (user.role === 'admin' ||
      record.isPublished ||
      [...model.records.values()].some(
        item => item.isPublished && item.documentId === id,
      ))
  );
}

export const getRecordIds = (model, targetType) =>
  [...model.records.keys()].filter(
    id => model.records.get(id).targetType === targetType,
  );

/** Applies the server's rules for pins after each step. */
export function updatePinStates(model) {
  for (const user of model.users) {
    for (const [targetId, pinState] of user.pinStates) {
      if (!model.records.has(targetId)) {
        user.pinStates.delete(targetId);
      } else if (pinState === 'pending' && !isVisible(model, user, targetId)) {
        user.pinStates.set(targetId, 'uncertain');
      }
    }
  }
}
