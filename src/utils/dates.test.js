import { formatDate, formatRecentTime, formatTimeAgo } from './dates';

const NOW = new Date(2027, 0, 10, 9, 41);

test('adds the year to a date in another year', () => {
  expect(formatDate(new Date(2026, 11, 30), NOW)).toBe('Dec 30, 2026');
});

test('adds the date to a time on another day', () => {
  expect(formatRecentTime(new Date(2027, 0, 9, 6, 42), NOW)).toBe(
    'Jan 9, 06:42',
  );
});

test('counts minutes within the hour', () => {
  expect(formatTimeAgo(new Date(2027, 0, 10, 9, 39), NOW)).toBe('2 min ago');
});

test('shows the clock time for a timestamp in the future', () => {
  expect(formatTimeAgo(new Date(2027, 0, 10, 11, 0), NOW)).toBe('11:00');
});
