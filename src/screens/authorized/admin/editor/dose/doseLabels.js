import {
  formatConcentration,
  formatDoseCriteria,
  formatDoseRule,
  formatRoute,
  isDoseRowSupported,
} from '../../../../../calculators';
import { bindUnits } from '../../../../../utils/quantityText';
import { joinDetails } from '../../../../../utils/text';

/** "Pediatric, under 40 kg | IM | Seizure" */
export const formatDoseTitle = doseRow =>
  joinDetails(
    formatDoseCriteria(doseRow),
    formatRoute(doseRow.route),
    doseRow.indication,
  );

/** "0.2 mg/kg · max 10 mg · 5 mg/mL" */
export const formatDoseSummary = (doseRow, separator = ' · ') =>
  [
    ...formatDoseRule(doseRow).split(' · '),
    isDoseRowSupported(doseRow) && formatConcentration(doseRow),
  ]
    .filter(Boolean)
    .map(bindUnits)
    .join(separator);
