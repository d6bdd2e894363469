import {
  formatBaseDose,
  formatConcentration,
  formatDoseCriteria,
  formatQuantity,
  formatRoute,
  getAmountUnit,
  isDoseRowSupported,
  isPresent,
  listDoseLimits,
} from '../../../../calculators';
import { compareDoseRows } from '../../admin/editor/review/doseReview';
import { diffText } from './wordDiff';

const formatLimit = (label, amount, row) =>
  isPresent(amount)
    ? `${label} ${formatQuantity(amount, getAmountUnit(row))}`
    : `no ${label}`;

const listFacts = row => [
  formatBaseDose(row),
  formatLimit('min', row.minDose, row),
  formatLimit('max', row.maxDose, row),
  formatConcentration(row) ?? 'no concentration',
  formatRoute(row.route),
  formatDoseCriteria(row),
  row.indication || 'any indication',
];

function listWholeRule(row) {
  if (!row) {
    return [];
  }
  return isDoseRowSupported(row)
    ? [
        formatBaseDose(row),
        ...listDoseLimits(row),
        formatConcentration(row),
      ].filter(Boolean)
    : ['Update the app'];
}

function describeDifference(previous, next) {
  if (!previous || !next || ![previous, next].every(isDoseRowSupported)) {
    return { was: listWholeRule(previous), now: listWholeRule(next) };
  }
  const previousFacts = listFacts(previous);
  const nextFacts = listFacts(next);
  const isDifferent = (_, index) => previousFacts[index] !== nextFacts[index];
  return {
    was: previousFacts.filter(isDifferent),
    now: nextFacts.filter(isDifferent),
  };
}

/**
 * Lists the dose rows that differ. `was` and `now` hold only the facts that
 * changed, or the whole rule of a row that was added or removed.
 */
export function compareDoses(previousRows, nextRows) {
  const pairs = compareDoseRows(previousRows, nextRows, {
    includesUnchanged: true,
  });
  const replacedRows = pairs
    .filter(pair => pair.next)
    .map(pair => pair.previous);
  return pairs
    .filter(({ previous, next }) => next || !replacedRows.includes(previous))
    .map(({ previous, next }) => {
      const [previousNote, nextNote] = [previous?.note ?? '', next?.note ?? ''];
      return {
        previous,
        next,
        ...describeDifference(previous, next),
        noteParts:
          previousNote === nextNote ? [] : diffText(previousNote, nextNote),
      };
    })
    .filter(
      ({ was, now, noteParts }) =>
        was.length + now.length + noteParts.length > 0,
    );
}
