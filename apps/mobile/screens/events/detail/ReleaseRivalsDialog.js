import { setBooking } from '@callboard/core/events';
import { AppDialog, ItemRow } from '@callboard/ui';
import { PersonAvatar } from '../../../components/PersonAvatar';
import { usePersonName } from '../../../hooks/usePersonName';
import { useTask } from '../../../hooks/useTask';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useSaveEvent } from '../useSaveEvent';

function RivalRow({ event, personId }) {
  const name = usePersonName(personId);
  const { formatInterval } = useTimeFormat();
  return (
    <ItemRow
      flush
      title={event.title}
      subtitle={`${name}\n${formatInterval(event)}`}
      left={<PersonAvatar personId={personId} size={40} />}
    />
  );
}

/** `rivals` is `[{ event, personIds }]`. `onRelease` receives the notice due for each released one. */
export function ReleaseRivalsDialog({ rivals, onRelease, onDismiss }) {
  const { updateEvent } = useSaveEvent();
  const releaseTask = useTask(async () => {
    const notices = await Promise.all(
      rivals.map(({ event, personIds }) =>
        updateEvent(event.id, event, {
          participants: setBooking(event.participants, personIds, 'released'),
        }),
      ),
    );
    onRelease(notices);
  });
  const rows = rivals.flatMap(({ event, personIds }) =>
    personIds.map((personId) => (
      <RivalRow key={`${event.id} ${personId}`} event={event} personId={personId} />
    )),
  );

  return (
    <AppDialog
      visible
      title={rows.length === 1 ? 'Release the other option?' : 'Release the other options?'}
      message="This booking is confirmed. Still on option at the same time:"
      error={releaseTask.error?.message}
      onDismiss={onDismiss}
      actions={[
        { label: 'Keep', onPress: onDismiss },
        { label: 'Release', loading: releaseTask.isRunning, onPress: releaseTask.run },
      ]}
    >
      {rows}
    </AppDialog>
  );
}
