import { useState } from 'react';
import {
  BottomSheet,
  Button,
  TextField,
  ThemedText,
} from '../../../../components';

const MAX_NOTE_LENGTH = 500;

/** Edits the problem note of a checklist `item`. Mount it only while it is open. */
export function ProblemSheet({
  item,
  savedNote = '',
  onSave,
  onClear,
  onClose,
}) {
  const [note, setNote] = useState(savedNote);
  const [error, setError] = useState(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const saveNote = () =>
    note.trim() ? onSave(note.trim()) : setError('Say what is wrong.');

  // The same sheet asks: iOS can leave a modal on screen when it closes together
  // with one that it presented.
  if (isConfirmingDiscard) {
    const keepEditing = () => setIsConfirmingDiscard(false);
    return (
      <BottomSheet isVisible title="Discard this note?" onClose={keepEditing}>
        <ThemedText>What you typed will be lost.</ThemedText>
        <Button variant="danger" label="Discard" onPress={onClose} />
        <Button
          variant="secondary"
          label="Keep editing"
          onPress={keepEditing}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible
      title="Report a problem"
      onClose={() =>
        note.trim() === savedNote ? onClose() : setIsConfirmingDiscard(true)
      }
      footer={
        <>
          <Button label="Mark as a problem" onPress={saveNote} />
          {savedNote ? (
            <Button
              variant="secondary"
              label="No longer a problem"
              onPress={onClear}
            />
          ) : null}
        </>
      }
    >
      <ThemedText variant="bodyBold">{item.text}</ThemedText>
      <TextField
        label="What is wrong?"
        multiline
        autoFocus
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        error={error}
        hint="The note stays on this phone until you share the run."
        onChangeText={text => {
          setNote(text);
          setError(null);
        }}
      />
    </BottomSheet>
  );
}
