import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { isDoseRowSupported } from '../../../../../calculators';
import {
  Card,
  FieldMessage,
  ListRow,
  ThemedIcon,
  ThemedText,
} from '../../../../../components';
import { WorkedDoses } from '../../../../../components/dose/WorkedDoses';
import { useTheme } from '../../../../../hooks/useTheme';
import { radius, spacing } from '../../../../../styles';
import { AddButton } from '../fields/AddButton';
import { EntryControls } from '../fields/EntryControls';
import { getFirstErrorMessage, useEntryList } from '../fields/useEntryList';
import { AffectedProtocols } from '../ImpactSheet';
import { formatDoseSummary, formatDoseTitle } from './doseLabels';
import { DoseRowSheet } from './DoseRowSheet';

export function DoseRowsCard() {
  const { colors } = useTheme();
  const list = useEntryList('doseRows');
  const { errors } = useFormState({ name: 'doseRows' });
  const [editedRow, setEditedRow] = useState(null);
  const editedIndex = list.entries.findIndex(row => row.id === editedRow?.id);

  function applyRow(doseRow) {
    if (editedIndex < 0) {
      list.append(doseRow);
    } else {
      list.update(editedIndex, doseRow);
    }
    setEditedRow(null);
  }

  return (
    <Card
      title="Doses"
      action={
        <AddButton
          label="Add dose"
          onPress={() => setEditedRow({ id: createUuid() })}
        />
      }
    >
      {list.entries.length === 0 && (
        <ThemedText color="textMuted">
          Add one dose for each population and route.
        </ThemedText>
      )}
      {list.entries.map(({ entryKey, ...doseRow }, index) => (
        <View key={entryKey} style={styles.entry}>
          <View
            style={[
              styles.rule,
              {
                backgroundColor: colors.accentTint,
                borderColor: colors.accentBorder,
              },
            ]}
          >
            <ListRow
              aria-label={`Edit dose ${formatDoseTitle(doseRow)}, ${formatDoseSummary(doseRow)}`}
              title={formatDoseTitle(doseRow)}
              subtitle={formatDoseSummary(doseRow)}
              trailing={
                <ThemedIcon icon={Pencil} color="accentText" size={20} />
              }
              disabled={!isDoseRowSupported(doseRow)}
              onPress={() => setEditedRow(doseRow)}
            />
          </View>
          <FieldMessage
            error={getFirstErrorMessage(errors.doseRows?.[index])}
          />
          <WorkedDoses doseRow={doseRow} />
          <EntryControls
            list={list}
            index={index}
            name={`dose ${index + 1}`}
            getRemovalMessage={() =>
              `${formatDoseTitle(doseRow)}: ${formatDoseSummary(doseRow)}`
            }
            removalDetail={
              <AffectedProtocols
                field="doseRowId"
                ids={[doseRow.id]}
                effect="will lose this dose"
              />
            }
          />
        </View>
      ))}
      {editedRow && (
        <DoseRowSheet
          title={editedIndex < 0 ? 'Add dose' : 'Edit dose'}
          doseRow={editedRow}
          onDone={applyRow}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
  rule: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
