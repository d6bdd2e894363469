import { nanoid } from '@reduxjs/toolkit';
import { DEFAULT_ARREST_INTERVALS, DEFAULT_PAR_SECONDS } from '../utils/timers';
import {
  confirmPatient,
  isPatientExpired,
  selectStoredPatient,
} from './slices/patientSlice';
import { selectOrganization } from './slices/sessionSlice';
import { eventLogged, selectTimer, timerStarted } from './slices/timersSlice';

const RECENT_PATIENT_MS = 5 * 60 * 1000;

export const selectArrestSettings = state =>
  selectOrganization(state)?.settings.arrest ?? null;

/**
 * False for a patient that was not recent at the start, until it is confirmed
 * or replaced. The comparison is by equality, so a clock change cannot affect it.
 */
export const isPatientOfArrest = (patient, timer) =>
  patient.confirmedAt !== timer.stalePatientConfirmedAt;

function selectStalePatient(state, now) {
  const patient = selectStoredPatient(state);
  return patient && Math.abs(now - patient.setAt) > RECENT_PATIENT_MS
    ? patient
    : null;
}

function selectIntervals(state, kind) {
  if (kind === 'incident') {
    return { par: DEFAULT_PAR_SECONDS };
  }
  const settings = selectArrestSettings(state) ?? DEFAULT_ARREST_INTERVALS;
  return {
    rhythm: settings.rhythmCheckSeconds,
    epinephrine: settings.epinephrineSeconds,
  };
}

/**
 * Does nothing while a timer of `kind` runs. The intervals are copied, so a
 * sync cannot move a running countdown.
 */
export const startTimer = kind => (dispatch, getState) => {
  const now = Date.now();
  dispatch(
    timerStarted({
      id: nanoid(),
      kind,
      startedAt: now,
      intervals: selectIntervals(getState(), kind),
      stalePatientConfirmedAt:
        selectStalePatient(getState(), now)?.confirmedAt ?? null,
    }),
  );
};

/**
 * An arrest event restarts the patient's expiry period. It does not answer an
 * open "Same patient?", or one shock would reveal the previous call's doses.
 */
export const logEvent = (kind, event) => (dispatch, getState) => {
  const now = Date.now();
  dispatch(eventLogged({ kind, event, now }));
  const arrestTimer = kind === 'arrest' && selectTimer(getState(), kind);
  const patient = selectStoredPatient(getState());
  if (
    arrestTimer &&
    patient &&
    isPatientOfArrest(patient, arrestTimer) &&
    !isPatientExpired(patient, now)
  ) {
    dispatch(confirmPatient());
  }
};
