import { fireEvent, screen } from '@testing-library/react-native';
import { buildUpload } from '../../dev/demo/httpClient';
import {
  addMember,
  buildProtocol,
  createOrganization,
  generatePdf,
  renderApp,
  uploadPdf,
  waitUntil,
} from '../support';
import { pressButton } from '../support/interactions';

const PAGE_TEXTS = [
  'Introduction',
  'Open the airway.',
  'Perform needle decompression on the injured side.',
  'Splint the limb.',
];

async function publishManual(pageTexts = PAGE_TEXTS) {
  const organization = await createOrganization();
  const document = await uploadPdf(organization.admin, {
    title: 'Field manual',
    pageTexts,
  });
  return { ...organization, document };
}

async function replacePdf(admin, { id, version }, pageTexts) {
  const bytes = await generatePdf(pageTexts);
  await admin.sendRequest(
    'PUT',
    `/documents/${id}`,
    buildUpload({
      bytes,
      fileName: 'manual.pdf',
      mediaType: 'application/pdf',
      version,
    }),
  );
  await waitUntil(
    async () =>
      (await admin.sendRequest('GET', `/documents/${id}`)).textStatus ===
      'ready',
  );
}

async function launchOffline(organization) {
  const device = await renderApp({ account: await addMember(organization) });
  await device.setAirplaneMode(true);
  await device.launchApp();
  return device;
}

async function searchFor(device, query) {
  await device.navigate('Search');
  fireEvent.changeText(screen.getByLabelText('Search'), query);
}

test('finds a word of a cached PDF in airplane mode and opens the viewer at its page', async () => {
  const device = await launchOffline(await publishManual());

  await searchFor(device, 'decompression');
  await pressButton(/Field manual/);

  expect(await screen.findByLabelText('PDF page 3')).toBeOnTheScreen();
  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test('names a PDF hit by the protocol that covers its page, and leads to that protocol', async () => {
  const organization = await publishManual();
  const { id: documentId, sha256 } = organization.document;
  const documentRanges = [{ documentId, sha256, firstPage: 3, lastPage: 4 }];
  await organization.admin.sendRequest(
    'POST',
    '/content',
    buildProtocol({ title: 'Chest trauma', body: { documentRanges } }),
  );
  const device = await launchOffline(organization);

  await searchFor(device, 'decompression');
  await pressButton(/Chest trauma \| Field manual/);
  await pressButton('Open Chest trauma');

  expect(await screen.findByText('Protect the airway.')).toBeOnTheScreen();
});

test('goes to the hit on page 212 after a scroll by hand from the hit on page 3', async () => {
  const pageTexts = Array.from({ length: 212 }, (_, index) =>
    [2, 211].includes(index) ? 'Apply a tourniquet.' : 'Reassess the patient.',
  );
  const organization = await publishManual(pageTexts);
  const device = await launchOffline(organization);
  await device.navigate('DocumentViewer', {
    documentId: organization.document.id,
    query: 'tourniquet',
  });

  fireEvent(await screen.findByLabelText('PDF page 3'), 'scrollToPage', 40);
  await pressButton('Next hit');

  expect(await screen.findByLabelText('PDF page 212')).toBeOnTheScreen();
});

test('opens a superseded file without the page number or the text of its replacement', async () => {
  const organization = await publishManual();
  const { admin, document } = organization;
  const device = await renderApp({ account: await addMember(organization) });
  jest
    .spyOn(device.services.fileStore, 'downloadFile')
    .mockResolvedValue({ status: 503 });
  await replacePdf(admin, document, [
    'Preface',
    'Perform needle decompression.',
  ]);
  await device.sync();

  await searchFor(device, 'decompression');
  await pressButton(/Field manual/);

  expect(await screen.findByText(/^Superseded/)).toBeOnTheScreen();
  expect(screen.getByLabelText('PDF page 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Find in this PDF')).toBeNull();
});

test('returns to the same page after a PDF fails to open and is tried again', async () => {
  const organization = await publishManual();
  const device = await launchOffline(organization);
  await device.navigate('DocumentViewer', {
    documentId: organization.document.id,
    page: 3,
  });
  fireEvent(
    await screen.findByLabelText('PDF page 3'),
    'error',
    new Error('Render failed'),
  );

  await pressButton('Try again');

  expect(await screen.findByLabelText('PDF page 3')).toBeOnTheScreen();
});

test('opens a PDF that was still downloading as soon as it arrives', async () => {
  const organization = await createOrganization();
  const device = await renderApp({
    account: await addMember(organization),
    usesSocket: false,
  });
  const { fileStore } = device.services;
  const { downloadFile } = fileStore;
  let resumeDownload;
  const resumption = new Promise(resolve => {
    resumeDownload = resolve;
  });
  fileStore.downloadFile = request =>
    resumption.then(() => downloadFile(request));
  const { id } = await uploadPdf(organization.admin, { pageTexts: PAGE_TEXTS });
  const sync = device.sync();
  await device.navigate('DocumentViewer', { documentId: id });
  await screen.findByText('Downloading this PDF');

  resumeDownload();
  await sync;

  expect(await screen.findByLabelText('PDF page 1')).toBeOnTheScreen();
});

test('warns that results may be missing when the index is lost offline', async () => {
  const device = await launchOffline(await publishManual());
  await device.services.searchDatabase.reset();
  await device.launchApp();

  await searchFor(device, 'decompression');

  expect(await screen.findByText(/Search needs a sync/)).toBeOnTheScreen();
});
