import {
  calculateDose,
  formatConcentration,
  formatDoseCriteria,
  formatQuantity,
  getDoseUnit,
  getRuleUnit,
  hasSameRule,
  isDoseRowSupported,
  isPresent,
  RANGES,
} from '../../../../../calculators';

// Slightly under five, since 0.7 / 0.14 is 4.999… in binary floating point.
const LARGE_CHANGE_FACTOR = 4.999999;
const DOSE_FIELDS = [
  'dosePerKg',
  'fixedDose',
  'rangeUpperBound',
  'minDose',
  'maxDose',
];
const TYPICAL_WEIGHTS_KG = { pediatric: [3, 16, 40], adult: [70, 120] };

const MIN_VOLUME_ML = 0.01;
const MAX_BOLUS_VOLUME_ML = 500;
const MAX_FLUID_VOLUME_ML = 5000;
const MAX_INFUSION_ML_PER_MINUTE = 25;
const MAX_TISSUE_VOLUME_ML = 5;
const TISSUE_ROUTE_PATTERN =
  /\b(IM|SC|SQ|subcut\w*|intramuscular|intranasal)\b|(^|\/\s*)IN\s*($|\/)/i;

/** The population's typical weights, moved into the row's weight band. */
function listTypicalWeights({ population, minWeightKg, maxWeightKg }) {
  return TYPICAL_WEIGHTS_KG[population].map(weightKg =>
    Math.max(
      Math.min(weightKg, maxWeightKg ?? Infinity),
      minWeightKg ?? 0,
      RANGES.weightKg.min,
    ),
  );
}

const isLargeChange = (first, second) =>
  isPresent(first) &&
  isPresent(second) &&
  Math.max(first, second) / Math.min(first, second) >= LARGE_CHANGE_FACTOR;

function hasLargeDoseChange(previous, next) {
  const getHighestAmount = (doseRow, weightKg) => {
    const dose = calculateDose(doseRow, weightKg);
    return (dose.upperBound ?? dose).amount;
  };
  return (
    DOSE_FIELDS.some(field => isLargeChange(previous[field], next[field])) ||
    // Removing a maximum changes the amount without changing any figure.
    listTypicalWeights(next).some(weightKg =>
      isLargeChange(
        getHighestAmount(previous, weightKg),
        getHighestAmount(next, weightKg),
      ),
    )
  );
}

function getMaxVolumeMl(doseRow) {
  if (TISSUE_ROUTE_PATTERN.test(doseRow.route)) {
    return MAX_TISSUE_VOLUME_ML;
  }
  if (getDoseUnit(doseRow) === 'mL') {
    return MAX_FLUID_VOLUME_ML;
  }
  return doseRow.isPerMinute ? MAX_INFUSION_ML_PER_MINUTE : MAX_BOLUS_VOLUME_ML;
}

function findVolumeWarning(doseRow) {
  const minVolumeMl = doseRow.isPerMinute ? MIN_VOLUME_ML / 60 : MIN_VOLUME_ML;
  const implausibleExample = listTypicalWeights(doseRow)
    .flatMap(weightKg => {
      const dose = calculateDose(doseRow, weightKg);
      return [dose, dose.upperBound]
        .filter(Boolean)
        .map(({ amount, volumeMl }) => ({
          weightKg,
          volumeMl: getDoseUnit(doseRow) === 'mL' ? amount : volumeMl,
        }));
    })
    .find(
      ({ volumeMl }) =>
        volumeMl !== null &&
        (volumeMl < minVolumeMl || volumeMl > getMaxVolumeMl(doseRow)),
    );
  if (!implausibleExample) {
    return null;
  }
  const volumeText = formatQuantity(
    implausibleExample.volumeMl,
    doseRow.isPerMinute ? 'mL/min' : 'mL',
  );
  return `${volumeText} at ${formatQuantity(implausibleExample.weightKg, 'kg')} is an unusual volume for this route.`;
}

/** What the admin has to confirm before `next` replaces `previous`, which may be null. */
function listWarnings(previous, next) {
  const textByKind = {
    unit:
      previous &&
      getRuleUnit(previous) !== getRuleUnit(next) &&
      `The unit changes from ${getRuleUnit(previous)} to ${getRuleUnit(next)}.`,
    dose:
      previous &&
      hasLargeDoseChange(previous, next) &&
      'The dose changes fivefold or more.',
    concentration:
      previous &&
      isLargeChange(previous.concentrationPerMl, next.concentrationPerMl) &&
      `The concentration changes fivefold or more, from ${formatConcentration(previous)} to ${formatConcentration(next)}.`,
    volume: findVolumeWarning(next),
    noMaximum:
      next.population === 'pediatric' &&
      isPresent(next.dosePerKg) &&
      !isPresent(next.maxDose) &&
      'This pediatric per-kg dose has no maximum.',
  };
  return Object.entries(textByKind)
    .filter(([, text]) => text)
    .map(([kind, text]) => ({ id: `${next.id}:${kind}`, kind, text }));
}

const getPurpose = ({ population, route, indication }) =>
  [population, route, indication ?? ''].join('\n').toLowerCase();

/** A row that was deleted and typed again is still a change of that dose. */
function findReplacedRow(removedRows, next) {
  const candidates = removedRows.filter(
    row => getPurpose(row) === getPurpose(next),
  );
  const hasSameBands = row =>
    formatDoseCriteria(row) === formatDoseCriteria(next);
  return candidates.find(hasSameBands) ?? candidates[0] ?? null;
}

/**
 * Lists the rows that a publication adds, changes or removes.
 *
 * @param {object[]} previousRows The rows that crews have, or last had.
 * @param {object[]} nextRows
 * @param {{includesUnchanged?: boolean}} [options] True when every row is going live.
 * @returns {{previous: object | null, next: object | null, warnings: {id, kind, text}[]}[]}
 */
export function compareDoseRows(
  previousRows,
  nextRows,
  { includesUnchanged = false } = {},
) {
  const removedRows = previousRows.filter(
    previous => !nextRows.some(next => next.id === previous.id),
  );
  const comparisons = nextRows.flatMap(next => {
    const sameRow = previousRows.find(previous => previous.id === next.id);
    if (
      sameRow &&
      !includesUnchanged &&
      hasSameRule(sameRow, next) &&
      getPurpose(sameRow) === getPurpose(next)
    ) {
      return [];
    }
    const previous = sameRow ?? findReplacedRow(removedRows, next);
    const isComparable = [previous, next]
      .filter(Boolean)
      .every(isDoseRowSupported);
    const warnings = isComparable
      ? listWarnings(previous, next)
      : [
          {
            id: `${next.id}:unsupported`,
            kind: 'unsupported',
            text: 'This app version cannot check this dose. Update the app.',
          },
        ];
    return [{ previous, next, warnings }];
  });
  return [
    ...comparisons,
    ...removedRows.map(previous => ({ previous, next: null, warnings: [] })),
  ];
}
