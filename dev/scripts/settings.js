const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://postgres:postgres@localhost:5432/jumpbag',
  API_PORT: '8000',
  METRO_PORT: '8081',
  SMTP_PORT: '1025',
  JWT_SECRET: 'c1f0e6a9d2b74c58a3e19f7b5d4086e2c7a1b9f3d5e84a60',
  MAIL_FROM: 'jumpbag@example.com',
};

/** Merges the defaults, server/.env and the environment; the last one wins. */
function readEnvironment() {
  const filePath = path.join(SERVER_DIRECTORY, '.env');
  const fileEnvironment = fs.existsSync(filePath)
    ? parseEnv(fs.readFileSync(filePath, 'utf8'))
    : {};
  return { ...DEFAULT_ENVIRONMENT, ...fileEnvironment, ...process.env };
}

module.exports = { PROJECT_DIRECTORY, SERVER_DIRECTORY, readEnvironment };
