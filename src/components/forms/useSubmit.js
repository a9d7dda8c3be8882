// Unlike formState.isSubmitting, this is up to date before the next render.
const submittingControls = new WeakSet();

export function isSubmitInProgress(control) {
  return submittingControls.has(control);
}

/**
 * Returns the submit handler of `form`. If `onSubmit` throws, the error's `fields` are set on the
 * form's fields and its message on `root.server`, and the values are kept.
 */
export function useSubmit(form, onSubmit) {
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
    if (isSubmitInProgress(form.control)) {
      return;
    }
    submittingControls.add(form.control);
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      submittingControls.delete(form.control);
    }
  };
}
