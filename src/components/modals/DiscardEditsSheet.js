import { ConfirmSheet } from './ConfirmSheet';

/** Asks before typed text is lost. Takes `isVisible`, `onConfirm` and `onClose`. */
export function DiscardEditsSheet(sheetProps) {
  return (
    <ConfirmSheet
      title="Discard your edits?"
      message="What you typed here has not been saved."
      confirmLabel="Discard edits"
      cancelLabel="Keep editing"
      isDestructive
      {...sheetProps}
    />
  );
}
