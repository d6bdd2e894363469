/** Compiles a parsed query for FTS5, and for normalized text in memory. */

// A word hyphenated at a line end is stored as the word and its two fragments.
// A phrase may run through either reading of it.
const FRAGMENT_PAIR = ' ~[^ ]+ ~[^ ]+';
const TERM_SEPARATOR = `(?:${FRAGMENT_PAIR}| [^ ]+(?= ~))? ~?`;

function toRegExpSource(pattern) {
  return pattern
    .split(' ')
    .map(term => term.replace('.', '\\.').replace('*', '[^ ]*'))
    .join(TERM_SEPARATOR);
}

function toFtsPhrase(pattern) {
  // Terms hold no quotes, so quoting makes FTS5 read `and` and `near` as text.
  return pattern
    .split(' ')
    .map(term => (term.endsWith('*') ? `"${term.slice(0, -1)}"*` : `"${term}"`))
    .join(' + ');
}

/** Returns an FTS5 expression that matches any of `patterns`. */
export function buildAnyExpression(patterns) {
  return `(${patterns.map(toFtsPhrase).join(' OR ')})`;
}

/** @param {import('./parseQuery').ParsedQuery} parsedQuery */
export function buildMatchExpression({ phrases, conjunctions }) {
  const alternatives = conjunctions.map(
    concepts => `(${concepts.map(buildAnyExpression).join(' AND ')})`,
  );
  return `(${[buildAnyExpression(phrases), ...alternatives].join(' OR ')})`;
}

/**
 * @typedef {(normalizedText: string, maxCount?: number) =>
 *   {firstIndex: number, lastIndex: number}[]} Matcher
 *   Returns the term indexes of each match, in order and without overlaps.
 */

/** @returns {Matcher} */
export function createMatcher(patterns) {
  const source = [...patterns]
    .sort((first, second) => second.length - first.length)
    .map(toRegExpSource)
    .join('|');
  const expression = new RegExp(
    ` ~?(?:${source})(?:${FRAGMENT_PAIR})?(?= )`,
    'g',
  );

  return (normalizedText, maxCount = Infinity) => {
    const text = ` ${normalizedText} `;
    const matches = [];
    let scannedOffset = 0;
    let termIndex = 0;
    const advanceTo = offset => {
      termIndex += text.slice(scannedOffset, offset).split(' ').length - 1;
      scannedOffset = offset;
      return termIndex;
    };
    expression.lastIndex = 0;
    while (matches.length < maxCount) {
      const match = expression.exec(text);
      if (!match) {
        break;
      }
      matches.push({
        firstIndex: advanceTo(match.index),
        lastIndex: advanceTo(expression.lastIndex) - 1,
      });
    }
    return matches;
  };
}

/**
 * @param {import('./parseQuery').ParsedQuery} parsedQuery
 * @returns {{matchLiterals: Matcher, matchPhrases: Matcher, matchWords: Matcher,
 *   isMatch: (normalizedText: string) => boolean}}
 */
export function createQueryMatchers({ literals, phrases, conjunctions }) {
  const matchPhrases = createMatcher(phrases);
  const conjunctionMatchers = conjunctions.map(concepts =>
    concepts.map(createMatcher),
  );
  return {
    matchLiterals: createMatcher(literals),
    matchPhrases,
    matchWords: createMatcher([...phrases, ...conjunctions.flat(2)]),
    isMatch: text =>
      [[matchPhrases], ...conjunctionMatchers].some(matchers =>
        matchers.every(matchConcept => matchConcept(text, 1).length > 0),
      ),
  };
}
