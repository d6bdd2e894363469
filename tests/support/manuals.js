const { uploadPdf } = require('./pdfs');

const BODY_LINE_COUNT = 12;

const MEDICATION_SHEET = [
  'Drug,Population,Route,Indication,Unit,Dose per kg,Ceiling,Concentration',
  'Midazolam,pediatric,IM,Seizure,mg,0.2,10,5',
  'Fentanyl,adult,IV,Pain,mcg,1,100,50',
].join('\n');

/**
 * @param {string[]} headings One per page, such as "Seizure (M-1)".
 * @returns {Promise<Uint8Array>} A manual whose pages have a running header.
 */
async function generateManual(headings) {
  const { PDFDocument } = require('pdf-lib');
  const pdf = await PDFDocument.create();
  for (const heading of headings) {
    const page = pdf.addPage();
    page.drawText('Pine Valley EMS', { x: 56, y: 800, size: 10 });
    page.drawText(heading, { x: 56, y: 760, size: 24 });
    const topic = heading.split(' (')[0].toLowerCase();
    for (let step = 1; step <= BODY_LINE_COUNT; step += 1) {
      const text = `${step}. Assess ${topic} signs, treat ${topic} by the plan, and reassess.`;
      page.drawText(text, { x: 56, y: 740 - 22 * step, size: 12 });
    }
  }
  return pdf.save();
}

/** Uploads a generated manual, and returns it with a draft protocol for each section. */
async function createSplitManual(admin, headings) {
  const document = await uploadPdf(admin, {
    bytes: await generateManual(headings),
    fileName: 'Protocols 2026.pdf',
    status: 'draft',
  });
  const path = `/documents/${document.id}`;
  const { ranges } = await admin.sendRequest('GET', `${path}/split`);
  const { createdItemIds } = await admin.sendRequest('POST', `${path}/split`, {
    sha256: document.sha256,
    type: 'protocol',
    ranges,
  });
  return { document, itemIds: createdItemIds };
}

module.exports = { MEDICATION_SHEET, createSplitManual, generateManual };
