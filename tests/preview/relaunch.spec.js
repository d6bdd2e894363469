const { expect, test } = require('../support/playwright');

test('keeps the library, its files and its index across a reload without the API', async ({
  page,
  app,
}) => {
  await app.open('member');

  await app.setApiReachable(false);
  await app.relaunch();

  await expect(page.getByText(/^Offline – last synced/)).toBeVisible();
  const stored = await page.evaluate(async () => {
    const { services, store } = window.preview;
    return {
      fileNames: await services.fileStore.listFiles(),
      cursor: await store.dependencies.searchIndex.getCursor(),
    };
  });
  expect(stored.fileNames).not.toEqual([]);
  expect(stored.cursor).not.toBeNull();
});
