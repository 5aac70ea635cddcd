import { ConfirmationSheet } from '../ui';

interface DiscardChangesSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ onDiscard, onClose }: DiscardChangesSheetProps) {
  return (
    <ConfirmationSheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
