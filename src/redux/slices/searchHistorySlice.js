import { createSlice } from '@reduxjs/toolkit';

const MAX_QUERY_COUNT = 8;

export const searchHistorySlice = createSlice({
  name: 'searchHistory',
  initialState: {
    /** @type {string[]} Newest first. */
    queries: [],
  },
  reducers: {
    querySaved(state, { payload }) {
      const query = payload.trim();
      const otherQueries = state.queries.filter(
        savedQuery => savedQuery.toLowerCase() !== query.toLowerCase(),
      );
      state.queries = [query, ...otherQueries].slice(0, MAX_QUERY_COUNT);
    },
    searchHistoryCleared(state) {
      state.queries = [];
    },
  },
});

export const { querySaved, searchHistoryCleared } = searchHistorySlice.actions;

export const selectRecentQueries = state => state.searchHistory.queries;
