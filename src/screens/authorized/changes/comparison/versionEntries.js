import { formatRoute, POPULATION_LABELS } from '../../../../calculators';
import { MODE_LABELS } from '../../../../utils/contentTypes';
import { joinDetails } from '../../../../utils/text';
import { listAttachments } from '../../library/body/sections';

/**
 * One comparable piece of a version.
 *
 * @typedef {object} Entry
 * @property {string} id Stable across versions.
 * @property {string} [label] Shown, but not compared.
 * @property {string} [heading] Shown and compared.
 * @property {string} text
 * @property {string} [source] The Markdown behind `text`.
 * @property {Record<string, unknown>} [markers] Values that `text` does not
 *   show, keyed by the remark that reports their change.
 */

const ITEM_LINK_PATTERN = /\[([^\]\n]*)\]\(item:[^)\s]*\)/g;
const BOLD_PATTERN = /(^|\W)\*\*(\S[^*\n]*)\*\*(?!\w)/g;

const removeMarkup = markdown =>
  markdown.replace(ITEM_LINK_PATTERN, '$1').replace(BOLD_PATTERN, '$1$2');

function listDetails({ title, mode, tags, body }) {
  return Object.entries({
    Title: title,
    Mode: MODE_LABELS[mode],
    Number: body.referenceCode,
    Category: body.category,
    Class: body.drugClass,
    Format: body.format,
    Tags: tags.join(', '),
  }).map(([label, text]) => ({ id: label, label, text: text ?? '' }));
}

const listLines = lines => [{ id: 'lines', text: lines.join('\n') }];

const listSections = ({ body }) =>
  body.sections.map(({ id, heading, providerLevel, markdown, imageDocId }) => ({
    id,
    heading: joinDetails(heading, providerLevel),
    text: removeMarkup(markdown),
    markers: { 'Image changed': imageDocId },
    source: markdown,
  }));

const listNumberedRows = (rows, noun) =>
  rows.map(({ id, text, imageDocId }, index) => ({
    id,
    label: `${noun} ${index + 1}`,
    text,
    markers: { 'Image changed': imageDocId },
  }));

/** Names a linked dose without a figure: its figures belong to the medication's versions. */
export function describeLink({ medicationId, doseRowId }, itemsById) {
  const medication = itemsById[medicationId];
  const row = medication?.doseRows.find(({ id }) => id === doseRowId);
  if (!row) {
    return `${medication?.title ?? 'Medication'} (dose no longer available)`;
  }
  const details = joinDetails(
    POPULATION_LABELS[row.population],
    formatRoute(row.route),
    row.indication,
  );
  return `${medication.title} (${details})`;
}

function listLinks({ medicationLinks, body }, itemsById) {
  return medicationLinks.map(link => ({
    id: `${link.doseRowId}:${link.sectionId}`,
    label: body.sections.find(({ id }) => id === link.sectionId)?.heading,
    text: `${describeLink(link, itemsById)}\n${link.note}`.trim(),
  }));
}

/**
 * The PDFs of a version as `{documentId, range?, file?}`. A revision records
 * its files; the live item and a pending change use the current documents.
 */
export function listVersionPdfs(version, documentsById) {
  return listAttachments(version).map(({ documentId, range }) => ({
    documentId,
    range,
    file:
      version.files?.find(file => file.documentId === documentId) ??
      documentsById[documentId],
  }));
}

export const describePdf = ({ file, range }) =>
  [
    file?.title ?? 'Deleted PDF',
    range && `pages ${range.firstPage}–${range.lastPage}`,
  ]
    .filter(Boolean)
    .join(', ');

const listPdfs = (version, documentsById) =>
  listVersionPdfs(version, documentsById).map(pdf => ({
    id: `${pdf.documentId}:${pdf.range ? 'range' : 'attachment'}`,
    text: describePdf(pdf),
    markers: { 'Replaced with a new file': (pdf.range ?? pdf.file)?.sha256 },
  }));

/** @returns {Record<string, Entry[]>} By group title, in reading order. */
export function listEntryGroups(version, { itemsById, documentsById }) {
  return {
    Contraindications: listLines(version.body.contraindications),
    Indications: listLines(version.body.indications),
    'Linked doses': listLinks(version, itemsById),
    Steps: listNumberedRows(version.steps, 'Step'),
    Checklist: listNumberedRows(version.checklistItems, 'Item'),
    Text: listSections(version),
    PDFs: listPdfs(version, documentsById),
    Details: listDetails(version),
  };
}
