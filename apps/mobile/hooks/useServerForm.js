import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTask } from './useTask';

/**
 * A form whose submission needs the server. A failure shows under the field that `fieldsByReason`
 * names for its reason, or else as `formError`.
 */
export function useServerForm({ schema, defaultValues, fieldsByReason = {}, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = fieldsByReason[error.reason];
      if (!(fieldName in defaultValues)) throw error;
      form.setError(fieldName, { message: error.message }, { shouldFocus: true });
    }
  }

  const { run, isRunning, error } = useTask(() => form.handleSubmit(submitValues)());
  return { ...form, submit: run, isSubmitting: isRunning, formError: error?.message };
}
