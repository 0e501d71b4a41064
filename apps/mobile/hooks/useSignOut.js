import { formatCount } from '@callboard/core/text';
import { useConfirm } from '@callboard/ui';
import { useAuth } from '../context/auth';
import { usePush } from '../context/push';
import { useUnsentCount } from './useUnsentCount';

/** Returns a member's sign-out, which asks first if it would discard unsent edits or photos. */
export function useSignOut() {
  const { signOut } = useAuth();
  const { unregisterDevice } = usePush();
  const confirm = useConfirm();
  const unsentCount = useUnsentCount();

  return async function requestSignOut() {
    const isConfirmed =
      unsentCount === 0 ||
      (await confirm({
        title: `Discard ${formatCount(unsentCount, 'unsent change')}?`,
        message:
          'Signing out removes everything from this device, including what has not reached your agency yet.',
        confirmLabel: 'Discard and sign out',
        cancelLabel: 'Stay signed in',
        danger: true,
      }));
    if (!isConfirmed) return;
    await unregisterDevice();
    signOut();
  };
}
