const { createOrganization } = require('../support/accounts');
const { buildDoseRow, buildMedication } = require('../support/builders');
const {
  expect,
  pressButton,
  pressControl,
  test,
} = require('../support/playwright');

async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).last().fill(text);
  }
}

async function showTab(app) {
  await app.navigate('Tabs', { screen: 'Tools' });
}

async function captureResult(page, app, name) {
  await page
    .getByRole('group', { name: 'Result' })
    .last()
    .scrollIntoViewIfNeeded();
  await app.capture(name);
}

const CALCULATIONS = [
  {
    toolId: 'dose',
    texts: { Weight: '120', Dose: '0.2', 'Max dose': '10', Concentration: '5' },
  },
  {
    toolId: 'dripRate',
    choices: ['15'],
    texts: { Volume: '1000', Time: '480' },
  },
  {
    toolId: 'infusionRate',
    choices: ['mcg/kg/min', '60'],
    texts: {
      Dose: '5',
      Weight: '70',
      'Drug in bag': '400',
      'Bag volume': '250',
    },
  },
  { toolId: 'broselow', texts: { Length: '95' } },
  { toolId: 'pediatricVitals', choices: ['4 years'] },
  { toolId: 'ettSize', choices: ['5 years'] },
  {
    toolId: 'idealBodyWeight',
    choices: ['Female', 'Feet, inches'],
    texts: { Feet: '5', Inches: '6' },
  },
  { toolId: 'tidalVolume', choices: ['Male'], texts: { Height: '180' } },
  {
    toolId: 'oxygenDuration',
    choices: ['E'],
    texts: { Pressure: '2000', Flow: '4' },
  },
  {
    toolId: 'pumpPressure',
    choices: ['1¾ in'],
    texts: {
      'Hose length': '200',
      Flow: '150',
      'Nozzle pressure': '100',
      Elevation: '20',
    },
  },
  { toolId: 'smoothBoreFlow', choices: ['15/16', 'Handline, 50 psi'] },
  {
    toolId: 'fireFlow',
    choices: ['75%'],
    texts: { Length: '60', Width: '40' },
  },
];

const SCORE_ANSWERS = {
  gcs: ['Eyes 2, To pain', 'Verbal 2, Sounds', 'Motor 4, Withdraws'],
  apgar: [
    'Appearance 1, Blue extremities',
    'Pulse 2, 100 or more',
    'Grimace 1, Grimace',
    'Activity 2, Active',
    'Respiration 2, Good, crying',
  ],
  cincinnati: [
    'Face Abnormal, One side moves less',
    'Arm Normal, Neither arm drifts',
    'Speech Normal, Right words, no slurring',
  ],
  race: [
    'Face 2, Fully uneven',
    'Arm 2, Cannot lift',
    'Leg 1, Drops sooner',
    'Gaze 0, No deviation',
    'Weak side Left',
    'Agnosia 1, Recognizes one',
  ],
};

test('calculators', async ({ page, app }) => {
  await app.open('member');
  await showTab(app);
  await app.capture('tools-tab');

  for (const { toolId, choices = [], texts = {} } of CALCULATIONS) {
    await app.navigate('Tool', { toolId });
    await app.capture(`tools-${toolId}-empty`);
    for (const choice of choices) {
      await pressControl(page, 'radio', choice);
    }
    await fillFields(page, texts);
    await captureResult(page, app, `tools-${toolId}`);
  }
});

test('scores and burns', async ({ page, app }) => {
  await app.open('member');
  for (const [toolId, answers] of Object.entries(SCORE_ANSWERS)) {
    await app.navigate('Tool', { toolId });
    await app.capture(`tools-${toolId}-empty`);
    for (const answer of answers) {
      await pressControl(page, 'radio', answer);
    }
    await app.capture(`tools-${toolId}`);
  }

  await app.navigate('Tool', { toolId: 'burn' });
  for (const surface of ['Trunk, front', 'Left arm, front', 'Left arm, back']) {
    await pressControl(page, 'checkbox', surface);
  }
  await app.capture('tools-burn');
  await fillFields(page, { Weight: '80' });
  await captureResult(page, app, 'tools-burn-result');
  await pressControl(page, 'radio', 'Child, under 16');
  await pressControl(page, 'radio', '1–4');
  await pressControl(page, 'checkbox', 'Right hand, front');
  await pressControl(page, 'radio', '½');
  await pressControl(page, 'checkbox', 'Left thigh, back');
  await app.capture('tools-burn-child');
  await pressButton(page, 'List');
  await app.capture('tools-burn-list');
});

test('patient', async ({ page, app }) => {
  await app.open('member');
  const protocol = await app.findRecord('Seizure');
  await app.navigate('ContentDetail', { id: protocol.id });
  const chip = page.getByRole('button', {
    name: /^Calculate Midazolam IM, Pediatric/,
  });
  await chip.scrollIntoViewIfNeeded();
  await app.capture('patient-none');

  await pressButton(page, 'Set patient');
  await app.capture('patient-sheet-age');
  await pressControl(page, 'radio', 'Tape color');
  await app.capture('patient-sheet-tape');
  await pressControl(page, 'radio', 'Weight');
  await fillFields(page, { Weight: '40', 'Age (optional)': '4' });
  await app.capture('patient-sheet-weight');
  await pressButton(page, 'Use this patient');
  await app.capture('patient-implausible-weight');
  await pressButton(page, 'Go back');
  await pressControl(page, 'radio', 'Age');
  await pressButton(page, '5 years, 18 kg');
  await chip.scrollIntoViewIfNeeded();
  await app.capture('patient-chips');

  await chip.click();
  await app.capture('patient-calculator');
  await fillFields(page, { Dose: '0.3', Weight: '3,500' });
  await app.capture('patient-calculator-invalid');
  await fillFields(page, { Weight: '20' });
  await captureResult(page, app, 'patient-calculator-edited');

  await app.navigate('PatientCard');
  await app.capture('patient-card');
  await page
    .getByRole('button', { name: /^Calculate Epinephrine/ })
    .last()
    .scrollIntoViewIfNeeded();
  await app.capture('patient-card-doses');
  await page.clock.setFixedTime(Date.now() + 31 * 60 * 1000);
  await expect(page.getByText('Doses are hidden')).toBeVisible();
  await app.capture('patient-expired');
});

test('unusual dose rows', async ({ page, app }) => {
  const { admin } = await createOrganization();
  const medication = await admin.sendRequest(
    'POST',
    '/content',
    buildMedication({
      title: 'Hydroxocobalamin with sodium thiosulfate, cyanide kit',
      doseRows: [
        { route: 'IN', dosePerKg: 1, rangeUpperBound: 1.5, maxDose: 20 },
        {
          route: 'IV',
          unit: 'mcg',
          isPerMinute: true,
          dosePerKg: 5,
          rangeUpperBound: 20,
          maxDose: null,
          concentrationPerMl: 1600,
        },
        { route: 'SQ', dosePerKg: 0.001, minDose: 0.02, concentrationPerMl: 1 },
        { route: 'IO', minAgeMonths: 1 },
      ].map(buildDoseRow),
    }),
  );
  await app.open(admin);
  await showTab(app);
  await pressButton(page, 'Set patient');
  await pressControl(page, 'radio', 'Tape color');
  await pressButton(page, 'White, 15–18 kg');
  await app.navigate('PatientCard');
  await app.capture('patient-unusual-rows');

  const [rangeRow, infusionRow] = medication.doseRows;
  const openRow = ({ id }) =>
    app.navigate('Tool', {
      toolId: 'dose',
      medicationId: medication.id,
      doseRowId: id,
    });
  await openRow(infusionRow);
  await pressControl(page, 'radio', '60');
  await captureResult(page, app, 'tools-dose-infusion');
  await openRow(rangeRow);
  await captureResult(page, app, 'tools-dose-range');

  await admin.sendRequest('PUT', `/content/${medication.id}`, {
    ...medication,
    doseRows: [{ ...rangeRow, maxDose: 15 }],
  });
  await page.getByRole('alert').last().scrollIntoViewIfNeeded();
  await app.capture('tools-dose-changed');
  await admin.sendRequest('DELETE', `/content/${medication.id}`);
  await expect(page.getByText('Medication not available')).toBeVisible();
  await app.capture('tools-dose-removed');
});
