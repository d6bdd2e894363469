import {
  confirmPatient,
  isPatientExpired,
  overridePopulation,
  PATIENT_EXPIRY_MS,
  patientSlice,
  selectStoredPatient,
  setPatient,
  setPatientAge,
} from './patientSlice';

const CHILD_ENTRY = { weightSource: 'age', weightKg: 16, ageMonths: 48 };

function selectPatientAfter(actions, settings) {
  const patient = actions.reduce(
    patientSlice.reducer,
    patientSlice.getInitialState(),
  );
  return selectStoredPatient({
    patient,
    session: { organization: { settings } },
  });
}

test('a new patient keeps neither the age nor the override of the last', () => {
  const patient = selectPatientAfter([
    setPatient(CHILD_ENTRY),
    overridePopulation('pediatric'),
    setPatient({ weightSource: 'known', weightKg: 80 }),
  ]);

  expect(patient).toMatchObject({
    weightKg: 80,
    ageMonths: null,
    population: 'adult',
  });
});

test('an added age decides the population in place of an override', () => {
  const patient = selectPatientAfter([
    setPatient({ weightSource: 'known', weightKg: 45 }),
    overridePopulation('pediatric'),
    setPatientAge(20 * 12),
  ]);

  expect(patient).toMatchObject({ weightKg: 45, population: 'adult' });
});

test('the organization’s age limit decides the population', () => {
  expect(
    selectPatientAfter([setPatient(CHILD_ENTRY)], { pediatricAgeLimitYears: 4 })
      .population,
  ).toBe('adult');
});

test('confirming creates no patient', () => {
  expect(selectPatientAfter([confirmPatient()])).toBeNull();
});

test.each([
  [PATIENT_EXPIRY_MS - 1, false],
  [PATIENT_EXPIRY_MS, true],
  [-1000, false],
  [-3_600_000, true],
])(
  '%d ms after confirmation, isPatientExpired is %p',
  (elapsedMs, expectedExpiry) => {
    expect(isPatientExpired({ confirmedAt: 1e12 }, 1e12 + elapsedMs)).toBe(
      expectedExpiry,
    );
  },
);
