import { saveDeviceState } from './deviceState';
import {
  notificationsDisplayed,
  notificationsRead,
  selectNotificationStatuses,
  selectUnreadNotifications,
} from './slices/notificationStateSlice';
import { selectSessionStatus } from './slices/sessionSlice';
import { startApp } from './sessionThunks';
import { syncNow, syncRecords } from './syncThunks';

// A phone that was off for weeks alerts for the newest; the list has the rest.
const MAX_DISPLAYED_AT_ONCE = 10;

/** Displays those of `notifications`, newest first, that this device has not shown. */
export const displayNotifications =
  notifications =>
  async (dispatch, getState, { services }) => {
    const statusById = selectNotificationStatuses(getState());
    const newNotifications = notifications.filter(({ id }) => !statusById[id]);
    if (
      newNotifications.length === 0 ||
      selectSessionStatus(getState()) !== 'ready'
    ) {
      return;
    }
    // Recorded before the first await, because the socket and a sync can race.
    dispatch(notificationsDisplayed(newNotifications.map(({ id }) => id)));
    // A refused permission rejects on iOS. The list shows them regardless.
    await Promise.allSettled(
      newNotifications
        .slice(0, MAX_DISPLAYED_AT_ONCE)
        .reverse()
        .map(notification => services.pushService.display(notification)),
    );
  };

export const markAllNotificationsRead = () => (dispatch, getState) => {
  const ids = selectUnreadNotifications(getState()).map(({ id }) => id);
  dispatch(notificationsRead(ids));
};

/** The task of background fetch, which can start before the app has opened its cache. */
export const runBackgroundFetch = () => async (dispatch, getState) => {
  await dispatch(startApp());
  await dispatch(syncRecords());
  // Before the downloads, which the system may not leave time for.
  await dispatch(displayNotifications(selectUnreadNotifications(getState())));
  await dispatch(saveDeviceState());
  await dispatch(syncNow());
};
