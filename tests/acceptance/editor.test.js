import { screen } from '@testing-library/react-native';
import {
  createIllustrationPng,
  ILLUSTRATION_NAMES,
} from '../../dev/demo/illustrations';
import {
  buildHospital,
  buildMedication,
  buildProcedure,
  buildProtocol,
  createOrganization,
  generatePdf,
} from '../support';
import { createEditorHelpers, waitForHome } from '../support/editor';
import { fillField, pressButton, pressControl } from '../support/interactions';

let admin;

beforeEach(async () => {
  ({ admin } = await createOrganization());
});

const { createItem, fetchItem, fetchLibrary, openEditor } = createEditorHelpers(
  () => admin,
);

async function editDose(dose) {
  await pressButton(/^Edit dose/);
  await fillField('Dose', dose);
  await pressButton('Done');
  await screen.findByText(new RegExp(`^${dose} mg/kg`));
}

test('an offline save shows a message and keeps the form', async () => {
  const device = await openEditor({ type: 'sop', mode: 'operations' });
  await fillField('Title', 'Mayday');
  await device.setAirplaneMode(true);

  await pressButton('Save');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mayday');
});

test('leaving with unsaved edits asks first', async () => {
  await openEditor({ type: 'sop', mode: 'operations' });
  await fillField('Title', 'Mayday');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mayday');
});

test('a tenfold dose is published only after its warning is confirmed', async () => {
  const medication = await createItem(buildMedication());
  await openEditor({ id: medication.id });
  await editDose('2');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();

  await pressControl('checkbox', /fivefold/);
  await pressButton('Publish');
  await waitForHome();

  expect((await fetchItem(medication)).doseRows).toMatchObject([
    { id: medication.doseRows[0].id, dosePerKg: 2 },
  ]);
});

test('a scheduled edit waits beside the live version', async () => {
  const medication = await createItem(buildMedication());
  await openEditor({ id: medication.id });
  await editDose('0.1');

  await pressButton('Save');
  await pressControl('radio', 'Schedule');
  await pressButton('Schedule');
  await waitForHome();

  expect(await fetchItem(medication)).toMatchObject({
    doseRows: [{ dosePerKg: 0.2 }],
    pendingChange: {
      status: 'scheduled',
      snapshot: { doseRows: [{ dosePerKg: 0.1 }] },
    },
  });
});

test('unpublishing a medication first lists the protocols that link it', async () => {
  const medication = await createItem(buildMedication());
  await createItem(buildProtocol({ medications: [medication] }));
  await openEditor({ id: medication.id });

  await pressControl('switch', 'Published');
  await pressButton('Save');
  expect(
    await screen.findByText(/^1 protocol will show .*: Seizure$/),
  ).toBeOnTheScreen();
  await pressButton('Unpublish');
  await waitForHome();

  expect((await fetchItem(medication)).status).toBe('draft');
});

test('deleting an item from its detail screen closes both screens', async () => {
  const protocol = await createItem(buildProtocol());
  const device = await openEditor({ id: protocol.id }, 'ContentDetail');
  await device.navigate('ContentEditor', { id: protocol.id });

  await pressButton('Delete item');
  await pressButton('Delete');
  await waitForHome();

  expect((await fetchLibrary()).content).toEqual([]);
});

test('a step keeps its picture when it is moved', async () => {
  const procedure = await createItem(buildProcedure({ status: 'draft' }));
  const device = await openEditor({ id: procedure.id });
  device.controls.queuePickedFile({
    name: 'site.png',
    mediaType: 'image/png',
    bytes: createIllustrationPng(ILLUSTRATION_NAMES[0]),
  });

  await pressButton('Add a picture to step 2');
  await screen.findByRole('button', { name: 'Remove picture from step 2' });
  await pressButton('Move step 2 up');
  await pressButton('Save');
  await waitForHome();

  expect((await fetchItem(procedure)).steps).toMatchObject([
    { text: 'Insert the needle.', imageDocId: expect.any(String) },
    { text: 'Find the site.', imageDocId: null },
  ]);
});

test('pasted lines become checklist items', async () => {
  await openEditor({ type: 'checklist', mode: 'operations' });
  await fillField('Title', 'Engine check');

  await fillField('New items', '1. Fuel\n2. Lights\n');
  await pressButton('Add items');
  await pressButton('Save');
  await screen.findByText('Draft saved');

  expect((await fetchLibrary()).content).toMatchObject([
    { checklistItems: [{ text: 'Fuel' }, { text: 'Lights' }] },
  ]);
});

test('an uploaded PDF is attached when the protocol is saved', async () => {
  const protocol = await createItem(buildProtocol({ status: 'draft' }));
  const device = await openEditor({ id: protocol.id });
  device.controls.queuePickedFile({
    name: 'seizure.pdf',
    mediaType: 'application/pdf',
    bytes: await generatePdf(['Seizure']),
  });

  await pressButton('Upload a PDF');
  await screen.findByText('1 page');
  await pressButton('Save');
  await waitForHome();

  expect((await fetchItem(protocol)).documentIds).toHaveLength(1);
});

test('a file that is not a PDF is refused with the cause', async () => {
  const device = await openEditor({ type: 'protocol', mode: 'medical' });
  device.controls.queuePickedFile({
    name: 'notes.pdf',
    mediaType: 'application/pdf',
    bytes: new TextEncoder().encode('plain text'),
  });

  await pressButton('Upload a PDF');

  expect(await screen.findByText(/^This file is not a PDF/)).toBeOnTheScreen();
});

test('editing a hospital keeps its door codes as typed', async () => {
  const doorCodes = [{ label: 'Bay', code: '0042#' }];
  const hospital = await admin.sendRequest(
    'POST',
    '/hospitals',
    buildHospital({ doorCodes }),
  );
  await openEditor({ id: hospital.id }, 'HospitalEditor');

  await fillField('Name', 'Cedar Medical Center');
  await pressButton('Save');
  await waitForHome();

  expect((await fetchLibrary()).hospitals).toMatchObject([
    { name: 'Cedar Medical Center', doorCodes },
  ]);
});
