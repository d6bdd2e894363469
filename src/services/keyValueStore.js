import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// AsyncStorage binds every key of a call, setMany included, in one statement,
// and SQLite before Android 12 allows 999 parameters.
const MAX_KEYS_PER_CALL = 900;

// At 3 bytes per character, this stays under Android's 2 MB limit for a value.
const MAX_JOURNAL_PART_LENGTH = 500_000;
const JOURNAL_PREFIX = '@journal/';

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

/**
 * One `setMany` of AsyncStorage is one transaction. A batch with too many keys
 * for one call is first committed as a journal, which is applied before any
 * later operation, after a crash too.
 */
export function createKeyValueStore() {
  const storage = createAsyncStorage('jumpbag');
  let queue = Promise.resolve();
  let mayHaveJournal = true;

  async function applyJournal() {
    const partKeys = (await storage.getAllKeys())
      .filter(key => key.startsWith(JOURNAL_PREFIX))
      .map((_, index) => JOURNAL_PREFIX + index);
    if (partKeys.length > 0) {
      const parts = await storage.getMany(partKeys);
      const journal = JSON.parse(partKeys.map(key => parts[key]).join(''));
      const entries = Object.entries(journal);
      for (const chunk of splitIntoChunks(entries, MAX_KEYS_PER_CALL)) {
        await storage.setMany(Object.fromEntries(chunk));
      }
      await storage.removeMany(partKeys);
    }
    mayHaveJournal = false;
  }

  async function writeJournal(valuesByKey) {
    const parts = splitIntoChunks(
      serializeJournal(valuesByKey),
      MAX_JOURNAL_PART_LENGTH,
    );
    mayHaveJournal = true;
    await storage.setMany(
      Object.fromEntries(
        parts.map((part, index) => [JOURNAL_PREFIX + index, part]),
      ),
    );
  }

  function enqueue(operation) {
    const result = queue.then(operation);
    queue = result.catch(() => {});
    return result;
  }

  const runAfterJournal = operation =>
    enqueue(async () => {
      if (mayHaveJournal) {
        await applyJournal();
      }
      return operation();
    });

  return {
    getMany: keys =>
      runAfterJournal(async () => {
        const chunks = splitIntoChunks(keys, MAX_KEYS_PER_CALL);
        const results = await Promise.all(
          chunks.map(chunk => storage.getMany(chunk)),
        );
        return Object.assign({}, ...results);
      }),
    setMany: valuesByKey =>
      runAfterJournal(async () => {
        if (Object.keys(valuesByKey).length <= MAX_KEYS_PER_CALL) {
          await storage.setMany(valuesByKey);
        } else {
          await writeJournal(valuesByKey);
          await applyJournal();
        }
      }),
    removeMany: keys =>
      runAfterJournal(async () => {
        for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
          await storage.removeMany(chunk);
        }
      }),
    getAllKeys: () => runAfterJournal(() => storage.getAllKeys()),
    clear: () => enqueue(() => storage.clear()),
  };
}
