import {
  getDoseApplicability,
  isDoseRowSupported,
} from '../../../../calculators';

const DEFAULT_INDICATION = 'Other';

// A row that cannot be judged stays listed, where its chip says why.
const isListed = (doseRow, patient) =>
  !isDoseRowSupported(doseRow) ||
  getDoseApplicability(doseRow, patient) !== 'notApplicable';

/**
 * The published dose rows for `patient`, ordered by indication and medication.
 * The first row of each indication has it as its `heading`.
 *
 * @returns {{id: string, medication: object, doseRow: object, heading: string | null}[]}
 */
export function listPatientDoses(contentItems, patient) {
  const { compare } = new Intl.Collator('en', { sensitivity: 'base' });
  const entries = contentItems
    .filter(item => item.type === 'medication' && item.status === 'published')
    .flatMap(medication =>
      medication.doseRows
        .filter(doseRow => isListed(doseRow, patient))
        .map(doseRow => ({
          medication,
          doseRow,
          indication: doseRow.indication?.trim() ?? '',
        })),
    )
    .sort(
      (first, second) =>
        Number(first.indication === '') - Number(second.indication === '') ||
        compare(first.indication, second.indication) ||
        compare(first.medication.title, second.medication.title),
    );
  return entries.map(({ medication, doseRow, indication }, index) => ({
    id: doseRow.id,
    medication,
    doseRow,
    heading:
      index === 0 || compare(indication, entries[index - 1].indication) !== 0
        ? indication || DEFAULT_INDICATION
        : null,
  }));
}
