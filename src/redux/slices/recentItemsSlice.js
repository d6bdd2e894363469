import { createSlice } from '@reduxjs/toolkit';

export const recentItemsSlice = createSlice({
  name: 'recentItems',
  initialState: {},
  reducers: {},
});
