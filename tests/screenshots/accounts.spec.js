const {
  addMember,
  createAccount,
  createOrganization,
  waitForMail,
} = require('../support/accounts');
const { buildHospital, buildProtocol } = require('../support/builders');
const { expect, test } = require('../support/playwright');

function createSteps(page, app) {
  return {
    press: name =>
      page.getByRole('button', { name, exact: true }).last().click(),
    fill: (label, text) =>
      page.getByLabel(label, { exact: true }).last().fill(text),
    async capture(expectedText, name) {
      await expect(page.getByText(expectedText).last()).toBeVisible();
      await app.capture(`accounts-${name}`);
    },
  };
}

test('sign-in and join', async ({ page, app }) => {
  const { press, fill, capture } = createSteps(page, app);
  const account = await createAccount();
  await app.open();
  await capture('New here?', 'sign-in');

  await fill('E-mail', account.email);
  await fill('Password', 'incorrect');
  await press('Sign in');
  await capture(/don’t match/, 'sign-in-error');

  await press('E-mail me a sign-in link');
  await capture('Check your e-mail', 'link-sent');
  await fill('Sign-in link', 'jumpbag://sign-in?token=unknown');
  await press('Use this link');
  await capture(/isn’t valid/, 'link-invalid');
  await press('OK');
  await page.route('**/auth/magic', route =>
    route.fulfill({
      status: 424,
      json: { code: 'mail_unavailable', message: 'SMTP is unavailable' },
    }),
  );
  await press('Send a new link');
  await capture(/mail server is unavailable/, 'mail-unavailable');
  await press('Back');

  await press('Create an account');
  await fill('Full name', 'Sam Ortega');
  await fill('Password', 'short');
  await press('Create account');
  await capture('Use at least 8 characters.', 'create-account');
  await press('Back');

  await expect(page.getByLabel('Full name')).toHaveCount(0);
  await fill('Password', account.password);
  await press('Sign in');
  await fill('Invite code', 'ABCD2345');
  await press('Join');
  await capture(/doesn’t work/, 'join');
  await press('Set up a new organization');
  await capture('New organization', 'create-organization');
});

test('magic link', async ({ page, app }) => {
  const { press, capture } = createSteps(page, app);
  const { admin } = await createOrganization();
  await admin.sendRequest('POST', '/auth/magic', admin);
  const { html, links } = await waitForMail(admin.email);
  await page.setContent(html);
  await capture('Sign in to Jumpbag', 'mail');
  await page.goto(links[0]);
  await capture('Finish signing in', 'landing-page');

  const appLink = await page.getByRole('link').getAttribute('href');
  await page.goto(
    `${process.env.TEST_PREVIEW_URL}/?link=${encodeURIComponent(appLink)}`,
  );
  await capture('Choose a new password', 'new-password');
  await press('Not now');

  await app.navigate('Account');
  await press('Delete account');
  await press('Delete my account');
  await capture(/only member/, 'delete-account');
});

test('More, notifications and the account', async ({ page, app }) => {
  const { press, capture } = createSteps(page, app);
  const organization = await createOrganization();
  const { admin } = organization;
  const member = await app.open(await addMember(organization));
  await app.navigate('Notifications');
  await capture('No notifications', 'notifications-empty');
  await press('Back');

  const protocol = await admin.sendRequest('POST', '/content', buildProtocol());
  await admin.sendRequest('POST', '/notifications', {
    title: 'River Road bridge is closed to all apparatus until Friday',
    body: 'Take Summit Avenue to Cedar Regional. Allow six more minutes.',
  });
  await admin.sendRequest('POST', '/notifications', {
    title: 'Seizure protocol updated',
    body: 'Read it before your next shift.',
    targetItemId: protocol.id,
  });
  await app.navigate('Tabs', { screen: 'More' });
  await capture('2 new', 'more');
  await page.evaluate(() => {
    window.preview.services.pushService.controls.hasPermission = false;
  });
  await app.navigate('Notifications');
  await capture('Alerts are off', 'notifications');
  await press('Back');

  await app.navigate('Account');
  await capture('Change password', 'account');
  await press('Change password');
  await capture('Save password', 'change-password');
  await press('Close');
  await press('Sign out');
  await capture('Sign out?', 'sign-out');
  await press('Cancel');

  await admin.sendRequest('DELETE', `/members/${member.memberId}`);
  await capture(/You were removed/, 'join-removed');
});

test('members and settings', async ({ page, app }) => {
  const { press, fill, capture } = createSteps(page, app);
  const organization = await createOrganization();
  await addMember(organization);
  await addMember(organization, {
    displayName: 'Maximiliana Featherstonehaugh-Villanueva',
    role: 'admin',
  });
  await organization.admin.sendRequest('POST', '/hospitals', buildHospital());
  await app.open(organization.admin);

  await app.navigate('Members');
  await capture('3 members', 'members');
  await page.getByRole('button', { name: /Sam Ortega/ }).click();
  await capture('Make admin', 'member');
  await press('Remove from organization');
  await capture('Remove Sam Ortega?', 'member-removal');
  await press('Cancel');
  await press('Close');
  await press('Invite by e-mail');
  await fill('E-mail addresses', 'ana@example.com, lee.example.com');
  await press('Send 2 invitations');
  await capture(/1 invitation sent/, 'invite');
  await press('Close');

  await app.navigate('OrganizationSettings');
  await fill('Up to', '400');
  await press('Save');
  await capture(/10 to 100/, 'organization');

  await app.navigate('SendNotification');
  await fill('Title', 'New bay code');
  await fill('Message', 'Use 4821 at Cedar Regional.');
  await press('Send');
  await capture(/hospital door code/, 'send');
});

test('offline and missing files', async ({ page, app }) => {
  const { capture } = createSteps(page, app);
  await page.route('**/documents/*/file*', route => route.abort());
  await app.open('admin');
  await app.navigate('SyncStatus');
  await capture('Not ready offline', 'sync-missing');

  await page.unroute('**/documents/*/file*');
  await page.getByRole('button', { name: 'Sync now' }).click();
  await capture(/^Ready offline$/, 'sync-ready');

  await app.setApiReachable(false);
  await app.navigate('Members');
  await capture('Can’t load the roster', 'members-offline');
  await app.navigate('NotificationTarget', { id: 'uncached' });
  await capture('Not on this phone yet', 'target-offline');
  await app.navigate('Account');
  await capture(/No connection/, 'account-offline');
});
