/**
 * Returns those of the submitted `values` whose fields the user edited. Saving only these keeps
 * what a colleague changed in other fields while the form was open.
 */
export function pickChangedValues(form, values) {
  const { defaultValues } = form.formState;
  const isChanged = name =>
    JSON.stringify(form.getValues(name)) !== JSON.stringify(defaultValues[name]);
  return Object.fromEntries(Object.entries(values).filter(([name]) => isChanged(name)));
}
