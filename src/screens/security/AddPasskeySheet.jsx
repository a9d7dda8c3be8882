import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { IconTile } from '../../components/IconTile.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Row } from '../../components/Row.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Text } from '../../components/Text.jsx';
import { showToast } from '../../components/toast.jsx';
import { useApiClient } from '../../hooks/useApiClient.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useSession } from '../../hooks/useSession.js';
import { useWrite } from '../../hooks/useWrite.js';
import { CodeForm } from '../auth/CodeForm.jsx';

const OPTIONS_PATH = '/auth/passkeys/registration-options';

/** Registers a passkey. If the sign-in was not recent, the server first requires a mailed code. */
export function AddPasskeySheet({ title, cancelLabel, onClose }) {
  const api = useApiClient();
  const write = useWrite();
  const { passkeys } = usePlatform();
  const { user } = useSession();
  const [codeSentAt, setCodeSentAt] = useState(null);

  async function requestCode() {
    await api.post('/auth/start', { email: user.email });
    setCodeSentAt(Date.now());
  }

  const addAction = useAsyncAction(async confirmedOptions => {
    try {
      const options = confirmedOptions ?? (await api.post(OPTIONS_PATH, {})).data;
      await write.post('/auth/passkeys', { passkey: await passkeys.create(options) });
      onClose();
      showToast('Passkey added');
    } catch (error) {
      if (error.code !== 'code_required') {
        throw error;
      }
      await requestCode();
    }
  });

  async function confirmCode(code) {
    const { data: options } = await api.post(OPTIONS_PATH, { code });
    setCodeSentAt(null);
    addAction.run(options);
  }

  if (codeSentAt) {
    return (
      <Sheet visible opensSystemDialog title="Confirm that it is you" onClose={onClose}>
        <CodeForm
          email={user.email}
          sentAt={codeSentAt}
          submitLabel="Confirm"
          onSubmit={confirmCode}
          onResend={requestCode}
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button label={cancelLabel} variant="outline" onPress={onClose} />
      <Button label="Add passkey" loading={addAction.isPending} onPress={() => addAction.run()} />
    </>
  );
  return (
    <Sheet visible opensSystemDialog title={title} onClose={onClose} footer={footer}>
      <Row gap="md">
        <IconTile icon={KeyRound} tone="info" />
        <Text style={styles.point}>
          A passkey signs you in with this device's fingerprint, face or PIN. No waiting for a code.
        </Text>
      </Row>
      <Row gap="md">
        <IconTile icon={Users} tone="warning" />
        <Text style={styles.point}>
          Skip this on a shared phone. Anyone who can unlock it could sign in as you.
        </Text>
      </Row>
      {addAction.error && <Notice tone="bad">{addAction.error.message}</Notice>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  point: { flex: 1 },
});
