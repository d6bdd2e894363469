import { Fragment, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Divider, OptionSheet, ThemedText } from '../../../../components';
import { formatFullRule } from '../../../../components/dose/doseDescriptions';
import { selectContentItemsById } from '../../../../redux/slices/librarySlice';
import {
  formatRowTitle,
  isRowForAction,
  listLinkedRows,
  resolveActionRow,
  ROW_LIST_KEYS,
} from '../../timers/arrest/arrestDoses';
import { AddButton } from '../editor/fields/AddButton';
import { EntryControls } from '../editor/fields/EntryControls';

const MAX_ROW_COUNT = 10;
const ACTION_NOUNS = { epinephrine: 'dose', shock: 'shock' };

const describeRow = ({ doseRow }) =>
  [formatFullRule(doseRow), doseRow.indication].filter(Boolean).join(' · ');

/** The `list` of EntryControls, over a form field that holds an array. */
const createEntryList = ({ value: entries, onChange }) => {
  const omitEntry = index => entries.filter((_, other) => other !== index);
  return {
    entries,
    getEntry: index => entries[index],
    remove: index => onChange(omitEntry(index)),
    move(fromIndex, toIndex) {
      const movedEntries = omitEntry(fromIndex);
      movedEntries.splice(toIndex, 0, entries[fromIndex]);
      onChange(movedEntries);
    },
  };
};

function RowText({ row }) {
  return row.problem ? (
    <ThemedText variant="secondaryBold" color="danger">
      {row.problem} Crews see no number at this step.
    </ThemedText>
  ) : (
    <>
      <ThemedText variant="bodyBold">{formatRowTitle(row)}</ThemedText>
      <ThemedText variant="secondary">{describeRow(row)}</ThemedText>
    </>
  );
}

/** Edits the ordered rows that the button of `action` uses for `population`. */
export function RowListCard({
  control,
  protocolId,
  action,
  population,
  title,
}) {
  const itemsById = useSelector(selectContentItemsById);
  const { field } = useController({
    control,
    name: ROW_LIST_KEYS[action][population],
  });
  const [isAdding, setIsAdding] = useState(false);
  const rowIds = field.value;
  const noun = ACTION_NOUNS[action];
  const options = listLinkedRows(itemsById, protocolId)
    .filter(
      ({ doseRow }) =>
        doseRow.population === population && isRowForAction(doseRow, action),
    )
    .map(row => ({
      value: row.doseRow.id,
      label: formatRowTitle(row),
      description: describeRow(row),
    }));

  return (
    <Card
      title={title}
      action={
        <AddButton
          label="Add"
          aria-label={`Add to ${title}`}
          disabled={rowIds.length >= MAX_ROW_COUNT}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {rowIds.length === 0 && (
        <ThemedText color="textMuted">
          None chosen. The button logs the time only.
        </ThemedText>
      )}
      {rowIds.map((rowId, index) => (
        <Fragment key={`${index}.${rowId}`}>
          {index > 0 && <Divider />}
          <View>
            <View style={styles.positionRow}>
              <ThemedText
                variant="overline"
                color="textMuted"
                style={styles.position}
              >{`${noun} ${index + 1}${index === rowIds.length - 1 ? ' and later' : ''}`}</ThemedText>
              <EntryControls
                list={createEntryList(field)}
                index={index}
                name={`${population} ${noun} ${index + 1}`}
                getRemovalMessage={() => ''}
              />
            </View>
            <RowText
              row={resolveActionRow(itemsById, protocolId, rowId, action)}
            />
          </View>
        </Fragment>
      ))}
      <OptionSheet
        isVisible={isAdding}
        title={title}
        options={options}
        emptyText={`The protocol links no published ${population} ${action === 'shock' ? 'dose in joules' : 'drug dose'}. Link one in the protocol first.`}
        onSelect={rowId => field.onChange([...rowIds, rowId])}
        onClose={() => setIsAdding(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  positionRow: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
