/**
 * Reads the words of the library. The table keeps the words of deleted records,
 * so a word from it may have no match.
 */
import { LIST_VALUES, PAGE_SET_ID } from './schema';

export const VOCABULARY_WORD_PATTERN = /^[a-z]{3,30}$/;

const HAS_WORD = `entry_text MATCH '"' || word.value || '"'`;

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
    : selectWords(database, `term IN ${LIST_VALUES}`, [JSON.stringify(words)]);
}

/**
 * Returns the words that match one of `globPatterns` and lack at most
 * `maxMissingCount` of the letters of `word`.
 */
export function selectSimilarWords(
  database,
  word,
  globPatterns,
  maxMissingCount,
) {
  const letters = [...new Set(word)];
  const isMatch = globPatterns.map(() => 'term GLOB ?').join(' OR ');
  const missingCount = letters.map(() => '(instr(term, ?) = 0)').join(' + ');
  return selectWords(
    database,
    `(${isMatch}) AND length(term) >= ? AND ${missingCount} <= ?`,
    [...globPatterns, word.length - 2, ...letters, maxMissingCount],
  );
}

/**
 * Returns a map from each of `words` to `{entryCount, isInPageSets}`: how many
 * entries contain it, and whether a page of `pageSetIds` does.
 */
export async function selectWordUsage(database, words, pageSetIds) {
  const rows = await database.execute(
    `SELECT word.value AS word,
       (SELECT count(*) FROM entry_text WHERE ${HAS_WORD}) AS entryCount,
       EXISTS (SELECT 1 FROM entry_text
         WHERE ${HAS_WORD} AND ${PAGE_SET_ID} IN ${LIST_VALUES}) AS isInPageSets
     FROM json_each(?) AS word`,
    [JSON.stringify(pageSetIds), JSON.stringify(words)],
  );
  return new Map(rows.map(row => [row.word, row]));
}
