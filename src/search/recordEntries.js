import { Lexer } from 'marked';

/**
 * @typedef {object} Entry
 * @property {string} recordId
 * @property {string} title
 * @property {string} keywords Tags and codes, ranked with the title.
 * @property {string} text The source of snippets.
 * @property {string} [sha256] The file that a page belongs to.
 * @property {number} [page]
 * @property {boolean} [isListing] True for a table of contents or an index.
 */

const CAPABILITY_TEXT = {
  trauma1: 'Level 1 trauma',
  trauma2: 'Level 2 trauma',
  trauma3: 'Level 3 trauma',
  trauma4: 'Level 4 trauma',
  trauma5: 'Level 5 trauma',
  stroke: 'Stroke',
  stemi: 'STEMI',
  burn: 'Burn',
  pediatric: 'Pediatric',
  laborDelivery: 'Labor and delivery',
};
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
    // Asterisks between digits are multiplication signs, as in 2*3*4.
    return /^\*\d.*\d\*$|^\*\d\*$/.test(token.raw)
      ? token.raw
      : getTokensText(token.tokens);
  }
  if (token.type === 'escape') {
    return token.text;
  }
  return token.tokens && token.type !== 'del'
    ? `${getTokensText(token.tokens)}\n`
    : token.raw;
}

function getTokensText(tokens) {
  return tokens.map(getTokenText).join('');
}

function getSectionText(section) {
  return joinText(
    [section.heading, getTokensText(Lexer.lex(section.markdown ?? ''))],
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
    ]),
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
    capability => CAPABILITY_TEXT[capability],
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
