const { randomBytes } = require('node:crypto');
const { startApiServer } = require('../../dev/scripts/apiServer');
const {
  createMissingDatabase,
  dropDatabase,
  migrateDatabase,
} = require('../../dev/scripts/database');
const { findFreePort } = require('../../dev/scripts/ports');
const { readEnvironment } = require('../../dev/scripts/settings');

/** Creates and migrates a database beside the one that DATABASE_URL names. */
async function createTestDatabase() {
  const suffix = randomBytes(6).toString('hex');
  const url = new URL(readEnvironment().DATABASE_URL);
  url.pathname = `/jumpbag_test_${suffix}`;
  const database = { url: url.href, drop: () => dropDatabase(url.href) };
  await createMissingDatabase(database.url);
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}

/**
 * Starts a real API server. Without `databaseUrl` it gets a database of its
 * own, which `stop` drops. `process.env.TEST_DATABASE_URL` is the shared one.
 *
 * @param {{databaseUrl?: string, port?: number, environment?: object}} options
 * @returns {Promise<{url: string, port: number, pid: number, databaseUrl: string, stop: () => Promise<void>}>}
 */
async function startTestServer({ databaseUrl, port, environment } = {}) {
  const database = databaseUrl
    ? { url: databaseUrl }
    : await createTestDatabase();
  try {
    const serverPort = port ?? (await findFreePort());
    const server = await startApiServer({
      host: '127.0.0.1',
      port: serverPort,
      environment: {
        DATABASE_URL: database.url,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
        PASSWORD_HASH_ROUNDS: '4',
        PUBLIC_URL: `http://127.0.0.1:${serverPort}`,
        SMTP_URL: process.env.TEST_SMTP_URL,
        ...environment,
      },
    });
    return {
      ...server,
      port: serverPort,
      databaseUrl: database.url,
      async stop() {
        await server.stop();
        await database.drop?.();
      },
    };
  } catch (error) {
    await database.drop?.();
    throw error;
  }
}

module.exports = { createTestDatabase, startTestServer };
