import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSearchIndex } from '../../../hooks/useSearchIndex';
import { buildCatalog } from '../../../search/catalog';
import {
  getAdjacentHitIndex,
  getFirstHitIndex,
} from '../../../search/findInDocument';

const IDLE_RESULT = { status: 'idle', hits: [], hitIndex: 0, suggestions: [] };

async function runFind(searchIndex, document, query, openedPage) {
  const { hits, isIndexed } = await searchIndex.findInDocument(
    document,
    query,
    openedPage,
  );
  if (hits.length > 0 || !isIndexed) {
    return { ...IDLE_RESULT, status: isIndexed ? 'done' : 'notIndexed', hits };
  }
  const catalog = buildCatalog({ documents: [document] });
  const { correctedQuery, suggestions } = await searchIndex.search(query, {
    catalog,
  });
  return {
    ...IDLE_RESULT,
    status: 'done',
    suggestions: correctedQuery ? [correctedQuery] : suggestions,
  };
}

function useHitContext(document, hit) {
  const searchIndex = useSearchIndex();
  const [context, setContext] = useState([]);
  useEffect(() => {
    let isCurrent = true;
    if (hit) {
      searchIndex
        .getHitContext(document, hit)
        .catch(() => [])
        .then(segments => isCurrent && setContext(segments));
    }
    return () => {
      isCurrent = false;
    };
  }, [searchIndex, document, hit]);
  return hit ? context : [];
}

/**
 * The state of find in one file.
 *
 * @param {object} options
 * @param {object} options.document
 * @param {{query?: string, page?: number}} options.opening From a search result.
 * @param {number} options.page The page on screen.
 * @param {(page: number) => void} options.showPage
 */
export function useDocumentFind({ document, opening, page, showPage }) {
  const searchIndex = useSearchIndex();
  const [query, setQuery] = useState(opening.query ?? '');
  const [result, setResult] = useState(IDLE_RESULT);
  const { hits, hitIndex } = result;
  // Each keystroke searches from the page where typing began, not from the page
  // that the previous keystroke jumped to.
  const typingRef = useRef({ startPage: page, shownPage: page });
  const shownQueryRef = useRef(opening.page ? query : '');
  const openedPage = query === opening.query ? opening.page : undefined;

  const showResult = useEffectEvent(nextResult => {
    const isNewQuery = query !== shownQueryRef.current;
    const { startPage, shownPage } = typingRef.current;
    const fromPage = isNewQuery && page === shownPage ? startPage : page;
    const firstHitIndex = getFirstHitIndex(nextResult.hits, fromPage);
    const hit = nextResult.hits[firstHitIndex];
    shownQueryRef.current = query;
    setResult({ ...nextResult, hitIndex: firstHitIndex });
    // A sync repeats the search, which must not move the reader.
    if (hit && isNewQuery) {
      typingRef.current = { startPage: fromPage, shownPage: hit.page };
      showPage(hit.page);
    }
  });

  useEffect(() => {
    let isCurrent = true;
    const search = query.trim()
      ? runFind(searchIndex, document, query, openedPage)
      : Promise.resolve(IDLE_RESULT);
    search
      .catch(() => ({ ...IDLE_RESULT, status: 'notIndexed' }))
      .then(nextResult => isCurrent && showResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [searchIndex, document, query, openedPage]);

  function showAdjacentHit(step) {
    const nextIndex = getAdjacentHitIndex(hits, hitIndex, page, step);
    setResult({ ...result, hitIndex: nextIndex });
    showPage(hits[nextIndex].page);
  }

  const context = useHitContext(document, hits[hitIndex]);
  return { ...result, query, setQuery, context, showAdjacentHit };
}
