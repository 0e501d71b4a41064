import { useConfirm } from '@callboard/ui';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useUnloadGuard } from './useUnloadGuard';

/** Asks before the screen is left while `isDirty`. Call the returned `allowLeave` after a save. */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  useUnloadGuard(isDirty);
  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeaveAllowedRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
}
