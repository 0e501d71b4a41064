import ICAL from 'ical.js';
import { mapInChunks } from '../chunking/index.js';
import { selectFieldDefs } from '../customFields/index.js';
import { getSlotInterval } from '../schedule/index.js';
import { getUtcDayKey } from '../time/index.js';
import { normalizeLineBreaks } from './contentText.js';
import { formatEventDetails, getEventDetails } from './eventDetails.js';
import { EVENT_DETAILS_PROPERTY, EVENT_UID_SUFFIX, PRODUCT_ID } from './extensions.js';

const STATUS_VALUES = {
  draft: 'TENTATIVE',
  confirmed: 'CONFIRMED',
  done: 'CONFIRMED',
  cancelled: 'CANCELLED',
};

const createTextProperty = (name, text) => text && [name, {}, 'text', normalizeLineBreaks(text)];

function createTimeProperty(name, time, allDay) {
  return allDay
    ? [name, {}, 'date', getUtcDayKey(time)]
    : [name, {}, 'date-time', `${new Date(time).toISOString().slice(0, 19)}Z`];
}

function createAttendeeProperty({ name, email, entry }) {
  if (!email || entry.booking === 'released') return null;
  // SCHEDULE-AGENT=NONE tells a calendar server not to mail invitations.
  const parameters = { cn: normalizeLineBreaks(name), 'schedule-agent': 'NONE' };
  return ['attendee', parameters, 'cal-address', `mailto:${email}`];
}

function formatEvent(event, options) {
  const { personId, eventTypes } = options;
  const interval = { start: event.start, end: event.end, allDay: event.allDay };
  const slotInterval = getSlotInterval(event, personId);
  const { start, end, allDay } = slotInterval ?? interval;
  const details = { ...getEventDetails(event, options), ...(slotInterval && { interval }) };
  const isOption =
    event.status === 'confirmed' && event.participants[personId]?.booking === 'option';
  const properties = [
    createTextProperty('uid', event.id + EVENT_UID_SUFFIX),
    createTimeProperty('dtstamp', event.updatedAt),
    ['sequence', {}, 'integer', event.revision],
    createTimeProperty('dtstart', start, allDay),
    createTimeProperty('dtend', end, allDay),
    createTextProperty('summary', event.title),
    createTextProperty('location', event.location),
    createTextProperty('status', STATUS_VALUES[isOption ? 'draft' : event.status]),
    createTextProperty('categories', eventTypes.get(event.typeId)?.name),
    createTextProperty('description', formatEventDetails(details)),
    ...details.participants.map(createAttendeeProperty),
    createTextProperty(EVENT_DETAILS_PROPERTY, JSON.stringify(details)),
  ];
  return ICAL.stringify.component(['vevent', properties.filter(Boolean), []]);
}

/**
 * Writes `events` as iCalendar, in UTC. `people` and `eventTypes` are Maps by id; participants who
 * are not in `people` are left out. With `personId`, times are that person's call times.
 */
export async function writeCalendar(events, { fieldDefs, ...otherOptions }) {
  const options = { ...otherOptions, fieldDefs: selectFieldDefs(fieldDefs, 'event') };
  const components = await mapInChunks(events, (event) => formatEvent(event, options));
  const header = ['BEGIN:VCALENDAR', 'VERSION:2.0', `PRODID:${PRODUCT_ID}`];
  return [...header, ...components, 'END:VCALENDAR', ''].join('\r\n');
}
