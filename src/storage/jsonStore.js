import { withErrorCode } from './errors';

// Android cannot read a value over 2 MB. A UTF-16 unit is at most 3 bytes of UTF-8.
const MAX_CHUNK_LENGTH = 500_000;

// A longer value is stored as `#<count>`, with its text under `<key>#<index>`.
const CHUNK_MARKER = '#';

const isHighSurrogate = codeUnit => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

function splitIntoChunks(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive conversion to UTF-8.
    if (isHighSurrogate(text.charCodeAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKeys(key, text) {
  const chunkCount = Number(/^#(\d{1,3})$/.exec(text)?.[1] ?? 0);
  return Array.from(
    { length: chunkCount },
    (_, index) => `${key}${CHUNK_MARKER}${index}`,
  );
}

async function readChunks(keyValueStore, key, text) {
  const chunkKeys = getChunkKeys(key, text);
  const chunksByKey = await keyValueStore.getMany(chunkKeys);
  // NUL is a syntax error anywhere in JSON, so a missing chunk cannot parse.
  return chunkKeys.map(chunkKey => chunksByKey[chunkKey] ?? '\0').join('');
}

export function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the values in the order of `keys`: null when absent or corrupt. */
export async function readValues(keyValueStore, keys) {
  const textsByKey = await keyValueStore.getMany(keys);
  const values = [];
  for (const key of keys) {
    let text = textsByKey[key];
    if (text?.[0] === CHUNK_MARKER) {
      text = await readChunks(keyValueStore, key, text);
    }
    values.push(parseJsonOrNull(text));
  }
  return values;
}

/** Writes JSON values of any size in one atomic batch. */
export function writeValues(keyValueStore, valuesByKey) {
  const textsByKey = {};
  for (const [key, value] of Object.entries(valuesByKey)) {
    const text = JSON.stringify(value);
    if (text.length <= MAX_CHUNK_LENGTH) {
      textsByKey[key] = text;
    } else {
      const chunks = splitIntoChunks(text);
      textsByKey[key] = `${CHUNK_MARKER}${chunks.length}`;
      getChunkKeys(key, textsByKey[key]).forEach((chunkKey, index) => {
        textsByKey[chunkKey] = chunks[index];
      });
    }
  }
  return withErrorCode('storage_failed', keyValueStore.setMany(textsByKey));
}

/** Removes the keys that `isUnused` selects, and chunks that no value refers to. */
export async function removeKeysWhere(keyValueStore, isUnused) {
  const keys = await keyValueStore.getAllKeys();
  const getBaseKey = key => key.split(CHUNK_MARKER)[0];
  const chunkKeys = keys.filter(key => key.includes(CHUNK_MARKER));
  const textsByBaseKey = await keyValueStore.getMany([
    ...new Set(chunkKeys.map(getBaseKey)),
  ]);
  const unusedKeys = keys.filter(key => {
    const baseKey = getBaseKey(key);
    return (
      isUnused(baseKey) ||
      (key !== baseKey &&
        !getChunkKeys(baseKey, textsByBaseKey[baseKey]).includes(key))
    );
  });
  if (unusedKeys.length > 0) {
    await keyValueStore.removeMany(unusedKeys);
  }
}
