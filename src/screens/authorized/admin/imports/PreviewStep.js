import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  EmptyState,
  ErrorNotice,
  FieldMessage,
  FieldRow,
  IconTile,
  ListRow,
  Notice,
  RowList,
  Screen,
  ThemedText,
} from '../../../../components';
import { formatCount } from '../../../../utils/text';
import { listColumns } from './columnMapping';
import { IMPORT_KINDS } from './importKinds';
import { ImportRecordRow } from './ImportRecordRow';
import { StepFooter } from './StepFooter';

const getIndexKey = (_, index) => String(index);

function RemainderHint({ shownCount, totalCount }) {
  return shownCount < totalCount ? (
    <FieldMessage
      hint={`And ${(totalCount - shownCount).toLocaleString('en-US')} more.`}
    />
  ) : null;
}

function ErrorList({ result: { errors, errorCount, fields } }) {
  const describeCell = ({ row, column, field }) =>
    [`Row ${row}`, column ?? fields.find(({ key }) => key === field)?.label]
      .filter(Boolean)
      .join(', ');
  return (
    <RowList
      items={errors}
      keyExtractor={getIndexKey}
      header={
        <ErrorNotice
          message={`${formatCount(errorCount, 'problem')} to fix in your spreadsheet. Nothing has been imported.`}
        />
      }
      footer={
        <RemainderHint shownCount={errors.length} totalCount={errorCount} />
      }
      renderRow={error => (
        <ListRow
          leading={<IconTile icon={CircleAlert} tone="danger" />}
          title={describeCell(error)}
          subtitle={error.message}
        />
      )}
    />
  );
}

function Counts({ result }) {
  const counts = {
    New: result.createdCount,
    Changed: result.updatedCount,
    Unchanged: result.unchangedCount,
  };
  return (
    <Card>
      <FieldRow>
        {Object.entries(counts).map(([label, count]) => (
          <View key={label} accessible style={styles.count}>
            <ThemedText variant="dose">
              {count.toLocaleString('en-US')}
            </ThemedText>
            <ThemedText variant="secondary" color="textMuted">
              {label}
            </ThemedText>
          </View>
        ))}
      </FieldRow>
    </Card>
  );
}

function ChangeList({ result, mapping, changeCount }) {
  const ignoredNames = listColumns(result, mapping)
    .filter(column => !column.field && column.sample)
    .map(column => column.name);
  return (
    <RowList
      items={result.records}
      keyExtractor={getIndexKey}
      header={
        <>
          <Counts result={result} />
          {ignoredNames.length > 0 && (
            <Notice
              message={`Columns not imported: ${ignoredNames.join(', ')}.`}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="Already up to date"
          message="Your library has everything in this file."
        />
      }
      footer={
        <RemainderHint
          shownCount={result.records.length}
          totalCount={changeCount}
        />
      }
      renderRow={record => <ImportRecordRow record={record} />}
    />
  );
}

export function PreviewStep({ kind, flow }) {
  const { result, mapping } = flow;
  const { title, noun } = IMPORT_KINDS[kind];
  const changeCount = result.createdCount + result.updatedCount;
  const hasErrors = result.errorCount > 0;
  const buttonProps =
    hasErrors || changeCount === 0
      ? {
          label: hasErrors
            ? 'Choose the corrected file'
            : 'Choose another file',
          onPress: flow.chooseFile,
        }
      : {
          label: `Import ${formatCount(changeCount, noun)}`,
          onPress: flow.confirmImport,
        };

  return (
    <Screen
      title={title}
      subtitle="Step 3 of 3: preview"
      isScrollable={false}
      footer={<StepFooter flow={flow} {...buttonProps} />}
    >
      {hasErrors ? (
        <ErrorList result={result} />
      ) : (
        <ChangeList
          result={result}
          mapping={mapping}
          changeCount={changeCount}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: 'center' },
});
