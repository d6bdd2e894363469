import { screen } from '@testing-library/react-native';
import { runBackgroundFetch } from '../../src/redux/notificationThunks';
import { selectContentItems } from '../../src/redux/slices/librarySlice';
import { createAppStore } from '../../src/redux/store';
import {
  addMember,
  buildHospital,
  buildProtocol,
  createDevice,
  createOrganization,
  renderApp,
  uploadPdf,
  waitForMail,
  waitUntil,
} from '../support';
import { fillField, pressButton } from '../support/interactions';

const REMOVAL_NOTICE = /You were removed from your organization/;

let organization;
let admin;

beforeEach(async () => {
  organization = await createOrganization();
  admin = organization.admin;
});

const removeMember = ({ memberId }) =>
  admin.sendRequest('DELETE', `/members/${memberId}`);

async function readStores({ services }) {
  const keys = await services.keyValueStore.getAllKeys();
  const { searchIndex } = createAppStore(services).dependencies;
  return {
    recordCount: keys.filter(key => key.includes(organization.id)).length,
    fileCount: (await services.fileStore.listFiles()).length,
    searchCursor: await searchIndex.getCursor(),
    displayedCount: services.pushService.controls.displayed.length,
  };
}

test('a removed member who relaunches online has an empty cache and sees Join', async () => {
  await admin.sendRequest('POST', '/content', buildProtocol());
  await admin.sendRequest('POST', '/hospitals', buildHospital());
  await uploadPdf(admin, { pageTexts: ['Needle decompression'] });
  const member = await addMember(organization);
  const device = await createDevice({ account: member, usesSocket: false });
  await admin.sendRequest('POST', '/notifications', { title: 'Road closed' });
  await createAppStore(device.services).dispatch(runBackgroundFetch());
  expect(await readStores(device)).toMatchObject({
    fileCount: 1,
    displayedCount: 1,
  });

  await removeMember(member);
  await device.launchApp();

  expect(await screen.findByText(REMOVAL_NOTICE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
  expect(await readStores(device)).toEqual({
    recordCount: 0,
    fileCount: 0,
    searchCursor: null,
    displayedCount: 0,
  });
});

test('an open app shows Join as soon as its member is removed', async () => {
  const member = await addMember(organization);
  const device = await renderApp({ account: member });
  await device.sync();

  await removeMember(member);

  expect(await screen.findByText(REMOVAL_NOTICE)).toBeOnTheScreen();
});

test('a demoted admin loses the drafts', async () => {
  const draft = buildProtocol({ status: 'draft' });
  await admin.sendRequest('POST', '/content', draft);
  const account = await addMember(organization, { role: 'admin' });
  const device = await renderApp({ account, usesSocket: false });
  const getItems = () => selectContentItems(device.getStore().getState());
  expect(getItems()).toHaveLength(1);

  await admin.sendRequest('PUT', `/members/${account.memberId}`, {
    role: 'member',
  });
  await device.sync();

  expect(getItems()).toEqual([]);
});

describe('the Members screen', () => {
  const getRoster = () => admin.sendRequest('GET', '/members');

  async function openMembers() {
    const device = await renderApp({ account: admin, usesSocket: false });
    await device.navigate('Members');
    return device;
  }

  test('removes a member after a confirmation', async () => {
    await addMember(organization);
    await openMembers();

    await pressButton(/Sam Ortega/);
    await pressButton('Remove from organization');
    await pressButton('Remove member');

    await screen.findByText('Sam Ortega was removed');
    expect(await getRoster()).toHaveLength(1);
  });

  test('promotes a member', async () => {
    await addMember(organization);
    await openMembers();

    await pressButton(/Sam Ortega/);
    await pressButton('Make admin');
    await pressButton('Yes, make admin');

    await screen.findByText('Sam Ortega is now an admin');
    expect((await getRoster())[1].role).toBe('admin');
  });

  test('says why the last admin cannot step down', async () => {
    await openMembers();

    await pressButton(/Dana Whitfield/);
    await pressButton('Remove admin role');
    await pressButton('Yes, remove the role');

    expect(await screen.findByText(/needs an admin/)).toBeOnTheScreen();
  });

  test('invites a pasted list and keeps the refused address', async () => {
    const email = `recruit-${organization.id}@example.com`;
    await openMembers();

    await pressButton('Invite by e-mail');
    await fillField('E-mail addresses', `Ana <${email}>, lee.example.com`);
    await pressButton('Send 2 invitations');

    expect((await waitForMail(email)).text).toContain(organization.inviteCode);
    expect(
      await screen.findByDisplayValue('lee.example.com'),
    ).toBeOnTheScreen();
  });

  test('shares the new code after a rotation', async () => {
    const device = await openMembers();

    await pressButton('Replace');
    await pressButton('Replace code');
    await screen.findByText('Invite code changed');
    await pressButton('Share');

    const membership = await admin.sendRequest('GET', '/me');
    const [text] = await waitUntil(
      () => device.controls.getCalls('linking.shareText')[0],
    );
    expect(text).toContain(membership.organization.inviteCode);
  });
});

test('an admin changes the pediatric weight limit with a decimal comma', async () => {
  const device = await renderApp({ account: admin, usesSocket: false });
  await device.navigate('OrganizationSettings');

  await fillField('Up to', '36,5');
  await pressButton('Save');

  await screen.findByText('Settings saved');
  const membership = await admin.sendRequest('GET', '/me');
  expect(membership.organization.settings).toMatchObject({
    pediatricAgeLimitYears: 15,
    pediatricWeightLimitKg: 36.5,
  });
});
