const QUANTITY_SPACE_PATTERN =
  /(\d) (?=(mg|mcg|g|kg|lb|mEq|units?|mL|L|J|gtt|mmHg|mm|cm|min|psi|gpm)\b)/g;

/** Makes the space between a number and its unit non-breaking, for text that wraps. */
export const bindUnits = text =>
  text.replace(QUANTITY_SPACE_PATTERN, '$1\u00A0');
