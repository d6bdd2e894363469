import { parseQuery } from './parseQuery';
import { listSubwords } from './queryWords';
import { selectKnownWords, VOCABULARY_WORD_PATTERN } from './vocabulary';

/**
 * Calls `search` with the parsed query. Without a match it tries again with
 * abbreviations as prefixes, since `par` may be the start of `paramedic`.
 *
 * @template {{matchCount: number}} Matches
 * @param {(parsedQuery: import('./parseQuery').ParsedQuery) => Promise<Matches>} search
 * @returns {Promise<Matches | {matchCount: 0}>}
 */
export async function searchWithFallback(database, query, search) {
  const knownWords = await selectKnownWords(database, listSubwords(query));
  const isKnownSubword = subword =>
    !VOCABULARY_WORD_PATTERN.test(subword) || knownWords.includes(subword);
  const parsedQuery = parseQuery(query, { isKnownSubword });
  if (!parsedQuery) {
    return { matchCount: 0 };
  }
  const matches = await search(parsedQuery);
  if (matches.matchCount > 0) {
    return matches;
  }
  const prefixQuery = parseQuery(query, {
    isKnownSubword,
    isAbbreviationPrefix: true,
  });
  return prefixQuery.phrases[0] === parsedQuery.phrases[0]
    ? matches
    : search(prefixQuery);
}
