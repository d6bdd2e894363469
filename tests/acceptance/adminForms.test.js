import { once } from 'node:events';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildMedication,
  buildProtocol,
  buildSection,
  createOrganization,
  generatePdf,
  uploadPdf,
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
const waitForRemoval = text =>
  waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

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
