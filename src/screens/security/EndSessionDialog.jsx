import { ConfirmDialog } from '../../components/ConfirmDialog.jsx';
import { showToast } from '../../components/toast.jsx';
import { useWrite } from '../../hooks/useWrite.js';

/** Confirms, then posts to `target.path`. `target.name` is the device or devices; null hides it. */
export function EndSessionDialog({ target, onClose }) {
  const write = useWrite();

  async function endSession() {
    await write.post(target.path);
    showToast(`Signed out ${target.name}`);
  }

  return (
    <ConfirmDialog
      visible={target !== null}
      title={`Sign out ${target?.name}?`}
      message="Access ends at once. Work that was not sent yet stays on the device until the same person signs in there again."
      confirmLabel="Sign out"
      destructive
      onConfirm={endSession}
      onClose={onClose}
    />
  );
}
