import {
  formatConcentration,
  formatDoseCriteria,
  formatDoseRule,
  formatRoute,
} from '../../../../../calculators';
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
  [...formatDoseRule(doseRow).split(' · '), formatConcentration(doseRow)]
    .filter(Boolean)
    // A line breaks between the parts, never between a figure and its unit.
    .map(part => part.replace(/ /g, '\u00A0'))
    .join(separator);
