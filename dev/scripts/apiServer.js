const { startHttpProcess } = require('./httpProcess');
const { getPythonPath } = require('./python');
const { SERVER_DIRECTORY, readEnvironment } = require('./settings');

// With uvicorn's 5 s, a test whose event loop was blocked for longer sends its
// next request on a connection that the server has closed.
const KEEP_ALIVE_SECONDS = 600;

/** Starts uvicorn on a migrated database. `environment` overrides settings. */
async function startApiServer({ host, port, environment }) {
  const url = `http://127.0.0.1:${port}`;
  const server = await startHttpProcess({
    command: getPythonPath(),
    args: [
      ...['-m', 'uvicorn', 'app.main:create_app', '--factory'],
      ...['--host', host, '--port', String(port)],
      ...['--log-level', 'warning', '--ws-per-message-deflate', 'false'],
      ...['--timeout-keep-alive', String(KEEP_ALIVE_SECONDS)],
    ],
    cwd: SERVER_DIRECTORY,
    env: { PUBLIC_URL: url, ...readEnvironment(), ...environment },
    readyUrl: `${url}/health`,
  });
  return { ...server, url };
}

module.exports = { startApiServer };
