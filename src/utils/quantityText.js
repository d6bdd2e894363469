const UNIT_SPACE_PATTERN =
  /(\d) (?=(mg|mcg|g|kg|lb|mEq|units?|mL|L|J|gtt|mmHg|mm|cm|min|psi|gpm)\b)/g;
// A limit that wraps away from its word would read as a dose.
const LIMIT_SPACE_PATTERN = /\b(max|min) (?=\d)/g;

/** Binds each number to its unit, and to a preceding "max" or "min", with no-break spaces. */
export const bindUnits = text =>
  text
    .replace(UNIT_SPACE_PATTERN, '$1\u00A0')
    .replace(LIMIT_SPACE_PATTERN, '$1\u00A0');
