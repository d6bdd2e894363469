import { CAPABILITY_LABELS } from '../utils/hospitalCapabilities';
import { parseMarkdown } from '../utils/markdown';
import { BLOCK_SEPARATOR } from './snippets';

/**
 * @typedef {object} Entry
 * @property {string} recordId
 * @property {string} title
 * @property {string} keywords Tags and codes, ranked with the title.
 * @property {string} text The source of snippets.
 * @property {number} [page]
 * @property {boolean} [isListing] True for a table of contents, an index or a glossary.
 */

const INLINE_CONTAINER_TYPES = ['strong', 'em', 'link'];

function joinText(parts, separator = '\n') {
  return parts.filter(Boolean).join(separator);
}

function getTokenText(token) {
  if (token.type === 'table') {
    const cells = [token.header, ...token.rows].flat();
    return `${cells.map(cell => getTokensText(cell.tokens)).join(' | ')}\n`;
  }
  if (token.type === 'list') {
    return token.items.map(item => `${getTokensText(item.tokens)}\n`).join('');
  }
  if (INLINE_CONTAINER_TYPES.includes(token.type)) {
    return getTokensText(token.tokens);
  }
  if (token.type === 'escape') {
    return token.text;
  }
  return token.tokens ? `${getTokensText(token.tokens)}\n` : token.raw;
}

function getTokensText(tokens) {
  return tokens.map(getTokenText).join('');
}

function getSectionText(section) {
  return joinText(
    [section.heading, getTokensText(parseMarkdown(section.markdown ?? ''))],
    ': ',
  );
}

/** @returns {Entry} */
export function buildContentEntry(item) {
  const { body = {}, tags = [] } = item;
  const contraindications = joinText(body.contraindications ?? [], ', ');
  const doseIndications = new Set(
    (item.doseRows ?? []).map(row => row.indication),
  );
  return {
    recordId: item.id,
    title: item.title,
    keywords: joinText([body.referenceCode, ...tags]),
    text: joinText([
      joinText([body.drugClass, joinText(body.indications ?? [], ', ')], ' | '),
      ...(body.sections ?? []).map(getSectionText),
      ...(item.steps ?? []).map(step => step.text),
      ...(item.checklistItems ?? []).map(checklistItem => checklistItem.text),
      ...(item.medicationLinks ?? []).map(link => link.note),
      joinText([...doseIndications], ', '),
      contraindications && `Contraindications: ${contraindications}`,
      body.category,
    ]).replace(/\n+/g, BLOCK_SEPARATOR),
  };
}

/**
 * Door codes are left out, and so is a line of the notes that repeats one.
 *
 * @returns {Entry}
 */
export function buildHospitalEntry(hospital) {
  const codes = (hospital.doorCodes ?? [])
    .map(({ code }) => code)
    .filter(Boolean);
  const noteLines = (hospital.notes ?? '')
    .split('\n')
    .filter(line => !codes.some(code => line.includes(code)));
  const capabilities = (hospital.capabilities ?? []).map(
    capability => CAPABILITY_LABELS[capability],
  );
  return {
    recordId: hospital.id,
    title: hospital.name,
    keywords: '',
    text: joinText(
      [joinText(capabilities, ', '), hospital.addressText, ...noteLines],
      ' | ',
    ),
  };
}

/** @returns {Entry} */
export function buildDocumentEntry(document) {
  return {
    recordId: document.id,
    title: document.title || document.fileName,
    keywords: '',
    text: '',
  };
}
