import { joinTokens, tokenize } from './tokenize';

/** @typedef {{text: string, isMatch: boolean}} Segment */

/** A snippet never crosses this, so that unrelated fields do not read as one sentence. */
export const BLOCK_SEPARATOR = '\u2029';

const LEADING_CHARACTER_COUNT = 18;
const TRAILING_CHARACTER_COUNT = 36;
const MAX_EXTENSION_WORD_COUNT = 6;
const CONTEXT_CHARACTER_COUNT = 160;
// A cut next to one of these would change a dose: "0.1 mg" from "0.1 mg / kg".
const QUANTITY_PART_PATTERN =
  /[\d¼-¾]|^(to|per|or|not|no|[<>≤≥=/×x–-]|\/?(mg|mcg|g|ml|meq|kg|min|units?)(\/.*)?)$/i;

// The last line, when it begins a sentence or a heading instead of continuing one.
const SENTENCE_LINE_PATTERN =
  /(?:[.)]|\d) *\n\s*((?=•|[A-Z][A-Za-z]{3}|[A-Z]$)[^\n]*)$/;

function collapseWhitespace(text) {
  return text.replace(/(?:\. ?){4,}|_{4,}/g, ' ').replace(/\s+/g, ' ');
}

/** Takes whole words up to `characterCount`, then the rest of a quantity. */
function takeWords(words, characterCount) {
  let wordCount = 0;
  for (let length = 0; wordCount < words.length && length < characterCount;) {
    length += words[wordCount].length + 1;
    wordCount += 1;
  }
  const isInsideQuantity = count =>
    count < words.length &&
    (QUANTITY_PART_PATTERN.test(words[count - 1]) ||
      QUANTITY_PART_PATTERN.test(words[count]));
  for (let extra = 0; extra <= MAX_EXTENSION_WORD_COUNT; extra += 1) {
    if (!isInsideQuantity(wordCount + extra)) {
      return words.slice(0, wordCount + extra);
    }
  }
  // A table of numbers: stop before it instead of inside it.
  while (wordCount > 1 && isInsideQuantity(wordCount)) {
    wordCount -= 1;
  }
  return words.slice(0, wordCount);
}

function getTextBefore(text, offset) {
  const contextStart = text.lastIndexOf(' ', offset - CONTEXT_CHARACTER_COUNT);
  const context = text
    .slice(Math.max(0, contextStart), offset)
    .split(BLOCK_SEPARATOR)
    .pop();
  const lineStart = SENTENCE_LINE_PATTERN.exec(
    context + text[offset],
  )?.[1].slice(0, -1);
  const words = collapseWhitespace(lineStart ?? context)
    .trimStart()
    .split(' ')
    .reverse();
  const keptWords = takeWords(words, LEADING_CHARACTER_COUNT);
  const ellipsis = keptWords.length < words.length ? '…' : '';
  return ellipsis + keptWords.reverse().join(' ');
}

function getTextAfter(text, offset) {
  const contextEnd = text.indexOf(' ', offset + CONTEXT_CHARACTER_COUNT);
  const [context] = text
    .slice(offset, contextEnd < 0 ? undefined : contextEnd)
    .split(BLOCK_SEPARATOR);
  const words = collapseWhitespace(context).trimEnd().split(' ');
  const keptWords = takeWords(words, TRAILING_CHARACTER_COUNT);
  return keptWords.join(' ') + (keptWords.length < words.length ? '…' : '');
}

/**
 * Splits `text` into segments at the matches of `matcher`.
 *
 * @param {string} text
 * @param {import('./matching').Matcher} matcher
 * @returns {Segment[]}
 */
export function highlightMatches(text, matcher) {
  const tokens = tokenize(text);
  const segments = [];
  let offset = 0;
  for (const match of matcher(joinTokens(tokens))) {
    const start = Math.max(offset, tokens[match.firstIndex].start);
    const end = Math.max(start, tokens[match.lastIndex].end);
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter(segment => segment.text);
}

/**
 * Returns the original characters around `match`, or the start of `text`.
 *
 * @param {string} text
 * @param {{firstIndex: number, lastIndex: number}} [match] Term indexes in `text`.
 * @param {import('./matching').Matcher} [contextMatcher] Marks further matches.
 * @returns {Segment[]}
 */
export function buildSnippet(text, match, contextMatcher) {
  const highlightContext = context =>
    contextMatcher
      ? highlightMatches(context, contextMatcher)
      : [{ text: context, isMatch: false }].filter(segment => segment.text);
  if (!match) {
    return highlightContext(getTextAfter(text.trimStart(), 0));
  }
  const tokens = tokenize(text, match);
  const { start } = tokens[0];
  const { end } = tokens[tokens.length - 1];
  return [
    ...highlightContext(getTextBefore(text, start)),
    { text: collapseWhitespace(text.slice(start, end)), isMatch: true },
    ...highlightContext(getTextAfter(text, end)),
  ];
}
