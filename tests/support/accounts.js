const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const { createHttpClient } = require('../../dev/demo/httpClient');
const { waitUntil } = require('./waitUntil');

/**
 * @typedef {object} Account
 * @property {string} apiUrl
 * @property {string} email
 * @property {string} password
 * @property {{sessionToken: string, refreshToken: string}} tokens
 * @property {(method: string, path: string, body?: object) => Promise<any>} sendRequest
 *   Returns the JSON reply; throws an error with `status` on a refusal.
 * @property {string} [memberId]
 */

async function authenticate(apiUrl, path, credentials) {
  const tokens = await createHttpClient(apiUrl)('POST', path, credentials);
  const sendRequest = createHttpClient(apiUrl, tokens.sessionToken);
  return { ...credentials, apiUrl, tokens, sendRequest };
}

/** @returns {Promise<Account>} An account with no organization. */
function createAccount({
  apiUrl = process.env.TEST_API_URL,
  email = `user-${randomUUID().slice(0, 8)}@example.com`,
  password = 'correct horse battery',
  displayName = 'Sam Ortega',
} = {}) {
  const credentials = { email, password, displayName };
  return authenticate(apiUrl, '/auth/register', credentials);
}

/** @returns {Promise<Account>} A further session of an existing account. */
function signIn({ apiUrl = process.env.TEST_API_URL, email, password }) {
  return authenticate(apiUrl, '/auth/login', { email, password });
}

/** @returns {Promise<{id: string, name: string, inviteCode: string, admin: Account}>} */
async function createOrganization({ apiUrl, name = 'Pine Valley EMS' } = {}) {
  const account = await createAccount({
    apiUrl,
    displayName: 'Dana Whitfield',
  });
  const { member, organization } = await account.sendRequest(
    'POST',
    '/organizations',
    { name },
  );
  return { ...organization, admin: { ...account, memberId: member.id } };
}

/** @returns {Promise<Account>} */
async function addMember({ admin, inviteCode }, { role, ...fields } = {}) {
  const account = await createAccount({ apiUrl: admin.apiUrl, ...fields });
  const { member } = await account.sendRequest('POST', '/join', { inviteCode });
  if (role) {
    await admin.sendRequest('PUT', `/members/${member.id}`, { role });
  }
  return { ...account, memberId: member.id };
}

/** @returns {Promise<{to: string, subject: string, text: string, links: string[]}>} The newest one. */
function waitForMail(email) {
  return waitUntil(() =>
    fs
      .readFileSync(process.env.TEST_MAIL_FILE, 'utf8')
      .split('\n')
      .slice(0, -1)
      .map(line => JSON.parse(line))
      .findLast(message => message.to.includes(email)),
  );
}

module.exports = {
  addMember,
  createAccount,
  createOrganization,
  signIn,
  waitForMail,
};
