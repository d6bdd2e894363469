import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useSearchIndex } from '../../../hooks/useSearchIndex';
import {
  selectContentItems,
  selectDocuments,
  selectHospitals,
} from '../../../redux/slices/librarySlice';
import { selectSyncStatus } from '../../../redux/slices/syncSlice';
import { buildCatalog } from '../../../search/catalog';
import { TOOLS } from '../tools/registry';

const selectCatalog = createSelector(
  [selectContentItems, selectDocuments, selectHospitals],
  (content, documents, hospitals) =>
    buildCatalog({ content, documents, hospitals, tools: TOOLS }),
);

/**
 * Searches as `query` changes, and again after each sync. The previous response
 * stays until the next one arrives, so that the list does not flicker.
 *
 * @param {string} query
 * @param {'medical' | 'operations' | null} mode Null for both modes.
 * @param {Object<string, number>} [limits] Must keep its identity between renders.
 * @returns {{response: import('../../../search/searchLibrary').SearchResponse | null,
 *   hasFailed: boolean, isIndexComplete: boolean, retry: () => void}}
 */
export function useLibrarySearch(query, mode, limits) {
  const searchIndex = useSearchIndex();
  const catalog = useSelector(selectCatalog);
  const lastSyncedAt = useSelector(
    state => selectSyncStatus(state).lastSyncedAt,
  );
  const cacheCursor = useSelector(state => state.sync.checkpoint.cursor);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({ response: null, hasFailed: false });
  const [isIndexComplete, setIsIndexComplete] = useState(true);

  useEffect(() => {
    let isCurrent = true;
    searchIndex.search(query, { catalog, mode, limits }).then(
      response => isCurrent && setResult({ response, hasFailed: false }),
      () => isCurrent && setResult({ response: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [searchIndex, catalog, query, mode, limits, lastSyncedAt, attempt]);

  useEffect(() => {
    // Cursors are ISO timestamps. The index lags when a sync could not write to it.
    searchIndex
      .getCursor()
      .then(cursor =>
        setIsIndexComplete(cursor !== null && cursor >= (cacheCursor ?? '')),
      );
  }, [searchIndex, cacheCursor, lastSyncedAt, result.hasFailed]);

  return { ...result, isIndexComplete, retry: () => setAttempt(attempt + 1) };
}
