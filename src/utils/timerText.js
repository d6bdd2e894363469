import { format } from 'date-fns/format';
import { formatCount } from './text';
import {
  countEvents,
  findCurrentRosc,
  getElapsedSeconds,
  getTimestamp,
  listDueReminders,
  listReminders,
  TIMER_KINDS,
} from './timers';

const padNumber = number => String(number).padStart(2, '0');

/** "1:19", or "1:02:05" from one hour. */
export function formatDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** "03:12:45": the time of day at `elapsedSeconds`. */
export const formatEventTime = (timer, elapsedSeconds) =>
  format(getTimestamp(timer, elapsedSeconds), 'HH:mm:ss');

/** "Rhythm check in 1:19", what is due, or the time since ROSC. */
export function formatTimerStatus(timer, now) {
  const elapsedSeconds = getElapsedSeconds(timer, now);
  const rosc = findCurrentRosc(timer);
  if (rosc) {
    return `ROSC for ${formatDuration(elapsedSeconds - rosc.elapsedSeconds)}`;
  }
  const dueReminders = listDueReminders(timer, now);
  const [{ label, dueSeconds }] = listReminders(timer);
  return [
    dueSeconds > elapsedSeconds &&
      `${label} in ${formatDuration(dueSeconds - elapsedSeconds)}`,
    ...dueReminders.map(reminder => `${reminder.label} due`),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "2 shocks · 1 epinephrine dose", or "3 PARs". */
export function formatEventCounts(timer) {
  if (timer.kind === 'incident') {
    return formatCount(countEvents(timer, 'par'), 'PAR');
  }
  return [
    formatCount(countEvents(timer, 'shock'), 'shock'),
    formatCount(countEvents(timer, 'epinephrine'), 'epinephrine dose'),
  ].join(' · ');
}

export const CLOCK_CHANGE_MESSAGE =
  'The phone’s clock was set back while this timer ran, so its times may be short.';

/** The events of a summary, between its start and its end. */
export const listSummaryEvents = summary => [
  { label: 'Timer started', elapsedSeconds: 0 },
  ...summary.events,
  { label: 'Timer ended', elapsedSeconds: summary.durationSeconds },
];

/** The plain text that is copied or shared. */
export function formatSummary(summary) {
  const formatLine = ({ label, detail, elapsedSeconds }) =>
    `${formatEventTime(summary, elapsedSeconds)} (+${formatDuration(elapsedSeconds)}) ${label}${detail ? `: ${detail}` : ''}`;
  return [
    `${TIMER_KINDS[summary.kind].title}, ${format(summary.startedAt, 'MMM d, y')}`,
    `Duration ${formatDuration(summary.durationSeconds)} · ${formatEventCounts(summary)}`,
    ...(summary.wasClockChanged ? [CLOCK_CHANGE_MESSAGE] : []),
    '',
    ...listSummaryEvents(summary).map(formatLine),
  ].join('\n');
}
