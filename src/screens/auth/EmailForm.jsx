import { findEmailFault, normalizeEmail } from '@shelfhand/domain/signIn.js';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Text } from '../../components/Text.jsx';
import { TextField } from '../../components/TextField.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePlatform } from '../../hooks/usePlatform.js';

export function EmailForm({ email, onChangeEmail, onRequestCode, onUsePasskey }) {
  const { passkeys } = usePlatform();
  const [emailFault, setEmailFault] = useState(null);
  const codeAction = useAsyncAction(onRequestCode);
  const passkeyAction = useAsyncAction(onUsePasskey);
  const error = codeAction.error ?? passkeyAction.error;

  function handleChangeText(text) {
    setEmailFault(null);
    onChangeEmail(text);
  }

  function handleSubmit() {
    const address = normalizeEmail(email);
    const fault = findEmailFault(address);
    setEmailFault(fault);
    passkeyAction.clearError();
    if (!fault) {
      codeAction.run(address);
    }
  }

  function handleUsePasskey() {
    setEmailFault(null);
    codeAction.clearError();
    passkeyAction.run();
  }

  return (
    <>
      {error && <Notice tone="bad">{error.message}</Notice>}
      <TextField
        label="Work e-mail"
        icon={Mail}
        placeholder="you@company.com"
        value={email}
        error={emailFault}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label="E-mail me a code" loading={codeAction.isPending} onPress={handleSubmit} />
      {passkeys.isSupported() && (
        <>
          <Text variant="secondary" align="center">
            or
          </Text>
          <Button
            label="Use a passkey"
            variant="outline"
            icon={KeyRound}
            loading={passkeyAction.isPending}
            onPress={handleUsePasskey}
          />
        </>
      )}
    </>
  );
}
