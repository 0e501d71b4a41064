import { getDefaultMessage, getReminderMessage, summarizeDelivery } from '@callboard/core/notices';
import { createRequiredTextSchema, LIMITS } from '@callboard/core/records';
import { formatCount } from '@callboard/core/text';
import { AppDialog, FormTextField, useSnackbar } from '@callboard/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useIsOnline } from '../../context/agency';
import { useScheduleQuery } from '../../context/schedule';
import { useTask } from '../../hooks/useTask';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ConnectionNotice } from '../ConnectionNotice';
import { useSendNotice } from './useSendNotice';

const resolver = zodResolver(
  z.object({ message: createRequiredTextSchema('Message', LIMITS.messageLength) }),
);

function describeRecipients(participantCount, removedCount) {
  const groups = [
    participantCount > 0 && formatCount(participantCount, 'person', 'people'),
    removedCount > 0 && `${formatCount(removedCount, 'person', 'people')} taken off it`,
  ];
  return groups.filter(Boolean).join(' and ');
}

/** With `onlyPersonIds`, it sends a reminder to those participants. */
export function NotifyDialog({ event, removedPersonIds = [], onlyPersonIds, onDismiss }) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const sendNotice = useSendNotice(event.id);
  const { formatInterval } = useTimeFormat();
  const participantIds = useScheduleQuery((index) => index.getActiveParticipantIds(event), [event]);
  const getMessage = onlyPersonIds ? getReminderMessage : getDefaultMessage;
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { message: getMessage(event, formatInterval) },
  });
  const messageLength = useWatch({ control, name: 'message' }).length;

  const sendTask = useTask(async ({ message }) => {
    const recipients = await sendNotice({
      message,
      removedPersonIds,
      ...(onlyPersonIds && { onlyPersonIds }),
    });
    showSnackbar(summarizeDelivery(recipients));
    onDismiss();
  });
  const recipientsText = describeRecipients(
    (onlyPersonIds ?? participantIds).length,
    removedPersonIds.length,
  );

  return (
    <AppDialog
      visible
      title={onlyPersonIds ? 'Send a reminder?' : 'Notify participants?'}
      message={`About ${event.title}, to ${recipientsText}.`}
      notice={<ConnectionNotice />}
      error={isOnline && sendTask.error?.message}
      onDismiss={onDismiss}
      actions={[
        { label: 'Not now', onPress: onDismiss },
        {
          label: 'Send',
          disabled: !isOnline,
          loading: sendTask.isRunning,
          onPress: handleSubmit(sendTask.run),
        },
      ]}
    >
      <FormTextField
        control={control}
        name="message"
        label="Message"
        multiline
        hint={`${messageLength} of ${LIMITS.messageLength}`}
      />
    </AppDialog>
  );
}
