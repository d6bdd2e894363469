import {
  formatInputText,
  getAmountUnit,
  getDoseUnit,
  getRuleUnit,
  isPresent,
  parseInRange,
  RANGES,
  UNITS_WITHOUT_CONCENTRATION,
} from '../../../../calculators';

function listFields(baseRow) {
  const doseField = isPresent(baseRow.fixedDose) ? 'fixedDose' : 'dosePerKg';
  const ruleUnit = getRuleUnit({ ...baseRow, [doseField]: 1 });
  const amountUnit = getAmountUnit(baseRow);
  const unit = getDoseUnit(baseRow);
  return [
    { name: doseField, label: 'Dose', unit: ruleUnit, isRequired: true },
    isPresent(baseRow.rangeUpperBound) && {
      name: 'rangeUpperBound',
      label: 'Up to',
      unit: ruleUnit,
    },
    isPresent(baseRow.minDose) && {
      name: 'minDose',
      label: 'Min dose',
      unit: amountUnit,
    },
    (doseField === 'dosePerKg' || isPresent(baseRow.maxDose)) && {
      name: 'maxDose',
      label: 'Max dose',
      unit: amountUnit,
    },
    !UNITS_WITHOUT_CONCENTRATION.includes(unit) && {
      name: 'concentrationPerMl',
      label: 'Concentration',
      unit: `${unit}/mL`,
    },
  ].filter(Boolean);
}

function getOrderError(
  name,
  { dosePerKg, fixedDose, rangeUpperBound, minDose, maxDose },
) {
  if (
    name === 'rangeUpperBound' &&
    (rangeUpperBound ?? Infinity) < (dosePerKg ?? fixedDose)
  ) {
    return 'Must not be below the dose';
  }
  if (name === 'minDose' && minDose > (maxDose ?? Infinity)) {
    return 'Must not be above the max dose';
  }
  return null;
}

/**
 * Applies typed `edits` (text by field name) to `baseRow`, which is an agency's
 * row or just `{unit}`.
 *
 * @returns {{fields: object[], doseRow: object | null}} `doseRow` is null while a field has an error.
 */
export function parseDoseForm(baseRow, edits) {
  const parsedFields = listFields(baseRow).map(field => {
    const text = edits[field.name] ?? formatInputText(baseRow[field.name]);
    const isOmitted = !field.isRequired && text.trim() === '';
    return {
      ...field,
      text,
      ...(isOmitted
        ? { value: null, error: null }
        : parseInRange(text, RANGES.doseValue)),
    };
  });
  const doseRow = {
    ...baseRow,
    ...Object.fromEntries(parsedFields.map(({ name, value }) => [name, value])),
  };
  const fields = parsedFields.map(field => ({
    ...field,
    error: field.error ?? getOrderError(field.name, doseRow),
  }));
  return {
    fields,
    doseRow: fields.some(field => field.error) ? null : doseRow,
  };
}
