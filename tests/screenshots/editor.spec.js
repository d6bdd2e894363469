const { createOrganization } = require('../support/accounts');
const { buildMedication, buildProtocol } = require('../support/builders');
const { expect, test } = require('../support/playwright');

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

test('editors', async ({ page, app }) => {
  await app.open('admin');
  await app.navigate('AdminHub');
  await app.capture('admin-hub');
  await page.getByRole('button', { name: /^New item/ }).click();
  await app.capture('admin-new-item');
  await page.getByRole('button', { name: /^Procedure/ }).click();
  await getButton(page, 'Save').click();
  await app.capture('editor-procedure-errors');

  await app.navigate('AdminHub');
  await app.navigate('ContentEditor', {
    type: 'checklist',
    mode: 'operations',
  });
  await page
    .getByRole('textbox', { name: 'New items' })
    .fill('Fuel over three quarters\nLights and siren');
  await getButton(page, 'Add items').click();
  await app.capture('editor-checklist');
  await getButton(page, 'Back').click();
  await app.capture('editor-discard');
  await getButton(page, 'Discard edits').click();

  await app.navigate('ContentEditor', {
    id: (await app.findRecord('Seizure')).id,
  });
  await app.capture('editor-protocol');
  await getButton(page, 'Link a dose').nth(1).scrollIntoViewIfNeeded();
  await app.capture('editor-protocol-links');
  await getButton(page, 'Link a dose').nth(1).click();
  await app.capture('editor-dose-picker');
  await getButton(page, 'Close').click();
  await page
    .getByRole('switch', { name: 'Published' })
    .scrollIntoViewIfNeeded();
  await app.capture('editor-protocol-pdfs');
  await getButton(page, 'Link pages of a manual').click();
  await expect(page.locator('.pdf-view canvas')).toBeVisible();
  await app.capture('editor-page-range');
  await getButton(page, 'Close').click();
  await getButton(page, 'Preview item').click();
  await app.capture('editor-preview');
  await getButton(page, 'Close').click();

  await app.navigate('HospitalEditor', {
    id: (await app.findRecord('Cedar Regional')).id,
  });
  await app.capture('editor-hospital');
});

test('dose review and conflict', async ({ page, app }) => {
  const { admin } = await createOrganization();
  const medication = await admin.sendRequest(
    'POST',
    '/content',
    buildMedication(),
  );
  await admin.sendRequest(
    'POST',
    '/content',
    buildProtocol({ medications: [medication] }),
  );
  await app.open(admin);
  await app.navigate('ContentEditor', { id: medication.id });
  await app.capture('editor-medication');
  await getButton(page, 'Delete item').click();
  await app.capture('editor-delete');
  await getButton(page, 'Cancel').click();

  await page.getByRole('button', { name: /^Edit dose/ }).click();
  await page.getByRole('textbox', { name: 'Dose', exact: true }).fill('2');
  await app.capture('editor-dose');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await app.capture('editor-review');
  await page.getByRole('checkbox', { name: /fivefold/ }).click();
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await page.getByRole('switch', { name: 'Notify members' }).click();
  await app.capture('editor-review-schedule');

  await admin.sendRequest('PUT', `/content/${medication.id}`, {
    ...medication,
    tags: ['Versed'],
  });
  await getButton(page, 'Schedule').click();
  await expect(getButton(page, 'Reload')).toBeVisible();
  await app.capture('editor-conflict');
});
