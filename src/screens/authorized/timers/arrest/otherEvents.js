import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import Wind from 'lucide-react-native/icons/wind';
import { formatDose, getDoseApplicability } from '../../../../calculators';
import {
  formatRowTitle,
  isRowForAction,
  listLinkedRows,
  ROW_LIST_KEYS,
} from './arrestDoses';

const PROCEDURES = [
  { label: 'Airway', icon: Wind },
  { label: 'IV access', icon: Syringe },
  { label: 'IO access', icon: Syringe },
];

const isDrugRow = doseRow => isRowForAction(doseRow, 'epinephrine');

function listProtocolDoses(itemsById, settings, patient) {
  // These are logged by their own button, which restarts their reminder.
  const epinephrineRowIds = Object.values(ROW_LIST_KEYS.epinephrine).flatMap(
    key => settings[key],
  );
  return listLinkedRows(itemsById, settings.protocolId)
    .filter(
      ({ doseRow }) =>
        isDrugRow(doseRow) &&
        !epinephrineRowIds.includes(doseRow.id) &&
        getDoseApplicability(doseRow, patient) === 'applicable',
    )
    .map(row => {
      const detail = formatDose(row.doseRow, patient.weightKg).summaryText;
      const lines = new Set([
        detail,
        row.doseRow.indication,
        row.doseRow.note,
        row.note,
      ]);
      const description = [...lines].filter(Boolean).join('\n');
      return { label: formatRowTitle(row), icon: Pill, detail, description };
    });
}

function listDrugNames(itemsById) {
  return Object.values(itemsById)
    .filter(
      ({ type, status, doseRows }) =>
        type === 'medication' &&
        status === 'published' &&
        !(
          doseRows.length > 0 &&
          doseRows.every(row => isRowForAction(row, 'shock'))
        ),
    )
    .map(medication => medication.title)
    .sort((first, second) => first.localeCompare(second));
}

/**
 * OptionSheet options, each with the `detail` to log. There is no free text,
 * so a summary cannot hold a patient's identity.
 */
export function listOtherEventOptions({
  itemsById,
  settings,
  patient,
  hasRosc,
}) {
  return [
    ...PROCEDURES,
    ...(settings && patient && !hasRosc
      ? listProtocolDoses(itemsById, settings, patient)
      : []),
    ...[...listDrugNames(itemsById), 'Another drug'].map(label => ({
      label,
      icon: Pill,
      tone: 'neutral',
      description: 'Logs the time, with no dose',
    })),
  ].map((option, index) => ({ ...option, value: index }));
}
