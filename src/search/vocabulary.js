/**
 * Reads the words of the library. The table keeps the words of deleted records,
 * so a word from it may have no match.
 */

export const VOCABULARY_WORD_PATTERN = /^[a-z]{3,30}$/;

async function selectWords(database, condition, parameters) {
  // One row crosses from SQLite to JavaScript much faster than many.
  const [{ words }] = await database.execute(
    `SELECT group_concat(term, ' ') AS words FROM vocabulary WHERE ${condition}`,
    parameters,
  );
  return words ? words.split(' ') : [];
}

/** Returns those of `words` that the library has. */
export async function selectKnownWords(database, words) {
  return words.length === 0
    ? []
    : selectWords(database, 'term IN (SELECT value FROM json_each(?))', [
        JSON.stringify(words),
      ]);
}

/**
 * Returns the words that match `globPattern` and lack at
 * most `maxMissingCount` of the letters of `word`.
 */
export function selectSimilarWords(
  database,
  word,
  globPattern,
  maxMissingCount,
) {
  const letters = [...new Set(word)];
  const missingCount = letters.map(() => '(instr(term, ?) = 0)').join(' + ');
  return selectWords(
    database,
    `term GLOB ? AND length(term) >= ? AND ${missingCount} <= ?`,
    [globPattern, word.length - 2, ...letters, maxMissingCount],
  );
}

/** Returns a map from each of `words` to the number of entries that contain it. */
export async function selectWordFrequencies(database, words) {
  const rows = await database.execute(
    `SELECT value AS word,
       (SELECT count(*) FROM entry_text WHERE entry_text MATCH '"' || value || '"') AS count
     FROM json_each(?)`,
    [JSON.stringify(words)],
  );
  return new Map(rows.map(row => [row.word, row.count]));
}
