const fs = require('node:fs');
const path = require('node:path');
const { runPython } = require('./python');
const { SetupError, runScript } = require('./SetupError');
const { PROJECT_DIRECTORY } = require('./settings');

const PRINT_OPENAPI_DOCUMENT = `
import json
from app.main import create_app
print(json.dumps(create_app().openapi(), indent=2))
`;

const UNUSED_SETTINGS = {
  PUBLIC_URL: 'http://localhost',
  SMTP_URL: 'smtp://localhost',
};

async function generateFiles() {
  const openApiText = await runPython(
    ['-c', PRINT_OPENAPI_DOCUMENT],
    UNUSED_SETTINGS,
  );
  const { default: generateTypes, ...printer } =
    await import('openapi-typescript');
  const syntaxTree = await generateTypes(JSON.parse(openApiText), {
    defaultNonNullable: false,
  });
  return {
    'server/openapi.json': openApiText,
    'src/api/schema.d.ts':
      printer.COMMENT_HEADER + printer.astToString(syntaxTree),
  };
}

// With --check it writes nothing, and fails when a committed file differs.
runScript(async () => {
  for (const [fileName, text] of Object.entries(await generateFiles())) {
    const filePath = path.join(PROJECT_DIRECTORY, fileName);
    if (!process.argv.includes('--check')) {
      fs.writeFileSync(filePath, text);
    } else if (fs.readFileSync(filePath, 'utf8') !== text) {
      throw new SetupError(
        `${fileName} is out of date. Run: npm run api:generate`,
      );
    }
  }
});
