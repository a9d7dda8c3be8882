import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { showToast } from '../../../components/toast.jsx';
import { useWrite } from '../../../hooks/useWrite.js';

/** Asks for confirmation, posts to `path`, and shows `successMessage` as a toast. */
export function CommandDialog({ path, successMessage, ...props }) {
  const { post } = useWrite();

  async function sendCommand() {
    await post(path, {});
    showToast(successMessage);
  }

  return <ConfirmDialog visible cancelLabel="Go back" onConfirm={sendCommand} {...props} />;
}
