import { createSelector, createSlice } from '@reduxjs/toolkit';
import { changesCommitted } from '../actions';
import { selectNotifications } from './librarySlice';

export const notificationStateSlice = createSlice({
  name: 'notificationState',
  initialState: {
    /** The cursor of the first sync. What was sent up to it counts as read. */
    baselineCursor: null,
    /** @type {Record<string, 'displayed' | 'read'>} */
    statusById: {},
    isPermissionPromptDismissed: false,
  },
  reducers: {
    notificationsDisplayed(state, { payload: ids }) {
      for (const id of ids) {
        state.statusById[id] ??= 'displayed';
      }
    },
    notificationsRead(state, { payload: ids }) {
      for (const id of ids) {
        state.statusById[id] = 'read';
      }
    },
    permissionPromptDismissed(state) {
      state.isPermissionPromptDismissed = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(changesCommitted, (state, { payload }) => {
      state.baselineCursor ??= payload.checkpoint.cursor;
    }),
});

export const {
  notificationsDisplayed,
  notificationsRead,
  permissionPromptDismissed,
} = notificationStateSlice.actions;

const selectBaselineCursor = state => state.notificationState.baselineCursor;

export const selectNotificationStatuses = state =>
  state.notificationState.statusById;

export const selectIsPermissionPromptDismissed = state =>
  state.notificationState.isPermissionPromptDismissed;

/** Newest first. */
export const selectUnreadNotifications = createSelector(
  [selectNotifications, selectBaselineCursor, selectNotificationStatuses],
  (notifications, baselineCursor, statusById) =>
    notifications.filter(({ id, sentAt }) =>
      statusById[id]
        ? statusById[id] === 'displayed'
        : Date.parse(sentAt) > Date.parse(baselineCursor),
    ),
);
