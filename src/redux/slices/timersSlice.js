import { createSelector, createSlice } from '@reduxjs/toolkit';
import {
  findLastEvent,
  getElapsedSeconds,
  getTimestamp,
} from '../../utils/timers';

const SUMMARY_RETENTION_MS = 24 * 60 * 60 * 1000;

/** The distance is absolute, so a clock that was set back cannot keep a summary for ever. */
export const isSummaryExpired = (summary, now) =>
  Math.abs(now - getTimestamp(summary, summary.durationSeconds)) >=
  SUMMARY_RETENTION_MS;

/** A case reducer for the running timer of `payload.kind`, if there is one. */
const updateTimer = update => (state, action) => {
  const timer = state.running[action.payload.kind];
  if (timer) {
    update(timer, action.payload, state);
  }
};

export const timersSlice = createSlice({
  name: 'timers',
  // `running` holds a Timer by kind. A summary is a Timer with `durationSeconds`.
  initialState: { running: {}, summaries: [] },
  reducers: {
    timerStarted(state, { payload }) {
      state.running[payload.kind] ??= {
        ...payload,
        events: [],
        isMetronomeOn: false,
        wasClockChanged: false,
      };
    },
    eventLogged: updateTimer((timer, { event, now }) => {
      timer.events.push({
        ...event,
        elapsedSeconds: getElapsedSeconds(timer, now),
      });
    }),
    lastEventRemoved: updateTimer(timer => {
      timer.events.pop();
    }),
    rhythmIdentified: updateTimer((timer, { rhythm }) => {
      findLastEvent(timer, 'rhythm').detail = rhythm;
    }),
    intervalChanged: updateTimer((timer, { reminderId, seconds }) => {
      timer.intervals[reminderId] = seconds;
    }),
    metronomeToggled: updateTimer(timer => {
      timer.isMetronomeOn = !timer.isMetronomeOn;
    }),
    /** Moves the start with the device clock, which keeps the elapsed time running. */
    clockSetBack: updateTimer((timer, { offsetMs }) => {
      timer.startedAt -= offsetMs;
      timer.wasClockChanged = true;
    }),
    timerEnded: updateTimer((timer, { now }, state) => {
      const durationSeconds = getElapsedSeconds(timer, now);
      state.summaries.unshift({ ...timer, durationSeconds });
      delete state.running[timer.kind];
    }),
    expiredSummariesRemoved(state, { payload: { now } }) {
      state.summaries = state.summaries.filter(
        summary => !isSummaryExpired(summary, now),
      );
    },
  },
});

export const {
  timerStarted,
  eventLogged,
  lastEventRemoved,
  rhythmIdentified,
  intervalChanged,
  metronomeToggled,
  clockSetBack,
  timerEnded,
  expiredSummariesRemoved,
} = timersSlice.actions;

export const selectTimer = (state, kind) => state.timers.running[kind];

export const selectRunningTimers = createSelector(
  [state => state.timers.running],
  running => [running.arrest, running.incident].filter(Boolean),
);

/** Newest first. */
export const selectSummaries = state => state.timers.summaries;
