import { once } from 'node:events';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../src/api/errors';
import {
  addMember,
  buildMedication,
  buildProtocol,
  buildSection,
  createOrganization,
  generatePdf,
  renderApp,
  uploadPdf,
} from '../support';
import { fillField, pressButton, pressControl } from '../support/interactions';

let organization;
let admin;

beforeEach(async () => {
  organization = await createOrganization();
  ({ admin } = organization);
});

const createItem = item => admin.sendRequest('POST', '/content', item);
const fetchItem = ({ id }) => admin.sendRequest('GET', `/content/${id}`);
const fetchLibrary = () => admin.sendRequest('GET', '/sync');
const waitForHome = () => screen.findByRole('tab', { name: 'Home' });
const waitForRemoval = text =>
  waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

async function openEditor(params, routeName = 'ContentEditor') {
  const device = await renderApp({ account: admin });
  await device.navigate(routeName, params);
  return device;
}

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

test('publishing an edited pending change removes it', async () => {
  const medication = await createItem(buildMedication());
  await admin.sendRequest(
    'PUT',
    `/content/${medication.id}/pending-change`,
    medication,
  );
  await openEditor({ id: medication.id });

  await pressButton('Save');
  await pressButton('Publish');
  await waitForHome();

  expect((await fetchItem(medication)).pendingChange).toBeNull();
});

test('leaving during an upload asks first', async () => {
  const device = await openEditor({ type: 'sop', mode: 'operations' });
  device
    .getStore()
    .dependencies.api.interceptors.request.use(config =>
      config.url === '/documents'
        ? once(config.signal, 'abort').then(() => config)
        : config,
    );
  device.controls.queuePickedFile({
    name: 'mayday.pdf',
    mediaType: 'application/pdf',
    bytes: await generatePdf(['Mayday']),
  });
  await pressButton('Upload a PDF');
  await screen.findByRole('button', { name: 'Uploading…' });

  await pressButton('Back');

  expect(await screen.findByText('Discard your edits?')).toBeOnTheScreen();
});

test('a dose error clears when the other field is corrected', async () => {
  const { id } = await createItem(buildMedication());
  await openEditor({ id });
  await pressButton(/^Edit dose/);
  await fillField('Min dose', '20');
  await pressButton('Done');
  await screen.findByText('The minimum cannot be above the maximum');

  await fillField('Max dose', '30');

  await waitForRemoval(/^The minimum cannot|^Check the marked/);
});

test('a dose keeps its typed text after Keep editing', async () => {
  const { id } = await createItem(buildMedication());
  await openEditor({ id });
  await pressButton(/^Edit dose/);
  await fillField('Dose', '0.3');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Dose')).toHaveDisplayValue('0.3');
});

test('a refused tag shows its error beside the field until it is corrected', async () => {
  await openEditor({ type: 'sop', mode: 'operations' });
  await fillField('Title', 'Mayday');
  await fillField('Other names', 'x'.repeat(201));
  await pressButton('Save');
  await waitFor(() => expect(screen.getAllByText(/200/)).toHaveLength(2));

  await fillField('Other names', 'Firefighter down');

  await waitForRemoval(/200/);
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

test('pages of a manual are saved with the hash of its file', async () => {
  const manual = await uploadPdf(admin, { pageTexts: ['Mayday', 'Rehab'] });
  await openEditor({ type: 'sop', mode: 'operations' });
  await fillField('Title', 'Mayday');

  await pressButton('Link pages of a manual');
  await fillField('First page', '1');
  await fillField('Last page', '2');
  await pressButton('Done');
  await pressButton('Save');
  await screen.findByText('Draft saved');

  const item = (await fetchLibrary()).content.find(
    ({ title }) => title === 'Mayday',
  );
  expect(item.body.documentRanges).toEqual([
    { documentId: manual.id, sha256: manual.sha256, firstPage: 1, lastPage: 2 },
  ]);
});

test('removing a section keeps the text and dose links of the others', async () => {
  const medication = await createItem(buildMedication());
  const sections = ['Adult', 'Child', 'Notes'].map(heading =>
    buildSection({ heading, markdown: `${heading} text` }),
  );
  const medicationLinks = sections.map(({ id, heading }) => ({
    medicationId: medication.id,
    doseRowId: medication.doseRows[0].id,
    sectionId: id,
    note: heading,
  }));
  const protocol = await createItem(
    buildProtocol({ status: 'draft', body: { sections }, medicationLinks }),
  );
  await openEditor({ id: protocol.id });

  await pressButton('Move section 3 up');
  await pressButton('Remove section 1');
  await pressButton('Remove');
  await pressButton('Save');
  await waitForHome();

  expect(await fetchItem(protocol)).toMatchObject({
    body: { sections: [sections[2], sections[1]] },
    medicationLinks: medicationLinks.slice(1),
  });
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

test('a bulk publication keeps the note and options of a pending change', async () => {
  const medication = await createItem(buildMedication());
  await admin.sendRequest('PUT', `/content/${medication.id}/pending-change`, {
    ...medication,
    tags: ['Versed'],
    publication: {
      changeNote: 'Brand name added',
      requiresAcknowledgement: true,
    },
  });
  await openEditor(
    { type: 'medication', mode: 'medical', selectedIds: [medication.id] },
    'BulkActions',
  );

  await pressButton('Publish 1');
  await pressButton('Publish');
  await screen.findByText('1 item published');

  expect((await fetchItem(medication)).change).toMatchObject({
    note: 'Brand name added',
    requiresAcknowledgement: true,
  });
});

test('the error of a past effective time clears when the timing changes', async () => {
  const { id } = await createItem(buildMedication());
  const device = await openEditor({ id });
  await pressButton('Save');
  await pressControl('radio', 'Schedule');
  act(() =>
    screen
      .UNSAFE_getByType(device.services.DateTimeInput)
      .props.onChange(new Date(0)),
  );
  await pressButton('Schedule');
  await screen.findByText('Choose a time in the future.');

  await pressControl('radio', 'Now');

  expect(screen.queryByText('Choose a time in the future.')).toBeNull();
});

test('organization settings save only the edited limit', async () => {
  await openEditor(undefined, 'OrganizationSettings');

  await fillField('Younger than', '14');
  await pressButton('Save');
  await waitForHome();

  expect((await fetchLibrary()).organization.settings).toMatchObject({
    pediatricAgeLimitYears: 14,
    pediatricWeightLimitKg: 40,
  });
});
