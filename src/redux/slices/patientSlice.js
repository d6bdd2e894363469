import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getPopulation } from '../../calculators';
import { selectOrganization } from './sessionSlice';

export const PATIENT_EXPIRY_MS = 30 * 60 * 1000;
const CLOCK_CORRECTION_TOLERANCE_MS = 60 * 1000;

/**
 * @typedef {object} PatientEntry
 * @property {number} weightKg
 * @property {'known' | 'age' | 'tape'} weightSource
 * @property {number | null} [ageMonths]
 * @property {'kg' | 'lb'} [weightUnit] The unit that a known weight was typed in.
 * @property {string} [tapeColor]
 */

const addTimestamp = payload => ({ payload, meta: { timestamp: Date.now() } });

export const patientSlice = createSlice({
  name: 'patient',
  initialState: { entry: null },
  reducers: {
    /** Takes a PatientEntry, and keeps nothing of the previous patient. */
    setPatient: {
      prepare: addTimestamp,
      reducer(state, { payload, meta }) {
        state.entry = {
          ageMonths: null,
          ...payload,
          populationOverride: null,
          setAt: meta.timestamp,
          confirmedAt: meta.timestamp,
        };
      },
    },
    /** Takes months. The patient stays the same one, and the age decides the population. */
    setPatientAge: {
      prepare: addTimestamp,
      reducer(state, { payload, meta }) {
        if (state.entry) {
          state.entry.ageMonths = payload;
          state.entry.populationOverride = null;
          state.entry.confirmedAt = meta.timestamp;
        }
      },
    },
    /** Restarts the expiry period. Does nothing without a patient. */
    confirmPatient: {
      prepare: () => addTimestamp(),
      reducer(state, { meta }) {
        if (state.entry) {
          state.entry.confirmedAt = meta.timestamp;
        }
      },
    },
    overridePopulation(state, { payload }) {
      if (state.entry) {
        state.entry.populationOverride = payload;
      }
    },
    clearPatient(state) {
      state.entry = null;
    },
  },
});

export const {
  setPatient,
  setPatientAge,
  confirmPatient,
  overridePopulation,
  clearPatient,
} = patientSlice.actions;

export const selectPediatricLimits = state =>
  selectOrganization(state)?.settings;

/** The patient whether or not it has expired. Doses come from `usePatient`. */
export const selectStoredPatient = createSelector(
  [state => state.patient.entry, selectPediatricLimits],
  (entry, limits) => {
    if (!entry) {
      return null;
    }
    const defaultPopulation = getPopulation(entry, limits);
    const population = entry.populationOverride ?? defaultPopulation;
    return {
      ...entry,
      population,
      isPopulationOverridden: population !== defaultPopulation,
    };
  },
);

/** A clock that was set back leaves the elapsed time unknown, so that expires too. */
export function isPatientExpired(patient, now) {
  const elapsedMs = now - patient.confirmedAt;
  return (
    elapsedMs >= PATIENT_EXPIRY_MS || elapsedMs < -CLOCK_CORRECTION_TOLERANCE_MS
  );
}
