import { getTimeOnDay } from '@callboard/core/time';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useCan } from '../../context/agency';

export const DEFAULT_START_HOUR = 9;

/** Returns stable navigation callbacks. `createEvent` is null if the account may not create events. */
export function useScheduleActions() {
  const navigation = useNavigation();
  const can = useCan();
  return useMemo(() => {
    const openPerson = (personId) => navigation.navigate('PersonDetail', { personId });

    function createEvent({ day, hour = DEFAULT_START_HOUR, personId }) {
      navigation.navigate('EventForm', {
        ...(day && { start: getTimeOnDay(day, hour * 60) }),
        ...(personId && { personIds: [personId] }),
      });
    }

    function openEntry({ id, bookOut }) {
      if (!bookOut) navigation.navigate('EventDetail', { eventId: id });
      else if (can('edit', 'bookOuts', bookOut))
        navigation.navigate('BookOutForm', { bookOutId: id });
      else openPerson(bookOut.personId);
    }

    return { openEntry, openPerson, createEvent: can('create', 'events') ? createEvent : null };
  }, [navigation, can]);
}
