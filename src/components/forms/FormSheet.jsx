import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useUnloadWarning } from '../../hooks/useUnloadWarning.js';
import { Button } from '../Button.jsx';
import { DiscardChangesDialog } from '../DiscardChangesDialog.jsx';
import { Sheet } from '../Sheet.jsx';
import { FormError } from './FormError.jsx';
import { useSubmit } from './useSubmit.js';

/** A form in a sheet. It closes and resets after `onSubmit` succeeds, and asks before discarding. */
export function FormSheet({
  visible,
  title,
  form,
  submitLabel,
  destructive = false,
  onSubmit,
  onClose,
  children,
}) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useUnloadWarning(isDirty);

  function closeSheet() {
    onClose();
    form.reset();
  }

  const submitForm = useSubmit(form, async values => {
    await onSubmit(values);
    closeSheet();
  });

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : closeSheet}
      notice={<FormError control={form.control} />}
      footer={
        <Button
          label={submitLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {children}
      <DiscardChangesDialog
        visible={isConfirmingDiscard}
        onDiscard={closeSheet}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
