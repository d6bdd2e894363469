import { hasSameRule } from '../../calculators';
import { getBaseline } from '../../utils/changeStatus';
import { ChangeBadge } from './ChangeBadge';

const findDoseRow = (medication, id) =>
  medication?.doseRows.find(row => row.id === id);

// The note carries repeat intervals and total limits.
const isUnchanged = (previousRow, row) =>
  hasSameRule(previousRow, row) &&
  (previousRow.note ?? '') === (row.note ?? '');

/** "Updated" on a dose row that its medication's unseen change added or altered. */
export function DoseChangeBadge({ medication, doseRowId, style }) {
  const baseline = getBaseline(medication);
  const previousRow = findDoseRow(baseline, doseRowId);
  const row = findDoseRow(medication, doseRowId);
  if (!baseline || !row || (previousRow && isUnchanged(previousRow, row))) {
    return null;
  }
  return <ChangeBadge item={medication} style={style} />;
}
