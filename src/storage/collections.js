const SHA256_PATTERN = /^[0-9a-f]{64}$/;

const isString = value => typeof value === 'string';

const RECORD_VALIDATORS = {
  content: item =>
    isString(item.title) &&
    isString(item.type) &&
    Boolean(item.body) &&
    Array.isArray(item.doseRows),
  // sha256 becomes a file name, so it must not hold a path.
  documents: document => SHA256_PATTERN.test(document.sha256),
  hospitals: hospital => isString(hospital.name),
  pins: pin => isString(pin.targetId),
  notifications: notification => isString(notification.title),
  acknowledgements: acknowledgement => isString(acknowledgement.contentItemId),
};

/** The record lists of a `/sync` response. Each is cached as `{[id]: record}`. */
export const COLLECTIONS = Object.keys(RECORD_VALIDATORS);

export function isValidRecord(collection, record) {
  return isString(record?.id) && RECORD_VALIDATORS[collection](record);
}

/** Returns `{[collection]: getValue(collection)}` for every collection. */
export function mapCollections(getValue) {
  return Object.fromEntries(
    COLLECTIONS.map(collection => [collection, getValue(collection)]),
  );
}
