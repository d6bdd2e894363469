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

/** Whether `patient` was set shortly before the arrest, or set or confirmed during it. */
export const isPatientOfArrest = (patient, timer) =>
  patient.setAt >= timer.startedAt - RECENT_PATIENT_MS ||
  patient.confirmedAt >= timer.startedAt;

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
  const intervals = selectIntervals(getState(), kind);
  dispatch(timerStarted({ id: nanoid(), kind, intervals, now: Date.now() }));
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
