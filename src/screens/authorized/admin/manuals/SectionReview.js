import { StackActions } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { splitManual } from '../../../../api/manuals';
import {
  Button,
  CheckRow,
  ErrorNotice,
  IconButton,
  Notice,
  RowList,
  Screen,
  SegmentedControl,
  showToast,
  UnsavedChangesGuard,
} from '../../../../components';
import { useAdminAction } from '../../../../hooks/useAdminAction';
import { useLeaveAfterSave } from '../../../../hooks/useLeaveAfterSave';
import { selectContentItems } from '../../../../redux/slices/librarySlice';
import { getContentType } from '../../../../utils/contentTypes';
import { formatPages } from '../../../../utils/pageRanges';
import { formatCount, joinDetails } from '../../../../utils/text';
import {
  createSections,
  mergeWithPrevious,
  replaceSection,
  splitAtPage,
} from './sections';
import { SectionSheet } from './SectionSheet';

const TYPE_BY_MODE = { medical: 'protocol', operations: 'sop' };
const TYPE_OPTIONS = Object.entries(TYPE_BY_MODE).map(([mode, type]) => {
  const { pluralLabel, icon } = getContentType({ type, mode });
  return { value: mode, label: pluralLabel, icon };
});
const SOURCE_TEXTS = {
  outline: 'These sections come from the PDF’s bookmarks.',
  headings: 'These sections come from the page headings.',
  none: 'No headings were found, so split this PDF by hand.',
};

export function SectionReview({ document, proposal }) {
  const items = useSelector(selectContentItems);
  const [initialSections] = useState(() =>
    createSections(proposal.ranges, items, document.id),
  );
  const [sections, setSections] = useState(initialSections);
  const [mode, setMode] = useState(document.mode);
  const [editedSection, setEditedSection] = useState(null);
  const { isLeaving, leave } = useLeaveAfterSave();
  const creation = useAdminAction();
  const type = TYPE_BY_MODE[mode];
  const ranges = sections.filter(section => !section.isSkipped);
  const { noun } = getContentType({ type, mode });

  function finishEdit(nextSections, nextEditedSection = null) {
    setSections(nextSections);
    setEditedSection(nextEditedSection);
  }

  async function createDrafts() {
    const { result } = await creation.run(api =>
      splitManual(api, document.id, { sha256: document.sha256, type, ranges }),
    );
    if (result) {
      const selectedIds = result.createdItemIds;
      showToast(`${formatCount(selectedIds.length, 'draft')} created`);
      leave(StackActions.replace('BulkActions', { type, mode, selectedIds }));
    }
  }

  return (
    <Screen
      title="Split manual"
      subtitle={document.title}
      isScrollable={false}
      headerContent={
        <SegmentedControl
          label="Create as"
          options={TYPE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      }
      footer={
        <>
          <ErrorNotice message={creation.errorText} />
          <Button
            label={`Create ${formatCount(ranges.length, `draft ${noun}`)}`}
            disabled={ranges.length === 0}
            isLoading={creation.isRunning}
            onPress={createDrafts}
          />
        </>
      }
    >
      <RowList
        items={sections}
        header={
          <Notice
            tone={proposal.source === 'none' ? 'warning' : 'accent'}
            message={`${SOURCE_TEXTS[proposal.source]} Tap the pencil to see the pages, rename, merge or split. Uncheck to skip.`}
          />
        }
        renderRow={section => (
          <CheckRow
            title={section.title}
            subtitle={joinDetails(
              formatPages(section),
              section.referenceCode,
              section.isInLibrary
                ? 'Already in your library'
                : section.category,
            )}
            isChecked={!section.isSkipped}
            onChange={isChecked =>
              setSections(
                replaceSection(sections, { ...section, isSkipped: !isChecked }),
              )
            }
            actions={
              <IconButton
                icon={Pencil}
                color="accentText"
                label={`Edit ${section.title}`}
                onPress={() => setEditedSection(section)}
              />
            }
          />
        )}
      />
      {editedSection && (
        <SectionSheet
          key={editedSection.id}
          document={document}
          section={editedSection}
          canMerge={editedSection.id !== sections[0].id}
          onSave={edited => finishEdit(replaceSection(sections, edited))}
          onMerge={edited => finishEdit(mergeWithPrevious(sections, edited))}
          onSplit={(edited, page) => {
            const result = splitAtPage(sections, edited, page);
            finishEdit(result.sections, result.added);
          }}
          onClose={() => setEditedSection(null)}
        />
      )}
      <UnsavedChangesGuard
        hasChanges={sections !== initialSections && !isLeaving}
      />
    </Screen>
  );
}
