import { screen } from '@testing-library/react-native';
import {
  buildDoseRow,
  buildMedication,
  buildProtocol,
  createOrganization,
  renderApp,
} from '../support';
import { advanceClock } from '../support/clock';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { getResultCard, setFourYearOld } from '../support/tools';

const CHILD_VOLUME_TEXT = '0.64 mL of 5 mg/mL';

/** Opens a protocol that links 0.2 mg/kg of midazolam, changed by `rowFields`. */
async function openSeizureProtocol(rowFields) {
  const { admin } = await createOrganization();
  const medication = await admin.sendRequest(
    'POST',
    '/content',
    buildMedication({ doseRows: [buildDoseRow(rowFields)] }),
  );
  const protocol = await admin.sendRequest(
    'POST',
    '/content',
    buildProtocol({ medications: [medication] }),
  );
  const device = await renderApp({ account: admin, usesSocket: false });
  const showProtocol = () =>
    device.navigate('ContentDetail', { id: protocol.id });
  await showProtocol();
  const changeMedication = async fields => {
    await admin.sendRequest('PUT', `/content/${medication.id}`, {
      ...medication,
      ...fields,
    });
    await device.sync();
  };
  const changeDose = fields =>
    changeMedication({ doseRows: [{ ...medication.doseRows[0], ...fields }] });
  return { device, showProtocol, changeMedication, changeDose };
}

async function enterWeight(
  weightText,
  { ageText = '', ageUnit = 'yr', buttonLabel = 'Set patient' } = {},
) {
  await pressButton(buttonLabel);
  await pressButton('Adult or known weight');
  await fillField('Weight', weightText);
  await fillField('Age (optional)', ageText);
  await pressControl('radio', ageUnit);
  await pressButton('Use this patient');
}

const openCalculator = () => pressButton(/^Calculate Midazolam IM/);

describe('setting the patient', () => {
  test('two taps and no keyboard give a 4-year-old’s midazolam in mL', async () => {
    await openSeizureProtocol();

    await pressButton('Set patient');
    await pressButton('4 years, 16 kg');

    expect(screen.getByText('3.2 mg')).toBeOnTheScreen();
    expect(screen.getByText(CHILD_VOLUME_TEXT)).toBeOnTheScreen();
  });

  test('a screen reader gets the dose from the chip’s label', async () => {
    await openSeizureProtocol();

    await setFourYearOld();

    expect(screen.getByLabelText(/Give 3\.2 mg \(0\.64 mL/)).toBeOnTheScreen();
  });

  test('a new patient starts with no burned area', async () => {
    const { device } = await openSeizureProtocol();
    await enterWeight('90');
    await device.navigate('Tool', { toolId: 'burn' });
    await pressControl('checkbox', 'Trunk, front');
    await pressButton(/^Patient card/);

    await enterWeight('60', { buttonLabel: 'New patient' });
    await pressButton('Back');

    expect(await screen.findByText('Tap the burned areas')).toBeOnTheScreen();
  });

  test('an adult’s weight set earlier plays no part in the child’s dose', async () => {
    const { device, showProtocol } = await openSeizureProtocol();
    await enterWeight('90');
    await device.navigate('Tabs', { screen: 'Home' });

    await setFourYearOld();
    await showProtocol();

    expect(screen.getByText(CHILD_VOLUME_TEXT)).toBeOnTheScreen();
  });

  test('a weight over twice the estimate for the age needs confirmation', async () => {
    await openSeizureProtocol();

    await enterWeight('35', { ageText: '4' });

    expect(screen.queryByText('7 mg')).toBeNull();
    await pressButton('Use 35 kg');
    expect(screen.getByText('7 mg')).toBeOnTheScreen();
  });

  test('the patient survives a relaunch', async () => {
    const { device, showProtocol } = await openSeizureProtocol();
    await setFourYearOld();

    await device.launchApp();
    await showProtocol();

    expect(await screen.findByText(CHILD_VOLUME_TEXT)).toBeOnTheScreen();
  });

  test('the patient card overrides the population with one tap', async () => {
    await openSeizureProtocol({ population: 'adult' });
    await setFourYearOld();
    await pressButton(/^Patient card/);

    await pressControl('radio', 'Adult doses');

    expect(await screen.findByText(CHILD_VOLUME_TEXT)).toBeOnTheScreen();
  });
});

describe('after 30 minutes', () => {
  test('doses hide although the patient was viewed in between', async () => {
    await openSeizureProtocol();
    await setFourYearOld();
    advanceClock(20 * 60);
    await openCalculator();

    advanceClock(10 * 60);

    expect(await screen.findByText('Same patient?')).toBeOnTheScreen();
    expect(screen.queryByText('3.2 mg')).toBeNull();
  });

  test('one tap on "Same patient?" shows the doses again', async () => {
    await openSeizureProtocol();
    await setFourYearOld();
    advanceClock(30 * 60);

    await pressButton(/^Same patient\?/);

    expect(screen.getByText(CHILD_VOLUME_TEXT)).toBeOnTheScreen();
  });
});

describe('a row for 1 month and over', () => {
  test('shows a 6-day-old no number, and says who it is for', async () => {
    await openSeizureProtocol({ minAgeMonths: 1 });

    await enterWeight('3.5', { ageText: '6', ageUnit: 'day' });

    expect(screen.queryByText('0.7 mg')).toBeNull();
    expect(screen.getByText('Pediatric, 1 month and over')).toBeOnTheScreen();
  });

  test('shows a number only once the patient has an age', async () => {
    await openSeizureProtocol({ minAgeMonths: 1 });
    await enterWeight('16');
    expect(screen.queryByText(CHILD_VOLUME_TEXT)).toBeNull();

    await pressButton('Add age');
    await fillField('Age', '4');
    await pressButton('Use this age');

    expect(screen.getByText(CHILD_VOLUME_TEXT)).toBeOnTheScreen();
  });
});

describe('the prefilled calculator', () => {
  test('agrees with the chip and the medication page', async () => {
    await openSeizureProtocol();
    await pressButton('Set patient');
    await pressControl('radio', 'Weight');
    await fillField('Weight', '35');
    await pressControl('radio', 'lb');
    await pressButton('Use this patient');

    expect(screen.getByText('3.18 mg')).toBeOnTheScreen();
    await pressControl('link', 'Midazolam');
    expect(await screen.findByText('3.18 mg')).toBeOnTheScreen();
    await openCalculator();
    expect(getResultCard().getByText('3.18 mg')).toBeOnTheScreen();
  });

  test('converts the patient’s weight when the unit changes', async () => {
    await openSeizureProtocol();
    await setFourYearOld();
    await openCalculator();

    await pressControl('radio', 'lb');

    expect(getResultCard().getByText('3.2 mg')).toBeOnTheScreen();
  });

  test('gives no result for a row that does not apply to the patient', async () => {
    await openSeizureProtocol({
      population: 'adult',
      dosePerKg: null,
      fixedDose: 10,
    });
    await setFourYearOld();

    await openCalculator();

    expect(screen.getByText(/^Not for a pediatric patient/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Result')).toBeNull();
  });

  test.each([
    [{ Weight: '16', Age: '30' }, /Check that it fits age 30 years/],
    [{ Weight: '35', Age: '4' }, /pounds were not typed as kilograms/],
  ])('warns about a typed %j', async (textsByLabel, expectedWarning) => {
    await openSeizureProtocol({ minAgeMonths: 1 });
    await openCalculator();

    await fillField('Weight', textsByLabel.Weight);
    await fillField('Age', textsByLabel.Age);

    expect(getResultCard().getByText(expectedWarning)).toBeOnTheScreen();
  });

  test('says that an edited rule is no longer the agency’s dose', async () => {
    await openSeizureProtocol();
    await setFourYearOld();
    await openCalculator();

    await fillField('Dose', '0.3');

    expect(
      getResultCard().getByText(/no longer your agency’s dose/),
    ).toBeOnTheScreen();
  });
});

describe('a sync', () => {
  test('that changes a chip’s dose says what it was', async () => {
    const { changeDose } = await openSeizureProtocol();

    await changeDose({ dosePerKg: 0.1 });

    expect(
      screen.getByText(/dose changed .* It was 0\.2 mg\/kg/),
    ).toBeOnTheScreen();
  });

  test('that changes the calculator’s dose recalculates and says so', async () => {
    const { changeDose } = await openSeizureProtocol();
    await setFourYearOld();
    await openCalculator();

    await changeDose({ concentrationPerMl: 1 });

    expect(getResultCard().getByText('3.2 mL')).toBeOnTheScreen();
    expect(screen.getByText(/dose changed .* 5 mg\/mL/)).toBeOnTheScreen();
  });

  test('that unpublishes the medication leaves its chip no number', async () => {
    const { changeMedication } = await openSeizureProtocol();

    await changeMedication({ status: 'draft' });

    expect(screen.getByText('Medication not available')).toBeOnTheScreen();
    expect(screen.queryByText(/mg/)).toBeNull();
  });
});
