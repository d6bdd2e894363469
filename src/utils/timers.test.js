import {
  getElapsedSeconds,
  listCurrentAlerts,
  listDueReminders,
  listUpcomingAlerts,
} from './timers';
import { formatDuration, formatSummary, formatTimerStatus } from './timerText';

const START_TIME = new Date(2026, 0, 4, 3, 12, 0).getTime();
const getTime = seconds => START_TIME + seconds * 1000;

/** Each of `events` is `[type, elapsedSeconds]`. */
const buildArrest = (...events) => ({
  id: 'timer',
  kind: 'arrest',
  startedAt: START_TIME,
  intervals: { rhythm: 120, epinephrine: 180 },
  events: events.map(([type, elapsedSeconds]) => ({ type, elapsedSeconds })),
});

const listDueIds = (timer, seconds) =>
  listDueReminders(timer, getTime(seconds)).map(({ id }) => id);

describe('the status', () => {
  test.each([
    ['counts down from the start', [], 41, 'Rhythm check in 1:19'],
    ['is due at the interval', [], 120, 'Rhythm check due'],
    ['stays due until a check is logged', [], 250, 'Rhythm check due'],
    [
      'restarts at a rhythm check',
      [['rhythm', 125]],
      130,
      'Rhythm check in 1:55',
    ],
    ['restarts at a shock', [['shock', 60]], 60, 'Rhythm check in 2:00'],
    [
      'keeps counting at another event',
      [['other', 60]],
      60,
      'Rhythm check in 1:00',
    ],
    ['counts up after ROSC', [['rosc', 100]], 400, 'ROSC for 5:00'],
    [
      'restarts at a re-arrest',
      [
        ['rosc', 100],
        ['rearrest', 400],
      ],
      410,
      'Rhythm check in 1:50',
    ],
    [
      'keeps the countdown while epinephrine is due',
      [
        ['epinephrine', 0],
        ['rhythm', 120],
      ],
      180,
      'Rhythm check in 1:00 · Epinephrine due',
    ],
  ])('%s', (_, events, seconds, expectedText) => {
    expect(formatTimerStatus(buildArrest(...events), getTime(seconds))).toBe(
      expectedText,
    );
  });
});

test('epinephrine is due 3 minutes after the last dose', () => {
  const timer = buildArrest(['epinephrine', 30], ['rhythm', 120]);
  expect(listDueIds(timer, 209)).toEqual([]);
  expect(listDueIds(timer, 210)).toEqual(['epinephrine']);
});

test('epinephrine is not due before the first dose', () => {
  expect(listDueIds(buildArrest(), 600)).toEqual(['rhythm']);
});

test('a clock before the start gives no negative time', () => {
  expect(getElapsedSeconds(buildArrest(), getTime(-3600))).toBe(0);
});

test('a clock before the last event gives that event’s time', () => {
  expect(getElapsedSeconds(buildArrest(['shock', 90]), getTime(10))).toBe(90);
});

test('an unanswered reminder alerts again after each interval', () => {
  const getAlertId = seconds =>
    listCurrentAlerts(buildArrest(), getTime(seconds))[0].id;
  expect(getAlertId(239)).toBe(getAlertId(120));
  expect(getAlertId(240)).not.toBe(getAlertId(120));
});

test('upcoming alerts omit those that have passed', () => {
  const alerts = listUpcomingAlerts(
    buildArrest(['epinephrine', 30]),
    getTime(120),
  );
  expect(alerts.slice(0, 2)).toMatchObject([
    { title: 'Epinephrine due', timestamp: getTime(210) },
    { title: 'Rhythm check due', timestamp: getTime(240) },
  ]);
});

test('ROSC stops every alert', () => {
  const timer = buildArrest(['epinephrine', 30], ['rosc', 60]);
  expect(listUpcomingAlerts(timer, getTime(61))).toEqual([]);
});

test('a duration shows hours from one hour', () => {
  expect([3599, 3725].map(formatDuration)).toEqual(['59:59', '1:02:05']);
});

test('a summary gives each event’s time of day and elapsed time', () => {
  const events = [
    { type: 'shock', label: 'Shock 1', detail: '32 J', elapsedSeconds: 65 },
  ];
  expect(
    formatSummary({ ...buildArrest(), events, durationSeconds: 300 }).split(
      '\n',
    ),
  ).toEqual([
    'Cardiac arrest, Jan 4, 2026',
    'Duration 5:00 · 1 shock · 0 epinephrine doses',
    '',
    '03:12:00 (+0:00) Timer started',
    '03:13:05 (+1:05) Shock 1: 32 J',
    '03:17:00 (+5:00) Timer ended',
  ]);
});
