import { act, screen } from '@testing-library/react-native';
import { runBackgroundFetch } from '../../src/redux/notificationThunks';
import { createAppStore } from '../../src/redux/store';
import {
  addMember,
  buildHospital,
  buildProtocol,
  createDevice,
  createOrganization,
  renderApp,
  waitUntil,
} from '../support';
import { fillField, pressButton, pressControl } from '../support/interactions';

const PROTOCOL_TEXT = /Protect the airway/;

let organization;
let member;

beforeEach(async () => {
  organization = await createOrganization();
  member = await addMember(organization);
});

const createProtocol = fields =>
  organization.admin.sendRequest('POST', '/content', buildProtocol(fields));

const sendNotification = fields =>
  organization.admin.sendRequest('POST', '/notifications', {
    title: 'Seizure protocol updated',
    body: 'Read it before your shift.',
    ...fields,
  });

const getTray = device => device.services.pushService.controls;

const getTrayTitles = device =>
  getTray(device).displayed.map(({ title }) => title);

async function tapPush(device) {
  const push = await waitUntil(() => getTray(device).displayed[0]);
  await act(async () => getTray(device).tap(push));
}

/** Resolves once the device's socket has authenticated. */
async function renderConnectedApp(account) {
  const device = await createDevice({ account });
  const connected = new Promise(device.services.pushService.onChange);
  await device.launchApp();
  await connected;
  return device;
}

const renderScriptedApp = () =>
  renderApp({ account: member, usesSocket: false });

test('a push arrives over the socket, and tapping it opens its protocol', async () => {
  const protocol = await createProtocol();
  const device = await renderConnectedApp(member);

  await sendNotification({ targetItemId: protocol.id });
  await tapPush(device);

  expect(await screen.findByText(PROTOCOL_TEXT)).toBeOnTheScreen();
});

test('a publication reaches an open app without a manual sync', async () => {
  const device = await renderConnectedApp(member);
  await device.navigate('LibraryList', { type: 'protocol', mode: 'medical' });

  await createProtocol({ title: 'Anaphylaxis' });

  expect(await screen.findAllByText('Anaphylaxis')).not.toHaveLength(0);
});

test('a tap syncs first when the target is not cached', async () => {
  const device = await renderScriptedApp();
  await device.sync();
  const protocol = await createProtocol();
  getTray(device).receive(
    await sendNotification({ targetItemId: protocol.id }),
  );

  await tapPush(device);

  expect(await screen.findByText(PROTOCOL_TEXT)).toBeOnTheScreen();
});

test('a tap on a deleted target says "Item removed"', async () => {
  const device = await renderScriptedApp();
  const { id } = await createProtocol();
  getTray(device).receive(await sendNotification({ targetItemId: id }));
  await organization.admin.sendRequest('DELETE', `/content/${id}`);

  await tapPush(device);

  expect(await screen.findByText('Item removed')).toBeOnTheScreen();
});

test('an uncached target is not called removed while offline', async () => {
  const device = await renderScriptedApp();
  await device.sync();
  await device.setAirplaneMode(true);
  const { id } = await createProtocol();
  getTray(device).receive(await sendNotification({ targetItemId: id }));

  await tapPush(device);

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});

test('a notification from background fetch opens its target at a cold start', async () => {
  const device = await createDevice({ account: member, usesSocket: false });
  await sendNotification({ targetItemId: (await createProtocol()).id });
  await createAppStore(device.services).dispatch(runBackgroundFetch());

  await tapPush(device);
  await device.launchApp();

  expect(await screen.findByText(PROTOCOL_TEXT)).toBeOnTheScreen();
});

test('a notification is shown once across a push, a sync and a relaunch', async () => {
  const device = await renderScriptedApp();
  const notification = await sendNotification();

  getTray(device).receive(notification);
  await device.sync();
  await device.launchApp();
  getTray(device).receive(notification);
  await device.sync();

  expect(getTrayTitles(device)).toEqual([notification.title]);
});

test('a first sync shows none of the earlier notifications', async () => {
  await sendNotification({ title: 'Earlier' });
  const device = await renderScriptedApp();

  await sendNotification({ title: 'Later' });
  await device.sync();

  expect(getTrayTitles(device)).toEqual(['Later']);
});

test('the list fills on sync when the permission is denied', async () => {
  const device = await createDevice({ account: member, usesSocket: false });
  getTray(device).allowsNotifications = false;
  await sendNotification();

  await device.launchApp();
  await pressButton('Notifications, 1 unread');

  expect(
    await screen.findByText('Read it before your shift.'),
  ).toBeOnTheScreen();
});

test('reading the list clears the unread count', async () => {
  const device = await renderScriptedApp();
  await sendNotification();
  await device.sync();

  await pressButton('Notifications, 1 unread');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

test('the push token is sent with the platform once the phone is online', async () => {
  const device = await createDevice({ account: member, usesSocket: false });
  await device.setAirplaneMode(true);
  await device.launchApp();
  await device.sync();
  const put = jest.spyOn(device.getStore().dependencies.api, 'put');

  await device.setAirplaneMode(false);

  await waitUntil(() => put.mock.calls.length > 0);
  expect(put).toHaveBeenCalledWith('/push-token', {
    token: expect.any(String),
    platform: 'ios',
  });
  await expect(put.mock.results[0].value).resolves.toHaveProperty(
    'status',
    204,
  );
});

describe('the Send form', () => {
  async function openSendForm() {
    const account = organization.admin;
    const device = await renderApp({ account, usesSocket: false });
    await device.navigate('SendNotification');
    await fillField('Title', 'New seizure doses');
  }

  async function chooseTarget(title) {
    await pressButton(/^Item to open/);
    await pressControl('radio', new RegExp(title));
  }

  test('sends a notification with its target', async () => {
    const protocol = await createProtocol();
    await openSendForm();

    await chooseTarget(protocol.title);
    await pressButton('Send');

    await screen.findByText('Notification sent');
    expect((await member.sendRequest('GET', '/sync')).notifications).toEqual([
      expect.objectContaining({
        title: 'New seizure doses',
        targetItemId: protocol.id,
      }),
    ]);
  });

  test('refuses a door code with the reason', async () => {
    await organization.admin.sendRequest('POST', '/hospitals', buildHospital());
    await openSendForm();

    await fillField('Message', 'The bay code is 4821');
    await pressButton('Send');

    expect(await screen.findByText(/hospital door code/)).toBeOnTheScreen();
  });

  test('refuses a draft target with the reason', async () => {
    const draft = await createProtocol({ status: 'draft' });
    await openSendForm();

    await chooseTarget(draft.title);
    await pressButton('Send');

    expect(await screen.findByText(/is a draft/)).toBeOnTheScreen();
  });
});
