import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useOpenDetailParams } from '../context/openDetail';
import { EventCardView } from './eventCardParts/EventCardView';

/**
 * Opens Event Detail. Under a day's heading, pass that `dayKey`; without one the card shows its date.
 * `personId` shows that participant's own call time, option rank and conflicts.
 */
export const EventCard = memo(function EventCard({ eventId, dayKey, personId }) {
  const navigation = useNavigation();
  const isOpen = useOpenDetailParams()?.eventId === eventId;
  return (
    <EventCardView
      eventId={eventId}
      dayKey={dayKey}
      personId={personId}
      isOpen={isOpen}
      onPress={() => navigation.navigate('EventDetail', { eventId })}
    />
  );
});
