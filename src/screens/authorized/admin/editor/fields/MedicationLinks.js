import Pill from 'lucide-react-native/icons/pill';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFormState } from 'react-hook-form';
import {
  Button,
  FieldMessage,
  FormTextField,
  IconButton,
  ListRow,
  OptionSheet,
} from '../../../../../components';
import { useTheme } from '../../../../../hooks/useTheme';
import {
  selectContentItem,
  selectContentItems,
} from '../../../../../redux/slices/librarySlice';
import { radius, spacing } from '../../../../../styles';
import { sortNaturally } from '../../../../../utils/naturalSort';
import { formatDoseSummary, formatDoseTitle } from '../dose/doseLabels';

function DosePickerSheet({ excludedIds, onSelect, onClose }) {
  const medications = useSelector(selectContentItems).filter(
    item => item.type === 'medication',
  );
  const options = sortNaturally(medications, item => item.title).flatMap(
    medication =>
      medication.doseRows
        .filter(doseRow => !excludedIds.includes(doseRow.id))
        .map(doseRow => ({
          value: doseRow.id,
          medicationId: medication.id,
          label:
            medication.status === 'draft'
              ? `${medication.title} (draft)`
              : medication.title,
          description: `${formatDoseTitle(doseRow)}\n${formatDoseSummary(doseRow)}`,
        })),
  );
  const selectDose = doseRowId =>
    onSelect({
      doseRowId,
      medicationId: options.find(option => option.value === doseRowId)
        .medicationId,
    });
  return (
    <OptionSheet
      isVisible
      title="Link a dose"
      emptyText="No doses to link. Add a medication with its doses first."
      options={options}
      onSelect={selectDose}
      onClose={onClose}
    />
  );
}

function LinkEntry({ link, index, onRemove }) {
  const { colors } = useTheme();
  const medication = useSelector(state =>
    selectContentItem(state, link.medicationId),
  );
  const { errors } = useFormState({ name: `medicationLinks.${index}` });
  const doseRow = medication?.doseRows.find(row => row.id === link.doseRowId);
  const title = medication?.title ?? 'Deleted medication';
  return (
    <View
      style={[
        styles.entry,
        { borderColor: doseRow ? colors.accentBorder : colors.danger },
      ]}
    >
      <ListRow
        title={title}
        subtitle={
          doseRow
            ? `${formatDoseTitle(doseRow)}\n${formatDoseSummary(doseRow)}`
            : 'This dose was deleted. Remove the link.'
        }
        actions={
          <IconButton
            icon={Trash2}
            color="textMuted"
            label={`Remove link to ${title}`}
            onPress={onRemove}
          />
        }
      />
      <FormTextField
        name={`medicationLinks.${index}.note`}
        label="Note on the chip"
        maxLength={5000}
      />
      <FieldMessage
        error={errors.medicationLinks?.[index]?.doseRowId?.message}
      />
    </View>
  );
}

/** The entries of the `medicationLinks` `list` that belong to `sectionId`, which is null for no section. */
export function MedicationLinks({ list, sectionId }) {
  const [isPicking, setIsPicking] = useState(false);
  const isInSection = link => (link.sectionId ?? null) === sectionId;
  return (
    <>
      {list.entries.map(
        (link, index) =>
          isInSection(link) && (
            <LinkEntry
              key={link.entryKey}
              link={link}
              index={index}
              onRemove={() => list.remove(index)}
            />
          ),
      )}
      <Button
        variant="secondary"
        isCompact
        icon={Pill}
        label="Link a dose"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DosePickerSheet
          excludedIds={list.entries
            .filter(isInSection)
            .map(link => link.doseRowId)}
          onSelect={dose =>
            list.append(
              { ...dose, sectionId, note: '' },
              { shouldFocus: false },
            )
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
