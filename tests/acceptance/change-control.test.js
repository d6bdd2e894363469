import { screen, waitFor } from '@testing-library/react-native';
import { addDays, subDays } from 'date-fns';
import {
  addMember,
  buildMedication,
  buildProtocol,
  createOrganization,
  renderApp,
  startTestServer,
  uploadPdf,
  waitUntil,
} from '../support';
import { fillField, pressButton, pressControl } from '../support/interactions';

const REQUIRED = {
  changeNote: 'Lower the limit.',
  requiresAcknowledgement: true,
};

let admin;
let member;
let medication;

const getPath = item => `/content/${item.id}`;
const fetchItem = item => admin.sendRequest('GET', getPath(item));

const changeDose = (item, fields) => ({
  ...item,
  doseRows: [{ ...item.doseRows[0], ...fields }],
});

const publishDose = (fields, publication) =>
  admin.sendRequest('PUT', getPath(medication), {
    ...changeDose(medication, fields),
    publication,
  });

const savePendingDose = (item, fields, options) =>
  admin.sendRequest('PUT', `${getPath(item)}/pending-change`, {
    ...changeDose(item, fields),
    ...options,
  });

const waitForPublication = item =>
  waitUntil(async () => (await fetchItem(item)).pendingChange === null);

beforeEach(async () => {
  const organization = await createOrganization();
  admin = organization.admin;
  medication = await admin.sendRequest('POST', '/content', buildMedication());
  member = await addMember(organization);
});

test('a scheduled dose change is invisible until its time, then arrives with its difference', async () => {
  const scheduleChange = effectiveAt =>
    savePendingDose(
      medication,
      { maxDose: 8 },
      { effectiveAt, publication: REQUIRED },
    );
  await scheduleChange(addDays(Date.now(), 1));
  const device = await renderApp({ account: member });
  await device.navigate('ContentDetail', { id: medication.id });
  expect(await screen.findByText(/max 10 mg/i)).toBeOnTheScreen();
  expect(screen.queryByText(/max 8 mg|Pending change/i)).toBeNull();

  await scheduleChange(new Date());
  await waitForPublication(medication);
  await device.sync();
  await device.setAirplaneMode(true);
  await pressButton(/Read and confirm/);

  expect(await screen.findByLabelText('Was: max 10 mg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Now: max 8 mg')).toBeOnTheScreen();
  expect(screen.getByText('Lower the limit.')).toBeOnTheScreen();
});

test('an offline acknowledgement reaches the report exactly once', async () => {
  await publishDose({ maxDose: 8 }, REQUIRED);
  const device = await renderApp({ account: member });
  await device.setAirplaneMode(true);
  await pressButton(/Midazolam/);
  await pressButton('I have read this');
  await screen.findByText('Marked as read');
  await device.launchApp();
  expect(screen.queryByText('To review')).toBeNull();

  await device.setAirplaneMode(false);
  await device.sync();
  await device.sync();

  const { readers } = await admin.sendRequest(
    'GET',
    `${getPath(medication)}/acknowledgements/2`,
  );
  const { acknowledgements } = await member.sendRequest('GET', '/sync');
  expect(readers.filter(reader => reader.acknowledgedAt)).toMatchObject([
    { memberId: member.memberId },
  ]);
  expect(acknowledgements).toHaveLength(1);
});

test('two workers publish a due change once', async () => {
  const secondWorker = await startTestServer({
    databaseUrl: process.env.TEST_DATABASE_URL,
  });
  try {
    await savePendingDose(
      medication,
      { maxDose: 8 },
      { effectiveAt: new Date(), publication: { notifyMembers: true } },
    );
    await waitForPublication(medication);
  } finally {
    await secondWorker.stop();
  }

  const { content, notifications } = await member.sendRequest('GET', '/sync');
  expect(content).toMatchObject([{ version: 2 }]);
  expect(notifications).toMatchObject([{ title: 'Updated: Midazolam' }]);
});

test("a protocol's chip shows Updated when its dose changed", async () => {
  const protocol = await admin.sendRequest(
    'POST',
    '/content',
    buildProtocol({ medications: [medication] }),
  );
  await publishDose({ maxDose: 8 });
  const device = await renderApp({ account: member });

  await device.navigate('ContentDetail', { id: protocol.id });

  expect(await screen.findByText('Updated')).toBeOnTheScreen();
});

test('restoring a version goes through the dose review', async () => {
  await publishDose({ dosePerKg: 0.02 });
  const device = await renderApp({ account: admin });
  await device.navigate('Revisions', { id: medication.id });

  await pressButton(/Version 1/);
  await pressButton('Restore this version');
  await pressControl('checkbox', /fivefold/);
  await pressButton('Publish');

  await screen.findByText('Restored as version 3');
  expect((await fetchItem(medication)).doseRows[0].dosePerKg).toBe(0.2);
});

test('the history says when no version was in force on a date', async () => {
  const device = await renderApp({ account: admin });
  await device.navigate('Revisions', { id: medication.id });

  await pressButton('In force on a date');
  await fillField('In force on', subDays(Date.now(), 2).toISOString());

  expect(await screen.findByText('Not published that day')).toBeOnTheScreen();
});

test("a deleted item's history opens its deleted PDF", async () => {
  const pdf = await uploadPdf(admin, { pageTexts: ['Old'], title: 'Manual' });
  const protocol = await admin.sendRequest(
    'POST',
    '/content',
    buildProtocol({ documentIds: [pdf.id] }),
  );
  await admin.sendRequest('DELETE', getPath(protocol));
  await admin.sendRequest('DELETE', `/documents/${pdf.id}`);
  const device = await renderApp({ account: admin });
  await device.navigate('DeletedItems');

  await pressButton(/Seizure/);
  await pressButton(/Version 1/);
  await pressButton(/Manual/);

  expect(await screen.findByLabelText('PDF page 1')).toBeOnTheScreen();
});

test('an admin publishes a pending change from the list', async () => {
  await savePendingDose(medication, { maxDose: 8 });
  const device = await renderApp({ account: admin });
  await device.navigate('PendingChanges');

  await pressButton(/Midazolam/);
  await pressButton('Publish or schedule');
  await pressButton('Publish');

  await screen.findByText('No pending changes');
  expect((await fetchItem(medication)).doseRows[0].maxDose).toBe(8);
});

test('a held change is reviewed against the correction before it is published', async () => {
  await savePendingDose(medication, { maxDose: 8 });
  await publishDose({ maxDose: 6 });
  const device = await renderApp({ account: admin });
  await device.navigate('PendingChange', { id: medication.id });
  await screen.findByLabelText('Live: max 6 mg');

  await pressButton('Review in the editor');
  await pressButton('Save');
  await pressButton('Publish');

  await screen.findByText('Nothing pending');
  expect((await fetchItem(medication)).doseRows[0].maxDose).toBe(8);
});

test('an admin reminds those who have not read a change', async () => {
  await publishDose({ maxDose: 8 }, REQUIRED);
  await admin.sendRequest('PUT', `${getPath(medication)}/acknowledgements/2`);
  const device = await renderApp({ account: admin });
  await device.navigate('ReadReport', { id: medication.id, version: 2 });

  await pressButton('Remind 1 member');
  await pressButton('Send reminder');

  await screen.findByText('Reminded 1 member');
  const { notifications } = await member.sendRequest('GET', '/sync');
  expect(notifications).toMatchObject([{ title: 'Please read: Midazolam' }]);
});

test('an admin exports the read report', async () => {
  await publishDose({ maxDose: 8 }, REQUIRED);
  const device = await renderApp({ account: admin });
  const saveFile = jest.spyOn(device.services.documentPicker, 'saveFile');
  await device.navigate('ReadReport', { id: medication.id, version: 2 });

  await pressButton('Export CSV');

  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  expect(saveFile.mock.calls[0][0]).toMatchObject({
    fileName: 'read-report-Midazolam-v2.csv',
    text: expect.stringContaining(`Sam Ortega,${member.email},Not read`),
  });
});
