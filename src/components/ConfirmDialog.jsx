import { useState } from 'react';
import { Button } from './Button.jsx';
import { Notice } from './Notice.jsx';
import { Sheet } from './Sheet.jsx';
import { Text } from './Text.jsx';

function OpenConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  onConfirm,
  onClose,
  children,
}) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function handleConfirm() {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(error.message);
    } finally {
      setIsPending(false);
    }
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      notice={errorMessage ? <Notice tone="bad">{errorMessage}</Notice> : null}
      footer={
        <>
          <Button label={cancelLabel} variant="outline" onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={isPending}
            onPress={handleConfirm}
          />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      {children}
    </Sheet>
  );
}

/** Awaits `onConfirm` and then calls `onClose`. If it throws, stays open and shows the message. */
export function ConfirmDialog({ visible, ...props }) {
  return visible ? <OpenConfirmDialog {...props} /> : null;
}
