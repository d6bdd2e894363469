import { screen, waitFor } from '@testing-library/react-native';
import { createOrganization, renderApp } from '../support';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { getResultCard } from '../support/tools';

let account;

beforeAll(async () => {
  account = (await createOrganization()).admin;
});

async function enterCalculation({
  toolId,
  choices = [],
  surfaces = [],
  texts = {},
}) {
  const device = await renderApp({ account, usesSocket: false });
  await device.navigate('Tool', { toolId });
  for (const choice of choices) {
    await pressControl('radio', choice);
  }
  for (const surface of surfaces) {
    await pressControl('checkbox', surface);
  }
  for (const [label, text] of Object.entries(texts)) {
    await fillField(label, text);
  }
  return device;
}

test.each([
  {
    toolId: 'infusionRate',
    choices: ['mcg/kg/min', '60'],
    texts: {
      Dose: '5',
      Weight: '70',
      'Drug in bag': '400',
      'Bag volume': '250',
    },
    expectedText: '13 gtt/min',
  },
  {
    toolId: 'burn',
    surfaces: ['Trunk, front', 'Left leg, front', 'Left leg, back'],
    texts: { Weight: '79' },
    expectedText: '5,688 mL',
  },
  {
    toolId: 'broselow',
    texts: { Length: '95' },
    expectedText: 'Within 1 cm of white, 15–18 kg.',
  },
  { toolId: 'ettSize', choices: ['2 years'], expectedText: '4.0 mm' },
  {
    toolId: 'pediatricVitals',
    choices: ['Under 1 month'],
    expectedText: '100–205',
  },
  {
    toolId: 'tidalVolume',
    choices: ['Male', 'Feet, inches'],
    texts: { Feet: '5', Inches: '10' },
    expectedText: '438–584 mL',
  },
  {
    toolId: 'oxygenDuration',
    choices: ['E'],
    texts: { Pressure: '2000', Flow: '4' },
    expectedText: '126 min',
  },
  {
    toolId: 'pumpPressure',
    choices: ['1¾ in', 'Down'],
    texts: {
      'Hose length': '200',
      Flow: '150',
      'Nozzle pressure': '100',
      Elevation: '20',
    },
    expectedText: '160 psi',
  },
  {
    toolId: 'smoothBoreFlow',
    choices: ['15/16', 'Handline, 50 psi'],
    expectedText: '185 gpm',
  },
  {
    toolId: 'fireFlow',
    choices: ['75%'],
    texts: { Length: '60', Width: '40' },
    expectedText: /unreliable above 50%/,
  },
])('$toolId shows $expectedText', async calculation => {
  await enterCalculation(calculation);

  expect(getResultCard().getByText(calculation.expectedText)).toBeOnTheScreen();
});

test.each([
  {
    toolId: 'dose',
    texts: { Dose: '1', Weight: '3500' },
    expectedText: 'Enter 0.5 to 300 kg',
  },
  {
    toolId: 'broselow',
    texts: { Length: '150' },
    expectedText: 'Outside tape range',
  },
  {
    toolId: 'idealBodyWeight',
    choices: ['Female'],
    texts: { Height: '150' },
    expectedText: /Do not use actual weight/,
  },
])('$toolId refuses $texts with a message and no result', async calculation => {
  await enterCalculation(calculation);

  expect(screen.getByText(calculation.expectedText)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Result')).toBeNull();
});

test('RACE scores only the item of the weak side that was chosen last', async () => {
  await enterCalculation({
    toolId: 'race',
    choices: [
      /^Face 1/,
      /^Arm 1/,
      /^Leg 1/,
      /^Gaze 1/,
      /Right$/,
      /^Aphasia 2/,
      /Left$/,
      /^Agnosia 1/,
    ],
  });

  expect(screen.getByText('5')).toBeOnTheScreen();
});

test('Copy result copies the figures, the notes and the formula', async () => {
  const { controls } = await enterCalculation({
    toolId: 'dose',
    texts: { Weight: '120', Dose: '0.2', 'Max dose': '10', Concentration: '5' },
  });

  await pressButton('Copy result');

  await waitFor(() =>
    expect(controls.state.clipboardText.split('\n')).toEqual([
      'Weight-based dose',
      'Give: 10 mg',
      'Draw up: 2 mL (of 5 mg/mL)',
      'Dose capped at the 10 mg max',
      '0.2 mg/kg × 120 kg = 24 mg, capped at 10 mg',
      '10 mg ÷ 5 mg/mL = 2 mL',
    ]),
  );
});

test('Operations lists the fireground tools first and keeps the others', async () => {
  const device = await renderApp({ account, usesSocket: false });
  await pressControl('radio', 'Operations');

  await device.navigate('Tabs', { screen: 'Tools' });

  expect(
    screen
      .getAllByText(/^(GCS|Pump pressure)$/)
      .map(title => title.props.children),
  ).toEqual(['Pump pressure', 'GCS']);
});
