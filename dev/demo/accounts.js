const { createHttpClient } = require('./httpClient');
const { DEMO_LOGINS } = require('./logins');

const HTTP_UNAUTHORIZED = 401;
const HTTP_CONFLICT = 409;

// The admin has this password until the last step of the seed, so it identifies
// a seed that was interrupted.
const SEEDING_LOGIN = { ...DEMO_LOGINS.admin, password: 'seed-in-progress' };

/** The first one is the demo member. */
const CREW_ACCOUNTS = [
  { ...DEMO_LOGINS.member, displayName: 'Sam Ortega' },
  ...['Priya Raman', 'Marcus Bell', 'Elena Sokolov'].map(displayName => ({
    email: `${displayName.toLowerCase().replace(' ', '.')}@example.com`,
    password: DEMO_LOGINS.member.password,
    displayName,
  })),
];

async function authenticate(apiUrl, path, body) {
  const { sessionToken } = await createHttpClient(apiUrl)('POST', path, body);
  return createHttpClient(apiUrl, sessionToken);
}

const resolveNullOn = status => error =>
  error.status === status ? null : Promise.reject(error);

const trySignIn = (apiUrl, { email, password }) =>
  authenticate(apiUrl, '/auth/login', { email, password }).catch(
    resolveNullOn(HTTP_UNAUTHORIZED),
  );

/** @returns {Promise<boolean>} Whether there was one to delete. */
async function deleteInterruptedSeed(apiUrl) {
  // The usual case comes first, because failed sign-ins are rate limited.
  if (await trySignIn(apiUrl, DEMO_LOGINS.admin)) {
    return false;
  }
  const sendAdminRequest = await trySignIn(apiUrl, SEEDING_LOGIN);
  if (!sendAdminRequest) {
    return false;
  }
  for (const account of CREW_ACCOUNTS) {
    const sendRequest = await trySignIn(apiUrl, account);
    await sendRequest?.('DELETE', '/account');
  }
  await sendAdminRequest('DELETE', '/account?deletesOrganization=true');
  return true;
}

/**
 * Registers the demo admin, after deleting what an interrupted seed left.
 *
 * @returns The admin's `sendRequest`, or null when an earlier seed finished.
 */
async function beginSeed(apiUrl) {
  const registerAdmin = () =>
    authenticate(apiUrl, '/auth/register', {
      ...SEEDING_LOGIN,
      displayName: 'Dana Whitfield',
    });
  const sendRequest = await registerAdmin().catch(resolveNullOn(HTTP_CONFLICT));
  if (sendRequest) {
    return sendRequest;
  }
  return (await deleteInterruptedSeed(apiUrl)) ? registerAdmin() : null;
}

const finishSeed = sendAdminRequest =>
  sendAdminRequest('PUT', '/account/password', {
    currentPassword: SEEDING_LOGIN.password,
    newPassword: DEMO_LOGINS.admin.password,
  });

/** Returns the `sendRequest` of each of CREW_ACCOUNTS. */
const addCrew = (apiUrl, inviteCode) =>
  Promise.all(
    CREW_ACCOUNTS.map(async account => {
      const sendRequest = await authenticate(apiUrl, '/auth/register', account);
      await sendRequest('POST', '/join', { inviteCode });
      return sendRequest;
    }),
  );

module.exports = { addCrew, beginSeed, finishSeed };
