import { ConfirmSheet } from '../sheets/ConfirmSheet';

export function DiscardChangesSheet({ onDiscard, onClose }) {
  return (
    <ConfirmSheet
      isDestructive
      title="Discard changes?"
      message="What you've entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
