import moment from 'moment-timezone';
import { listCustomValues, selectFieldDefs } from '../customFields/index.js';
import { EVENT_STATUS_LABELS } from '../records/index.js';
import { getParticipantInterval } from '../schedule/index.js';
import { foldText } from '../text/index.js';
import { formatShortDay, formatLongDay, getLocalInterval, getUtcDayKey } from '../time/index.js';
import { getZoneCity, isTimeZone, toWallTime } from '../zones/index.js';

const GROUP_HEADINGS = { talent: 'Talent', client: 'Client', staff: 'Agency', other: 'Team' };

/** Paper cannot follow the reader's zone, so times are printed in the zone of the event. */
function createSheetFormat(timeZone, uses24HourClock) {
  const getDay = (time, allDay) => getUtcDayKey(allDay ? time : toWallTime(time, timeZone));
  const formatTime = (time) =>
    moment.tz(time, timeZone).format(uses24HourClock ? 'HH:mm' : 'h:mm A');
  return {
    getDays: ({ start, end, allDay }) => [
      ...new Set([getDay(start, allDay), getDay(end - 1, allDay)]),
    ],
    formatTimes: ({ start, end, allDay }) =>
      allDay ? 'All day' : `${formatTime(start)}–${formatTime(end)}`,
  };
}

function listParticipantRows(event, getPerson, formatCallTime) {
  const rows = Object.entries(event.participants).flatMap(([personId, entry]) => {
    const person = getPerson(personId);
    const name = person?.fullName ?? entry.name;
    // Who is on option is the agency's business.
    if (entry.booking !== 'confirmed' || !name || person?.deleted) return [];
    const interval = getParticipantInterval(event, personId);
    return {
      role: entry.role,
      start: getLocalInterval(interval).start,
      name,
      label: entry.label,
      phone: person?.kind === 'staff' ? person.phone : null,
      callTime: formatCallTime(interval),
    };
  });
  return rows.sort(
    (first, second) =>
      first.start - second.start || (foldText(first.name) < foldText(second.name) ? -1 : 1),
  );
}

/** The allow-list of what a call sheet may carry: what a talent may see, plus call times and the staff's phones. */
export function buildCallSheet({
  event,
  eventType,
  fieldDefs,
  getPerson,
  deviceTimeZone,
  uses24HourClock,
}) {
  const timeZone = [event.timeZone, deviceTimeZone, 'UTC'].find(isTimeZone);
  const { getDays, formatTimes } = createSheetFormat(timeZone, uses24HourClock);
  const days = getDays(event);

  function formatCallTime(interval) {
    if (days.length === 1) return formatTimes(interval);
    const dayNames = getDays(interval).map(formatShortDay);
    return `${dayNames.join(' – ')}\n${formatTimes(interval)}`;
  }

  const rows = listParticipantRows(event, getPerson, formatCallTime);
  const visibleFieldDefs = selectFieldDefs(fieldDefs, 'event').filter(
    (fieldDef) => fieldDef.visibleToTalent,
  );
  return {
    title: event.title,
    typeName: eventType?.name ?? '',
    warning: ['draft', 'cancelled'].includes(event.status) ? EVENT_STATUS_LABELS[event.status] : '',
    date: days.map(formatLongDay).join(' – '),
    time: formatTimes(event),
    zoneName: `${getZoneCity(timeZone)} time`,
    location: event.location,
    notes: event.notes,
    details: listCustomValues(visibleFieldDefs, event.custom).map(({ fieldDef, text }) => ({
      label: fieldDef.name,
      text,
    })),
    groups: Object.entries(GROUP_HEADINGS)
      .map(([role, heading]) => ({ heading, rows: rows.filter((row) => row.role === role) }))
      .filter((group) => group.rows.length > 0),
  };
}
