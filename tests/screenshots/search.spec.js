const { expect, pressButton, test } = require('../support/playwright');

test('search', async ({ page, app }) => {
  await app.open('member');
  await app.navigate('Search');
  const searchField = page.getByRole('searchbox', { name: 'Search' });
  const captureQuery = async (query, expectedText, name) => {
    await searchField.fill(query);
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await app.capture(name);
  };

  await captureQuery('', 'Search everything', 'search-empty');
  await captureQuery('siezure', /Showing seizure/, 'search-corrected');
  await captureQuery('amioderone', /Did you mean/, 'search-suggestion');
  await captureQuery('mayday', /results? in Operations/, 'search-other-mode');
  await captureQuery('xylophone', /try another name/, 'search-no-match');
  await captureQuery('versed', /Uses Midazolam/, 'search-brand-name');
  await captureQuery('decompression', /PDF pages/, 'search-pages');
  await page
    .getByRole('button', { name: /p\. \d+/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Back' }).last().click();
  await captureQuery('', 'Recent searches', 'search-recent');

  await app.navigate('SearchGroup', {
    query: 'patient',
    type: 'page',
    mode: null,
  });
  await expect(page.getByText(/results for “patient”/)).toBeVisible();
  await app.capture('search-group');
});

test('PDF viewer', async ({ page, app }) => {
  await app.open('member');
  const { id: documentId } = await app.findRecord('Protocol manual');

  await app.navigate('DocumentViewer', { documentId, query: 'decompression' });
  await expect(page.getByText(/^1 of \d+$/)).toBeVisible();
  await expect(page.locator('canvas').first()).toBeVisible();
  await app.capture('viewer-find');

  await page
    .getByRole('searchbox', { name: 'Find in this PDF' })
    .fill('siezure');
  await expect(page.getByText('No hits in this PDF.')).toBeVisible();
  await app.capture('viewer-no-hits');

  await page.getByRole('button', { name: 'Contents and go to page' }).click();
  await page.getByLabel('Go to page', { exact: true }).fill('999');
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await expect(page.getByText(/Enter a page from 1 to/)).toBeVisible();
  await app.capture('viewer-contents');

  await app.navigate('DocumentViewer', { documentId: 'removed' });
  await expect(page.getByText('Item removed')).toBeVisible();
  await app.capture('viewer-removed');
});

test('PDF that has not downloaded', async ({ page, app }) => {
  await page.route(/\/documents\/.+\/file/, route => route.abort());
  await app.open('member');
  const { id: documentId } = await app.findRecord('Protocol manual');

  await app.navigate('DocumentViewer', { documentId });
  await expect(page.getByText('Not on this phone yet')).toBeVisible();
  await app.capture('viewer-missing');

  // Left unanswered, so that the download stays in progress.
  await page.route(/\/documents\/.+\/file/, () => {});
  await pressButton(page, 'Download now');
  await expect(page.getByText('Downloading this PDF')).toBeVisible();
  await app.capture('viewer-downloading');
});

test('PDF that does not open', async ({ page, app }) => {
  await app.open('member');
  const { id: documentId } = await app.findRecord('Protocol manual');
  await page.evaluate(() => {
    const { loadPdf } = window.preview;
    window.preview.loadPdf = () => loadPdf('/settings.json');
  });

  await app.navigate('DocumentViewer', { documentId });
  await expect(page.getByText('This PDF did not open')).toBeVisible();
  await app.capture('viewer-unreadable');
});

test('PDF that find cannot fully search', async ({ page, app }) => {
  await app.open('member');
  const { id: documentId } = await app.findRecord('Protocol manual');
  const captureDocument = async (fields, expectedText, name) => {
    await page.route(/\/sync(\?|$)/, async route => {
      const response = await route.fetch({
        url: route.request().url().split('?')[0],
      });
      const json = await response.json();
      Object.assign(
        json.documents.find(({ id }) => id === documentId),
        fields,
      );
      await route.fulfill({ response, json });
    });
    await app.relaunch();
    await app.navigate('DocumentViewer', { documentId, query: 'pacing pads' });
    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(page.locator('canvas').first()).toBeVisible();
    await app.capture(name);
  };

  const unsearchablePages = [3, 4, 9].map(pageNumber => ({
    page: pageNumber,
    reason: 'scanned',
  }));
  await captureDocument(
    { unsearchablePages },
    /Cannot search pages/,
    'viewer-skipped-pages',
  );
  await captureDocument(
    { textStatus: 'pending' },
    /still being read/,
    'viewer-text-pending',
  );
  await captureDocument(
    { sha256: '0'.repeat(64) },
    /^Superseded/,
    'viewer-superseded',
  );
});
