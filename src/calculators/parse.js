const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_COMMA_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;
const REPEATED_SEPARATOR_PATTERN = /[.,].*[.,]/;
const MAX_TEXT_LENGTH = 16;

/**
 * Names why `parseDecimal` refuses `text`, in words to show beside the field.
 *
 * @param {string | null | undefined} text
 * @returns {string | null} null when `text` is a number
 */
export function getDecimalError(text) {
  const trimmedText = (text ?? '').trim();
  if (trimmedText === '') {
    return 'Enter a number';
  }
  if (trimmedText.length > MAX_TEXT_LENGTH) {
    return 'That number is too long';
  }
  if (AMBIGUOUS_COMMA_PATTERN.test(trimmedText)) {
    const thousands = trimmedText.replace(',', '');
    const decimal = Number(trimmedText.replace(',', '.'));
    return `The comma is unclear. Type ${thousands} or ${decimal}`;
  }
  if (REPEATED_SEPARATOR_PATTERN.test(trimmedText)) {
    return 'Use only one decimal point';
  }
  return DECIMAL_PATTERN.test(trimmedText)
    ? null
    : 'Use digits only, such as 2.5';
}

/**
 * Reads a number typed with a decimal point or a decimal comma.
 *
 * @param {string | null | undefined} text
 * @returns {number | null} null when `getDecimalError` refuses `text`
 */
export function parseDecimal(text) {
  return getDecimalError(text) === null
    ? Number(text.trim().replace(',', '.'))
    : null;
}
