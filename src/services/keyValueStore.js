import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// AsyncStorage binds every key of a call, setMany included, in one statement,
// and SQLite before Android 12 allows 999 parameters.
const MAX_KEYS_PER_CALL = 900;

// At 3 bytes per character, this stays under Android's 2 MB limit for a value.
const MAX_JOURNAL_PART_LENGTH = 500_000;
const JOURNAL_PREFIX = '@journal/';
const EMPTY_JOURNAL = { partKeys: [], values: {} };

const splitIntoChunks = (sequence, chunkLength) =>
  Array.from({ length: Math.ceil(sequence.length / chunkLength) }, (_, index) =>
    sequence.slice(index * chunkLength, (index + 1) * chunkLength),
  );

/** Escapes surrogates, since half of a pair does not survive storage as UTF-8. */
const serializeJournal = valuesByKey =>
  JSON.stringify(valuesByKey).replace(
    /[\ud800-\udfff]/g,
    surrogate => `\\u${surrogate.charCodeAt(0).toString(16)}`,
  );

async function readJournal(storage) {
  const partKeys = (await storage.getAllKeys())
    .filter(key => key.startsWith(JOURNAL_PREFIX))
    .map((_, index) => JOURNAL_PREFIX + index);
  if (partKeys.length === 0) {
    return EMPTY_JOURNAL;
  }
  const parts = await storage.getMany(partKeys);
  const values = JSON.parse(partKeys.map(key => parts[key]).join(''));
  return { partKeys, values };
}

async function writeJournal(storage, values) {
  const parts = Object.fromEntries(
    splitIntoChunks(serializeJournal(values), MAX_JOURNAL_PART_LENGTH).map(
      (part, index) => [JOURNAL_PREFIX + index, part],
    ),
  );
  await storage.setMany(parts);
  return { partKeys: Object.keys(parts), values };
}

/**
 * One `setMany` of AsyncStorage is one transaction. A batch with too many keys
 * for one call is committed as a journal, then applied in chunks. A journal
 * that a crash or a full disk left behind is applied before the next write;
 * reads see through it, so they never depend on a write.
 */
export function createKeyValueStore() {
  const storage = createAsyncStorage('jumpbag');
  let queue = Promise.resolve();
  let journal = null;

  function enqueue(operation) {
    const result = queue.then(operation);
    queue = result.catch(() => {});
    return result;
  }

  async function loadJournal() {
    journal ??= await readJournal(storage);
    return journal;
  }

  async function applyJournal() {
    const { partKeys, values } = await loadJournal();
    if (partKeys.length > 0) {
      const entries = Object.entries(values);
      for (const chunk of splitIntoChunks(entries, MAX_KEYS_PER_CALL)) {
        await storage.setMany(Object.fromEntries(chunk));
      }
      await storage.removeMany(partKeys);
      journal = EMPTY_JOURNAL;
    }
  }

  return {
    getMany: keys =>
      enqueue(async () => {
        const { values } = await loadJournal();
        const chunks = splitIntoChunks(keys, MAX_KEYS_PER_CALL);
        const storedValues = Object.assign(
          {},
          ...(await Promise.all(chunks.map(chunk => storage.getMany(chunk)))),
        );
        return Object.fromEntries(
          keys.map(key => [key, values[key] ?? storedValues[key]]),
        );
      }),

    getAllKeys: () =>
      enqueue(async () => {
        const { values } = await loadJournal();
        const keys = [...(await storage.getAllKeys()), ...Object.keys(values)];
        return [...new Set(keys)].filter(
          key => !key.startsWith(JOURNAL_PREFIX),
        );
      }),

    setMany: values =>
      enqueue(async () => {
        await applyJournal();
        if (Object.keys(values).length <= MAX_KEYS_PER_CALL) {
          await storage.setMany(values);
        } else {
          journal = await writeJournal(storage, values);
          // The batch is committed; the next write retries and reports a failure.
          await applyJournal().catch(() => {});
        }
      }),

    removeMany: keys =>
      enqueue(async () => {
        await applyJournal();
        for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
          await storage.removeMany(chunk);
        }
      }),

    clear: () =>
      enqueue(async () => {
        await storage.clear();
        journal = EMPTY_JOURNAL;
      }),
  };
}
