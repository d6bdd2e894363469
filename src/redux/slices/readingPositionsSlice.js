import { createSlice } from '@reduxjs/toolkit';

export const readingPositionsSlice = createSlice({
  name: 'readingPositions',
  initialState: {},
  reducers: {},
});
