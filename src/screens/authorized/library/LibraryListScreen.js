import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Chip,
  ChipRow,
  FieldRow,
  IconButton,
  OptionSheet,
  RowList,
  Screen,
} from '../../../components';
import { ContentRow } from '../../../components/library/ContentRow';
import { SyncedEmptyState } from '../../../components/library/SyncedEmptyState';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';
import {
  selectContentItems,
  selectDocuments,
} from '../../../redux/slices/librarySlice';
import {
  selectLibrarySort,
  setLibrarySort,
} from '../../../redux/slices/preferencesSlice';
import { selectIsAdmin } from '../../../redux/slices/sessionSlice';
import { getContentType } from '../../../utils/contentTypes';
import { formatCount, joinDetails } from '../../../utils/text';
import { AttachmentRow } from './body/AttachmentRow';
import {
  listCategories,
  listLibraryEntries,
  sortEntries,
} from './libraryEntries';

const SORT_OPTIONS = [
  { value: 'title', label: 'Title', description: 'A to Z' },
  { value: 'updated', label: 'Updated date', description: 'Newest first' },
];

const renderEntry = ({ id, item }) =>
  item ? (
    <ContentRow item={item} />
  ) : (
    <AttachmentRow key={id} documentId={id} />
  );

export function LibraryListScreen({ navigation, route }) {
  const { type, mode } = route.params;
  const dispatch = useDispatch();
  const items = useSelector(selectContentItems);
  const documents = useSelector(selectDocuments);
  const sort = useSelector(selectLibrarySort);
  const isAdmin = useSelector(selectIsAdmin);
  const refresh = useSyncRefresh();
  const [chosenCategory, setChosenCategory] = useState(null);
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);

  const { icon, noun, pluralLabel } = getContentType({ type, mode });
  const entries = useMemo(
    () =>
      sortEntries(listLibraryEntries(items, documents, { type, mode }), sort),
    [items, documents, type, mode, sort],
  );
  const categories = listCategories(entries);
  // A sync can remove the chosen category.
  const category = categories.includes(chosenCategory) ? chosenCategory : null;
  const visibleEntries = category
    ? entries.filter(entry => entry.category === category)
    : entries;
  const canFilter =
    entries.some(entry => entry.category !== entries[0].category) &&
    categories.length > 0;
  const sortOption = SORT_OPTIONS.find(option => option.value === sort);

  return (
    <Screen
      title={pluralLabel}
      subtitle={
        entries.length > 0 &&
        joinDetails(
          formatCount(visibleEntries.length, 'item'),
          sortOption.description,
        )
      }
      isScrollable={entries.length === 0}
      refresh={refresh}
      actions={
        <>
          {type === 'checklist' && (
            <IconButton
              icon={ClipboardCheck}
              label="Completed runs"
              onPress={() => navigation.navigate('ChecklistHistory')}
            />
          )}
          {entries.length > 1 && (
            <IconButton
              icon={ArrowUpDown}
              label="Sort"
              onPress={() => setIsSortSheetVisible(true)}
            />
          )}
        </>
      }
      footer={
        isAdmin && (
          <FieldRow>
            {entries.some(entry => entry.item) && (
              <Button
                variant="secondary"
                icon={ListChecks}
                label="Select"
                onPress={() =>
                  navigation.navigate('BulkActions', { type, mode })
                }
              />
            )}
            <Button
              icon={Plus}
              label="Add"
              aria-label={`Add ${noun}`}
              onPress={() =>
                navigation.navigate('ContentEditor', { type, mode })
              }
            />
          </FieldRow>
        )
      }
    >
      {entries.length === 0 ? (
        <SyncedEmptyState
          icon={icon}
          title={`No ${noun}s yet`}
          message={
            isAdmin
              ? 'Add the first one with the button below.'
              : 'They appear here when your admin publishes them.'
          }
        />
      ) : (
        <RowList
          key={sort}
          items={visibleEntries}
          renderRow={renderEntry}
          header={
            canFilter && (
              <ChipRow role="radiogroup" aria-label="Category">
                {[null, ...categories].map(name => (
                  <Chip
                    key={name ?? ''}
                    role="radio"
                    label={name ?? 'All'}
                    isSelected={name === category}
                    onPress={() => setChosenCategory(name)}
                  />
                ))}
              </ChipRow>
            )
          }
          {...refresh}
        />
      )}
      <OptionSheet
        isVisible={isSortSheetVisible}
        title="Sort by"
        options={SORT_OPTIONS}
        value={sort}
        onSelect={value => dispatch(setLibrarySort(value))}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </Screen>
  );
}
