const { execFile } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');
const { SetupError } = require('./SetupError');
const { SERVER_DIRECTORY, readEnvironment } = require('./settings');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

function getPythonPath() {
  const binaryDirectory = path.join(SERVER_DIRECTORY, '.venv/bin');
  if (!fs.existsSync(path.join(binaryDirectory, 'uvicorn'))) {
    throw new SetupError(
      `The server's packages are not installed. Run: ${INSTALL_COMMAND}`,
    );
  }
  return path.join(binaryDirectory, 'python');
}

/** Runs the server's Python in server/, and returns its standard output. */
async function runPython(args, environment = {}) {
  const { stdout } = await promisify(execFile)(getPythonPath(), args, {
    cwd: SERVER_DIRECTORY,
    env: { ...readEnvironment(), ...environment },
    maxBuffer: Infinity,
  });
  return stdout;
}

module.exports = { getPythonPath, runPython };
