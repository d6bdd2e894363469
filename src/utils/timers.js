/**
 * @typedef {object} TimerEvent
 * @property {string} type Such as 'epinephrine', 'shock', 'rosc' or 'par'.
 * @property {string} label
 * @property {string} [detail] The dose as it was displayed, or the rhythm.
 * @property {number} elapsedSeconds
 *
 * @typedef {object} Timer
 * @property {string} id
 * @property {'arrest' | 'incident'} kind
 * @property {number} startedAt Epoch milliseconds; every other time is relative to it.
 * @property {Record<string, number>} intervals Seconds, by reminder id.
 * @property {TimerEvent[]} events Oldest first.
 * @property {number | null} stalePatientConfirmedAt Marks a patient that must be confirmed first.
 * @property {boolean} isMetronomeOn
 * @property {boolean} wasClockChanged
 *
 * @typedef {object} Reminder
 * @property {string} id
 * @property {string} label
 * @property {number} intervalSeconds
 * @property {number} dueSeconds The elapsed time at which it is due.
 */

export const DEFAULT_ARREST_INTERVALS = {
  rhythmCheckSeconds: 120,
  epinephrineSeconds: 180,
};
export const DEFAULT_PAR_SECONDS = 600;

export const TIMER_KINDS = {
  arrest: { title: 'Cardiac arrest', routeName: 'ArrestTimer' },
  incident: { title: 'Incident', routeName: 'IncidentTimer' },
};

// iOS keeps 64 pending notifications, and three reminders can run at once.
const SCHEDULED_ALERT_COUNT = 10;

export const findLastEvent = (timer, ...types) =>
  timer.events.filter(event => types.includes(event.type)).at(-1);

export const countEvents = (timer, type) =>
  timer.events.filter(event => event.type === type).length;

export const getLastEventSeconds = timer =>
  timer.events.at(-1)?.elapsedSeconds ?? 0;

/** Never less than the last event's time, whatever the device clock says. */
export const getElapsedSeconds = (timer, now) =>
  Math.max(
    Math.floor((now - timer.startedAt) / 1000),
    getLastEventSeconds(timer),
  );

export const getTimestamp = (timer, elapsedSeconds) =>
  timer.startedAt + elapsedSeconds * 1000;

/** The ROSC event, unless a re-arrest followed it. */
export function findCurrentRosc(timer) {
  const event = findLastEvent(timer, 'rosc', 'rearrest');
  return event?.type === 'rosc' ? event : undefined;
}

function createReminder(timer, id, label, lastEvent) {
  const intervalSeconds = timer.intervals[id];
  const dueSeconds = (lastEvent?.elapsedSeconds ?? 0) + intervalSeconds;
  return { id, label, intervalSeconds, dueSeconds };
}

/**
 * The running reminders, with the main countdown first.
 *
 * @returns {Reminder[]}
 */
export function listReminders(timer) {
  if (timer.kind === 'incident') {
    return [createReminder(timer, 'par', 'PAR', findLastEvent(timer, 'par'))];
  }
  if (findCurrentRosc(timer)) {
    return [];
  }
  // Compressions restart after a shock, so it begins a full cycle too.
  const cycleEvent = findLastEvent(timer, 'rhythm', 'shock', 'rearrest');
  const doseEvent = findLastEvent(timer, 'epinephrine');
  return [
    createReminder(timer, 'rhythm', 'Rhythm check', cycleEvent),
    doseEvent && createReminder(timer, 'epinephrine', 'Epinephrine', doseEvent),
  ].filter(Boolean);
}

export const listDueReminders = (timer, now) =>
  listReminders(timer).filter(
    reminder => getElapsedSeconds(timer, now) >= reminder.dueSeconds,
  );

/** A reminder alerts when it is due, and after each further interval. */
function countRaisedAlerts(timer, { dueSeconds, intervalSeconds }, now) {
  const overdueSeconds = getElapsedSeconds(timer, now) - dueSeconds;
  return Math.max(Math.floor(overdueSeconds / intervalSeconds) + 1, 0);
}

function createAlert(timer, reminder, alertIndex) {
  const seconds = reminder.dueSeconds + alertIndex * reminder.intervalSeconds;
  return {
    id: `${timer.id}.${reminder.id}.${seconds}`,
    title: `${reminder.label} due`,
    body: `${TIMER_KINDS[timer.kind].title} timer`,
    timestamp: getTimestamp(timer, seconds),
  };
}

/** The latest alert of each reminder that is due. */
export const listCurrentAlerts = (timer, now) =>
  listDueReminders(timer, now).map(reminder =>
    createAlert(timer, reminder, countRaisedAlerts(timer, reminder, now) - 1),
  );

/** The alerts after `now`, as arguments of `reminders.schedule`. */
export const listUpcomingAlerts = (timer, now) =>
  listReminders(timer)
    .flatMap(reminder => {
      const firstIndex = countRaisedAlerts(timer, reminder, now);
      return Array.from({ length: SCHEDULED_ALERT_COUNT }, (_, offset) =>
        createAlert(timer, reminder, firstIndex + offset),
      );
    })
    .sort((first, second) => first.timestamp - second.timestamp);
