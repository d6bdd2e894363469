import { buildSnippet, highlightMatches } from './snippets';
import { normalizeText } from './tokenize';

/**
 * @typedef {import('./snippets').Segment} Segment
 *
 * @typedef {object} Result
 * @property {object} record The cached record or the tool.
 * @property {number | null} page
 * @property {Segment[]} title
 * @property {Segment[]} snippet
 */

/** Centers on the words as typed, or else on the phrase, or else on one word. */
function buildStoredSnippet({ terms, text }, matchers, hasLiteral) {
  const findMatch = matcher => matcher(terms, 1)[0];
  const match =
    (hasLiteral && findMatch(matchers.matchLiterals)) ||
    findMatch(matchers.matchPhrases) ||
    findMatch(matchers.matchWords);
  return buildSnippet(text, match, matchers.matchWords);
}

/** Returns the first code or tag that matches, since the body may not explain the result. */
function buildKeywordSegments(record, matchers) {
  return [record.body?.referenceCode, ...(record.tags ?? [])]
    .filter(Boolean)
    .map(keyword => highlightMatches(keyword, matchers.matchWords))
    .find(segments => segments.some(segment => segment.isMatch));
}

/** @returns {Result} */
export function buildResult(entry, storedText, { catalog, matchers }) {
  const record = catalog.records.get(entry.recordId).source;
  const title = record.title || record.name || record.fileName;
  const isTitleTyped = () =>
    matchers.matchLiterals(normalizeText(title), 1).length > 0;
  const keywords =
    (!entry.page &&
      !isTitleTyped() &&
      buildKeywordSegments(record, matchers)) ||
    [];
  const body = storedText
    ? buildStoredSnippet(storedText, matchers, entry.hasLiteral)
    : highlightMatches(entry.text ?? '', matchers.matchWords);
  const separator =
    keywords.length > 0 && body.length > 0
      ? [{ text: ' | ', isMatch: false }]
      : [];
  return {
    record,
    page: entry.page ?? null,
    title: entry.page
      ? [{ text: title, isMatch: false }]
      : highlightMatches(title, matchers.matchWords),
    snippet: [...keywords, ...separator, ...body],
  };
}
