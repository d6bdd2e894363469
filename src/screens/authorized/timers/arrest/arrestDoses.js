import {
  formatDose,
  formatDoseCriteria,
  formatDoseRule,
  formatRoute,
  getDoseApplicability,
  getDoseUnit,
  isDoseRowSupported,
} from '../../../../calculators';
import {
  formatMismatch,
  UNSUPPORTED_DOSE_MESSAGE,
} from '../../../../components/dose/doseDescriptions';

/** The keys of `settings.arrest` that hold each button's ordered row ids. */
export const ROW_LIST_KEYS = {
  epinephrine: {
    adult: 'adultEpinephrineRowIds',
    pediatric: 'pediatricEpinephrineRowIds',
  },
  shock: { adult: 'adultShockRowIds', pediatric: 'pediatricShockRowIds' },
};

/** A shock takes joules, and epinephrine takes any other single dose. */
export const isRowForAction = (doseRow, action) =>
  !doseRow.isPerMinute &&
  (getDoseUnit(doseRow) === 'J') === (action === 'shock');

export const formatRowTitle = ({ medication, doseRow }) =>
  `${medication.title} ${formatRoute(doseRow.route)}`;

function findProtocolProblem(protocol) {
  if (!protocol) {
    return 'The arrest protocol was deleted or unpublished.';
  }
  return protocol.status === 'published'
    ? null
    : 'The arrest protocol is unpublished.';
}

/**
 * Returns `{medication, doseRow, note}` when the protocol links the row and
 * both are published, and otherwise `{problem}` in the user's words.
 */
export function resolveRow(itemsById, protocolId, doseRowId) {
  const protocol = itemsById[protocolId];
  const protocolProblem = findProtocolProblem(protocol);
  if (protocolProblem) {
    return { problem: protocolProblem };
  }
  const link = protocol.medicationLinks.find(
    candidate => candidate.doseRowId === doseRowId,
  );
  if (!link) {
    return {
      problem: `This dose was deleted, or is no longer linked in ${protocol.title}.`,
    };
  }
  const medication = itemsById[link.medicationId];
  if (medication?.status !== 'published') {
    return { problem: 'Its medication was deleted or unpublished.' };
  }
  const doseRow = medication.doseRows.find(row => row.id === doseRowId);
  if (!doseRow) {
    return { problem: `This dose was deleted from ${medication.title}.` };
  }
  return isDoseRowSupported(doseRow)
    ? { medication, doseRow, note: link.note }
    : { problem: UNSUPPORTED_DOSE_MESSAGE };
}

/** resolveRow, for a row of the list of `action`. */
export function resolveActionRow(itemsById, protocolId, doseRowId, action) {
  const row = resolveRow(itemsById, protocolId, doseRowId);
  return row.doseRow && !isRowForAction(row.doseRow, action)
    ? { problem: 'This dose was changed and no longer fits this button.' }
    : row;
}

/** The usable rows that the protocol links, each once. */
export function listLinkedRows(itemsById, protocolId) {
  const links = itemsById[protocolId]?.medicationLinks ?? [];
  return [...new Set(links.map(link => link.doseRowId))]
    .map(doseRowId => resolveRow(itemsById, protocolId, doseRowId))
    .filter(row => !row.problem);
}

/** The position alone selects the row: an unusable one is never replaced by its neighbor. */
function resolveNextRow(
  { itemsById, settings, action, givenCount },
  population,
) {
  const rowIds = settings[ROW_LIST_KEYS[action][population]];
  if (rowIds.length === 0) {
    return {
      problem: `Your agency has not chosen one for ${population} patients.`,
    };
  }
  const doseRowId = rowIds[Math.min(givenCount, rowIds.length - 1)];
  return resolveActionRow(itemsById, settings.protocolId, doseRowId, action);
}

function listRules(request, populations) {
  return populations.map(population => {
    const { doseRow, problem } = resolveNextRow(request, population);
    return (
      problem ?? `${formatDoseCriteria(doseRow)}: ${formatDoseRule(doseRow)}`
    );
  });
}

/**
 * What the button of `action` gives next. The result is empty when the agency
 * chose no rows, and has `doseText` only when the row applies to the patient.
 *
 * @param {object} request
 * @param {object} request.itemsById
 * @param {object | null} request.settings The organization's `settings.arrest`.
 * @param {'epinephrine' | 'shock'} request.action
 * @param {number} request.givenCount How many are in the log.
 * @param {object | null} request.patient Null unless confirmed for this arrest.
 * @param {boolean} [request.isPatientUnconfirmed]
 * @param {boolean} [request.hasRosc] Arrest doses harm a patient with a pulse.
 * @returns {{medication?: object, doseRow?: object, note?: string, doseText?: object,
 *   problem?: string, isAgeRequired?: boolean, ruleTexts?: string[]}}
 */
export function getNextDose(request) {
  const { settings, action, patient, isPatientUnconfirmed, hasRosc } = request;
  const populations = ['adult', 'pediatric'].filter(
    population =>
      settings?.protocolId &&
      settings[ROW_LIST_KEYS[action][population]].length > 0,
  );
  if (populations.length === 0) {
    return {};
  }
  if (hasRosc) {
    return { problem: 'Arrest doses return on re-arrest.' };
  }
  if (isPatientUnconfirmed) {
    return { problem: 'Confirm the patient to see it.' };
  }
  if (!patient) {
    return { ruleTexts: [...new Set(listRules(request, populations))] };
  }
  const row = resolveNextRow(request, patient.population);
  if (row.problem) {
    return row;
  }
  switch (getDoseApplicability(row.doseRow, patient)) {
    case 'applicable':
      return { ...row, doseText: formatDose(row.doseRow, patient.weightKg) };
    case 'ageRequired':
      return { problem: 'It depends on age.', isAgeRequired: true };
    default:
      return { problem: `${formatMismatch(row.doseRow, patient)}.` };
  }
}
