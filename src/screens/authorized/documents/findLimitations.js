import { formatPageRanges } from '../../../utils/pageRanges';

const MAX_LISTED_RANGE_COUNT = 4;
const REASON_TEXT = {
  scanned: 'scanned',
  garbled: 'unreadable text',
  picture: 'pictures',
};

function formatReasons(unsearchablePages) {
  const reasons = new Set(
    unsearchablePages.map(({ reason }) => REASON_TEXT[reason] ?? 'no text'),
  );
  return [...reasons].join(', ');
}

/** Returns why find cannot search any of the open file, or null when it can. */
export function getFindBlocker(document, file) {
  if (file.isSuperseded) {
    return 'Find will work when the new version has downloaded.';
  }
  if (document.textStatus === 'pending') {
    return 'The text of this PDF is still being read. Find will work after a later sync.';
  }
  if (document.textStatus === 'failed') {
    return 'The text of this PDF could not be read, so find cannot search it.';
  }
  const { unsearchablePages, pageCount } = document;
  // A picture page keeps the text of its header, which find can still search.
  const hasNoText =
    unsearchablePages.filter(({ reason }) => reason !== 'picture').length ===
    pageCount;
  return hasNoText
    ? `Find cannot search this PDF (${formatReasons(unsearchablePages)}).`
    : null;
}

/** Names the pages that find skips, or returns null when there are none. */
export function describeSkippedPages({ unsearchablePages }) {
  if (unsearchablePages.length === 0) {
    return null;
  }
  const pages = unsearchablePages.map(({ page }) => page);
  const noun = pages.length === 1 ? 'page' : 'pages';
  return `Cannot search ${noun} ${formatPageRanges(pages, MAX_LISTED_RANGE_COUNT)} (${formatReasons(unsearchablePages)}).`;
}
