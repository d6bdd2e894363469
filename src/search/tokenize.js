/**
 * The one normalization of the index, the query and find-in-document.
 *
 * A term is a run of letters or one number, so `5mg` equals `5 mg` and `SpO₂`
 * equals `SpO 2`. A decimal stays whole, so `5 mg` never matches `0.5 mg`.
 */

// Latin, Greek, Cyrillic and the ligatures.
const LETTER =
  'a-zA-Z\\u00b5\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u0388-\\u0481\\u1e00-\\u1eff\\ufb00-\\ufb06';
// A soft hyphen or a combining mark continues a word.
const LETTERS = `[${LETTER}][${LETTER}\\u00ad\\u0300-\\u036f]*`;
const LINE_END_HYPHEN = ' ?[-\\u00ad\\u2010\\u2011] *\\r?\\n *';
const NUMBER = '\\d+(?:,\\d{3}(?!\\d))*(?:\\.\\d+)?';
const SCRIPT_DIGITS =
  '[\\u00b2\\u00b3\\u00b9\\u2070\\u2074-\\u2079\\u2080-\\u2089]+';
const FRACTION = '[\\u00bc-\\u00be\\u2150-\\u215e]';
const BARE_DECIMAL = '\\B\\.\\d+';

const TOKEN_PATTERN = new RegExp(
  `(${LETTERS})(?:['\\u2019]s\\b|${LINE_END_HYPHEN}(?=[a-z\\ufb00-\\ufb06])(${LETTERS}))?` +
    `|${NUMBER}|${BARE_DECIMAL}|${SCRIPT_DIGITS}|${FRACTION}`,
  'g',
);
const NON_ASCII_PATTERN = /[^ -~]/;
const IGNORED_MARK_PATTERN = /[\u0300-\u036f\u00ad]/g;

function foldCharacters(text) {
  const foldedText = NON_ASCII_PATTERN.test(text)
    ? text.normalize('NFKD').replace(IGNORED_MARK_PATTERN, '')
    : text;
  return foldedText.toLowerCase();
}

function normalizeNumber(text) {
  const digits = foldCharacters(text).replace(/,/g, '');
  return digits.startsWith('.') ? `0${digits}` : digits;
}

/**
 * Splits text into terms with their offsets in the original text.
 *
 * A hyphen at a line end is either a broken word (`decom-pression`) or a
 * compound (`beta-blocker`), so it yields the joined term and both fragments.
 *
 * @param {string} text
 * @param {{firstIndex: number, lastIndex: number}} [range] Returns only these
 *   tokens, without the cost of normalizing the others.
 * @returns {{term: string, start: number, end: number, isFragment: boolean}[]}
 */
export function tokenize(text, { firstIndex = 0, lastIndex = Infinity } = {}) {
  const tokens = [];
  let tokenIndex = 0;
  const addToken = (normalize, source, start, end, isFragment = false) => {
    if (tokenIndex >= firstIndex && tokenIndex <= lastIndex) {
      tokens.push({ term: normalize(source), start, end, isFragment });
    }
    tokenIndex += 1;
  };
  TOKEN_PATTERN.lastIndex = 0;
  while (tokenIndex <= lastIndex) {
    const match = TOKEN_PATTERN.exec(text);
    if (!match) {
      break;
    }
    const word = match[1];
    const continuation = match[2];
    const start = match.index;
    const end = TOKEN_PATTERN.lastIndex;
    if (continuation) {
      addToken(foldCharacters, word + continuation, start, end);
      addToken(foldCharacters, word, start, start + word.length, true);
      addToken(
        foldCharacters,
        continuation,
        end - continuation.length,
        end,
        true,
      );
    } else {
      addToken(
        word ? foldCharacters : normalizeNumber,
        word ?? match[0],
        start,
        end,
      );
    }
  }
  return tokens;
}

/** Returns the terms of `text`, in order. */
export function getTerms(text) {
  return tokenize(text).map(token => token.term);
}

/**
 * Joins terms by single spaces, as the index stores them. A fragment starts
 * with `~`, which FTS5 ignores: `decompression ~decom ~pression`.
 */
export function joinTokens(tokens) {
  return tokens
    .map(({ term, isFragment }) => (isFragment ? `~${term}` : term))
    .join(' ');
}

export function normalizeText(text) {
  return joinTokens(tokenize(text));
}
