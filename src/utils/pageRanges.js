/** "Page 3" or "Pages 3–5". */
export function formatPages({ firstPage, lastPage }) {
  return firstPage === lastPage
    ? `Page ${firstPage}`
    : `Pages ${firstPage}–${lastPage}`;
}

/** "3–5, 9", or with `maxRangeCount` 1, "3–5 and 1 more". `pages` is ascending. */
export function formatPageRanges(pages, maxRangeCount = Infinity) {
  const ranges = [];
  for (const page of pages) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.last === page - 1) {
      lastRange.last = page;
    } else {
      ranges.push({ first: page, last: page });
    }
  }
  const listedText = ranges
    .slice(0, maxRangeCount)
    .map(({ first, last }) => (first === last ? first : `${first}–${last}`))
    .join(', ');
  const otherCount = pages.filter(
    page => page >= ranges[maxRangeCount]?.first,
  ).length;
  return otherCount > 0 ? `${listedText} and ${otherCount} more` : listedText;
}
