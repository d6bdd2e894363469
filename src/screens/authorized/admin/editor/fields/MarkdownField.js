import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Table from 'lucide-react-native/icons/table';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  IconButton,
  SegmentedControl,
  TextField,
} from '../../../../../components';
import { Markdown } from '../../../../../components/markdown/Markdown';
import { useTheme } from '../../../../../hooks/useTheme';
import { radius, spacing } from '../../../../../styles';
import { ItemPickerSheet } from './ItemPickerSheet';
import {
  insertItemLink,
  insertTable,
  toggleLineMarkers,
  wrapSelection,
} from './markdownCommands';

const VIEW_OPTIONS = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
];

const TOOLBAR_BUTTONS = [
  {
    label: 'Bold',
    icon: Bold,
    command: wrapSelection,
    options: ['**', 'bold text'],
  },
  {
    label: 'Italic',
    icon: Italic,
    command: wrapSelection,
    options: ['_', 'italic text'],
  },
  {
    label: 'Numbered list',
    icon: ListOrdered,
    command: toggleLineMarkers,
    options: [index => `${index + 1}. `],
  },
  {
    label: 'Bulleted list',
    icon: List,
    command: toggleLineMarkers,
    options: [() => '- '],
  },
  {
    label: 'Warning',
    icon: TriangleAlert,
    command: toggleLineMarkers,
    options: [() => '> '],
  },
  { label: 'Table', icon: Table, command: insertTable, options: [] },
];

/** The Markdown form field `name`, with a formatting toolbar and a preview. */
export function MarkdownField({ name, label }) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ name });
  const selectionRef = useRef(null);
  const [view, setView] = useState('write');
  const [isLinking, setIsLinking] = useState(false);

  function applyCommand(command, ...options) {
    const textLength = field.value.length;
    const selection = selectionRef.current ?? {
      start: textLength,
      end: textLength,
    };
    const nextText = command(field.value, selection, ...options);
    const caretIndex = selection.end + nextText.length - textLength;
    selectionRef.current = { start: caretIndex, end: caretIndex };
    field.onChange(nextText);
  }

  return (
    <View style={styles.container}>
      <SegmentedControl
        label={`${label} view`}
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      {view === 'preview' ? (
        <View style={styles.preview}>
          <Markdown source={field.value || 'Nothing to preview yet.'} />
        </View>
      ) : (
        <>
          <TextField
            label={label}
            multiline
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSelectionChange={event => {
              selectionRef.current = event.nativeEvent.selection;
            }}
          />
          <ScrollView
            horizontal
            role="toolbar"
            aria-label="Formatting"
            keyboardShouldPersistTaps="always"
            style={[styles.toolbar, { backgroundColor: colors.inset }]}
          >
            <IconButton
              icon={Link}
              label="Link to another item"
              onPress={() => setIsLinking(true)}
            />
            {TOOLBAR_BUTTONS.map(button => (
              <IconButton
                key={button.label}
                icon={button.icon}
                label={button.label}
                onPress={() => applyCommand(button.command, ...button.options)}
              />
            ))}
          </ScrollView>
        </>
      )}
      {isLinking && (
        <ItemPickerSheet
          onSelect={item => applyCommand(insertItemLink, item)}
          onClose={() => setIsLinking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  toolbar: { borderRadius: radius.control },
  preview: { paddingVertical: spacing.sm, pointerEvents: 'none' },
});
