import { IconAction, OverflowMenu, useConfirm } from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../../context/agency';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useExports } from '../../../hooks/useExports';

/** The header's actions. `onChange` receives the changed fields of `event`. */
export function EventActions({ event, onChange }) {
  const navigation = useNavigation();
  const can = useCan();
  const confirm = useConfirm();
  const deleteWithUndo = useDeleteWithUndo();
  const { exportEvent } = useExports();
  const eventId = event.id;
  const canEdit = can('edit', 'events', event);
  // A shared copy lacks private fields and people, so a record made from it would be incomplete.
  const canCopyTo = (collection) => !event.shared && can('create', collection);

  async function cancelEvent() {
    const isConfirmed = await confirm({
      title: 'Cancel this event?',
      message: 'It stays on the schedule, marked as cancelled, and everyone on it becomes free.',
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep event',
      danger: true,
    });
    if (isConfirmed) onChange({ status: 'cancelled' });
  }

  async function deleteEvent() {
    if (await deleteWithUndo('events', eventId, 'Event deleted')) navigation.goBack();
  }

  const menuItems = [
    canCopyTo('events') && {
      label: 'Duplicate',
      icon: 'content-duplicate',
      onPress: () => navigation.push('EventForm', { duplicateOf: eventId }),
    },
    canCopyTo('templates') && {
      label: 'Save as template',
      icon: 'content-copy',
      onPress: () => navigation.push('TemplateForm', { fromEventId: eventId }),
    },
    { label: 'Add to calendar', icon: 'calendar-export', onPress: () => exportEvent(eventId) },
    canEdit &&
      event.status !== 'cancelled' && {
        label: 'Cancel event',
        icon: 'calendar-remove-outline',
        onPress: cancelEvent,
      },
    can('delete', 'events', event) && {
      label: 'Delete',
      icon: 'trash-can-outline',
      danger: true,
      onPress: deleteEvent,
    },
  ];

  return (
    <>
      {canEdit && (
        <IconAction
          icon="pencil-outline"
          label="Edit"
          onPress={() => navigation.push('EventForm', { eventId })}
        />
      )}
      <OverflowMenu items={menuItems} />
    </>
  );
}
