/**
 * Fixtures of the preview tests and the screenshots:
 *
 *   test('medication', async ({ page, app }) => {
 *     await app.open('member');
 *     const { id } = await app.findRecord('Midazolam');
 *     await app.navigate('ContentDetail', { id });
 *     await expect(page.getByText('Benzodiazepine')).toBeVisible();
 *     await app.capture('medication');
 *   });
 *
 * All tests share the demo organization. One that changes data opens an
 * account from createOrganization (./accounts) instead.
 */
const { test: baseTest, expect } = require('@playwright/test');
const { createAppDriver } = require('./appDriver');

const test = baseTest.extend({
  async app({ page }, provideFixture, testInfo) {
    const uncaughtErrors = [];
    page.on('pageerror', error => {
      console.error(error);
      uncaughtErrors.push(error.message);
    });
    await provideFixture(createAppDriver(page, testInfo.project.name));
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});

module.exports = { expect, test };
