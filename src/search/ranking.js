import { buildAnyExpression, buildSearchExpression } from './matching';
import {
  FIRST_PAGE_ENTRY_ID,
  LISTING_FLAG,
  LIST_VALUES,
  PAGE_SET_ID,
} from './schema';

/** Entries sort by the sum of these, then by BM25. */
export const TIER_SCORES = { title: 8, phrase: 2, literal: 1, listing: -16 };

const MAX_SCORED_PAGE_COUNT = 100;
const SHORT_PREFIX_PATTERN = /^[a-z]{1,2}\*$/;

const IS_MATCHED_BY =
  '(rowid IN (SELECT rowid FROM entry_text WHERE entry_text MATCH ?))';
const IS_LISTING = `(rowid >= ${FIRST_PAGE_ENTRY_ID} AND rowid & ${LISTING_FLAG})`;
const PAGE_CONDITION = `${PAGE_SET_ID} IN ${LIST_VALUES}`;
const RECORD_CONDITION = `rowid < ${FIRST_PAGE_ENTRY_ID} AND
  (SELECT record_id FROM entries WHERE id = entry_text.rowid) IN ${LIST_VALUES}`;

async function selectEntriesByTier(
  database,
  expression,
  tiers,
  { isPage, ids, limit, isScored },
) {
  const tierSum = tiers
    .map(([tierScore]) => `${tierScore} * ${IS_MATCHED_BY} + `)
    .join('');
  const score = isScored ? `bm25(entry_text, 12, ${isPage ? 2 : 6}, 1)` : '0';
  const order = `tier DESC, score, entryId % ${LISTING_FLAG}`;
  const entries = await database.execute(
    `SELECT entryId, record_id AS recordId, page, tier FROM (
       SELECT rowid AS entryId, ${score} AS score,
         ${tierSum}${TIER_SCORES.listing} * ${IS_LISTING} AS tier
       FROM entry_text WHERE entry_text MATCH ?
         AND ${isPage ? PAGE_CONDITION : RECORD_CONDITION}
       ORDER BY ${order} LIMIT ?
     ) JOIN entries ON id = entryId ORDER BY ${order}`,
    [
      ...tiers.map(([, tierExpression]) => tierExpression),
      expression,
      JSON.stringify(ids),
      limit,
    ],
  );
  // TIER_SCORES.literal is the only odd score.
  return entries.map(entry => ({ ...entry, hasLiteral: entry.tier % 2 !== 0 }));
}

/**
 * Returns `{entryId, recordId, page, tier, hasLiteral}` for the best matches.
 *
 * @param {object} filter
 * @param {boolean} filter.isPage Selects PDF pages instead of records.
 * @param {number[] | string[]} filter.ids Of page sets, or else of records.
 * @param {number} filter.matchCount How many entries of `ids` match.
 * @param {number} filter.limit
 */
export async function selectRankedEntries(database, parsedQuery, filter) {
  if (filter.matchCount === 0) {
    return [];
  }
  // One or two letters of a word say too little to be worth a BM25 score.
  const isScored = !SHORT_PREFIX_PATTERN.test(parsedQuery.phrases[0]);
  const selectEntries = (expression, tiers) =>
    selectEntriesByTier(database, expression, tiers, { ...filter, isScored });
  const expression = buildSearchExpression(parsedQuery);
  if (parsedQuery.isTitleOnly) {
    return selectEntries(expression, []);
  }
  // A record's tags and code count as its title. A page's subheadings do not.
  const titleExpression = `${filter.isPage ? 'title' : '{title keywords}'} : ${expression}`;
  const lowerTiers = [
    [TIER_SCORES.literal, buildAnyExpression(parsedQuery.literals)],
    ...(parsedQuery.hasSeveralWords
      ? [[TIER_SCORES.phrase, buildAnyExpression(parsedQuery.phrases)]]
      : []),
  ];
  // Scoring is the main cost. Titles outrank everything, so when they fill the
  // list the other pages need no score.
  if (filter.isPage && filter.matchCount > MAX_SCORED_PAGE_COUNT) {
    const entries = await selectEntries(titleExpression, lowerTiers);
    if (entries[filter.limit - 1]?.tier >= 0) {
      return entries;
    }
  }
  return selectEntries(expression, [
    [TIER_SCORES.title, titleExpression],
    ...lowerTiers,
  ]);
}
