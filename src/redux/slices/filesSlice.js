import { createSlice } from '@reduxjs/toolkit';

export const filesSlice = createSlice({
  name: 'files',
  initialState: {
    /** The sha256 of each document's verified file, which may be superseded. */
    hashesByDocumentId: {},
  },
  reducers: {
    cachedFilesChanged(state, { payload }) {
      state.hashesByDocumentId = payload;
    },
  },
});

export const { cachedFilesChanged } = filesSlice.actions;

export const selectCachedFileHashes = state => state.files.hashesByDocumentId;
