const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { startMailSink } = require('../../dev/mailSink');
const { startTestServer } = require('./testServer');

/**
 * Starts the API server and the mail sink of a whole test run, and names them
 * in TEST_ variables, which the worker processes inherit.
 */
async function startSharedServer(environment) {
  const mailDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'jumpbag-mail-'));
  const mailFile = path.join(mailDirectory, 'messages.jsonl');
  fs.writeFileSync(mailFile, '');
  const mailSink = await startMailSink({
    port: 0,
    onMessage: message =>
      fs.appendFileSync(mailFile, `${JSON.stringify(message)}\n`),
  });
  process.env.TEST_MAIL_FILE = mailFile;
  process.env.TEST_SMTP_URL = `smtp://127.0.0.1:${mailSink.port}`;

  async function stopMailSink() {
    await mailSink.stop();
    fs.rmSync(mailDirectory, { recursive: true });
  }

  const server = await startTestServer({ environment }).catch(async error => {
    await stopMailSink();
    throw error;
  });
  process.env.TEST_API_URL = server.url;
  process.env.TEST_DATABASE_URL = server.databaseUrl;

  return {
    url: server.url,
    async stop() {
      await server.stop();
      await stopMailSink();
    },
  };
}

module.exports = { startSharedServer };
