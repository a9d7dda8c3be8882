import { CODE_LENGTH, CODE_LIFETIME_MINUTES, findCodeFault } from '@shelfhand/domain/signIn.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Row } from '../../components/Row.jsx';
import { Text } from '../../components/Text.jsx';
import { TextField } from '../../components/TextField.jsx';
import { showToast } from '../../components/toast.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { getFont, spacing } from '../../theme/index.js';

const RESEND_DELAY_MS = 30_000;
const REFUSAL_CODES = ['wrong_code', 'code_expired'];

function ResendButton({ availableAt, ...props }) {
  const [now, setNow] = useState(Date.now);
  const secondsLeft = Math.ceil((availableAt - now) / 1000);
  const isWaiting = secondsLeft > 0;
  useEffect(() => {
    const timer = isWaiting ? setInterval(() => setNow(Date.now()), 1000) : undefined;
    return () => clearInterval(timer);
  }, [isWaiting]);
  const label = isWaiting ? `Resend in ${secondsLeft} s` : 'Resend code';
  return <Button variant="link" label={label} disabled={isWaiting} {...props} />;
}

/** Asks for the code mailed to `email` at `sentAt`, and submits it on its last digit. */
export function CodeForm({ email, sentAt, submitLabel, onSubmit, onResend, onChangeEmail }) {
  const [code, setCode] = useState('');
  const inputRef = useRef(null);

  const submitAction = useAsyncAction(async digits => {
    const fault = findCodeFault(digits);
    if (fault) {
      throw new Error(fault);
    }
    try {
      await onSubmit(digits);
    } catch (error) {
      // After a network failure the code is still valid, so it stays in the field.
      if (REFUSAL_CODES.includes(error.code)) {
        setCode('');
      }
      throw error;
    }
  });

  const resendAction = useAsyncAction(async () => {
    submitAction.clearError();
    await onResend();
    setCode('');
    inputRef.current?.focus();
    showToast('New code sent');
  });

  // The field has no maxLength, which would truncate a pasted sentence before its digits.
  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    submitAction.clearError();
    resendAction.clearError();
    if (digits.length === CODE_LENGTH && digits !== code) {
      submitAction.run(digits);
    }
  }

  return (
    <>
      <Text color="muted">
        Enter the code that we sent to{' '}
        <Text weight="semibold" color="text">
          {email}
        </Text>
      </Text>
      <TextField
        ref={inputRef}
        label={`${CODE_LENGTH}-digit code`}
        placeholder={'–'.repeat(CODE_LENGTH)}
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        value={code}
        error={(submitAction.error ?? resendAction.error)?.message}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitAction.run(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
      />
      <Button
        label={submitLabel}
        loading={submitAction.isPending}
        onPress={() => submitAction.run(code)}
      />
      <Row wrap justify={onChangeEmail ? 'space-between' : 'center'}>
        {onChangeEmail && <Button variant="link" label="Change e-mail" onPress={onChangeEmail} />}
        <ResendButton
          key={sentAt}
          availableAt={sentAt + RESEND_DELAY_MS}
          loading={resendAction.isPending}
          onPress={resendAction.run}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    ...getFont('bold'),
    paddingVertical: spacing.sm,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
