import { createMemoryStorage } from '../../dev/services/memory/storage';
import { createSecureStore } from '../../dev/services/secureStore';
import {
  buildErrorReply,
  holdReply,
  startStubServer,
} from '../../tests/support/stubServer';
import { createTokenStore } from '../storage/tokenStore';
import { createApiClient } from './client';
import { uploadDocument } from './documents';

const NEW_TOKENS = { sessionToken: 'new', refreshToken: 'refresh' };
const PDF_FILE = { uploadPart: new File(['%PDF'], 'manual.pdf') };

let server;
let api;
let tokenStore;
let onError;

const requireNewToken = ({ headers, body }) =>
  headers.authorization === 'Bearer new'
    ? { json: { body } }
    : buildErrorReply(401, 'token_invalid');

beforeEach(async () => {
  server = await startStubServer();
  server.handlers['GET /me'] = requireNewToken;
  server.handlers['POST /auth/refresh'] = () => ({ json: NEW_TOKENS });
  tokenStore = createTokenStore(createSecureStore(createMemoryStorage()));
  await tokenStore.saveTokens({ ...NEW_TOKENS, sessionToken: 'expired' });
  onError = jest.fn();
  api = createApiClient({ baseUrl: server.url, tokenStore, onError });
});

afterEach(() => server.stop());

test('concurrent 401s share one refresh', async () => {
  await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('resends the same JSON body after a refresh', async () => {
  server.handlers['POST /content'] = requireNewToken;

  const { data } = await api.post('/content', { title: 'Seizure' });

  expect(data.body).toBe('{"title":"Seizure"}');
});

test('resends an upload after a refresh', async () => {
  server.handlers['POST /documents'] = requireNewToken;

  const { body } = await uploadDocument(api, { file: PDF_FILE });

  expect(body).toContain('%PDF');
});

test('reports token_invalid when the refresh is refused', async () => {
  server.handlers['POST /auth/refresh'] = () =>
    buildErrorReply(401, 'token_invalid');

  await api.get('/me').catch(() => {});

  expect(onError.mock.calls).toMatchObject([[{ code: 'token_invalid' }]]);
});

test('a lost refresh reply is offline, and the next request recovers', async () => {
  server.handlers['POST /auth/refresh'] = () => null;
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'offline' });
  server.handlers['POST /auth/refresh'] = () => ({ json: NEW_TOKENS });

  await expect(api.get('/me')).resolves.toMatchObject({ status: 200 });
});

test('discards a refresh that finishes after sign-out', async () => {
  const refresh = holdReply({ json: NEW_TOKENS });
  server.handlers['POST /auth/refresh'] = refresh.handler;
  const request = api.get('/me').catch(() => {});
  await refresh.started;

  await tokenStore.clearTokens();
  refresh.release();
  await request;

  expect(await tokenStore.getTokens()).toBeNull();
});

test("does not report a refusal of the previous user's request", async () => {
  const refusal = holdReply(buildErrorReply(403, 'member_removed'));
  server.handlers['GET /me'] = refusal.handler;
  const request = api.get('/me').catch(() => {});
  await refusal.started;

  await tokenStore.saveTokens({ sessionToken: 'b', refreshToken: 'b' });
  refusal.release();
  await request;

  expect(onError).not.toHaveBeenCalled();
});

test.each([
  ['a portal page with 200', { status: 200, body: '<html>' }],
  ['a portal page with 401', { status: 401, body: '<html>' }],
  ['a portal page with 403', { status: 403, body: '<html>' }],
  ['a portal page with 511', { status: 511, body: '<html>' }],
  ["a proxy's JSON error", { status: 403, json: { error: 'forbidden' } }],
  ['truncated JSON', { body: '{"member":', contentType: 'application/json' }],
  ['a 5xx from the server', buildErrorReply(503, 'database_unavailable')],
])('treats %s as offline', async (_, reply) => {
  server.handlers['GET /me'] = () => reply;

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'offline' });
});

test("reads a proxy's 413 as a file that is too large", async () => {
  server.handlers['POST /documents'] = () => ({ status: 413, body: '<html>' });

  await expect(uploadDocument(api, { file: PDF_FILE })).rejects.toMatchObject({
    code: 'file_too_large',
  });
});

test('refuses a PDF over 25 MB without sending it', async () => {
  const file = { ...PDF_FILE, sizeBytes: 25 * 1024 * 1024 + 1 };

  await expect(uploadDocument(api, { file })).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(server.getRequests('POST /documents')).toEqual([]);
});

test('passes field errors through', async () => {
  const fields = { title: 'Enter a title.' };
  server.handlers['POST /content'] = () => ({
    status: 422,
    json: { code: 'validation_failed', message: 'Invalid fields', fields },
  });

  await expect(api.post('/content', {})).rejects.toMatchObject({ fields });
});
