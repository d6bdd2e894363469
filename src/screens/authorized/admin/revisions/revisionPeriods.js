import { endOfDay } from 'date-fns/endOfDay';
import { isAfter } from 'date-fns/isAfter';
import { startOfDay } from 'date-fns/startOfDay';
import { formatDateAndTime } from '../../../../utils/dates';

/** The revisions that were live at any time on the local day of `date`. */
export function listRevisionsInForce(revisions, date) {
  return revisions.filter(
    ({ publishedAt, endedAt }) =>
      !isAfter(publishedAt, endOfDay(date)) &&
      (!endedAt || isAfter(endedAt, startOfDay(date))),
  );
}

export function formatPeriod({ publishedAt, endedAt }) {
  const startText = formatDateAndTime(publishedAt);
  return endedAt
    ? `${startText} to ${formatDateAndTime(endedAt)}`
    : `Since ${startText}`;
}
