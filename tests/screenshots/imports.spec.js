const { createOrganization } = require('../support/accounts');
const {
  createSplitManual,
  generateManual,
  MEDICATION_SHEET,
} = require('../support/manuals');
const { uploadPdf } = require('../support/pdfs');
const { expect, test } = require('../support/playwright');

const HEADINGS = [
  'Chest pain of suspected cardiac origin (C-1)',
  'Seizure (M-1)',
  'Seizure (M-1)',
  'Burns (T-1)',
  'Stroke (M-2)',
  'Allergic reaction and anaphylaxis (M-3)',
];

const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).click();

async function chooseFile(page, buttonName, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

test('upload and split a manual', async ({ page, app }) => {
  await app.open((await createOrganization()).admin);
  await expect(page.getByText('Set up your library')).toBeVisible();
  await app.capture('setup-guide');
  await clickButton(page, /^Upload your manual/);
  await chooseFile(page, 'Upload a PDF', 'notes.pdf', 'Shift notes');
  await expect(page.getByText(/is not a PDF/)).toBeVisible();
  await app.capture('documents-empty-error');

  const manual = await generateManual(HEADINGS);
  await chooseFile(page, 'Upload a PDF', 'Protocols 2026.pdf', manual);
  await expect(page.getByText('Every page can be searched.')).toBeVisible();
  await app.capture('document-manage');
  await clickButton(page, /^Split into protocols/);
  await page.getByRole('checkbox', { name: /^Burns/ }).click();
  await app.capture('split-manual');
  await clickButton(page, 'Edit Seizure');
  await clickButton(page, 'Next page');
  await expect(page.locator('.pdf-view canvas')).toBeVisible();
  await app.capture('split-section');
  await clickButton(page, 'Done');
  await clickButton(page, 'Create 4 draft protocols');
  await expect(page.getByText('4 of 4 selected')).toBeVisible();
  await app.capture('bulk-actions');
  await clickButton(page, 'More actions');
  await app.capture('bulk-menu');
  await clickButton(page, 'Set category');
  await app.capture('bulk-category');
});

test('replace a split manual', async ({ page, app }) => {
  const { admin } = await createOrganization();
  await createSplitManual(admin, HEADINGS);
  await app.open(admin);
  await app.navigate('Documents');
  await app.capture('documents');
  await clickButton(page, /^Protocols 2026/);
  const edition = await generateManual([
    HEADINGS[0],
    'Sepsis (M-4)',
    'Seizure (M-1)',
    ...HEADINGS.slice(4),
  ]);
  await chooseFile(
    page,
    'Replace with a new edition',
    'Protocols 2027.pdf',
    edition,
  );
  await expect(page.getByText('Not found', { exact: true })).toBeVisible();
  await app.capture('replacement-review');
  await clickButton(page, /^Burns/);
  await expect(page.locator('.pdf-view canvas')).toBeVisible();
  await app.capture('replacement-pages');
  await clickButton(page, 'It’s not in this edition');
  await clickButton(page, 'Replace the PDF');
  await app.capture('replacement-confirm');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard edits');
  await page.getByText(/waiting for your review/).scrollIntoViewIfNeeded();
  await app.capture('document-replacement-waiting');
  await clickButton(page, 'Delete PDF');
  await app.capture('document-in-use');
  await clickButton(page, 'OK');
  await app.setApiReachable(false);
  await clickButton(page, /^Split into protocols/);
  await expect(page.getByText('The pages did not load')).toBeVisible();
  await app.capture('split-offline');
});

test('a PDF whose text extraction failed', async ({ page, app }) => {
  const { admin } = await createOrganization();
  const { id } = await uploadPdf(admin, {
    bytes: await generateManual(HEADINGS),
  });
  // A real failure needs a file that exhausts the extraction's time or memory limit.
  await page.route(`${process.env.TEST_API_URL}/sync*`, async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.documents = json.documents.map(document => ({
      ...document,
      textStatus: 'failed',
      textFailureReason: 'file_too_complex',
    }));
    await route.fulfill({ response, json });
  });
  await app.open(admin);
  await app.navigate('DocumentManage', { documentId: id });
  await expect(page.getByText(/too complex to read/)).toBeVisible();
  await app.capture('document-extraction-failed');
});

test('import medications', async ({ page, app }) => {
  await app.open((await createOrganization()).admin);
  await app.navigate('Import', { kind: 'medications' });
  await app.capture('import-file');
  const invalidSheet = MEDICATION_SHEET.replace(',mg,', ',,').replace(
    '100',
    '"1,000"',
  );
  await chooseFile(page, 'Choose a spreadsheet', 'Drug list.csv', invalidSheet);
  await expect(page.getByText(/has 2 rows/)).toBeVisible();
  await app.capture('import-mapping');
  await clickButton(page, 'Ceiling: Not imported');
  await app.capture('import-field-choice');
  await page.getByRole('radio', { name: /^Max dose/ }).click();
  await clickButton(page, 'Preview');
  await expect(page.getByText('Row 3, Ceiling')).toBeVisible();
  await app.capture('import-errors');
  await chooseFile(
    page,
    'Choose the corrected file',
    'Drug list.csv',
    MEDICATION_SHEET,
  );
  await clickButton(page, 'Preview');
  await expect(page.getByText('Unchanged')).toBeVisible();
  await app.capture('import-preview');
  await clickButton(page, 'Import 2 medications');
  await expect(page.getByText('2 medications imported')).toBeVisible();
  await app.capture('import-done');
  await clickButton(page, 'Review and publish');
  await clickButton(page, 'Publish 2');
  await app.capture('bulk-publish-review');
});
