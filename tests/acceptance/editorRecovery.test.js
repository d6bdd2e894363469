import { screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../src/api/errors';
import {
  addMember,
  buildMedication,
  buildProtocol,
  createOrganization,
  generatePdf,
  renderApp,
} from '../support';
import { createEditorHelpers, waitForHome } from '../support/editor';
import { fillField, pressButton, pressControl } from '../support/interactions';

let organization;
let admin;

beforeEach(async () => {
  organization = await createOrganization();
  ({ admin } = organization);
});

const { createItem, fetchItem, fetchLibrary, openEditor } = createEditorHelpers(
  () => admin,
);

/** The next write reaches the server, and then fails as if the signal had dropped. */
function dropNextWriteReply(device) {
  const { response: interceptors } =
    device.getStore().dependencies.api.interceptors;
  const interceptorId = interceptors.use(response => {
    if (
      response.config.method === 'get' ||
      response.config.url === '/push-token'
    ) {
      return response;
    }
    interceptors.eject(interceptorId);
    throw new ApiError({ code: 'offline', message: 'The reply was dropped' });
  });
}

async function saveWithLostReply(device) {
  dropNextWriteReply(device);
  await pressButton('Save');
  await screen.findByText(/^No connection/);
}

test('saving a new item again after a lost reply creates it once', async () => {
  const device = await openEditor({ type: 'sop', mode: 'operations' });
  await fillField('Title', 'Mayday');
  await saveWithLostReply(device);

  await pressButton('Save');
  await screen.findByText('Draft saved');

  expect((await fetchLibrary()).content).toMatchObject([
    { title: 'Mayday', version: 1 },
  ]);
});

test('saving a hospital again after a lost reply succeeds', async () => {
  const device = await openEditor(undefined, 'HospitalEditor');
  await fillField('Name', 'Cedar Regional');
  await saveWithLostReply(device);

  await pressButton('Save');

  expect(await screen.findByText('Hospital saved')).toBeOnTheScreen();
});

test('scheduling again after a lost reply succeeds', async () => {
  const { id } = await createItem(buildMedication());
  const device = await openEditor({ id });
  await fillField('Class', 'Sedative');
  dropNextWriteReply(device);
  await pressButton('Save');
  await pressControl('radio', 'Schedule');
  await pressButton('Schedule');
  await screen.findByText(/^No connection/);

  await pressButton('Save');
  await pressButton('Schedule');

  expect(await screen.findByText('Change scheduled')).toBeOnTheScreen();
});

test('a repeated save conflicts with an edit made since its lost reply', async () => {
  const protocol = await createItem(buildProtocol({ status: 'draft' }));
  const device = await openEditor({ id: protocol.id });
  await fillField('Title', 'Seizures');
  await saveWithLostReply(device);
  await admin.sendRequest('PUT', `/content/${protocol.id}`, {
    ...protocol,
    version: 2,
  });

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Reload' }),
  ).toBeOnTheScreen();
});

test('publishing a pending change holds a newer one that has not synced', async () => {
  const medication = await createItem(buildMedication());
  const savePendingTag = tag =>
    admin.sendRequest('PUT', `/content/${medication.id}/pending-change`, {
      ...medication,
      tags: [tag],
    });
  await savePendingTag('Versed');
  const device = await renderApp({ account: admin, usesSocket: false });
  await device.sync();
  await device.navigate('ContentEditor', { id: medication.id });
  await savePendingTag('Nayzilam');

  await pressButton('Save');
  await pressButton('Publish');
  await waitForHome();

  expect(await fetchItem(medication)).toMatchObject({
    tags: ['Versed'],
    pendingChange: { status: 'held', snapshot: { tags: ['Nayzilam'] } },
  });
});

test('an attachment that was deleted meanwhile is marked', async () => {
  const device = await openEditor({ type: 'sop', mode: 'operations' });
  await fillField('Title', 'Mayday');
  device.controls.queuePickedFile({
    name: 'mayday.pdf',
    mediaType: 'application/pdf',
    bytes: await generatePdf(['Mayday']),
  });
  await pressButton('Upload a PDF');
  await screen.findByText('1 page');
  const [document] = (await fetchLibrary()).documents;
  await admin.sendRequest('DELETE', `/documents/${document.id}`);

  await pressButton('Save');

  await waitFor(() =>
    expect(screen.getAllByText(/^This file is no longer/)).toHaveLength(2),
  );
});

test('saving an item that was deleted meanwhile keeps the typed text', async () => {
  const { id } = await createItem(buildProtocol({ status: 'draft' }));
  const device = await openEditor({ id });
  await fillField('Title', 'Seizures');
  await admin.sendRequest('DELETE', `/content/${id}`);
  await device.sync();

  await pressButton('Save');

  expect(await screen.findByText('This item was removed.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Seizures');
});

test('an admin who is demoted during an edit returns to Home', async () => {
  const editor = await addMember(organization);
  const { member } = await editor.sendRequest('GET', '/me');
  const setRole = role =>
    admin.sendRequest('PUT', `/members/${member.id}`, { role });
  await setRole('admin');
  const device = await renderApp({ account: editor });
  await device.navigate('ContentEditor', { type: 'sop', mode: 'operations' });
  await fillField('Title', 'Mayday');

  await setRole('member');
  await device.sync();

  expect(await waitForHome()).toBeOnTheScreen();
});
