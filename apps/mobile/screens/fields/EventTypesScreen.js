import { AppText, Fab, getTint, Icon, ItemRow, Panel, useAppTheme } from '@callboard/ui';
import { useState } from 'react';
import { EventTypeDialog } from '../../components/eventTypes/EventTypeDialog';
import { useEventTypes } from '../../components/eventTypes/useEventTypes';
import { Screen } from '../../components/Screen';
import { useCan } from '../../context/agency';

export function EventTypesScreen() {
  const can = useCan();
  const theme = useAppTheme();
  const eventTypes = useEventTypes();
  // Null while the dialog is closed; `eventType` is absent for a new type.
  const [dialogProps, setDialogProps] = useState(null);

  return (
    <Screen
      title="Event types"
      fab={
        can('create', 'eventTypes') && (
          <Fab label="New event type" onPress={() => setDialogProps({})} />
        )
      }
    >
      <Panel divided>
        {eventTypes.map((eventType) => (
          <ItemRow
            key={eventType.id}
            title={eventType.name}
            left={<Icon name="circle" size={22} color={getTint(eventType.color, theme).solid} />}
            onPress={
              can('edit', 'eventTypes', eventType) ? () => setDialogProps({ eventType }) : undefined
            }
          />
        ))}
      </Panel>
      <AppText variant="caption" color="textSecondary">
        A new name or colour applies to every event of that type.
      </AppText>
      {dialogProps && <EventTypeDialog {...dialogProps} onDismiss={() => setDialogProps(null)} />}
    </Screen>
  );
}
