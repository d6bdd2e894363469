import { parseInRange } from '../../../calculators';

/** The react-hook-form rules of a text field that holds a number in `range`. */
export const requireInRange = range => ({
  validate: text => parseInRange(text, range).error ?? true,
});
