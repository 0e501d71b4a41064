import { SwitchRow, useSnackbar } from '@callboard/ui';
import { useIsOnline } from '../../context/agency';
import { usePush } from '../../context/push';
import { useServices } from '../../context/services';
import { OFFLINE_MESSAGE } from '../../lib/api/ServiceError';

export function NotificationSwitch() {
  const { push } = useServices();
  const { isEnabled, setEnabled } = usePush();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const onlineDescription = push ? 'A push for each update sent to you' : 'Push is not set up';
  return (
    <SwitchRow
      label="Notifications"
      description={isOnline ? onlineDescription : OFFLINE_MESSAGE}
      value={isEnabled && Boolean(push)}
      disabled={!isOnline || !push}
      onValueChange={(value) =>
        setEnabled(value).catch(() => showSnackbar('The setting could not be saved'))
      }
    />
  );
}
