/** Builds the `[sql, parameters]` statements that write and delete entries. */
import {
  FIRST_PAGE_ENTRY_ID,
  LISTING_FLAG,
  LIST_VALUES,
  PAGE_SET_SHIFT,
} from './schema';
import { normalizeText } from './tokenize';
import { VOCABULARY_WORD_PATTERN } from './vocabulary';

function buildEntryDeletion(condition, parameters) {
  return [
    [
      `DELETE FROM entry_text WHERE rowid IN (SELECT id FROM entries WHERE ${condition})`,
      parameters,
    ],
    [`DELETE FROM entries WHERE ${condition}`, parameters],
  ];
}

/** Deletes the pages of a document, and starts an empty page set for it. */
export function buildPageSetReplacement({ id, sha256 }) {
  return [
    ...buildEntryDeletion('record_id = ? AND page IS NOT NULL', [id]),
    ['REPLACE INTO page_sets (record_id, sha256) VALUES (?, ?)', [id, sha256]],
  ];
}

export function buildRecordDeletion(recordIds) {
  const condition = `record_id IN ${LIST_VALUES}`;
  const parameters = [JSON.stringify(recordIds)];
  return [
    ...buildEntryDeletion(condition, parameters),
    [`DELETE FROM page_sets WHERE ${condition}`, parameters],
  ];
}

function buildIdAllocation({ recordId, page, isListing }) {
  if (page) {
    return [
      [
        `INSERT INTO entries (id, record_id, page) VALUES
         ((SELECT id FROM page_sets WHERE record_id = ?) << ${PAGE_SET_SHIFT} | ?, ?, ?)`,
        [recordId, (isListing ? LISTING_FLAG : 0) + page, recordId, page],
      ],
    ];
  }
  return [
    ...buildEntryDeletion('record_id = ? AND page IS NULL', [recordId]),
    [
      `INSERT INTO entries (id, record_id) VALUES
         ((SELECT coalesce(max(id), 0) + 1 FROM entries WHERE id < ${FIRST_PAGE_ENTRY_ID}), ?)`,
      [recordId],
    ],
  ];
}

/** @param {Set<string>} knownTerms Terms already written; gains those of `entry`. */
export function buildEntryUpsert(entry, knownTerms) {
  const { text } = entry;
  const columns = [entry.title, entry.keywords, text].map(normalizeText);
  const newTerms = [];
  for (const term of columns.join(' ').split(' ')) {
    if (!knownTerms.has(term)) {
      knownTerms.add(term);
      newTerms.push(term);
    }
  }
  return [
    ...buildIdAllocation(entry),
    [
      `INSERT INTO entry_text (rowid, title, keywords, body, text)
       VALUES (last_insert_rowid(), ?, ?, ?, ?)`,
      // SQLite drivers end a string at NUL.
      [...columns, text.replace(/\0/g, ' ')],
    ],
    [
      'INSERT OR IGNORE INTO vocabulary SELECT value FROM json_each(?)',
      [
        JSON.stringify(
          newTerms.filter(term => VOCABULARY_WORD_PATTERN.test(term)),
        ),
      ],
    ],
  ];
}
