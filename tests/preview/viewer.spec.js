const { addMember, createOrganization } = require('../support/accounts');
const { uploadPdf } = require('../support/pdfs');
const { expect, test } = require('../support/playwright');

const PAGE_COUNT = 30;
const HIT_PAGES = [3, 24];

async function openManual(app) {
  const organization = await createOrganization();
  const pageTexts = Array.from({ length: PAGE_COUNT }, (_, index) =>
    HIT_PAGES.includes(index + 1)
      ? 'Perform needle decompression.'
      : 'Reassess the patient.',
  );
  const { id } = await uploadPdf(organization.admin, {
    title: 'Field manual',
    pageTexts,
  });
  await app.open(await addMember(organization));
  await app.setApiReachable(false);
  await app.relaunch();
  return id;
}

async function expectPageShown(page, pageNumber) {
  await expect(
    page.getByText(`Page ${pageNumber} of ${PAGE_COUNT}`),
  ).toBeVisible();
  await expect(
    page.getByRole('img', { name: `PDF page ${pageNumber}`, exact: true }),
  ).toBeInViewport();
}

test('steps through the hits of a search offline, after a scroll by hand', async ({
  page,
  app,
}) => {
  await openManual(app);
  await app.navigate('Search', { query: 'needle decompression' });
  await page.getByRole('button', { name: /p\. 3$/ }).click();
  await expectPageShown(page, 3);

  await page.mouse.move(195, 300);
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText('Page 3:')).toBeVisible();
  await page.getByRole('button', { name: 'Next hit' }).click();

  await expectPageShown(page, 24);
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('reopens at the page last gone to, after a relaunch', async ({
  page,
  app,
}) => {
  const documentId = await openManual(app);
  await app.navigate('DocumentViewer', { documentId });
  await page.getByRole('button', { name: 'Contents and go to page' }).click();
  await page.getByLabel('Go to page', { exact: true }).fill('17');
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await expectPageShown(page, 17);

  await app.relaunch();
  await app.navigate('DocumentViewer', { documentId });

  await expectPageShown(page, 17);
});
