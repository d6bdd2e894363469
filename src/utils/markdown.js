import { Marked, Tokenizer } from 'marked';

const ITEM_LINK_PREFIX = 'item:';
const COMPARISON_PATTERN = /^ {0,3}>[ \t]*(=|[-.~]?\d|[¼½¾])/;

// In a tokenizer override, undefined means "no match" and false means "use
// marked's own rule".
const rejectMatch = () => undefined;

const countCells = line =>
  line
    .replace(/\\\|/g, '')
    .trim()
    .replace(/^\||\|$/g, '')
    .split('|').length;

/**
 * Standard Markdown drops characters that carry clinical meaning: `2*3 or 4*5`
 * would read "23 or 45", and `>90` would read "90". These rules keep them.
 */
const clinicalMarked = new Marked({
  breaks: true,
  tokenizer: {
    autolink: rejectMatch,
    code: rejectMatch,
    def: rejectMatch,
    del: rejectMatch,
    html: rejectMatch,
    tag: rejectMatch,
    url: rejectMatch,
    blockquote: source => (COMPARISON_PATTERN.test(source) ? undefined : false),
    table(source) {
      const token = Tokenizer.prototype.table.call(this, source);
      // marked discards the cells of a row that has more than the header.
      const hasExtraCells = token?.raw
        .split('\n')
        .some(line => countCells(line) > token.header.length);
      return hasExtraCells ? undefined : token;
    },
    emStrong(source, maskedSource, previousCharacter = '') {
      const token = Tokenizer.prototype.emStrong.call(
        this,
        source,
        maskedSource,
        previousCharacter,
      );
      if (!token) {
        return undefined;
      }
      const neighbors = previousCharacter + source.charAt(token.raw.length);
      const operandPattern = token.type === 'em' ? /[a-z\d*]/i : /\d/;
      return operandPattern.test(neighbors) ? undefined : token;
    },
  },
});

// Inside a block quote, marked strips ">" from every line before the rule above runs.
const escapeComparisons = source =>
  source
    .split('\n')
    .map(line =>
      COMPARISON_PATTERN.test(line) ? line.replace('>', '\\>') : line,
    )
    .join('\n');

/** Returns marked's block tokens for `source`, without blank-line tokens. */
export function parseMarkdown(source) {
  return clinicalMarked
    .lexer(escapeComparisons(source))
    .filter(token => token.type !== 'space');
}

/** Returns the content item id of a `[text](item:<id>)` token, otherwise null. */
export function getLinkedItemId(token) {
  return token.type === 'link' && token.href.startsWith(ITEM_LINK_PREFIX)
    ? token.href.slice(ITEM_LINK_PREFIX.length)
    : null;
}

/**
 * Returns each list item's marker. Typed numbers are kept, because protocols
 * refer to them, unless every item has the same one.
 */
export function getListMarkers({ ordered, start, items }) {
  if (!ordered) {
    return items.map(() => '•');
  }
  const typedNumbers = items.map(item => parseInt(item.raw, 10));
  const isAutoNumbered = typedNumbers.every(number => number === start);
  return typedNumbers.map(
    (number, index) => `${isAutoNumbered ? start + index : number}.`,
  );
}
