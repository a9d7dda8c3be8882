import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Row } from '../../components/Row.jsx';
import { Text } from '../../components/Text.jsx';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useRequestContext } from '../../hooks/useRequestContext.js';
import { useSession } from '../../hooks/useSession.js';
import { getServerName } from '../../utils/serverAddress.js';
import { CodeForm } from './CodeForm.jsx';
import { EmailForm } from './EmailForm.jsx';
import { SignInFrame } from './SignInFrame.jsx';
import { useSignIn } from './useSignIn.js';

export function SignInScreen({ navigation }) {
  const platform = usePlatform();
  const { baseURL } = useRequestContext();
  const { user, hasExpired } = useSession();
  const { codeRequest, accessError, ...steps } = useSignIn();
  const [email, setEmail] = useState(codeRequest?.email ?? user?.email ?? '');

  if (codeRequest) {
    return (
      <SignInFrame>
        <Text role="heading" variant="display">
          Check your e-mail
        </Text>
        <CodeForm
          {...codeRequest}
          submitLabel="Sign in"
          onSubmit={steps.signInWithCode}
          onResend={() => steps.requestCode(codeRequest.email)}
          onChangeEmail={steps.cancelCodeRequest}
        />
      </SignInFrame>
    );
  }

  return (
    <SignInFrame>
      <Text role="heading" variant="display">
        Sign in
      </Text>
      {accessError && <Notice tone="bad">{accessError.message}</Notice>}
      {hasExpired && !accessError && (
        <Notice tone="warning">
          Your session has ended. Work that was not sent yet is kept until you sign in again.
        </Notice>
      )}
      <EmailForm
        email={email}
        onChangeEmail={setEmail}
        onRequestCode={steps.requestCode}
        onUsePasskey={steps.signInWithPasskey}
      />
      {!platform.serverUrl && (
        <Row wrap justify="center" gap="xs">
          <Text variant="secondary">{getServerName(baseURL)}</Text>
          <Button
            variant="link"
            label="Change server"
            onPress={() => navigation.navigate('ServerAddress')}
          />
        </Row>
      )}
    </SignInFrame>
  );
}
