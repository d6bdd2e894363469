const { buildUpload } = require('../../dev/demo/httpClient');
const { waitUntil } = require('./waitUntil');

/** @returns {Promise<Uint8Array>} A PDF with one page per text. */
async function generatePdf(pageTexts) {
  // Loaded on demand: it takes a second, and most test files make no PDF.
  const { PDFDocument } = require('pdf-lib');
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) {
    pdf.addPage().drawText(text, { x: 56, y: 760, size: 14, maxWidth: 480 });
  }
  return pdf.save();
}

/** Uploads a published PDF: `bytes`, or one generated from `pageTexts`. */
async function postPdf(admin, { pageTexts, bytes, ...fields }) {
  return admin.sendRequest(
    'POST',
    '/documents',
    buildUpload({
      bytes: bytes ?? (await generatePdf(pageTexts)),
      fileName: 'manual.pdf',
      mediaType: 'application/pdf',
      mode: 'medical',
      status: 'published',
      ...fields,
    }),
  );
}

function waitForExtraction(admin, { id }, timeoutMs) {
  return waitUntil(async () => {
    const document = await admin.sendRequest('GET', `/documents/${id}`);
    return document.textStatus !== 'pending' && document;
  }, timeoutMs);
}

/** Like postPdf, and waits for the text extraction. */
async function uploadPdf(admin, fields) {
  return waitForExtraction(admin, await postPdf(admin, fields));
}

module.exports = { generatePdf, postPdf, uploadPdf, waitForExtraction };
