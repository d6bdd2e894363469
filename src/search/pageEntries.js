const HEADER_LINE_COUNT = 10;
const MAX_TITLE_LINE_COUNT = 4;
const MAX_HEADING_LENGTH = 80;
const MIN_BOILERPLATE_PAGE_COUNT = 5;
const BOILERPLATE_PAGE_FRACTION = 0.08;
const MIN_LISTING_LINE_COUNT = 8;
const LISTING_LINE_FRACTION = 0.55;

const PAGE_NUMBER_OR_DATE_PATTERN =
  /\bpage:?\s*\d+(\s*of\s*\d+)?|\b\d{1,2}\/\d{1,2}(\/\d{2,4})?/gi;
const CONTENTS_HEADING_PATTERN = /^((table of )?contents|index)\b.{0,15}$/i;
const DOT_LEADER_PATTERN = /(\. ?|…){5,}\s*\S{1,12}$/;
// A title beside a page number or a protocol code: "Seizure 700-N2".
const LISTING_LINE_PATTERN =
  /^[^\d]{4,}\s[A-Z]{0,4}-?\d[\dA-Z.-]{0,9}$|^[A-Z]{0,4}-?\d{2}[\dA-Z-]{0,8}\s[^\d]{4,}$|^[A-Z]{1,4}-?\d[\dA-Z-]{0,8}\s[^\d]{4,}$/;

// An abbreviation beside its meaning: "BVM- Bag valve mask".
const GLOSSARY_LINE_PATTERN =
  /^[a-z]?[A-Z]\S?[A-Z]\S{0,4}\s[-–]?\s?[A-Z]?[a-z]/;

function splitLines(text) {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

/** Returns a key that is equal for a header on every page that repeats it. */
function getLineKey(line) {
  return line
    .replace(PAGE_NUMBER_OR_DATE_PATTERN, '')
    .replace(/\W+/g, '')
    .toLowerCase();
}

/** A heading is short, has no bullet or final punctuation, and is capitalized. */
function isHeading(line) {
  if (line.length > MAX_HEADING_LENGTH || !/^[A-Z\d].*[^.,;]$/.test(line)) {
    return false;
  }
  const words = line.match(/[A-Za-z]{4,}/g) ?? [];
  const lowercaseCount = words.filter(word => word[0] >= 'a').length;
  return (
    words.length > 0 &&
    (lowercaseCount === 0 ||
      words.length === 2 ||
      lowercaseCount <= words.length / 4)
  );
}

function isListingPage(lines) {
  const shortLines = lines.filter(
    line => line.length <= MAX_HEADING_LENGTH * 2,
  );
  const listingLineCount = shortLines.filter(
    line => LISTING_LINE_PATTERN.test(line) || GLOSSARY_LINE_PATTERN.test(line),
  ).length;
  const leaderLineCount = lines.filter(line =>
    DOT_LEADER_PATTERN.test(line.slice(-30)),
  ).length;
  return (
    lines
      .slice(0, HEADER_LINE_COUNT)
      .some(line => CONTENTS_HEADING_PATTERN.test(line)) ||
    leaderLineCount > lines.length / 3 ||
    (listingLineCount >= MIN_LISTING_LINE_COUNT &&
      listingLineCount >= lines.length * LISTING_LINE_FRACTION)
  );
}

function groupOutlineTitles(outline) {
  const titlesByPage = new Map();
  for (const { page, title } of outline ?? []) {
    titlesByPage.set(page, [...(titlesByPage.get(page) ?? []), title]);
  }
  return titlesByPage;
}

/**
 * Yields an entry for each page, one at a time so that the caller can pause.
 *
 * A page's title is its bookmarks and the headings at its top, except those that
 * the previous page or much of the book repeats. So a protocol's first page
 * outranks its later pages. The page's other headings become its keywords.
 *
 * @returns {Generator<import('./recordEntries').Entry>}
 */
export function* generatePageEntries({ id, pageTexts, outline }) {
  const outlineTitles = groupOutlineTitles(outline);
  const boilerplatePageCount = Math.max(
    MIN_BOILERPLATE_PAGE_COUNT,
    pageTexts.length * BOILERPLATE_PAGE_FRACTION,
  );
  const pageCountByKey = new Map();
  let previousKeys = new Set();

  for (const [pageIndex, text] of pageTexts.entries()) {
    const lines = splitLines(text);
    const isListing = isListingPage(lines);
    const keys = new Set();
    const titleLines = [];
    const keywordLines = [];
    for (const [lineIndex, line] of lines.entries()) {
      if (isListing || !isHeading(line)) {
        continue;
      }
      const key = getLineKey(line);
      const isRepeated =
        previousKeys.has(key) ||
        pageCountByKey.get(key) >= boilerplatePageCount;
      if (lineIndex >= HEADER_LINE_COUNT) {
        keywordLines.push(line);
      } else if (!keys.has(key)) {
        keys.add(key);
        pageCountByKey.set(key, (pageCountByKey.get(key) ?? 0) + 1);
        const isTitle = !isRepeated && titleLines.length < MAX_TITLE_LINE_COUNT;
        (isTitle ? titleLines : keywordLines).push(line);
      }
    }
    previousKeys = keys;
    yield {
      recordId: id,
      page: pageIndex + 1,
      isListing,
      title: [...(outlineTitles.get(pageIndex + 1) ?? []), ...titleLines].join(
        '\n',
      ),
      keywords: keywordLines.join('\n'),
      text,
    };
  }
}
