import { format } from 'date-fns/format';
import { getProblemCount } from '../../../../utils/checklistRun';
import { formatTime } from '../../../../utils/dates';
import { formatCount } from '../../../../utils/text';

// Shared text outlives the day, so it always has the year.
const formatFullDate = timestamp => format(timestamp, 'MMM d, y, HH:mm');

export function formatRunOutcome(run) {
  const problemCount = getProblemCount(run);
  return problemCount === 0
    ? 'No problems'
    : formatCount(problemCount, 'problem');
}

/** A completed run as plain text for the share sheet. */
export function formatRunReport(run, memberName) {
  const itemLines = run.items.map(({ id, text }) => {
    const problemNote = run.problemNotesByItemId[id];
    const time = formatTime(run.checkTimesByItemId[id]);
    return problemNote
      ? `${time} PROBLEM: ${text} – ${problemNote}`
      : `${time} OK: ${text}`;
  });
  return [
    `${run.title} (version ${run.version})`,
    `Checked by ${memberName}`,
    `Started ${formatFullDate(run.startedAt)}`,
    `Completed ${formatFullDate(run.completedAt)}`,
    formatRunOutcome(run),
    '',
    ...itemLines,
  ].join('\n');
}
