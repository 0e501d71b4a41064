import moment from 'moment';
import { mapInChunks } from '../../chunking/index.js';
import { appendValue } from '../../collections/index.js';
import { formatCount } from '../../text/index.js';
import { formatFullDate, getDayKey } from '../../time/index.js';
import { splitComponents } from '../components.js';
import { ImportError } from '../ImportError.js';
import { checkRecordCount } from '../limits.js';
import { createError, createPosition, createWarning, FILE_POSITION } from '../problems.js';
import { hashRecordId } from '../recordIds.js';
import { createOccurrence, expandSeries, getOccurrenceUid } from './expandSeries.js';
import { InvalidEventError } from './InvalidEventError.js';
import { parseEvent } from './parseEvent.js';
import { createZoneResolver } from './zones.js';

const CALENDAR_START = /^BEGIN:VCALENDAR/im;
const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

function createEventError(position, title, error) {
  const message = error instanceof InvalidEventError ? error.message : 'This event is damaged.';
  return createError(position, title, message);
}

/** Events are parsed one by one, so that a damaged one does not refuse the file. */
function* splitEvents(text) {
  for (const calendarText of text.split(CALENDAR_START)) {
    const getZone = createZoneResolver(calendarText);
    for (const eventText of splitComponents(calendarText, 'VEVENT')) yield { eventText, getZone };
  }
}

async function parseEvents(text, problems) {
  const events = [];
  await mapInChunks(splitEvents(text), ({ eventText, getZone }, index) => {
    const position = createPosition('Event', index + 1);
    try {
      if (eventText === null) throw new InvalidEventError('This event is cut off before its end.');
      events.push({ position, ...parseEvent(eventText, getZone) });
    } catch (error) {
      const title = /^SUMMARY[^:\n]*:(.*)$/im.exec(eventText ?? '')?.[1].trim() ?? '';
      problems.push(createEventError(position, title, error));
    }
  });
  return events;
}

function getContentHash({ title, start, duration, location, description, attendees }) {
  return hashRecordId(
    JSON.stringify([title, start.wallTime, duration, location, description, attendees]),
  );
}

/**
 * Keeps the latest revision for each UID. Some writers omit the UID or give one to many events, so
 * those events get one from their content.
 */
async function selectMasters(events) {
  const mastersByUid = new Map();
  await mapInChunks(events, (event) => {
    const rival = mastersByUid.get(event.uid);
    const isDistinct =
      rival?.sequence === event.sequence &&
      (rival.title !== event.title || rival.start.instant !== event.start.instant);
    if (!event.uid || isDistinct) {
      const uid = event.uid + getContentHash(event);
      mastersByUid.set(uid, { ...event, uid });
    } else if (!rival || event.sequence > rival.sequence) {
      mastersByUid.set(event.uid, event);
    }
  });
  return mastersByUid;
}

function* iterateOccurrences(mastersByUid, overrides, horizon, problems) {
  const overridesByUid = new Map();
  for (const event of overrides) {
    if (mastersByUid.has(event.uid)) appendValue(overridesByUid, event.uid, event);
    else yield createOccurrence(event, getOccurrenceUid(event.uid, event.recurrenceId));
  }
  const horizonMessage = `Repeats are imported up to ${formatFullDate(getDayKey(horizon))}.`;
  for (const master of mastersByUid.values()) {
    const { uid, position, title } = master;
    const masterOverrides = overridesByUid.get(uid) ?? [];
    if (master.rules.length + master.extraOccurrences.length + masterOverrides.length === 0) {
      yield createOccurrence(master, uid);
      continue;
    }
    try {
      const onHorizon = () => problems.push(createWarning(position, title, horizonMessage));
      yield* expandSeries(master, masterOverrides, horizon, onHorizon);
    } catch (error) {
      const { message } = createEventError(position, title, error);
      problems.push(createWarning(position, title, `${message} Only its first date is added.`));
    }
  }
}

/** Resolves to the source for iCalendar `text`, whose lines end in LF. */
export async function readCalendar(text, now) {
  const eventCount = countMatches(text, /^BEGIN:VEVENT/gim);
  if (eventCount === 0) throw new ImportError('This calendar has no events.');
  checkRecordCount(eventCount - countMatches(text, /^RECURRENCE-ID/gim));

  const problems = [];
  const taskCount = countMatches(text, /^BEGIN:(VTODO|VJOURNAL)/gim);
  if (taskCount > 0) {
    const message = `Reminders and journal entries are not imported (${formatCount(taskCount, 'item')}).`;
    problems.push(createWarning(FILE_POSITION, '', message));
  }

  const events = await parseEvents(text, problems);
  const mastersByUid = await selectMasters(events.filter((event) => !event.recurrenceId));
  const overrides = events
    .filter((event) => event.recurrenceId)
    .sort((first, second) => first.sequence - second.sequence);
  const horizon = moment(now).add(1, 'year').endOf('day').valueOf();
  const occurrences = await mapInChunks(
    iterateOccurrences(mastersByUid, overrides, horizon, problems),
    (occurrence, index) => {
      checkRecordCount(index + 1);
      return occurrence;
    },
  );
  occurrences.sort((first, second) => first.start - second.start);
  const interval =
    occurrences.length > 0
      ? { start: occurrences[0].start, end: occurrences.at(-1).start + 1 }
      : null;
  return { type: 'calendar', collection: 'events', occurrences, interval, problems };
}
