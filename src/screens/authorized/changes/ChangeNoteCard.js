import { Card, ThemedText } from '../../../components';

/** A change note under a `caption` that says who wrote it and when. */
export function ChangeNoteCard({ caption, note }) {
  return (
    <Card>
      <ThemedText variant="overline" color="textMuted">
        {caption}
      </ThemedText>
      <ThemedText color={note ? 'text' : 'textMuted'}>
        {note || 'No note.'}
      </ThemedText>
    </Card>
  );
}
