import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import {
  BottomSheet,
  Button,
  FieldMessage,
  FieldRow,
  TextField,
} from '../../../../components';
import { PageRangeEditor, usePageRange } from './PageRangeEditor';

const MAX_TEXT_LENGTH = 200;

/** Edits one proposed section. Mount it to open it; each callback gets the edited section. */
export function SectionSheet({
  document,
  section,
  canMerge,
  onSave,
  onMerge,
  onSplit,
  onClose,
}) {
  const [texts, setTexts] = useState({
    title: section.title,
    referenceCode: section.referenceCode ?? '',
    category: section.category ?? '',
  });
  const range = usePageRange(document, section);
  const { pages, previewPage } = range;
  const hasTitle = texts.title.trim() !== '';
  const edited = hasTitle && pages ? { ...section, ...texts, ...pages } : null;
  const canSplit =
    edited && previewPage > pages.firstPage && previewPage <= pages.lastPage;
  const getTextProps = name => ({
    value: texts[name],
    maxLength: MAX_TEXT_LENGTH,
    returnKeyType: 'done',
    onChangeText: text => setTexts({ ...texts, [name]: text }),
  });

  return (
    <BottomSheet
      isVisible
      title="Edit section"
      footer={
        <Button
          label="Done"
          disabled={!edited}
          onPress={() => onSave(edited)}
        />
      }
      // Closing keeps valid edits: nothing is saved until the items are created.
      onClose={edited ? () => onSave(edited) : onClose}
    >
      <PageRangeEditor range={range} />
      <TextField
        label="Title"
        error={hasTitle ? null : 'Enter a title.'}
        {...getTextProps('title')}
      />
      <FieldRow>
        <TextField label="Code" {...getTextProps('referenceCode')} />
        <TextField label="Category" {...getTextProps('category')} />
      </FieldRow>
      <FieldRow>
        <Button
          isCompact
          variant="secondary"
          icon={Merge}
          label="Merge up"
          aria-label="Merge with the section above"
          disabled={!edited || !canMerge}
          onPress={() => onMerge(edited)}
        />
        <Button
          isCompact
          variant="secondary"
          icon={Scissors}
          label={canSplit ? `Split at ${previewPage}` : 'Split'}
          disabled={!canSplit}
          onPress={() => onSplit(edited, previewPage)}
        />
      </FieldRow>
      <FieldMessage hint="To split, turn to the page where the next section starts." />
    </BottomSheet>
  );
}
