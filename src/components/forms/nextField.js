/** Returns the props that make a text field's return key move to the field `name` of `form`. */
export function getNextFieldProps(form, name) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
