import { createSlice } from '@reduxjs/toolkit';

export const readingPositionsSlice = createSlice({
  name: 'readingPositions',
  /** @type {Object<string, {sha256: string, page: number}>} By document id. */
  initialState: {},
  reducers: {
    pageViewed(state, { payload: { documentId, sha256, page } }) {
      state[documentId] = { sha256, page };
    },
  },
});

export const { pageViewed } = readingPositionsSlice.actions;

/** Returns the page last viewed in the file with this `sha256`, or undefined. */
export function selectLastPage(state, documentId, sha256) {
  const position = state.readingPositions[documentId];
  return position?.sha256 === sha256 ? position.page : undefined;
}
