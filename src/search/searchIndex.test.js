import {
  buildIndexedDocument,
  buildIndexedItem,
  createIndexedLibrary,
} from '../../tests/support/searchLibrary';
import { buildCatalog } from './catalog';
import { createSearchIndex } from './searchIndex';

const LONG_PAGE_TEXTS = Array(20).fill('oxygen '.repeat(1000));

describe('applyChanges', () => {
  test('replaces the text of an edited item', async () => {
    const library = await createIndexedLibrary({
      content: [buildIndexedItem('Pain', { markdown: 'splint' })],
    });

    await library.searchIndex.applyChanges({
      content: [buildIndexedItem('Pain', { markdown: 'elevate' })],
      cursor: 'second',
    });

    expect([
      await library.listMatches('splint'),
      await library.listMatches('elevate'),
    ]).toEqual([[], ['Pain']]);
  });

  test.each([
    ['a deleted id', { deletedIds: ['manual'] }],
    ['a record that a full sync omits', { isFullSync: true }],
  ])('removes the pages of %s', async (_, changes) => {
    const library = await createIndexedLibrary({ pageTexts: ['sepsis'] });

    await library.searchIndex.applyChanges({ ...changes, cursor: 'second' });

    expect(await library.listMatches('sepsis')).toEqual([]);
  });

  test('keeps the pages of a document sent without page texts', async () => {
    const library = await createIndexedLibrary({ pageTexts: ['sepsis'] });

    await library.searchIndex.applyChanges({
      documents: [buildIndexedDocument(null)],
      cursor: 'second',
    });

    expect(await library.listMatches('sepsis')).toEqual([1]);
  });

  test('stores no door code, even one repeated in the notes', async () => {
    const doorCodes = [{ label: 'Bay', code: '4821#' }];
    const { database } = await createIndexedLibrary({
      hospitals: [
        {
          id: 'hospital',
          name: 'Cedar',
          doorCodes,
          notes: 'Helipad\nPress 4821#',
        },
      ],
    });

    const storedText = JSON.stringify(
      await database.execute('SELECT * FROM entry_text'),
    );

    expect(storedText).toContain('Helipad');
    expect(storedText).not.toContain('4821');
  });

  test('lets a timer run before a long write ends', async () => {
    const { searchIndex } = await createIndexedLibrary();
    const events = [];
    setTimeout(() => events.push('timer'), 0);

    await searchIndex.applyChanges({
      documents: [buildIndexedDocument(LONG_PAGE_TEXTS)],
      cursor: 'second',
    });
    events.push('written');

    expect(events).toEqual(['timer', 'written']);
  });

  test('completes an interrupted write without repeating pages', async () => {
    const { searchIndex, database, search } = await createIndexedLibrary();
    const changes = {
      documents: [buildIndexedDocument(LONG_PAGE_TEXTS)],
      cursor: 'second',
    };
    const onProgress = () => {
      jest
        .spyOn(database, 'executeBatch')
        .mockRejectedValueOnce(new Error('disk is full'));
    };
    await expect(
      searchIndex.applyChanges({ ...changes, onProgress }),
    ).rejects.toThrow('disk is full');

    await searchIndex.applyChanges(changes);

    const { groups } = await search('oxygen', {
      catalog: buildCatalog(changes),
    });
    expect(groups[0].count).toBe(LONG_PAGE_TEXTS.length);
  });

  test('writes nothing more after a reset', async () => {
    const { searchIndex, database } = await createIndexedLibrary();

    await expect(
      searchIndex.applyChanges({
        documents: [buildIndexedDocument(LONG_PAGE_TEXTS)],
        cursor: 'second',
        onProgress: searchIndex.reset,
      }),
    ).rejects.toThrow('was reset');

    expect(await database.execute('SELECT name FROM sqlite_master')).toEqual(
      [],
    );
  });
});

describe('an index that is ahead of the cache', () => {
  test('hides a record that the cache lacks', async () => {
    const library = await createIndexedLibrary();

    await library.searchIndex.applyChanges({
      content: [buildIndexedItem('Sepsis')],
      cursor: 'second',
    });

    expect(await library.listMatches('sepsis')).toEqual([]);
  });

  test('hides the pages of a newer file', async () => {
    const library = await createIndexedLibrary({ pageTexts: ['sepsis'] });
    const documents = [
      buildIndexedDocument(['preface', 'sepsis'], { sha256: 'second-edition' }),
    ];

    await library.searchIndex.applyChanges({ documents, cursor: 'second' });

    expect(await library.listMatches('sepsis')).toEqual([]);
  });
});

describe('getCursor', () => {
  test('returns the cursor of the last write after a relaunch', async () => {
    const { database } = await createIndexedLibrary();

    expect(await createSearchIndex(database).getCursor()).toBe('first');
  });

  test('stays null when a delta is written into a lost index', async () => {
    const { searchIndex } = await createIndexedLibrary();
    await searchIndex.reset();

    await searchIndex.applyChanges({ cursor: 'second' });

    expect(await searchIndex.getCursor()).toBeNull();
  });

  test('is null for another format version', async () => {
    const { database } = await createIndexedLibrary();
    await database.execute('PRAGMA user_version = 999');

    expect(await createSearchIndex(database).getCursor()).toBeNull();
  });

  test.each([
    ['database disk image is malformed', null],
    ['database is locked', 'first'],
  ])(
    'after a search fails with "%s" is %j',
    async (message, expectedCursor) => {
      const { searchIndex, database, search } = await createIndexedLibrary();
      jest.spyOn(database, 'execute').mockRejectedValueOnce(new Error(message));

      await expect(search('sepsis')).rejects.toThrow(message);

      expect(await searchIndex.getCursor()).toBe(expectedCursor);
    },
  );
});
