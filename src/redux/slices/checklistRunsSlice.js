import { createSlice } from '@reduxjs/toolkit';

export const checklistRunsSlice = createSlice({
  name: 'checklistRuns',
  initialState: {},
  reducers: {},
});
