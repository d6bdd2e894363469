import { selectMatchingPages, selectPageText } from './indexReader';
import { createQueryMatchers } from './matching';
import { searchWithFallback } from './queryFallback';
import { buildSnippet } from './snippets';

/** @typedef {{page: number, firstIndex: number, lastIndex: number}} Hit */

/**
 * Returns the hits of `query` in one file, in reading order.
 *
 * Hits are whole phrases. Scattered words count only when the file has no such
 * phrase, and on `openedPage`, which a search result may have matched that way.
 *
 * @param {{id: string, sha256: string}} document
 * @returns {Promise<{hits: Hit[], isIndexed: boolean}>} `isIndexed` is false
 *   when the index holds no text of the file with this `sha256`.
 */
export async function findInDocument(database, document, query, openedPage) {
  const { parsedQuery, pages, matchCount } = await searchWithFallback(
    database,
    query,
    async parsed => {
      const rows = await selectMatchingPages(database, parsed, document);
      return { parsedQuery: parsed, pages: rows, matchCount: rows.length };
    },
  );
  if (matchCount === 0) {
    return {
      hits: [],
      isIndexed: (await selectPageText(database, document, 1)) !== null,
    };
  }
  const { matchPhrases, matchWords } = createQueryMatchers(parsedQuery);
  const phraseMatches = pages.map(({ terms }) => matchPhrases(terms));
  const hasPhrase = phraseMatches.some(matches => matches.length > 0);
  const hits = pages.flatMap(({ page, terms }, index) => {
    const isScattered =
      phraseMatches[index].length === 0 && (!hasPhrase || page === openedPage);
    const matches = isScattered ? matchWords(terms) : phraseMatches[index];
    return matches.map(match => ({ page, ...match }));
  });
  return { hits, isIndexed: true };
}

/** Returns the text around `hit`, as segments. */
export async function getHitContext(database, document, hit) {
  const text = await selectPageText(database, document, hit.page);
  return text === null ? [] : buildSnippet(text, hit);
}

/** Returns the index of the first hit on or after `page`, wrapping to the start. */
export function getFirstHitIndex(hits, page) {
  return Math.max(
    0,
    hits.findIndex(hit => hit.page >= page),
  );
}

/**
 * Returns the index of the next (`step` 1) or previous (-1) hit. After the reader
 * scrolls away from the current hit, it continues from the page on screen.
 */
export function getAdjacentHitIndex(hits, hitIndex, page, step) {
  // A viewer that shows two pages at once may report the hit's neighbor.
  if (Math.abs(hits[hitIndex].page - page) <= 1) {
    return (hitIndex + step + hits.length) % hits.length;
  }
  if (step > 0) {
    return getFirstHitIndex(hits, page);
  }
  const precedingCount = hits.filter(hit => hit.page <= page).length;
  return (precedingCount || hits.length) - 1;
}
