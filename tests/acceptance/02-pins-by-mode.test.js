import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addMember,
  buildMedication,
  buildProtocol,
  createOrganization,
  renderApp,
} from '../support';
import { pressButton, pressControl } from '../support/interactions';

const EMPTY_STATE_TEXT = 'Pin items from any screen with the pin icon';

const listPinLabels = () =>
  screen
    .getAllByRole('button', { name: /, (Protocol|Medication)$/ })
    .map(tile => tile.props.accessibilityLabel);

async function createLibrary() {
  const organization = await createOrganization();
  const { admin } = organization;
  const medication = await admin.sendRequest(
    'POST',
    '/content',
    buildMedication(),
  );
  const protocol = await admin.sendRequest(
    'POST',
    '/content',
    buildProtocol({ medications: [medication] }),
  );
  return {
    admin,
    medication,
    protocol,
    account: await addMember(organization),
  };
}

async function pinItem(device, item) {
  await device.navigate('ContentDetail', { id: item.id });
  await pressButton('Pin');
  await pressButton('Back');
}

test('a Medical pin is hidden in Operations and shown again in Medical', async () => {
  const { account, protocol } = await createLibrary();
  const device = await renderApp({ account });
  await screen.findByText(EMPTY_STATE_TEXT);
  await pinItem(device, protocol);

  await pressControl('radio', 'Operations');
  expect(screen.queryByText('Seizure')).toBeNull();
  expect(screen.getByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();

  await pressControl('radio', 'Medical');
  expect(listPinLabels()).toEqual(['Seizure, Protocol']);
});

test('a pinned protocol shows a 4-year-old’s dose in mL 3 taps from Home', async () => {
  const { account, protocol } = await createLibrary();
  const device = await renderApp({ account });
  await pinItem(device, protocol);
  await device.setAirplaneMode(true);
  await device.launchApp();

  await pressButton('Seizure, Protocol');
  await pressButton('Set patient');
  await pressButton('4 years, 16 kg');

  expect(await screen.findByText('0.64 mL of 5 mg/mL')).toBeOnTheScreen();
});

test('a screen reader moves a pin with an action', async () => {
  const { account, protocol, medication } = await createLibrary();
  const device = await renderApp({ account });
  await pinItem(device, protocol);
  await pinItem(device, medication);

  fireEvent(
    await screen.findByRole('button', { name: 'Seizure, Protocol' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'moveLater' } },
  );

  await device.sync();
  const { pins } = await account.sendRequest('GET', '/sync');
  expect(
    pins
      .sort((first, second) => first.position - second.position)
      .map(pin => pin.targetId),
  ).toEqual([medication.id, protocol.id]);
});

test('the pin of an unpublished item reads "Item removed" and can be unpinned', async () => {
  const { admin, account, protocol } = await createLibrary();
  const device = await renderApp({ account });
  await pinItem(device, protocol);
  await device.sync();
  await admin.sendRequest('PUT', `/content/${protocol.id}`, {
    ...protocol,
    status: 'draft',
  });
  await device.sync();

  await pressButton(/^Item removed/);
  await pressButton('Unpin');

  await waitFor(() =>
    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeOnTheScreen(),
  );
});
