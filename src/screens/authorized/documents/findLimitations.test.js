import { describeSkippedPages, getFindBlocker } from './findLimitations';

const buildPages = (reason, pages) => pages.map(page => ({ page, reason }));
const READY_DOCUMENT = {
  textStatus: 'ready',
  pageCount: 2,
  unsearchablePages: [],
};

test.each([
  [{ textStatus: 'pending' }, /still being read/],
  [{ textStatus: 'failed' }, /could not be read/],
  [
    { unsearchablePages: buildPages('scanned', [1, 2]) },
    /cannot search this PDF \(scanned\)/,
  ],
])('names why find cannot search %j', (fields, expectedText) => {
  expect(getFindBlocker({ ...READY_DOCUMENT, ...fields }, {})).toMatch(
    expectedText,
  );
});

test('allows find when some page has text', () => {
  const unsearchablePages = buildPages('scanned', [1]);

  expect(
    getFindBlocker({ ...READY_DOCUMENT, unsearchablePages }, {}),
  ).toBeNull();
});

test('lists the first ranges of skipped pages and counts the rest', () => {
  const unsearchablePages = buildPages('picture', [3, 4, 5, 7, 9, 11, 13, 14]);

  expect(describeSkippedPages({ unsearchablePages })).toBe(
    'Cannot search pages 3–5, 7, 9, 11 and 2 more (pictures).',
  );
});
