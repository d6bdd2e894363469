import Plus from 'lucide-react-native/icons/plus';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Card, FormTextField } from '../../../../../components';
import { spacing } from '../../../../../styles';
import { requireText } from '../../../../../utils/fieldRules';
import { createChecklistItems } from '../contentForm';
import { EntryControls } from './EntryControls';
import { FormSegmentedControl } from './FormChoices';
import { useEntryList } from './useEntryList';

const FORMAT_OPTIONS = [
  {
    value: 'standard',
    label: 'Standard',
    hint: 'Crews check items in any order.',
  },
  {
    value: 'sequential',
    label: 'In order',
    hint: 'Only the next item can be checked.',
  },
  {
    value: 'reference',
    label: 'Reference',
    hint: 'Read only, with no checkboxes.',
  },
];

export function ChecklistCards() {
  const { getValues, setValue } = useFormContext();
  const items = useEntryList('checklistItems');

  function addTypedItems() {
    items.append(createChecklistItems(getValues('newChecklistLines')), {
      shouldFocus: false,
    });
    setValue('newChecklistLines', '');
  }

  return (
    <>
      <Card title="Format">
        <FormSegmentedControl
          name="body.format"
          label="Format"
          options={FORMAT_OPTIONS}
        />
      </Card>
      <Card title="Items">
        {items.entries.map((item, index) => (
          <View key={item.entryKey} style={styles.entry}>
            <FormTextField
              name={`checklistItems.${index}.text`}
              label={`Item ${index + 1}`}
              maxLength={5000}
              rules={requireText('Describe this item, or remove it')}
            />
            <EntryControls
              list={items}
              index={index}
              name={`item ${index + 1}`}
              getRemovalMessage={entry => entry.text.trim()}
            />
          </View>
        ))}
        <FormTextField
          name="newChecklistLines"
          label="New items"
          hint="One item a line. You can paste a whole list."
          multiline
        />
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label="Add items"
          onPress={addTypedItems}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
});
