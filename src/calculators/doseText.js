import { calculateDose, calculateExactDoses, calculateVolume } from './dose';
import {
  formatBaseDose,
  formatConcentration,
  getAmountUnit,
  getDoseUnit,
  isPresent,
} from './doseRow';
import { calculateDropsPerMinute } from './flowRates';
import { formatQuantity, formatRange } from './format';
import { formatFormulaWeight } from './measures';

const SMALL_VOLUME_LIMIT_ML = 0.1;
const MINUTES_PER_HOUR = 60;

const getConcentration = doseRow =>
  getDoseUnit(doseRow) === 'mL' ? 1 : doseRow.concentrationPerMl;

function formatHourlyVolume(doseRow, weightKg) {
  const concentrationPerMl = getConcentration(doseRow);
  if (!isPresent(concentrationPerMl)) {
    return null;
  }
  const [lowerRate, upperRate] = calculateExactDoses(doseRow, weightKg).map(
    ({ exactAmount }) =>
      calculateVolume(
        { ...doseRow, concentrationPerMl },
        exactAmount,
        MINUTES_PER_HOUR,
      ),
  );
  return formatRange(lowerRate, upperRate, 'mL/h');
}

function formatVolume(doseRow, weightKg, { volumeMl, upperBound }) {
  if (doseRow.isPerMinute) {
    return formatHourlyVolume(doseRow, weightKg);
  }
  return volumeMl === null
    ? null
    : formatRange(volumeMl, upperBound?.volumeMl, 'mL');
}

const formatLimit = (doseRow, limit) =>
  formatQuantity(limit, getAmountUnit(doseRow));

function listNotes(doseRow, dose) {
  const upperDose = dose.upperBound ?? dose;
  const notes = [];
  if (upperDose.isCapped) {
    const subject = dose.isCapped ? 'Dose' : 'Upper end';
    notes.push({
      kind: 'capped',
      text: `${subject} capped at the ${formatLimit(doseRow, doseRow.maxDose)} max`,
    });
  }
  if (dose.isRaisedToMinimum) {
    const subject = upperDose.isRaisedToMinimum ? 'Dose' : 'Lower end';
    notes.push({
      kind: 'raised',
      text: `${subject} raised to minimum, ${formatLimit(doseRow, doseRow.minDose)}`,
    });
  }
  const volumeMl = getDoseUnit(doseRow) === 'mL' ? dose.amount : dose.volumeMl;
  if (!doseRow.isPerMinute && volumeMl && volumeMl < SMALL_VOLUME_LIMIT_ML) {
    notes.push({ kind: 'smallVolume', text: 'Very small volume' });
  }
  return notes;
}

/**
 * @typedef {object} DoseText
 * @property {import('./dose').Dose} dose
 * @property {string} amountText `3.6 mg`, `18–27 mg`, `90 mcg/min`
 * @property {string | null} volumeText `0.72 mL`; `3.4 mL/h` for an infusion
 * @property {string | null} preparationText `0.72 mL of 5 mg/mL`
 * @property {{kind: 'capped' | 'raised' | 'smallVolume', text: string}[]} notes
 * @property {string} summaryText All of the above in one line.
 */

/**
 * Calculates a dose and words it. Every dose on screen comes from here.
 *
 * @returns {DoseText}
 */
export function formatDose(doseRow, weightKg) {
  const dose = calculateDose(doseRow, weightKg);
  const amountText = formatRange(
    dose.amount,
    dose.upperBound?.amount,
    getAmountUnit(doseRow),
  );
  const volumeText = formatVolume(doseRow, weightKg, dose);
  const preparationText =
    volumeText &&
    [volumeText, formatConcentration(doseRow)].filter(Boolean).join(' of ');
  const notes = listNotes(doseRow, dose);
  const summaryText = [
    preparationText ? `${amountText} (${preparationText})` : amountText,
    ...notes.map(note => note.text),
  ].join('. ');
  return { dose, amountText, volumeText, preparationText, notes, summaryText };
}

/** The drip rate of an infusion row that has a volume: `13 gtt/min`. */
export function formatDoseDripRate(doseRow, weightKg, dropFactor) {
  const [lowerRate, upperRate] = calculateExactDoses(doseRow, weightKg).map(
    ({ exactAmount }) =>
      calculateDropsPerMinute(
        exactAmount,
        getConcentration(doseRow),
        dropFactor,
      ),
  );
  return formatRange(lowerRate, upperRate, 'gtt/min');
}

/** The steps from the rule to the volume, one line each, before rounding. */
export function formatDoseFormula(doseRow, weightKg) {
  const { dosePerKg, isPerMinute } = doseRow;
  const { volumeText } = formatDose(doseRow, weightKg);
  const exactDoses = calculateExactDoses(doseRow, weightKg);
  const formatAmounts = field => {
    const [lowerAmount, upperAmount] = exactDoses.map(exactDose =>
      exactDose[field].prec(6).toNumber(),
    );
    return formatRange(lowerAmount, upperAmount, getAmountUnit(doseRow));
  };

  const ruleText = formatBaseDose(doseRow);
  let amountLine = isPresent(dosePerKg)
    ? `${ruleText} × ${formatFormulaWeight(weightKg)} = ${formatAmounts('ruleAmount')}`
    : `Fixed dose: ${ruleText}`;
  if (exactDoses.some(exactDose => exactDose.isCapped)) {
    amountLine += `, capped at ${formatLimit(doseRow, doseRow.maxDose)}`;
  }
  if (exactDoses.some(exactDose => exactDose.isRaisedToMinimum)) {
    amountLine += `, raised to ${formatLimit(doseRow, doseRow.minDose)}`;
  }
  if (volumeText === null) {
    return [amountLine];
  }

  const concentrationText = formatConcentration(doseRow);
  const volumeLine = [
    formatAmounts('exactAmount'),
    isPerMinute && `× ${MINUTES_PER_HOUR} min`,
    concentrationText && `÷ ${concentrationText}`,
    `= ${volumeText}`,
  ];
  return [amountLine, volumeLine.filter(Boolean).join(' ')];
}
