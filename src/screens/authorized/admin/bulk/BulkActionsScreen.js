import EyeOff from 'lucide-react-native/icons/eye-off';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Badge,
  Button,
  CheckRow,
  Chip,
  ChipRow,
  EmptyState,
  FieldMessage,
  FieldRow,
  OptionSheet,
  RowList,
  Screen,
} from '../../../../components';
import { selectContentItems } from '../../../../redux/slices/librarySlice';
import { getContentType } from '../../../../utils/contentTypes';
import { sortNaturally } from '../../../../utils/naturalSort';
import { formatCount, joinDetails } from '../../../../utils/text';
import { listCategories } from '../../library/libraryEntries';
import { BulkActionSheet } from './BulkActionSheet';
import { isPublishable, listAffectedItems } from './bulkSelection';

const MAX_SELECTION_COUNT = 500;
const MENU_OPTIONS = [
  { value: 'setCategory', label: 'Set category', icon: Tag },
  { value: 'unpublish', label: 'Unpublish', icon: EyeOff },
  { value: 'delete', label: 'Delete', icon: Trash, tone: 'danger' },
];
const PENDING_LABELS = {
  draft: 'Pending',
  scheduled: 'Scheduled',
  held: 'On hold',
};

function UnpublishedBadge({ item }) {
  const label =
    PENDING_LABELS[item.pendingChange?.status] ??
    (item.status === 'draft' && 'Draft');
  return label ? <Badge label={label} tone="warning" /> : null;
}

export function BulkActionsScreen({ navigation, route }) {
  const { type, mode, selectedIds: initialIds = [] } = route.params;
  const { pluralLabel, noun, icon } = getContentType({ type, mode });
  const allItems = useSelector(selectContentItems);
  const items = useMemo(
    () =>
      sortNaturally(
        allItems.filter(item => item.type === type && item.mode === mode),
        item => item.title,
      ),
    [allItems, type, mode],
  );
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialIds));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [request, setRequest] = useState(null);
  const selectedItems = items.filter(item => selectedIds.has(item.id));
  const publishableCount = listAffectedItems('publish', selectedItems).length;
  const isOverLimit = selectedItems.length > MAX_SELECTION_COUNT;

  const selectItems = chosen =>
    setSelectedIds(
      new Set(chosen.slice(0, MAX_SELECTION_COUNT).map(item => item.id)),
    );
  const startAction = action =>
    setRequest({ action, items: listAffectedItems(action, selectedItems) });

  function toggleItem(id) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) {
      nextIds.add(id);
    }
    setSelectedIds(nextIds);
  }

  return (
    <Screen
      title={pluralLabel}
      subtitle={`${selectedItems.length} of ${items.length} selected`}
      isScrollable={false}
      headerContent={
        items.length > 0 && (
          <ChipRow>
            <Chip label="Select all" onPress={() => selectItems(items)} />
            <Chip
              label="Unpublished"
              aria-label="Select the unpublished items"
              onPress={() => selectItems(items.filter(isPublishable))}
            />
            <Chip
              label="None"
              aria-label="Select none"
              onPress={() => selectItems([])}
            />
          </ChipRow>
        )
      }
      footer={
        items.length > 0 && (
          <>
            {isOverLimit && (
              <FieldMessage
                error={`Select up to ${MAX_SELECTION_COUNT} at a time.`}
              />
            )}
            <FieldRow>
              <Button
                variant="secondary"
                label="More actions"
                disabled={selectedItems.length === 0 || isOverLimit}
                onPress={() => setIsMenuOpen(true)}
              />
              <Button
                label={
                  publishableCount > 0
                    ? `Publish ${publishableCount}`
                    : 'Publish'
                }
                disabled={publishableCount === 0 || isOverLimit}
                onPress={() => startAction('publish')}
              />
            </FieldRow>
          </>
        )
      }
    >
      <RowList
        items={items}
        empty={
          <EmptyState
            icon={icon}
            title="Nothing to select"
            message={`This list has no ${noun}s.`}
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        }
        renderRow={item => (
          <CheckRow
            title={item.title}
            subtitle={joinDetails(
              item.body.referenceCode,
              item.body.category,
              type === 'medication' &&
                formatCount(item.doseRows.length, 'dose'),
            )}
            trailing={<UnpublishedBadge item={item} />}
            isChecked={selectedIds.has(item.id)}
            onChange={() => toggleItem(item.id)}
          />
        )}
      />
      <OptionSheet
        isVisible={isMenuOpen}
        title={`${formatCount(selectedItems.length, noun)} selected`}
        options={MENU_OPTIONS.filter(
          ({ value }) => listAffectedItems(value, selectedItems).length > 0,
        )}
        onSelect={startAction}
        onClose={() => setIsMenuOpen(false)}
      />
      {request && (
        <BulkActionSheet
          {...request}
          categories={listCategories(items.map(item => item.body))}
          onDone={() => {
            setRequest(null);
            if (request.action !== 'setCategory') {
              selectItems([]);
            }
          }}
          onClose={() => setRequest(null)}
        />
      )}
    </Screen>
  );
}
