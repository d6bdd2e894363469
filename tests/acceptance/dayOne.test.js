import { screen, waitFor } from '@testing-library/react-native';
import {
  addMember,
  createOrganization,
  renderApp,
  uploadPdf,
} from '../support';
import { fillField, pressButton, pressControl } from '../support/interactions';
import {
  createSplitManual,
  generateManual,
  MEDICATION_SHEET,
} from '../support/manuals';

const HEADINGS = [
  'Chest pain (C-1)',
  'Seizure (M-1)',
  'Burns (T-1)',
  'Stroke (M-2)',
];

const queueFile = (device, name, content) =>
  device.controls.queuePickedFile({ name, bytes: Buffer.from(content) });

async function openAsAdmin(admin, ...route) {
  const device = await renderApp({ account: admin });
  await device.navigate(...route);
  return device;
}

async function publishSelection(itemCount) {
  await pressButton(`Publish ${itemCount}`);
  await screen.findByText(`Review ${itemCount} items`);
  await pressButton('Publish');
  await screen.findByText(`0 of ${itemCount} selected`);
}

const findItem = (device, title) =>
  Object.values(device.getStore().getState().library.content).find(
    item => item.title === title,
  );

test('a member reads a split protocol and an imported dose offline', async () => {
  const organization = await createOrganization();
  const adminDevice = await renderApp({ account: organization.admin });
  queueFile(adminDevice, 'Protocols.pdf', await generateManual(HEADINGS));
  await pressButton(/^Upload your manual/);
  await pressButton('Upload a PDF');
  await pressButton(/^Split into protocols/);
  await pressButton('Edit Seizure');
  await fillField('Title', 'Seizures');
  await pressButton('Done');
  await pressControl('checkbox', /^Burns/);
  await pressButton('Create 3 draft protocols');
  await publishSelection(3);

  await adminDevice.navigate('Import', { kind: 'medications' });
  queueFile(adminDevice, 'drugs.csv', MEDICATION_SHEET);
  await pressButton('Choose a spreadsheet');
  await pressButton('Ceiling: Not imported');
  await pressControl('radio', /^Max dose/);
  await pressButton('Preview');
  await pressButton('Import 2 medications');
  await pressButton('Review and publish');
  await publishSelection(2);

  const device = await renderApp({ account: await addMember(organization) });
  await device.sync();
  await device.setAirplaneMode(true);
  await device.launchApp();
  await device.navigate('ContentDetail', {
    id: findItem(device, 'Seizures').id,
  });
  await pressButton(/Page 2/);
  expect(await screen.findByLabelText('PDF page 2')).toBeOnTheScreen();
  await device.navigate('ContentDetail', {
    id: findItem(device, 'Midazolam').id,
  });
  expect(await screen.findByText('0.2 mg/kg')).toBeOnTheScreen();
  expect(screen.getByText(/max 10 mg/i)).toBeOnTheScreen();
}, 180_000);

test('a new edition goes live only after its missing section is settled', async () => {
  const { admin } = await createOrganization();
  const { document } = await createSplitManual(admin, HEADINGS);
  const device = await openAsAdmin(admin, 'DocumentManage', {
    documentId: document.id,
  });
  const newHeadings = [
    'Stroke (M-2)',
    'Chest pain (C-1)',
    'Sepsis (M-3)',
    'Seizure (M-1)',
  ];
  queueFile(device, 'Protocols 2027.pdf', await generateManual(newHeadings));

  await pressButton('Replace with a new edition');
  expect(
    await screen.findByRole('button', { name: 'Replace the PDF' }),
  ).toBeDisabled();
  await pressButton(/^Burns/);
  await pressButton('It’s not in this edition');
  await pressButton('Replace the PDF');
  await pressButton('Replace');

  await waitFor(() =>
    expect(findItem(device, 'Seizure').body.documentRanges).toMatchObject([
      { documentId: document.id, firstPage: 4, lastPage: 4 },
    ]),
  );
});

test('publishing a PDF gives it to members under its new title', async () => {
  const organization = await createOrganization();
  const { admin } = organization;
  const { id } = await uploadPdf(admin, {
    pageTexts: ['Rehab'],
    status: 'draft',
  });
  await openAsAdmin(admin, 'DocumentManage', { documentId: id });

  await fillField('Title', 'Fireground guide');
  await pressControl('switch', 'Published');
  await pressButton('Save');

  await screen.findByText('Saved');
  const member = await addMember(organization);
  const { documents } = await member.sendRequest('GET', '/sync');
  expect(documents).toMatchObject([{ id, title: 'Fireground guide' }]);
});

test('deleting a PDF returns to the list without it', async () => {
  const { admin } = await createOrganization();
  await uploadPdf(admin, { pageTexts: ['Rehab'], title: 'Old manual' });
  await openAsAdmin(admin, 'Documents');
  await pressButton(/^Old manual/);

  await pressButton('Delete PDF');
  await pressButton('Delete');

  expect(await screen.findByText('No PDFs yet')).toBeOnTheScreen();
});

test('an upload of a truncated PDF names the cause', async () => {
  const { admin } = await createOrganization();
  const device = await openAsAdmin(admin, 'Documents');
  queueFile(
    device,
    'Protocols.pdf',
    (await generateManual(HEADINGS)).slice(0, 900),
  );

  await pressButton('Upload a PDF');

  expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
});

test('the preview names the row and column of an error', async () => {
  const { admin } = await createOrganization();
  const device = await openAsAdmin(admin, 'Import', { kind: 'medications' });
  queueFile(device, 'drugs.csv', MEDICATION_SHEET.replace(',mcg,', ',,'));

  await pressButton('Choose a spreadsheet');
  await pressButton('Preview');

  expect(await screen.findByText('Row 3, Unit')).toBeOnTheScreen();
});

test('a template is saved with the byte-order mark that Excel needs', async () => {
  const { admin } = await createOrganization();
  const device = await openAsAdmin(admin, 'Import', { kind: 'hospitals' });

  await pressButton(/^Save a template/);

  await screen.findByText('File saved');
  const [[{ text }]] = device.controls.getCalls('documentPicker.saveFile');
  expect(text).toMatch(/^\ufeffName,Address,/);
});
