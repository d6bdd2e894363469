import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { deleteDocument } from '../../../../api/documents';
import { applyReplacement } from '../../../../api/manuals';
import {
  Badge,
  Button,
  ConfirmSheet,
  IconButton,
  ListRow,
  Notice,
  RowList,
  Screen,
  showToast,
  UnsavedChangesGuard,
} from '../../../../components';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { useLeaveAfterSave } from '../../../../hooks/useLeaveAfterSave';
import { formatPages } from '../../../../utils/pageRanges';
import { formatCount, joinDetails } from '../../../../utils/text';
import { joinTitles } from '../editor/linkedProtocols';
import { RangeMatchSheet } from './RangeMatchSheet';
import { countRows, listReviewRows } from './rangeReview';

const BADGES = {
  notFound: { label: 'Not found', tone: 'danger' },
  changed: { label: 'Changed', tone: 'warning' },
  identical: { label: 'Same text', tone: 'neutral' },
  checked: { label: 'Checked', tone: 'success' },
  removed: { label: 'Removed', tone: 'neutral' },
};
const ERROR_TEXTS = {
  version_conflict:
    'Someone changed this PDF or its items. Check the list again.',
};

function describeMove({ referenceCode, currentPages, pages }) {
  const previousText = formatPages(currentPages);
  const text = pages ? formatPages(pages) : 'No pages';
  return joinDetails(
    referenceCode,
    text === previousText ? text : `${text}, was ${previousText.toLowerCase()}`,
  );
}

function ReviewSummary({ rows }) {
  const notFoundCount = countRows(rows, 'notFound');
  if (notFoundCount > 0) {
    return (
      <Notice
        message={`${formatCount(notFoundCount, 'item')} could not be found in the new edition. Tap each to choose its pages or remove it.`}
      />
    );
  }
  return (
    <Notice
      tone="accent"
      message="Tap an item to see its new pages. Crews keep the current edition until you replace it."
    />
  );
}

export function ReplacementReview({
  document,
  replacement,
  matches,
  ...screenProps
}) {
  const [decisions, setDecisions] = useState({});
  const [openRow, setOpenRow] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const { isLeaving, leave } = useLeaveAfterSave();
  const action = useAdminAction(ERROR_TEXTS);
  const rows = listReviewRows(matches, decisions);
  const removedRows = rows.filter(row => row.status === 'removed');

  // Leaves before the sync that follows a write removes the replacement from the cache.
  const getConfirmationProps = (name, write, successText) => ({
    isVisible: confirmation === name && !isLeaving,
    isLoading: action.isRunning,
    errorText: action.errorText,
    onConfirm: () =>
      action.run(async api => {
        await write(api);
        showToast(successText);
        leave();
      }),
    onClose() {
      action.clearError();
      setConfirmation(null);
    },
  });

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      actions={
        <IconButton
          icon={Trash}
          label="Discard new edition"
          onPress={() => setConfirmation('discard')}
        />
      }
      footer={
        <Button
          label="Replace the PDF"
          disabled={countRows(rows, 'notFound') > 0}
          onPress={() => setConfirmation('replace')}
        />
      }
    >
      <RowList
        items={rows}
        header={<ReviewSummary rows={rows} />}
        renderRow={row => (
          <ListRow
            title={row.title}
            subtitle={describeMove(row)}
            trailing={<Badge {...BADGES[row.status]} />}
            onPress={() => setOpenRow(row)}
          />
        )}
      />
      {openRow && (
        <RangeMatchSheet
          replacement={replacement}
          row={openRow}
          onDecide={pages => {
            setDecisions({ ...decisions, [openRow.id]: pages });
            setOpenRow(null);
          }}
          onClose={() => setOpenRow(null)}
        />
      )}
      <ConfirmSheet
        title={`Replace ${document.title}?`}
        message="Crews get the new edition and its pages at their next sync. Linked doses stay as they are, so check them against it."
        confirmLabel="Replace"
        {...getConfirmationProps(
          'replace',
          api =>
            applyReplacement(api, document.id, replacement.id, {
              version: document.version,
              ranges: rows,
            }),
          'PDF replaced',
        )}
      >
        {removedRows.length > 0 && (
          <Notice message={`Will be unpublished: ${joinTitles(removedRows)}`} />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        isDestructive
        title="Discard the new edition?"
        message="The uploaded file and your review are lost. The current edition stays."
        confirmLabel="Discard"
        {...getConfirmationProps(
          'discard',
          api => deleteDocument(api, replacement.id),
          'New edition discarded',
        )}
      />
      <UnsavedChangesGuard
        hasChanges={Object.keys(decisions).length > 0 && !isLeaving}
      />
    </Screen>
  );
}
