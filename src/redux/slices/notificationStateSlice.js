import { createSlice } from '@reduxjs/toolkit';

export const notificationStateSlice = createSlice({
  name: 'notificationState',
  initialState: {},
  reducers: {},
});
