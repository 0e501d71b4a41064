import ICAL from 'ical.js';
import moment from 'moment-timezone';
import { findIana } from 'windows-iana';
import { MINUTE_MS } from '../../records/index.js';
import { fromWallTime, getZoneCity, isTimeZone } from '../../zones/index.js';
import { splitComponents } from '../components.js';
import { quoteText } from '../text.js';
import { InvalidEventError } from './InvalidEventError.js';
import { unfoldLines } from './unfoldLines.js';

// A zone is `{ name, toInstant(wallTime) }`. `name` is the IANA name, or null.

export const UTC_ZONE = { name: null, toInstant: (wallTime) => wallTime };

const DISPLAY_NAME = /^\((?:GMT|UTC)\s*(?:([+-]\d\d?)[:.](\d\d))?\)\s*(.*)$/;
const FIXED_OFFSET = /^(?:GMT|UTC)\s*([+-]\d\d?):?(\d\d)?$/;

const createNamedZone = (name) => ({ name, toInstant: (wallTime) => fromWallTime(wallTime, name) });

function getOffsetMinutes(signedHours = '0', minutes = '0') {
  return Number(signedHours) * 60 + Number(minutes) * (signedHours.startsWith('-') ? -1 : 1);
}

/** Reads Outlook's "(UTC-05:00) Eastern Time (US & Canada)" and "(GMT+10:00) Canberra, Sydney". */
function findZoneByDisplayName(tzid) {
  const match = DISPLAY_NAME.exec(tzid);
  if (!match) return undefined;
  const [, hours, minutes, description] = match;
  if (description === 'Coordinated Universal Time') return 'UTC';
  const locations = description.split(/\s*[,:;]\s*/);
  const candidates = [
    ...findIana(description.replace(/ Time\b.*/, ' Standard Time'), '001'),
    ...moment.tz.names().filter((name) => locations.includes(getZoneCity(name))),
  ];
  // Cities share names, so the zone must have the stated offset in January or July.
  return candidates.find((name) =>
    [0, 6].some(
      (month) => moment.tz({ month }, name).utcOffset() === getOffsetMinutes(hours, minutes),
    ),
  );
}

function findZoneName(tzid) {
  // Some writers prefix the name, as in /mozilla.org/20050126_1/Europe/Rome.
  const suffixes = [3, 2].map((segmentCount) => tzid.split('/').slice(-segmentCount).join('/'));
  const name =
    [...suffixes, ...findIana(tzid, '001')].find(isTimeZone) ?? findZoneByDisplayName(tzid);
  return name && moment.tz.zone(name).name;
}

function createDefinedZone(component) {
  const timezone = new ICAL.Timezone(component);
  const getOffsetMs = (wallTime) =>
    timezone.utcOffset(ICAL.Time.fromJSDate(new Date(wallTime), true)) * 1000;
  return { name: null, toInstant: (wallTime) => wallTime - getOffsetMs(wallTime) };
}

function createFixedZone([, hours, minutes]) {
  const offsetMs = getOffsetMinutes(hours, minutes) * MINUTE_MS;
  return { name: null, toInstant: (wallTime) => wallTime - offsetMs };
}

/**
 * Returns `getZone(tzid)` for a calendar. Known names win over the file's own definitions, which often
 * hold only the current year's rules. Without a TZID, the zone is the calendar's, else the device's.
 */
export function createZoneResolver(calendarText) {
  const calendarZoneId = /^X-WR-TIMEZONE.*:(.+)$/im.exec(calendarText)?.[1].trim() ?? '';
  const zonesById = new Map([['', createNamedZone(findZoneName(calendarZoneId) ?? null)]]);
  let definitions;

  function resolveZone(tzid) {
    const name = findZoneName(tzid);
    if (name) return /^(Etc\/)?(UTC|GMT)$/.test(name) ? UTC_ZONE : createNamedZone(name);
    definitions ??= [...splitComponents(calendarText, 'VTIMEZONE')]
      .filter(Boolean)
      .map((text) => ICAL.Component.fromString(unfoldLines(text)));
    const definition = definitions.find(
      (component) => component.getFirstPropertyValue('tzid') === tzid,
    );
    if (definition?.getAllSubcomponents().length) return createDefinedZone(definition);
    return FIXED_OFFSET.test(tzid) ? createFixedZone(FIXED_OFFSET.exec(tzid)) : null;
  }

  return function getZone(tzid = '') {
    if (!zonesById.has(tzid)) zonesById.set(tzid, resolveZone(tzid.trim()));
    const zone = zonesById.get(tzid);
    if (!zone) throw new InvalidEventError(`Its time zone ${quoteText(tzid)} is unknown.`);
    return zone;
  };
}
