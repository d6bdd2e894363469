import { useSelector } from 'react-redux';
import { getDoseApplicability } from '../../../../calculators';
import { Notice, ThemedText } from '../../../../components';
import { DoseChangeBadge } from '../../../../components/changes/DoseChangeBadge';
import { DoseChip } from '../../../../components/dose/DoseChip';
import { usePatient } from '../../../../hooks/usePatient';
import { selectContentItemsById } from '../../../../redux/slices/librarySlice';

/**
 * The chips of medication `links`, with those that do not apply to the patient
 * last, and a warning for each of `removedLinks`.
 */
export function LinkedDoses({ links, removedLinks }) {
  const itemsById = useSelector(selectContentItemsById);
  const { patient } = usePatient();

  const chips = links.map(({ medicationId, doseRowId, note }, index) => {
    const medication = itemsById[medicationId];
    const doseRow = medication?.doseRows.find(row => row.id === doseRowId);
    const isExcluded =
      patient &&
      doseRow &&
      getDoseApplicability(doseRow, patient) === 'notApplicable';
    return {
      key: `${index}/${doseRowId}`,
      medication,
      doseRow,
      note,
      isExcluded,
    };
  });

  return (
    <>
      {removedLinks.map(({ medicationTitle, note }, index) => (
        <Notice
          key={index}
          message={`${medicationTitle ?? 'Medication'}: dose removed. Check with your admin.`}
        >
          {note ? <ThemedText variant="secondary">{note}</ThemedText> : null}
        </Notice>
      ))}
      {[
        ...chips.filter(chip => !chip.isExcluded),
        ...chips.filter(chip => chip.isExcluded),
      ].map(({ key, medication, doseRow, note }) => (
        <DoseChip
          key={key}
          medication={medication}
          doseRow={doseRow}
          note={note}
          badge={
            doseRow && (
              <DoseChangeBadge medication={medication} doseRowId={doseRow.id} />
            )
          }
        />
      ))}
    </>
  );
}
