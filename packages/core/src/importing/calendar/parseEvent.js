import ICAL from 'ical.js';
import { z } from 'zod';
import { appendValue } from '../../collections/index.js';
import { EVENT_DETAILS_PROPERTY } from '../../exporting/index.js';
import { EVENT_STATUSES, participantSchema } from '../../records/index.js';
import { collapseWhitespace } from '../../text/index.js';
import { cleanText } from '../text.js';
import { unfoldLines } from './unfoldLines.js';
import { InvalidEventError } from './InvalidEventError.js';
import { convertToDate, getDurationBetween, parseDuration, parseTime } from './times.js';

// Outlook leaves "(UTC+01:00) Rome" unquoted, and its colon would end the parameter.
const UNQUOTED_ZONE_ID = /;TZID=(\([^"\n]{1,200}):(?=\d{8})/g;

const detailsSchema = z.object({
  status: z.enum(EVENT_STATUSES),
  timeZone: z.string().nullable(),
  notes: z.string(),
  agencyNotes: z.string(),
  fields: z.array(z.object({ name: z.string(), value: z.unknown(), text: z.string() })),
  participants: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      email: z.string().nullable(),
      entry: participantSchema,
    }),
  ),
  interval: z.object({ start: z.int(), end: z.int(), allDay: z.boolean() }).optional(),
});

/** Returns `listProperties(name)`, which gives `{ parameters, values }` for each line with that name. */
function indexProperties(eventText) {
  const repairedText = unfoldLines(eventText).replace(UNQUOTED_ZONE_ID, ';TZID="$1":');
  const [, properties] = ICAL.parse(repairedText);
  const propertiesByName = new Map();
  for (const [name, parameters, , ...values] of properties) {
    appendValue(propertiesByName, name, { parameters, values });
  }
  return (name) => propertiesByName.get(name) ?? [];
}

function readAttendee({ parameters, values: [address] }) {
  const email = cleanText(/^(?:mailto:)?([^:]*@.*)$/i.exec(address)?.[1] ?? parameters.email ?? '');
  const hasDeclined = parameters.partstat?.toUpperCase() === 'DECLINED';
  return { name: cleanText(parameters.cn ?? ''), email, hasDeclined };
}

function readTiming(listProperties, getZone) {
  const readTime = ({ parameters }, text, defaultZone) =>
    parseTime(text, () =>
      parameters.tzid || !defaultZone ? getZone(parameters.tzid) : defaultZone,
    );
  const listTimes = (name, defaultZone) =>
    listProperties(name).flatMap((property) =>
      property.values.map((value) => readTime(property, value, defaultZone)),
    );

  const [statedStart] = listTimes('dtstart');
  if (!statedStart) throw new InvalidEventError('Has no start.');
  const isAllDay =
    statedStart.isDate || listProperties('x-microsoft-cdo-alldayevent')[0]?.values[0] === 'TRUE';
  const normalizeTime = (time) => (isAllDay ? convertToDate(time) : time);
  const listEventTimes = (name) => listTimes(name, statedStart.zone).map(normalizeTime);

  const start = normalizeTime(statedStart);
  const [end] = listEventTimes('dtend');
  const durationText = listProperties('duration')[0]?.values[0] ?? 'PT0S';
  const duration = end ? getDurationBetween(start, end) : parseDuration(durationText);

  function readExtraOccurrence(property, value) {
    const [startText, endText] = [value].flat();
    const readEventTime = (text) => normalizeTime(readTime(property, text, statedStart.zone));
    const time = readEventTime(startText);
    if (!endText) return { time, duration };
    return {
      time,
      duration: endText.includes('P')
        ? parseDuration(endText)
        : getDurationBetween(time, readEventTime(endText)),
    };
  }

  return {
    start,
    duration,
    rules: listProperties('rrule')
      .map(({ values }) => values[0])
      .filter((rule) => rule.freq),
    excludedTimes: listEventTimes('exdate'),
    extraOccurrences: listProperties('rdate').flatMap((property) =>
      property.values.map((value) => readExtraOccurrence(property, value)),
    ),
    recurrenceId: listTimes('recurrence-id', statedStart.zone)[0],
    changesLaterOccurrences:
      listProperties('recurrence-id')[0]?.parameters.range === 'THISANDFUTURE',
  };
}

/** Parses one VEVENT. Throws an InvalidEventError, or the parser's error if it is malformed. */
export function parseEvent(eventText, getZone) {
  const listProperties = indexProperties(eventText);
  const listTexts = (name) =>
    listProperties(name).flatMap(({ values }) => values.map((value) => cleanText(String(value))));
  const getText = (name) => listTexts(name)[0] ?? '';
  const detailsText = listProperties(EVENT_DETAILS_PROPERTY)[0]?.values[0];
  return {
    ...readTiming(listProperties, getZone),
    uid: getText('uid'),
    sequence: Number(getText('sequence')),
    title: collapseWhitespace(getText('summary')),
    location: getText('location').split('\n').map(collapseWhitespace).filter(Boolean).join(', '),
    description: [getText('description'), ...listTexts('comment'), ...listTexts('contact')]
      .join('\n')
      .trim(),
    status: getText('status').toUpperCase(),
    categories: listTexts('categories').filter(Boolean),
    links: [...listTexts('url'), ...listTexts('attach')].filter((link) => /^https?:/i.test(link)),
    hasEmbeddedFile: listProperties('attach').some(({ parameters }) => parameters.encoding),
    attendees: listProperties('attendee').map(readAttendee),
    details: detailsText && detailsSchema.parse(JSON.parse(detailsText)),
  };
}
