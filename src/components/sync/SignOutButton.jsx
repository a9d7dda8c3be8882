import { formatCount } from '@shelfhand/domain/messages.js';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { Button } from '../Button.jsx';
import { ConfirmDialog } from '../ConfirmDialog.jsx';

function describeUnsentWork(count) {
  return count === 0
    ? 'Everything has been sent now.'
    : `You have ${formatCount(count, 'queued action')}. This work stays on this phone and is sent only when you sign in on it again.`;
}

/** Signs out, after a warning if work is still queued. */
export function SignOutButton() {
  const { signOut } = useSession();
  const { queuedCount, otherQueuedCount, syncNow } = useSyncStatus();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const unsentCount = queuedCount + otherQueuedCount;

  function handlePress() {
    if (unsentCount === 0) {
      signOut();
      return;
    }
    setIsWarningOpen(true);
    syncNow();
  }

  return (
    <>
      <Button label="Sign out" icon={LogOut} variant="dangerOutline" onPress={handlePress} />
      <ConfirmDialog
        visible={isWarningOpen}
        title={unsentCount > 0 ? 'Some work is not sent yet' : 'Sign out?'}
        message={describeUnsentWork(unsentCount)}
        confirmLabel="Sign out"
        cancelLabel="Stay"
        destructive
        onConfirm={signOut}
        onClose={() => setIsWarningOpen(false)}
      />
    </>
  );
}
