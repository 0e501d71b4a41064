/** Sets several fields. Errors are refreshed only after a first submit, as they are for typing. */
export function setFormValues(form, values) {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name, value, { shouldDirty: true });
  }
  if (form.formState.isSubmitted) form.trigger();
}
