import { useSelector } from 'react-redux';
import { hasSameRule } from '../../calculators';
import { selectSeenVersion } from '../../redux/slices/seenChangesSlice';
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
  const seenVersion = useSelector(state =>
    selectSeenVersion(state, medication?.id),
  );
  const baseline = getBaseline(medication, seenVersion);
  const previousRow = findDoseRow(baseline, doseRowId);
  const row = findDoseRow(medication, doseRowId);
  if (!baseline || !row || (previousRow && isUnchanged(previousRow, row))) {
    return null;
  }
  return <ChangeBadge item={medication} style={style} />;
}
