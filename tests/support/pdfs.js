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

/** Uploads a generated, published PDF. */
async function postPdf(admin, { pageTexts, ...fields }) {
  return admin.sendRequest(
    'POST',
    '/documents',
    buildUpload({
      bytes: await generatePdf(pageTexts),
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

/** Uploads a generated, published PDF, and waits for its text extraction. */
async function uploadPdf(admin, fields) {
  return waitForExtraction(admin, await postPdf(admin, fields));
}

module.exports = { generatePdf, postPdf, uploadPdf, waitForExtraction };
