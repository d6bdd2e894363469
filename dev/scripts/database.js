const path = require('node:path');
const { runPython } = require('./python');
const { SetupError } = require('./SetupError');

const SCRIPT_PATH = path.join(__dirname, 'database.py');

async function createMissingDatabase(databaseUrl) {
  try {
    await runPython([SCRIPT_PATH, 'create'], { DATABASE_URL: databaseUrl });
  } catch (error) {
    if (error instanceof SetupError) {
      throw error;
    }
    const reason = error.stderr.trim().split('\n').at(-1);
    throw new SetupError(
      `Cannot use the database. Start PostgreSQL, or correct DATABASE_URL in the environment or server/.env. (${reason})`,
    );
  }
}

async function dropDatabase(databaseUrl) {
  await runPython([SCRIPT_PATH, 'drop'], { DATABASE_URL: databaseUrl });
}

async function migrateDatabase(databaseUrl) {
  await runPython(['-m', 'alembic', 'upgrade', 'head'], {
    DATABASE_URL: databaseUrl,
  });
}

module.exports = { createMissingDatabase, dropDatabase, migrateDatabase };
