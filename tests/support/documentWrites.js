import { fetchDocument, updateDocument } from '../../src/api/documents';
import { generatePdf } from './pdfs';
import { waitUntil } from './waitUntil';

/** A one-page PDF, as a picker service returns it. */
export const buildPdfFile = async text => ({
  uploadPart: new File([await generatePdf([text])], 'manual.pdf'),
});

/** Extraction ends with a synced write, which would race with an assertion. */
export const waitForExtraction = (api, id) =>
  waitUntil(
    async () => (await fetchDocument(api, id)).textStatus !== 'pending',
  );

/** Changes the current version of a document through the app's API client. */
export async function changeDocument(api, id, changes) {
  const { version } = await fetchDocument(api, id);
  await updateDocument(api, { id, version, ...changes });
  await waitForExtraction(api, id);
}
