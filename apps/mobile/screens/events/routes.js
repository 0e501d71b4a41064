import { EventDetailScreen } from './EventDetailScreen';
import { EventFormScreen } from './EventFormScreen';

const parseBoolean = (text) => text === 'true';
const parseList = (text) => text.split(',');
const parseBooking = (text) => (text === 'option' ? 'option' : 'confirmed');

export const eventRoutes = [
  {
    name: 'EventDetail',
    getComponent: () => EventDetailScreen,
    path: 'events/:eventId',
    title: 'Event',
    parse: { notify: parseBoolean, removedPersonIds: parseList, confirmedPersonIds: parseList },
  },
  {
    name: 'EventForm',
    getComponent: () => EventFormScreen,
    path: 'event-form',
    title: 'Event',
    parse: {
      start: Number,
      end: Number,
      allDay: parseBoolean,
      personIds: parseList,
      booking: parseBooking,
    },
  },
];
