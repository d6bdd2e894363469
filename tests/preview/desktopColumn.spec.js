const { expect, test } = require('../support/playwright');

test.use({ viewport: { width: 1280, height: 800 } });

test('lays out Home as a phone in a desktop window', async ({ page, app }) => {
  await app.open('member');

  const title = page.getByText('Epinephrine', { exact: true }).first();

  await expect(title).toBeVisible();
  await expect
    .poll(async () => (await title.boundingBox()).width)
    .toBeGreaterThan(100);
});
