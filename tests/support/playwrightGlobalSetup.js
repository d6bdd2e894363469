const { seedDemoOrganization } = require('../../dev/demo/seed');
const { findFreePort } = require('../../dev/scripts/ports');
const { startPreviewServer } = require('../../dev/scripts/previewServer');
const { readEnvironment } = require('../../dev/scripts/settings');
const { startSharedServer } = require('./sharedServer');

/** With REUSE_DEV_SERVER=1 the tests use, and change, what `npm run dev` serves. */
module.exports = async function startPreviewServers() {
  if (process.env.REUSE_DEV_SERVER) {
    const { API_PORT, METRO_PORT } = readEnvironment();
    process.env.TEST_API_URL = `http://127.0.0.1:${API_PORT}`;
    process.env.TEST_PREVIEW_URL = `http://localhost:${METRO_PORT}`;
    return undefined;
  }

  const port = await findFreePort();
  process.env.TEST_PREVIEW_URL = `http://localhost:${port}`;
  const api = await startSharedServer({
    CORS_ORIGINS: process.env.TEST_PREVIEW_URL,
  });
  let preview;
  const stopServers = () => Promise.all([api.stop(), preview?.stop()]);
  try {
    preview = await startPreviewServer({
      port,
      apiUrl: api.url,
      isForTests: true,
    });
    await Promise.all([preview.buildBundle(), seedDemoOrganization(api.url)]);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
};
