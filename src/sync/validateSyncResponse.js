import { ApiError } from '../api/errors';
import { COLLECTIONS, isValidRecord } from '../storage/collections';

const isListOf = (list, isValid) => Array.isArray(list) && list.every(isValid);

function findInvalidField(response, since) {
  const validityByField = {
    syncedAt: typeof response.syncedAt === 'string',
    // Without a cursor, a partial response would look like the whole library.
    isFullSync:
      response.isFullSync === true ||
      (response.isFullSync === false && since !== null),
    member: Boolean(response.member?.userId && response.member.role),
    organization: Boolean(response.organization?.id),
    deletedIds: isListOf(response.deletedIds, id => typeof id === 'string'),
  };
  for (const collection of COLLECTIONS) {
    validityByField[collection] = isListOf(response[collection], record =>
      isValidRecord(collection, record),
    );
  }
  validityByField.hospitals &&= response.hospitals.every(hospital =>
    Array.isArray(hospital.doorCodes),
  );
  return Object.keys(validityByField).find(field => !validityByField[field]);
}

/** Throws an 'offline' ApiError unless `response` has the shape of `/sync`. */
export function validateSyncResponse(response, since) {
  const invalidField = findInvalidField(response, since);
  if (invalidField) {
    throw new ApiError({
      code: 'offline',
      message: `The /sync response has an invalid "${invalidField}" field`,
    });
  }
}
