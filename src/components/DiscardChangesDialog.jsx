import { ConfirmDialog } from './ConfirmDialog.jsx';

export function DiscardChangesDialog({ visible, onDiscard, onClose }) {
  return (
    <ConfirmDialog
      visible={visible}
      title="Discard your changes?"
      message="What you entered has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      destructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
