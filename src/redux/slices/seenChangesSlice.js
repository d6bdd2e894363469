import { createSlice } from '@reduxjs/toolkit';

export const seenChangesSlice = createSlice({
  name: 'seenChanges',
  initialState: {},
  reducers: {},
});
