const { DEMO_LOGINS } = require('../../dev/demo/logins');
const { addMember, createOrganization } = require('../support/accounts');
const { expect, getButton, test } = require('../support/playwright');

async function openItem({ page, app }, title) {
  const { id } = await app.findRecord(title);
  await app.navigate('ContentDetail', { id });
  await expect(
    page.getByRole('heading', { name: title, exact: true }),
  ).toBeVisible();
}

test('home', async ({ page, app }) => {
  await app.open('member');
  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  await app.capture('home');
  await getButton(page, 'Edit pins').click();
  await app.capture('home-editing-pins');
  await getButton(page, 'Epinephrine, Medication').click();
  await app.capture('home-pin-menu');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', { name: 'Operations' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await app.capture('home-operations-offline');
});

test('library lists', async ({ page, app }) => {
  await app.open('admin');
  await app.navigate('Tabs', { screen: 'Library' });
  await expect(page.getByText('Recently updated')).toBeVisible();
  await app.capture('library');
  await getButton(page, /^Protocols/).click();
  await expect(getButton(page, /^Anaphylaxis/)).toBeVisible();
  await app.capture('library-list-admin');
  await getButton(page, 'Sort').click();
  await app.capture('library-sort');
  await getButton(page, 'Close').click();
  await openItem({ page, app }, 'Heat illness');
  await app.capture('protocol-draft');
});

test('protocols and medications', async ({ page, app }) => {
  await app.open('member');
  await openItem({ page, app }, 'Midazolam');
  await app.capture('medication');
  await openItem({ page, app }, 'Seizure');
  await app.capture('protocol');
  await getButton(page, 'Set patient').click();
  await getButton(page, '4 years, 16 kg').click();
  await getButton(page, 'Jump to Treatment').click();
  await app.capture('protocol-patient');
  await openItem({ page, app }, 'Cardiac arrest');
  await getButton(page, 'Jump to Reversible causes').click();
  await app.capture('protocol-table');
  await openItem({ page, app }, 'Ketamine');
  await app.capture('medication-changed');
  await openItem({ page, app }, 'Trauma triage and destination');
  await expect(getButton(page, /^Open pages/).locator('canvas')).toBeVisible();
  await app.capture('protocol-page-range');
  await app.navigate('ContentDetail', { id: 'removed' });
  await expect(page.getByText('Item removed')).toBeVisible();
  await app.capture('item-removed');
});

test('procedures, equipment and SOPs', async ({ page, app }) => {
  await app.open('member');
  await openItem({ page, app }, 'Tourniquet application');
  await getButton(page, 'Next').click();
  await app.capture('procedure-step');
  await page.getByRole('radio', { name: 'All steps' }).click();
  await app.capture('procedure-all-steps');
  await getButton(page, 'Enlarge picture: Step 1').click();
  await getButton(page, 'Zoom in').click();
  await app.capture('image-viewer');
  await getButton(page, 'Back').click();
  await openItem({ page, app }, 'Cardiac monitor');
  await app.capture('equipment');
  await openItem({ page, app }, 'Residential structure fire');
  await app.capture('sop');
});

test('checklists', async ({ page, app }) => {
  await app.open('member');
  await page.getByRole('radio', { name: 'Operations' }).click();
  await openItem({ page, app }, 'Mayday report (LUNAR)');
  await app.capture('checklist-reference');
  await openItem({ page, app }, 'Engine morning check');
  await page.getByRole('checkbox').nth(1).click();
  await app.capture('checklist-standard');
  await openItem({ page, app }, 'SCBA daily check');
  const { checklistItems } = await app.findRecord('SCBA daily check');
  const checkItem = ({ text }) =>
    page.getByRole('checkbox', { name: text }).click();
  await checkItem(checklistItems[0]);
  await getButton(page, /^Report problem: Harness/).click();
  await page.getByLabel('What is wrong?').fill('Left shoulder strap is frayed');
  await app.capture('checklist-problem');
  await getButton(page, 'Mark as a problem').click();
  await checkItem(checklistItems[2]);
  await app.capture('checklist-sequential');
  for (const item of checklistItems.slice(3)) {
    await checkItem(item);
  }
  await getButton(page, 'Complete').click();
  await expect(getButton(page, 'Share')).toBeVisible();
  await app.capture('checklist-run');
  await app.navigate('ChecklistHistory');
  await expect(
    page.getByRole('heading', { name: 'Completed runs' }),
  ).toBeVisible();
  await app.capture('checklist-history');
});

test('hospitals', async ({ page, context, app }) => {
  await app.open('member');
  await app.navigate('Tabs', { screen: 'Hospitals' });
  await expect(page.getByText('Alder Valley Hospital')).toBeVisible();
  await app.capture('hospitals-by-name');
  await context.setGeolocation({ latitude: 44.05, longitude: -123.09 });
  await context.grantPermissions(['geolocation']);
  await getButton(page, /^Show nearest first/).click();
  await expect(page.getByText(/^Nearest first/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Stroke' }).click();
  await app.capture('hospitals');
  await getButton(page, /^Cedar Regional 1200/).click();
  await getButton(page, 'Show Ambulance bay door code').click();
  await expect(page.getByText('4821#')).toBeVisible();
  await app.capture('hospital');
});

test('empty library', async ({ page, app }) => {
  await app.open(await addMember(await createOrganization()));
  await app.navigate('Tabs', { screen: 'Hospitals' });
  await expect(page.getByText('No hospitals yet')).toBeVisible();
  await app.capture('hospitals-empty');
  await app.navigate('LibraryList', { type: 'protocol', mode: 'medical' });
  await expect(page.getByText('No protocols yet')).toBeVisible();
  await app.capture('library-list-empty');
});

test('first sync', async ({ page, app }) => {
  await app.open();
  await page.route('**/sync*', route => route.abort());
  // Left unanswered, so that the download stays in progress.
  await page.route('**/documents/*/file*', () => {});
  await page
    .getByLabel('E-mail', { exact: true })
    .fill(DEMO_LOGINS.member.email);
  await page
    .getByLabel('Password', { exact: true })
    .fill(DEMO_LOGINS.member.password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Library not downloaded yet')).toBeVisible();
  await app.capture('home-first-sync-failed');
  await page.unroute('**/sync*');
  // The live socket may start the retry first, which removes the "Try again" button.
  await app.relaunch();
  await expect(page.getByText('Downloading PDFs and pictures')).toBeVisible();
  await app.capture('home-first-sync');
});
