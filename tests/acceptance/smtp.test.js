import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createHttpClient } from '../../dev/demo/httpClient';
import { startMailSink } from '../../dev/mailSink';
import { findFreePort } from '../../dev/scripts/ports';
import { createAccount } from '../support/accounts';
import { startTestServer } from '../support/testServer';

const USERNAME = 'mailer@example.com';
const PASSWORD = 'p@ss/word';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'jumpbag-tls-'));

function createCertificate(name) {
  const keyPath = path.join(directory, `${name}.key`);
  const certificatePath = path.join(directory, `${name}.pem`);
  execFileSync(
    'openssl',
    [
      ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1'],
      ...['-subj', `/CN=${name}`, '-addext', 'subjectAltName=IP:127.0.0.1'],
      ...['-keyout', keyPath, '-out', certificatePath],
    ],
    { stdio: 'ignore' },
  );
  return {
    key: fs.readFileSync(keyPath),
    cert: fs.readFileSync(certificatePath),
  };
}

const TRUSTED_CERTIFICATE = createCertificate('trusted');

afterAll(() => fs.rmSync(directory, { recursive: true }));

/** Starts an API whose SMTP_URL has `scheme`, for the tests of one `describe`. */
function setUpServer(scheme) {
  let server;
  let smtpPort;
  let sink;

  beforeAll(async () => {
    smtpPort = await findFreePort();
    const credentials = [USERNAME, PASSWORD].map(encodeURIComponent).join(':');
    server = await startTestServer({
      databaseUrl: process.env.TEST_DATABASE_URL,
      environment: {
        SMTP_URL: `${scheme}://${credentials}@127.0.0.1:${smtpPort}`,
        SSL_CERT_FILE: path.join(directory, 'trusted.pem'),
        SCHEDULER_ENABLED: 'false',
        LOG_LEVEL: 'CRITICAL',
      },
    });
  });
  afterEach(async () => {
    await sink?.stop();
    sink = null;
  });
  afterAll(() => server.stop());

  return {
    async startSink(serverOptions) {
      const logins = [];
      sink = await startMailSink({
        port: smtpPort,
        serverOptions: {
          ...TRUSTED_CERTIFICATE,
          secure: scheme === 'smtps',
          authOptional: false,
          disabledCommands: [],
          onAuth({ username, password }, session, callback) {
            logins.push({ username, password, isEncrypted: session.secure });
            callback(null, { user: username });
          },
          ...serverOptions,
        },
      });
      return { logins, messages: sink.messages };
    },
    async requestLink() {
      const { email } = await createAccount();
      await createHttpClient(server.url)('POST', '/auth/magic', { email });
    },
  };
}

describe.each(['smtp', 'smtps'])('%s://', scheme => {
  const { startSink, requestLink } = setUpServer(scheme);

  test('authenticates over an encrypted connection', async () => {
    const { logins } = await startSink();

    await requestLink();

    expect(logins).toEqual([
      { username: USERNAME, password: PASSWORD, isEncrypted: true },
    ]);
  });

  test('sends the link as plain text and as HTML', async () => {
    const { messages } = await startSink();

    await requestLink();

    expect(messages[0].html).toContain(`href="${messages[0].links[0]}"`);
  });

  test.each([
    ['an untrusted certificate', () => createCertificate('untrusted')],
    [
      'no encryption',
      () => ({
        secure: false,
        disabledCommands: ['STARTTLS'],
        allowInsecureAuth: true,
      }),
    ],
  ])('sends no password to a server with %s', async (_, getOptions) => {
    const { logins } = await startSink(getOptions());

    await expect(requestLink()).rejects.toThrow('mail_unavailable');

    expect(logins).toEqual([]);
  });

  test('reports a mail server that is down', async () => {
    await expect(requestLink()).rejects.toThrow('mail_unavailable');
  });
});
