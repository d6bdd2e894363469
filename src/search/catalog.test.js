import {
  buildIndexedDocument,
  buildIndexedItem,
} from '../../tests/support/searchLibrary';
import { findRelatedItems } from './catalog';

const document = buildIndexedDocument([]);

const buildRangeItem = (title, firstPage, lastPage, sha256 = document.sha256) =>
  buildIndexedItem(title, {
    documentIds: [document.id],
    body: {
      documentRanges: [
        { documentId: document.id, sha256, firstPage, lastPage },
      ],
    },
  });

const listTitles = (content, page) =>
  findRelatedItems(content, document, page).map(item => item.title);

test('lists the narrowest range first, then items that attach the whole file', () => {
  const content = [
    buildIndexedItem('Attached', { documentIds: [document.id] }),
    buildRangeItem('Trauma', 10, 20),
    buildRangeItem('Chest trauma', 12, 12),
    buildRangeItem('Burns', 13, 14),
  ];

  expect(listTitles(content, 12)).toEqual([
    'Chest trauma',
    'Trauma',
    'Attached',
  ]);
});

test('ignores a range that names another edition of the file', () => {
  expect(
    listTitles([buildRangeItem('Trauma', 10, 20, 'second-edition')], 12),
  ).toEqual([]);
});
