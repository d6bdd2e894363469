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

/** True when the prefix pattern `other` matches everything that `pattern` does. */
const isCoveredBy = (pattern, other) =>
  other !== pattern &&
  other.endsWith('*') &&
  pattern.startsWith(other.slice(0, -1));

/** Returns an FTS5 expression that matches any of `patterns`. */
export function buildAnyExpression(patterns) {
  // FTS5 reads the index once for each pattern, and BM25 reads it again.
  const distinctPatterns = patterns.filter(
    pattern => !patterns.some(other => isCoveredBy(pattern, other)),
  );
  return `(${distinctPatterns.map(toFtsPhrase).join(' OR ')})`;
}

/** @param {import('./parseQuery').ParsedQuery} parsedQuery */
export function buildMatchExpression({ conjunctions }) {
  const alternatives = conjunctions.map(
    concepts => `(${concepts.map(buildAnyExpression).join(' AND ')})`,
  );
  return `(${alternatives.join(' OR ')})`;
}

/** As `buildMatchExpression`, over the columns that a library search reads. */
export function buildSearchExpression(parsedQuery) {
  const expression = buildMatchExpression(parsedQuery);
  return parsedQuery.isTitleOnly ? `title : ${expression}` : expression;
}

/**
 * @typedef {(normalizedText: string, maxCount?: number) =>
 *   {firstIndex: number, lastIndex: number}[]} Matcher
 *   Returns the term indexes of each match, in order and without overlaps.
 */

function compilePatterns(patterns) {
  const source = [...new Set(patterns)]
    .sort((first, second) => second.length - first.length)
    .map(toRegExpSource)
    .join('|');
  return new RegExp(` ~?(?:${source})(?:${FRAGMENT_PAIR})?(?= )`, 'g');
}

/** @returns {Matcher} */
function createMatcher(patterns) {
  // Compiling costs more than matching, and most texts lack the terms altogether.
  let expression = null;
  let termLists = null;

  return (normalizedText, maxCount = Infinity) => {
    termLists ??= patterns.map(pattern =>
      pattern.replace(/\*/g, '').split(' '),
    );
    const hasTerm = term => normalizedText.includes(term);
    if (!termLists.some(terms => terms.every(hasTerm))) {
      return [];
    }
    const text = ` ${normalizedText} `;
    const matches = [];
    let scannedOffset = 0;
    let termIndex = 0;
    const advanceTo = offset => {
      termIndex += text.slice(scannedOffset, offset).split(' ').length - 1;
      scannedOffset = offset;
      return termIndex;
    };
    expression ??= compilePatterns(patterns);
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
  const conjunctionMatchers = conjunctions.map(concepts =>
    concepts.map(createMatcher),
  );
  return {
    matchLiterals: createMatcher(literals),
    matchPhrases: createMatcher(phrases),
    matchWords: createMatcher([...phrases, ...conjunctions.flat(2)]),
    isMatch: text =>
      conjunctionMatchers.some(matchers =>
        matchers.every(matchConcept => matchConcept(text, 1).length > 0),
      ),
  };
}
