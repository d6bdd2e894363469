import { createSelector, createSlice } from '@reduxjs/toolkit';
import { EMPTY_LIBRARY } from '../../storage/libraryCache';
import { changesCommitted, libraryOpened } from '../actions';
import { selectCachedFileHashes } from './filesSlice';
import { selectDocuments } from './librarySlice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    checkpoint: EMPTY_LIBRARY.checkpoint,
    isPulling: false,
    isDownloading: false,
    isOffline: false,
    indexProgress: null,
    downloadProgress: null,
    pullErrorCode: null,
    downloadErrorCode: null,
    saveErrorCode: null,
  },
  reducers: {
    syncStateChanged(state, { payload }) {
      Object.assign(state, payload);
    },
    fullSyncRequested(state) {
      state.checkpoint.cursor = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(libraryOpened, (state, { payload }) => {
        state.checkpoint = payload.checkpoint;
      })
      .addCase(changesCommitted, (state, { payload }) => {
        state.checkpoint = payload.checkpoint;
        state.isOffline = false;
      }),
});

export const { syncStateChanged, fullSyncRequested } = syncSlice.actions;

export const selectIsOffline = state => state.sync.isOffline;

/** The documents whose current file is not on the device. */
export const selectMissingDocuments = createSelector(
  [selectDocuments, selectCachedFileHashes],
  (documents, hashes) =>
    documents.filter(document => hashes[document.id] !== document.sha256),
);

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isSyncing
 * @property {boolean} isOffline
 * @property {number | null} lastSyncedAt Device time in milliseconds.
 * @property {{phase: 'index' | 'files', completedCount: number, totalCount: number} | null} progress
 * @property {number} missingFileCount
 * @property {boolean} isReadyOffline Every record and file is on the device.
 * @property {{code: string} | null} error A failure other than being offline;
 *   pass it to `getErrorText`.
 */

/** @type {(state: object) => SyncStatus} */
export const selectSyncStatus = createSelector(
  [state => state.sync, selectMissingDocuments],
  (sync, missingDocuments) => {
    const errorCode =
      sync.pullErrorCode ?? sync.saveErrorCode ?? sync.downloadErrorCode;
    return {
      isSyncing: sync.isPulling || sync.isDownloading,
      isOffline: sync.isOffline,
      lastSyncedAt: sync.checkpoint.lastSyncedAt,
      progress: sync.indexProgress ?? sync.downloadProgress,
      missingFileCount: missingDocuments.length,
      isReadyOffline:
        sync.checkpoint.cursor !== null && missingDocuments.length === 0,
      error: errorCode && { code: errorCode },
    };
  },
);
