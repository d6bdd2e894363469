const fs = require('node:fs');
const path = require('node:path');
const { startHttpProcess } = require('./httpProcess');
const { PROJECT_DIRECTORY } = require('./settings');

const PDFJS_DIRECTORY = 'node_modules/pdfjs-dist';

const SOURCES_BY_PUBLIC_PATH = {
  '.': 'dev/public',
  fonts: 'assets/fonts',
  'icon.svg': 'assets/icon/icon.svg',
  'vendor/sqlite': 'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm',
  'vendor/pdfjs/pdf.min.mjs': `${PDFJS_DIRECTORY}/legacy/build/pdf.min.mjs`,
  'vendor/pdfjs/pdf.worker.min.mjs': `${PDFJS_DIRECTORY}/legacy/build/pdf.worker.min.mjs`,
  'vendor/pdfjs/standard_fonts': `${PDFJS_DIRECTORY}/standard_fonts`,
  'vendor/pdfjs/wasm': `${PDFJS_DIRECTORY}/wasm`,
};

function buildPublicDirectory(outputDirectory, settings) {
  for (const [publicPath, source] of Object.entries(SOURCES_BY_PUBLIC_PATH)) {
    fs.cpSync(
      path.join(PROJECT_DIRECTORY, source),
      path.join(outputDirectory, publicPath),
      { recursive: true },
    );
  }
  fs.writeFileSync(
    path.join(outputDirectory, 'settings.json'),
    JSON.stringify(settings),
  );
}

/**
 * Starts the Metro server that serves both the preview and the phones. With
 * `isForTests` it listens on localhost only, watches no files and logs only errors.
 * With `isProduction` the preview uses the production builds of its libraries.
 */
async function startPreviewServer({
  port,
  apiUrl,
  isForTests = false,
  isProduction = false,
}) {
  const bundlePath = `/dev/index.bundle?platform=web&dev=${!isProduction}`;
  const url = `http://localhost:${port}`;
  const publicPath = `.expo/preview-${port}`;
  const publicDirectory = path.join(PROJECT_DIRECTORY, publicPath);
  buildPublicDirectory(publicDirectory, { apiUrl, bundlePath });

  const server = await startHttpProcess({
    command: process.execPath,
    args: [
      require.resolve('expo/bin/cli'),
      ...['start', '--web', '--port', String(port)],
      ...(isForTests ? ['--localhost'] : []),
      ...(isProduction ? ['--no-dev'] : []),
    ],
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      ...(isForTests && { CI: '1' }),
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_FOLDER: publicPath,
    },
    readyUrl: `${url}/status`,
    isQuiet: isForTests,
  });

  return {
    url,
    exited: server.exited,
    /** Compiles the preview, so that the first page load does not wait for it. */
    async buildBundle() {
      const response = await fetch(url + bundlePath);
      const body = await response.text();
      if (!response.ok) {
        throw new Error(`The preview does not compile: ${body.slice(0, 2000)}`);
      }
    },
    async stop() {
      await server.stop();
      fs.rmSync(publicDirectory, { recursive: true, force: true });
    },
  };
}

module.exports = { startPreviewServer };
