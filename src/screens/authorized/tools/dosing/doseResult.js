import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import {
  formatConcentration,
  formatDose,
  formatDoseDripRate,
  formatDoseFormula,
  getDoseUnit,
} from '../../../../calculators';
import { Syringe } from './Syringe';

const NOTE_ICONS = { capped: ArrowUpToLine, raised: ArrowDownToLine };

function renderSyringe(doseRow, dose) {
  const volumeField = getDoseUnit(doseRow) === 'mL' ? 'amount' : 'volumeMl';
  if (doseRow.isPerMinute || dose[volumeField] === null) {
    return null;
  }
  return (
    <Syringe
      volumeMl={dose[volumeField]}
      upperVolumeMl={dose.upperBound?.[volumeField]}
    />
  );
}

/**
 * The CalculatorResult of a valid row. An infusion with a `dropFactor` adds its
 * drip rate. `warnings` come first, and the first of them is also in the footer.
 */
export function createDoseResult({
  doseRow,
  weightKg,
  dropFactor = null,
  warnings = [],
}) {
  const { dose, amountText, volumeText, preparationText, notes } = formatDose(
    doseRow,
    weightKg,
  );
  const concentrationText = formatConcentration(doseRow);
  const dripRateText =
    doseRow.isPerMinute &&
    volumeText &&
    dropFactor &&
    formatDoseDripRate(doseRow, weightKg, dropFactor);
  const notices = [
    ...warnings.map(message => ({ message, tone: 'danger' })),
    ...notes.map(({ kind, text }) => ({
      message: text,
      icon: NOTE_ICONS[kind],
    })),
  ];

  return {
    figures: [
      { label: 'Give', text: amountText },
      volumeText && {
        label: doseRow.isPerMinute ? 'Pump' : 'Draw up',
        text: volumeText,
        detail: concentrationText && `of ${concentrationText}`,
      },
      dripRateText && {
        label: 'Drip',
        text: dripRateText,
        detail: `with a ${dropFactor} gtt/mL set`,
      },
    ].filter(Boolean),
    summary: {
      text: amountText,
      detail: preparationText,
      notice: notices[0],
    },
    notices,
    illustration: renderSyringe(doseRow, dose),
    formulaLines: [
      ...formatDoseFormula(doseRow, weightKg),
      dripRateText &&
        `${volumeText} × ${dropFactor} gtt/mL ÷ 60 min = ${dripRateText}`,
    ].filter(Boolean),
  };
}
