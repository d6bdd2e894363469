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

/** A string `name` must match the whole accessible name. */
const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** Presses the last match, which is on the topmost screen or sheet. */
const pressControl = (page, role, name) =>
  page.getByRole(role, { name, exact: true }).last().click();

const pressButton = (page, name) => pressControl(page, 'button', name);

module.exports = { expect, getButton, pressButton, pressControl, test };
