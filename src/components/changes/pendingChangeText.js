import { formatDateAndTime } from '../../utils/dates';

export function describePendingChange({ status, effectiveAt }) {
  if (status === 'held') {
    return 'On hold, needs review';
  }
  return status === 'scheduled'
    ? `Goes live ${formatDateAndTime(effectiveAt)}`
    : 'Saved, not published';
}
