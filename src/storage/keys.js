/** Increment it, and migrate the old keys, when a stored shape changes. */
export const FORMAT_VERSION = 1;

const PREFIX = `v${FORMAT_VERSION}`;

// The session is stored twice: offline, it is the only route to the cache.
export const SESSION_KEYS = [`${PREFIX}:session`, `${PREFIX}:sessionBackup`];

export const getCheckpointKey = organizationId =>
  `${PREFIX}:${organizationId}:checkpoint`;

export const getIdListKey = (organizationId, collection) =>
  `${PREFIX}:${organizationId}:ids:${collection}`;

/** A record's key is this prefix followed by its id. */
export const getRecordKeyPrefix = (organizationId, collection) =>
  `${PREFIX}:${organizationId}:record:${collection}:`;

export const getSliceKey = (organizationId, sliceName) =>
  `${PREFIX}:${organizationId}:slice:${sliceName}`;
