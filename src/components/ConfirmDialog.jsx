import { useAsyncAction } from '../hooks/useAsyncAction.js';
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
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      notice={confirmation.error && <Notice tone="bad">{confirmation.error.message}</Notice>}
      footer={
        <>
          <Button label={cancelLabel} variant="outline" onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={confirmation.isPending}
            onPress={confirmation.run}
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
