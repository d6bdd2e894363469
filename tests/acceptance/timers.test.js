import { act, screen } from '@testing-library/react-native';
import { selectTimer } from '../../src/redux/slices/timersSlice';
import { saveDeviceState } from '../../src/redux/deviceState';
import {
  buildDoseRow,
  buildMedication,
  buildProtocol,
  createOrganization,
  renderApp,
} from '../support';
import { advanceClock } from '../support/clock';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { setFourYearOld } from '../support/tools';

const CHILD_VOLUME_TEXT = '1.6 mL of 0.1 mg/mL';
const LOGGED_DOSE_TEXT = `0.16 mg (${CHILD_VOLUME_TEXT})`;

/** An admin's phone, with a protocol that links 0.01 mg/kg of epinephrine. */
async function launchAgency({ isConfigured = true } = {}) {
  const { admin } = await createOrganization();
  const doseRow = buildDoseRow({
    route: 'IV',
    dosePerKg: 0.01,
    maxDose: 1,
    concentrationPerMl: 0.1,
  });
  const medication = await admin.sendRequest(
    'POST',
    '/content',
    buildMedication({ title: 'Epinephrine', doseRows: [doseRow] }),
  );
  const protocol = await admin.sendRequest(
    'POST',
    '/content',
    buildProtocol({ title: 'Pulseless arrest', medications: [medication] }),
  );
  if (isConfigured) {
    const { organization } = await admin.sendRequest('GET', '/sync');
    await admin.sendRequest('PUT', `/organizations/${organization.id}`, {
      settings: {
        arrest: {
          protocolId: protocol.id,
          pediatricEpinephrineRowIds: [doseRow.id],
        },
      },
    });
  }
  const device = await renderApp({ account: admin, usesSocket: false });
  advanceClock(0);
  return { admin, device, medication };
}

const startArrest = () => pressButton('Start arrest timer');
const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

test('offline, a dose at 0:30 is 3:30 old after a kill and a relaunch at 4:00', async () => {
  const { device } = await launchAgency();
  await device.setAirplaneMode(true);
  await startArrest();
  advanceClock(30);
  await pressButton('Epi given');
  await act(() => device.getStore().dispatch(saveDeviceState()));

  device.closeApp();
  advanceClock(210);
  await device.launchApp();
  await pressButton('Cardiac arrest timer: Rhythm check due · Epinephrine due');

  await expectText('Elapsed 4:00');
  await expectText('Last given 3:30 ago');
});

test('a tick re-renders the clock and not the buttons or the log', async () => {
  await launchAgency();
  await startArrest();
  const getProps = () => [
    screen.getByRole('button', { name: 'Shock' }).props,
    screen.getByText('Timer started').props,
  ];
  await expectText('Elapsed 0:00');
  await act(async () => {});
  const [buttonProps, logProps] = getProps();

  advanceClock(1);

  await expectText('Elapsed 0:01');
  expect(getProps()[0]).toBe(buttonProps);
  expect(getProps()[1]).toBe(logProps);
});

test('a logged dose keeps its value when the agency changes the row', async () => {
  const { admin, device, medication } = await launchAgency();
  await setFourYearOld();
  await startArrest();
  await pressButton('Epi given');

  await admin.sendRequest('PUT', `/content/${medication.id}`, {
    ...medication,
    doseRows: [{ ...medication.doseRows[0], dosePerKg: 0.02 }],
  });
  await device.sync();

  await expectText('0.32 mg');
  await expectText(LOGGED_DOSE_TEXT);
});

test('a patient set over 5 minutes earlier gets no dose until confirmed', async () => {
  await launchAgency();
  await setFourYearOld();
  advanceClock(301);
  await startArrest();
  await pressButton('Shock');
  expect(screen.queryByText(CHILD_VOLUME_TEXT)).toBeNull();

  await pressButton(/^Same patient\? Yes/);

  await expectText(CHILD_VOLUME_TEXT);
});

test('setting the clock back does not confirm an earlier patient', async () => {
  await launchAgency();
  await setFourYearOld();
  advanceClock(600);
  await startArrest();

  advanceClock(-480);

  await expectText(/clock was set back/);
  await expectText('Same patient?');
});

test('a logged event keeps the patient from expiring', async () => {
  await launchAgency();
  await setFourYearOld();
  await startArrest();
  advanceClock(25 * 60);
  await pressButton('Shock');
  advanceClock(25 * 60);

  await expectText('Elapsed 50:00');
  await expectText(CHILD_VOLUME_TEXT);
});

test('a double tap logs one shock, which Undo removes', async () => {
  await launchAgency({ isConfigured: false });
  await startArrest();
  await pressButton('Shock');
  await pressButton('Shock');
  await expectText('1 shock');

  advanceClock(1);
  await pressButton('Undo Shock 1');

  await expectText('0 shocks');
});

test('a double tap on a rhythm does not log the dose beneath its sheet', async () => {
  await launchAgency({ isConfigured: false });
  await startArrest();
  await pressButton('Rhythm');
  advanceClock(2);

  await pressButton('VF');
  await pressButton('Epi given');

  await expectText('VF');
  expect(screen.queryByText(/^Last given/)).toBeNull();
});

test('after ROSC, a shock needs the re-arrest first', async () => {
  await launchAgency({ isConfigured: false });
  await startArrest();

  await pressButton('ROSC');

  expect(screen.getByRole('button', { name: 'Shock' })).toBeDisabled();
});

test('the copied summary holds one log across ROSC and a re-arrest', async () => {
  const { device } = await launchAgency();
  await setFourYearOld();
  await startArrest();
  for (const name of [
    'Rhythm',
    'PEA',
    'Other',
    'IO access',
    'Epi given',
    'ROSC',
    'Re-arrest',
  ]) {
    advanceClock(10);
    await pressButton(name);
  }
  await pressButton('End');
  await pressButton('End timer');
  await pressButton('Copy');

  await expectText('Summary copied');
  expect(device.controls.state.clipboardText.match(/\(\+.*/g)).toEqual([
    '(+0:00) Timer started',
    '(+0:10) Rhythm check: PEA',
    '(+0:40) IO access',
    `(+0:50) Epinephrine IV: ${LOGGED_DOSE_TEXT}`,
    '(+1:00) ROSC',
    '(+1:10) Re-arrest',
    '(+1:10) Timer ended',
  ]);
});

test('the timer uses the row and the interval that an admin chooses', async () => {
  const { device } = await launchAgency({ isConfigured: false });
  await device.navigate('ArrestSettings');
  await fillField('Rhythm check', '1.5');
  await pressButton(/^Arrest protocol/);
  await pressControl('radio', /^Pulseless arrest/);
  await pressButton('Add to Pediatric epinephrine');
  await pressButton(/^Epinephrine IV/);
  await pressButton('Save');

  await setFourYearOld();
  await startArrest();

  await expectText('1:30');
  await expectText(CHILD_VOLUME_TEXT);
});

test('a PAR restarts the incident countdown, and a benchmark does not', async () => {
  const { device } = await launchAgency({ isConfigured: false });
  await pressControl('radio', 'Operations');
  await pressButton('Start incident timer');
  advanceClock(610);
  await pressButton('PAR complete');
  advanceClock(60);
  await pressButton('Water on the fire');

  await expectText('9:00');
  expect(
    selectTimer(device.getStore().getState(), 'incident').events,
  ).toMatchObject([
    { label: 'PAR 1 complete', elapsedSeconds: 610 },
    { label: 'Water on the fire', elapsedSeconds: 670 },
  ]);
});
