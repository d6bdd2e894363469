import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  ListRow,
  Notice,
  OptionSheet,
  RowList,
  Screen,
} from '../../../../components';
import { spacing } from '../../../../styles';
import { formatCount } from '../../../../utils/text';
import { assignColumn, listColumns } from './columnMapping';
import { IMPORT_KINDS } from './importKinds';
import { StepFooter } from './StepFooter';

const NO_FIELD = { value: 'none', label: 'Not imported' };

export function MappingStep({ kind, flow }) {
  const { file, result, mapping } = flow;
  const [openColumn, setOpenColumn] = useState(null);
  const columns = listColumns(result, mapping);
  const missingLabels = result.fields
    .filter(field => field.isRequired && mapping[field.key] === null)
    .map(field => field.label);
  const fieldOptions = result.fields.map(field => {
    const source = columns.find(column => column.field === field);
    const unmappedText = field.isRequired ? 'Required' : undefined;
    return {
      value: field.key,
      label: field.label,
      description: source ? `From “${source.name}”` : unmappedText,
    };
  });

  return (
    <Screen
      title={IMPORT_KINDS[kind].title}
      subtitle="Step 2 of 3: check the columns"
      isScrollable={false}
      footer={
        <StepFooter
          flow={flow}
          label="Preview"
          disabled={missingLabels.length > 0}
          onPress={flow.showPreview}
        />
      }
    >
      <RowList
        items={columns}
        header={
          missingLabels.length > 0 ? (
            <Notice
              message={`Choose a column for: ${missingLabels.join(', ')}.`}
            />
          ) : (
            <Notice
              tone="accent"
              message={`${file.name} has ${formatCount(result.rowCount, 'row')}. Check what each column is imported as.`}
            />
          )
        }
        renderRow={column => {
          const { label } = column.field ?? NO_FIELD;
          return (
            <ListRow
              title={column.name}
              subtitle={column.sample || 'Empty'}
              subtitleLineCount={2}
              actions={
                <Chip
                  label={label}
                  aria-label={`${column.name}: ${label}`}
                  isSelected={Boolean(column.field)}
                  trailingIcon={ChevronDown}
                  style={styles.fieldChip}
                  onPress={() => setOpenColumn(column)}
                />
              }
            />
          );
        }}
      />
      <OptionSheet
        isVisible={openColumn !== null}
        title={`Import “${openColumn?.name}” as`}
        options={[NO_FIELD, ...fieldOptions]}
        value={openColumn?.field?.key ?? NO_FIELD.value}
        onSelect={fieldKey =>
          flow.setMapping(assignColumn(mapping, openColumn.index, fieldKey))
        }
        onClose={() => setOpenColumn(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fieldChip: { maxWidth: '55%', marginLeft: spacing.sm },
});
