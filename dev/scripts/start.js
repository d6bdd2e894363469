const { DEMO_LOGINS } = require('../demo/logins');
const { seedDemoOrganization } = require('../demo/seed');
const { startMailSink } = require('../mailSink');
const { startApiServer } = require('./apiServer');
const { createMissingDatabase, migrateDatabase } = require('./database');
const { requireFreePort } = require('./ports');
const { startPreviewServer } = require('./previewServer');
const { readEnvironment } = require('./settings');
const { runScript } = require('./SetupError');

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
}

function printSummary(previewUrl, api) {
  const { admin, member } = DEMO_LOGINS;
  console.log(`
  Preview  ${previewUrl}
  API      ${api.url} (process ${api.pid})
  Admin    ${admin.email} / ${admin.password}
  Member   ${member.email} / ${member.password}

  Outgoing mail is printed here. Ctrl-C stops everything.
`);
}

function stopOnSignals(servers) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, async () => {
      await Promise.all(servers.map(server => server.stop()));
      process.exit(0);
    });
  }
}

runScript(async () => {
  const environment = readEnvironment();
  const apiPort = await requireFreePort('API_PORT', environment.API_PORT);
  const metroPort = await requireFreePort('METRO_PORT', environment.METRO_PORT);
  const smtpPort = await requireFreePort('SMTP_PORT', environment.SMTP_PORT);
  await createMissingDatabase(environment.DATABASE_URL);
  await migrateDatabase(environment.DATABASE_URL);

  const servers = [];
  stopOnSignals(servers);
  await startMailSink({ port: smtpPort, onMessage: printMail });
  const api = await startApiServer({
    // A phone on the same network reaches the API at Metro's host.
    host: '0.0.0.0',
    port: apiPort,
    environment: {
      LOG_LEVEL: environment.LOG_LEVEL ?? 'WARNING',
      SMTP_URL: environment.SMTP_URL ?? `smtp://127.0.0.1:${smtpPort}`,
      CORS_ORIGINS:
        environment.CORS_ORIGINS ??
        `http://localhost:${metroPort},http://127.0.0.1:${metroPort}`,
    },
  });
  servers.push(api);

  const [preview] = await Promise.all([
    startPreviewServer({ port: metroPort, apiUrl: api.url }),
    seedDemoOrganization(api.url),
  ]);
  servers.push(preview);
  // Metro keeps running after a compile error, so that an edit can fix it.
  await preview.buildBundle().catch(error => console.error(error.message));
  printSummary(preview.url, api);

  // Metro outlives the API, so that the preview can be reloaded without it.
  api.exited.then(() => console.log('The API has stopped.'));
  await preview.exited;
  await api.stop();
  process.exit(0);
});
