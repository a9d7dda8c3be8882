import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { Button } from '../../components/Button.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Text } from '../../components/Text.jsx';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useSession } from '../../hooks/useSession.js';
import { CodeForm } from './CodeForm.jsx';
import { EmailForm } from './EmailForm.jsx';
import { SignInFrame } from './SignInFrame.jsx';
import { useSignIn } from './useSignIn.js';

export function SignInScreen({ navigation }) {
  const platform = usePlatform();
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
        <Button
          variant="link"
          icon={Server}
          label="Change server"
          onPress={() => navigation.navigate('ServerAddress')}
        />
      )}
    </SignInFrame>
  );
}
