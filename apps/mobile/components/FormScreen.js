import { AppButton, EmptyState, SubmitContext } from '@callboard/ui';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { Platform } from 'react-native';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useTask } from '../hooks/useTask';
import { Screen } from './Screen';

/**
 * A screen with a Save button and a leave guard for a react-hook-form `form`. `onSaved` receives
 * the result of `onSave(values)` and may navigate away; a failed save keeps the form.
 */
export function FormScreen({ form, isAllowed, renderActions, onSave, onSaved, ...screenProps }) {
  const { isDirty } = useFormState({ control: form.control });
  const allowLeave = useLeaveGuard(isDirty);
  const isSavedRef = useRef(false);

  const saveTask = useTask(async (values) => {
    // The screen still receives taps while it animates away.
    if (isSavedRef.current) return;
    const result = await onSave(values);
    isSavedRef.current = true;
    allowLeave();
    onSaved(result);
  });

  // Typed text stays on screen if the permission is withdrawn while the form is open.
  if (!isAllowed && !isDirty) {
    return (
      <Screen title={screenProps.title}>
        <EmptyState
          icon="lock-outline"
          title="You do not have access"
          message="Ask your agency's admin for permission."
        />
      </Screen>
    );
  }

  const submitForm = form.handleSubmit(saveTask.run);
  return (
    // Enter submits in a browser. On a phone, the return key only closes the keyboard.
    <SubmitContext value={Platform.select({ web: submitForm })}>
      <Screen
        {...screenProps}
        actions={renderActions?.(allowLeave)}
        error={saveTask.error?.message}
        footer={<AppButton label="Save" loading={saveTask.isRunning} onPress={submitForm} />}
      />
    </SubmitContext>
  );
}
