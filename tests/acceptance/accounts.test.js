import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { createHttpClient } from '../../dev/demo/httpClient';
import { createTokenStore } from '../../src/storage/tokenStore';
import {
  addMember,
  createAccount,
  createDevice,
  createOrganization,
  renderApp,
  signIn,
  waitForMail,
} from '../support';
import { fillField, pressButton } from '../support/interactions';

const NEW_PASSWORD = 'a different password';

const findHome = (name = 'Pine Valley EMS') =>
  screen.findByRole('heading', { name });

const createMember = async () => addMember(await createOrganization());

const renderQuietApp = options => renderApp({ usesSocket: false, ...options });

async function submitPassword({ email, password }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitNewAccount() {
  await pressButton('Create an account');
  await fillField('Full name', 'Lee Park');
  await fillField('E-mail', `${randomUUID()}@example.com`);
  await fillField('Password', NEW_PASSWORD);
  await pressButton('Create account');
}

/** Returns the URL that the landing page makes from the e-mailed link. */
async function receiveAppLink(email) {
  const { links } = await waitForMail(email);
  return `jumpbag://sign-in?${new URL(links[0]).hash.slice(1)}`;
}

describe('with a password', () => {
  test('a member signs in and reaches Home', async () => {
    const member = await createMember();
    await renderQuietApp();

    await submitPassword(member);

    expect(await findHome()).toBeOnTheScreen();
  });

  test('an incorrect password is explained', async () => {
    const account = await createAccount();
    await renderQuietApp();

    await submitPassword({ ...account, password: 'incorrect' });

    expect(await screen.findByText(/don’t match/)).toBeOnTheScreen();
  });

  test('a new user creates an account and an organization', async () => {
    await renderQuietApp();

    await submitNewAccount();
    await pressButton('Set up a new organization');
    await fillField('Organization name', 'Harbor Fire');
    await pressButton('Create organization');

    expect(await findHome('Harbor Fire')).toBeOnTheScreen();
  });

  test('an invitation link fills in the code after sign-up', async () => {
    const { inviteCode } = await createOrganization();
    await renderQuietApp({ initialUrl: `jumpbag://join?code=${inviteCode}` });

    await submitNewAccount();
    await screen.findByDisplayValue(inviteCode);
    await pressButton('Join');

    expect(await findHome()).toBeOnTheScreen();
  });
});

describe('with a session token that the server refuses', () => {
  async function launchOffline() {
    const account = await createMember();
    const device = await createDevice({ account, usesSocket: false });
    await createTokenStore(device.services.secureStore).saveTokens({
      ...account.tokens,
      sessionToken: 'expired',
    });
    await device.setAirplaneMode(true);
    await device.launchApp();
    return device;
  }

  test('the library opens offline', async () => {
    await launchOffline();

    expect(await findHome()).toBeOnTheScreen();
  });

  test('the member stays signed in on reconnect', async () => {
    const device = await launchOffline();

    await device.setAirplaneMode(false);
    await device.sync();

    expect(device.getStore().getState()).toMatchObject({
      session: { status: 'ready' },
      sync: { isOffline: false, pullErrorCode: null },
    });
  });
});

describe('with a magic link', () => {
  async function requestLink(email, buttonName = 'E-mail me a sign-in link') {
    await fillField('E-mail', email);
    await pressButton(buttonName);
    await screen.findByText('Check your e-mail');
  }

  test('a member signs in from a message received over SMTP', async () => {
    const { email } = await createMember();
    const device = await renderQuietApp();

    await requestLink(email);
    const url = await receiveAppLink(email);
    await act(async () => device.controls.openUrl(url));
    await pressButton('Not now');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('a pasted link resets a forgotten password', async () => {
    const { email } = await createMember();
    await renderQuietApp();

    await requestLink(email, 'Reset it');
    await fillField('Sign-in link', (await waitForMail(email)).links[0]);
    await pressButton('Use this link');
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save password');

    await screen.findByText('Password saved');
    await expect(
      signIn({ email, password: NEW_PASSWORD }),
    ).resolves.toHaveProperty('tokens');
  });

  test('a used link says so at a cold start', async () => {
    const { email, apiUrl } = await createAccount();
    const sendRequest = createHttpClient(apiUrl);
    await sendRequest('POST', '/auth/magic', { email });
    const initialUrl = await receiveAppLink(email);
    const token = new URL(initialUrl).searchParams.get('token');
    await sendRequest('POST', '/auth/magic/verify', { token });

    await renderQuietApp({ initialUrl });

    expect(await screen.findByText(/already used/)).toBeOnTheScreen();
  });

  test('a link asks before it replaces an open library', async () => {
    const stranger = await createAccount();
    await stranger.sendRequest('POST', '/auth/magic', stranger);
    const initialUrl = await receiveAppLink(stranger.email);
    await renderQuietApp({ account: await createMember(), initialUrl });

    await screen.findByText(/Continue only if you asked/);
    await pressButton('Close');

    expect(await findHome()).toBeOnTheScreen();
  });
});

describe('the account', () => {
  async function openAccount(account) {
    const device = await renderQuietApp({ account });
    await device.navigate('Account');
  }

  test('a new name is saved', async () => {
    const member = await createMember();
    await openAccount(member);

    await pressButton(/^Name/);
    await fillField('Full name', 'Sam Okoro');
    await pressButton('Save name');

    expect(await screen.findByText('Sam Okoro')).toBeOnTheScreen();
  });

  test('an incorrect current password is explained beside its field', async () => {
    await openAccount(await createMember());

    await pressButton('Change password');
    await fillField('Current password', 'incorrect');
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save password');

    expect(await screen.findByText(/isn’t your current/)).toBeOnTheScreen();
  });

  test('signing out leads to Sign in', async () => {
    await openAccount(await createMember());

    await pressButton('Sign out');
    await pressButton('Sign out and remove');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('leaving leads to Join', async () => {
    await openAccount(await createMember());

    await pressButton(/^Leave organization/);
    await pressButton('Leave');

    expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
  });

  test('an only member deletes the account after a typed confirmation', async () => {
    const { admin } = await createOrganization();
    await openAccount(admin);

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await fillField('Type DELETE to confirm', 'delete');
    await pressButton('Delete everything');

    await screen.findByLabelText('Password');
    await expect(signIn(admin)).rejects.toMatchObject({ status: 401 });
  });
});
