import { useRef } from 'react';

/**
 * Returns the submit handler of `form`. If `onSubmit` throws, the error's `fields` are set on the
 * form's fields and its message on `root.server`, and the values are kept.
 */
export function useSubmit(form, onSubmit) {
  const isSubmitting = useRef(false);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = Object.entries(error.fields ?? {});
      for (const [name, message] of fieldErrors) {
        form.setError(name, { type: 'server', message });
      }
      const isShownByField = fieldErrors.some(
        ([name, message]) =>
          message === error.message && ['string', 'number'].includes(typeof form.getValues(name)),
      );
      if (!isShownByField) {
        form.setError('root.server', { type: 'server', message: error.message });
      }
    }
  }

  return async function submitForm() {
    // Ignores a double tap, and Enter pressed while a request is in flight.
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmitting.current = false;
    }
  };
}
