/** Makes the return key move to the field `name`, or submit if `form` has no such field. */
export function getNextFieldProps(form, name) {
  if (form.getValues(name) === undefined)
    return { enterKeyHint: 'go', onSubmitEditing: form.submit };
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}
