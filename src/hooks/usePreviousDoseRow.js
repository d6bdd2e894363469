import { useState } from 'react';
import { hasSameRule } from '../calculators';

/**
 * Returns the version of `doseRow` that the caller first showed, once a sync
 * has changed its rule, and null until then.
 */
export function usePreviousDoseRow(doseRow) {
  const [firstRow, setFirstRow] = useState(doseRow);
  if (!doseRow) {
    return null;
  }
  if (firstRow?.id !== doseRow.id) {
    setFirstRow(doseRow);
    return null;
  }
  return firstRow && !hasSameRule(firstRow, doseRow) ? firstRow : null;
}
