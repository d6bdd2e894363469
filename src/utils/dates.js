import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

// Each function takes a Date, epoch milliseconds or an ISO 8601 string.

/** "06:42", on the 24-hour clock that crews use. */
export function formatTime(timestamp) {
  return format(timestamp, 'HH:mm');
}

/** "Jan 4", with the year when it is not the current one. */
export function formatDate(timestamp, now = Date.now()) {
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, y');
}

/** "Jan 4, 06:42". */
export function formatDateAndTime(timestamp, now = Date.now()) {
  return `${formatDate(timestamp, now)}, ${formatTime(timestamp)}`;
}

/** "06:42" today, and "Jan 4, 06:42" on any other day. */
export function formatRecentTime(timestamp, now = Date.now()) {
  return isSameDay(timestamp, now)
    ? formatTime(timestamp)
    : formatDateAndTime(timestamp, now);
}

/** "just now" or "2 min ago" within the hour, otherwise as formatRecentTime. */
export function formatTimeAgo(timestamp, now = Date.now()) {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 0 || minuteCount >= 60) {
    return formatRecentTime(timestamp, now);
  }
  return minuteCount === 0 ? 'just now' : `${minuteCount} min ago`;
}
