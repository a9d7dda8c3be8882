import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { ConfirmDialog } from '../../components/ConfirmDialog.jsx';
import { Footer } from '../../components/Footer.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { List } from '../../components/List.jsx';
import { PageHeader } from '../../components/PageHeader.jsx';
import { RecordCard } from '../../components/RecordCard.jsx';
import { Screen } from '../../components/Screen.jsx';
import { showToast } from '../../components/toast.jsx';
import { useDates } from '../../hooks/useDates.js';
import { usePagedList } from '../../hooks/usePagedList.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useWrite } from '../../hooks/useWrite.js';
import { AddPasskeySheet } from './AddPasskeySheet.jsx';

const EMPTY_STATE = {
  drawing: 'key',
  title: 'No passkeys yet',
  message: 'Add one to sign in with your fingerprint, face or PIN instead of an e-mail code.',
};

function PasskeyCard({ passkey, onRemove }) {
  const dates = useDates();
  const lastUse = passkey.lastUsedAt ? dates.formatDateTime(passkey.lastUsedAt) : 'Never';
  return (
    <RecordCard
      icon={KeyRound}
      tone="info"
      title={passkey.name}
      subtitle={`Added: ${dates.formatDate(passkey.createdAt)}\nLast used: ${lastUse}`}
      trailing={
        <IconButton icon={Trash} color="bad" label={`Remove ${passkey.name}`} onPress={onRemove} />
      }
    />
  );
}

export function PasskeysScreen() {
  const isSupported = usePlatform().passkeys.isSupported();
  const passkeys = usePagedList('/auth/passkeys');
  const write = useWrite();
  const [isAdding, setIsAdding] = useState(false);
  const [passkeyToRemove, setPasskeyToRemove] = useState(null);

  async function removePasskey() {
    await write.post(`/auth/passkeys/${passkeyToRemove.id}/remove`);
    showToast('Passkey removed');
  }

  const footer = (
    <Footer note={isSupported ? undefined : 'This device does not support passkeys.'}>
      <Button
        label="Add a passkey"
        icon={Plus}
        disabled={!isSupported}
        onPress={() => setIsAdding(true)}
      />
    </Footer>
  );
  return (
    <Screen
      scroll={false}
      header={<PageHeader title="Passkeys" bandLeft="Sign in without a code" />}
      footer={footer}
    >
      <List
        source={passkeys}
        empty={EMPTY_STATE}
        renderRow={passkey => (
          <PasskeyCard passkey={passkey} onRemove={() => setPasskeyToRemove(passkey)} />
        )}
      />
      {isAdding && (
        <AddPasskeySheet
          title="Add a passkey"
          cancelLabel="Cancel"
          onClose={() => setIsAdding(false)}
        />
      )}
      <ConfirmDialog
        visible={passkeyToRemove !== null}
        title="Remove this passkey?"
        message="It will no longer sign you in. You can still use an e-mail code."
        confirmLabel="Remove"
        destructive
        onConfirm={removePasskey}
        onClose={() => setPasskeyToRemove(null)}
      />
    </Screen>
  );
}
