const { spawnSync } = require('node:child_process');
const { createMissingDatabase } = require('./database');
const { getPythonPath } = require('./python');
const { runScript } = require('./SetupError');
const { SERVER_DIRECTORY, readEnvironment } = require('./settings');

// `npm run test:server -- -n 0` runs in one process, for a debugger.
const PARALLEL_ARGUMENTS = [
  '-n',
  'auto',
  '--maxprocesses',
  '4',
  '--dist',
  'worksteal',
];

// pytest creates databases of its own on the server that DATABASE_URL names.
runScript(async () => {
  const { DATABASE_URL } = readEnvironment();
  await createMissingDatabase(DATABASE_URL);
  const { status } = spawnSync(
    getPythonPath(),
    ['-m', 'pytest', ...PARALLEL_ARGUMENTS, ...process.argv.slice(2)],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL },
      stdio: 'inherit',
    },
  );
  process.exitCode = status ?? 1;
});
