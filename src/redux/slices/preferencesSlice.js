import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    /** @type {'medical' | 'operations'} */
    mode: 'medical',
    /** @type {'system' | 'light' | 'dark'} */
    appearance: 'system',
    /** @type {'title' | 'updated'} */
    librarySort: 'title',
  },
  reducers: {
    setMode(state, { payload }) {
      state.mode = payload;
    },
    setAppearance(state, { payload }) {
      state.appearance = payload;
    },
    setLibrarySort(state, { payload }) {
      state.librarySort = payload;
    },
  },
});

export const { setMode, setAppearance, setLibrarySort } =
  preferencesSlice.actions;

export const selectMode = state => state.preferences.mode;
export const selectAppearance = state => state.preferences.appearance;
export const selectLibrarySort = state => state.preferences.librarySort;
