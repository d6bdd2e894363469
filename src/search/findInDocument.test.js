import {
  createIndexedLibrary,
  formatSegments,
} from '../../tests/support/searchLibrary';
import { getAdjacentHitIndex } from './findInDocument';

async function listHitPages(pageTexts, query, openedPage) {
  const { searchIndex, document } = await createIndexedLibrary({ pageTexts });
  const { hits } = await searchIndex.findInDocument(
    document,
    query,
    openedPage,
  );
  return hits.map(hit => hit.page);
}

describe('findInDocument', () => {
  test('counts every hit, with the normalization and synonyms of search', async () => {
    const pageTexts = [
      'needle decom-\npression, or needle\ndecompression',
      'none',
      'Needle thoracostomy',
    ];

    expect(await listHitPages(pageTexts, 'needle decompression')).toEqual([
      1, 1, 3,
    ]);
  });

  test('counts a hyphenated word once', async () => {
    expect(await listHitPages(['decom-\npression'], 'decom')).toEqual([1]);
  });

  test.each([
    ['decom-\npression sickness', 'decompression sickness'],
    ['give beta-\nblocker', 'give beta blocker'],
  ])('reads %j as one phrase', async (text, query) => {
    expect(await listHitPages([text, query], query)).toEqual([1, 2]);
  });

  test('skips scattered words when the file has the phrase', async () => {
    expect(
      await listHitPages(['seal the chest', 'chest seal'], 'chest seal'),
    ).toEqual([2]);
  });

  test('keeps scattered words on the page that a search result opened', async () => {
    expect(
      await listHitPages(['seal the chest', 'chest seal'], 'chest seal', 1),
    ).toEqual([1, 1, 2]);
  });

  test('does not apply the text of one file to another', async () => {
    const { searchIndex, document } = await createIndexedLibrary({
      pageTexts: ['sepsis'],
    });

    expect(
      await searchIndex.findInDocument(
        { ...document, sha256: 'second-edition' },
        'sepsis',
      ),
    ).toEqual({
      hits: [],
      isIndexed: false,
    });
  });

  test('marks only the current hit in its context', async () => {
    const { searchIndex, document } = await createIndexedLibrary({
      pageTexts: ['shock, then shock again'],
    });
    const { hits } = await searchIndex.findInDocument(document, 'shock');

    const context = await searchIndex.getHitContext(document, hits[1]);

    expect(formatSegments(context)).toBe('shock, then [shock] again');
  });
});

describe('getAdjacentHitIndex', () => {
  const hits = [{ page: 3 }, { page: 3 }, { page: 212 }];

  test.each([
    ['steps to the next hit on the same page', 0, 3, 1, 1],
    ['wraps from the last hit to the first', 2, 212, 1, 0],
    ['wraps from the first hit to the last', 0, 3, -1, 2],
    ['continues forward from a page scrolled to by hand', 0, 40, 1, 2],
    ['continues backward from a page scrolled to by hand', 2, 40, -1, 1],
    ['wraps backward from before the first hit', 2, 1, -1, 2],
  ])('%s', (_, hitIndex, page, step, expectedIndex) => {
    expect(getAdjacentHitIndex(hits, hitIndex, page, step)).toBe(expectedIndex);
  });
});
