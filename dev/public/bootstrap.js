// Metro cannot bundle pdf.js or SQLite, so the page loads them as ES modules.
// dev/scripts/previewServer.js supplies /vendor, /fonts and /settings.json.
// Everything loads before the app, which then runs with the browser offline.
import * as pdfjs from '/vendor/pdfjs/pdf.min.mjs';
import initializeSqlite from '/vendor/sqlite/sqlite3.mjs';

// useWindowDimensions reads this, and on a desktop the app has only a column.
Object.defineProperty(window.visualViewport, 'width', {
  get: () => document.body.clientWidth / window.visualViewport.scale,
});

pdfjs.GlobalWorkerOptions.workerSrc = '/vendor/pdfjs/pdf.worker.min.mjs';
const pdfWorker = new pdfjs.PDFWorker();

const loadPdf = url =>
  pdfjs.getDocument({
    url,
    worker: pdfWorker,
    standardFontDataUrl: '/vendor/pdfjs/standard_fonts/',
    wasmUrl: '/vendor/pdfjs/wasm/',
  });

Promise.all([
  fetch('/settings.json').then(response => response.json()),
  initializeSqlite(),
  ...Array.from(document.fonts, font => font.load()),
]).then(([settings, sqlite]) => {
  window.preview = { ...settings, ...window.preview, sqlite, loadPdf };
  const script = document.createElement('script');
  script.src = settings.bundlePath;
  document.body.append(script);
});
