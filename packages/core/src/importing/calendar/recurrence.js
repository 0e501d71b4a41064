import ICAL from 'ical.js';
import { DAY_MS, LIMITS } from '../../records/index.js';
import { InvalidEventError } from './InvalidEventError.js';
import { createTime, parseTime } from './times.js';

const listValues = (part) => [part ?? []].flat();

/**
 * ical.js searches without end for an occurrence of a rule that has none, such as daily on
 * 30 February. Monthly and yearly searches are bounded; the others must be of a form that has one.
 */
function isSupportedRule(rule) {
  const { freq, interval = 1, byday, bymonth, bysetpos, byweekno } = rule;
  if (byweekno) return false;
  if (freq === 'MONTHLY' || freq === 'YEARLY') return true;
  const partNames = Object.keys(rule).filter((name) => name.startsWith('by'));
  if (freq !== 'DAILY' && freq !== 'WEEKLY') return partNames.length === 0;
  if (bysetpos || partNames.includes('bymonthday') || partNames.includes('byyearday')) return false;
  if (listValues(byday).some((weekday) => weekday.length > 2)) return false;
  if (bymonth && interval > 4) return false;
  return !(freq === 'DAILY' && byday && interval % 7 === 0);
}

/** ical.js rolls a yearly 29 February over to 1 March, where the standard skips the year. */
function isRolledOver({ freq, byday, byyearday, bymonthday }, firstOccurrence, occurrence) {
  if (freq !== 'YEARLY' || byday || byyearday) return false;
  const days = listValues(bymonthday ?? firstOccurrence.day);
  return days.every((day) => day > 0 && day !== occurrence.day);
}

function createUntilCheck(untilText, start) {
  if (!untilText) return () => false;
  const until = parseTime(untilText, () => start.zone);
  if (until.isDate) return (time) => time.wallTime >= until.wallTime + DAY_MS;
  // Outlook ends an all-day series at the last day's local midnight, in UTC up to 14 hours earlier.
  const isLocalMidnight = start.isDate && /T(1\d|2\d):[03]0:00Z$/.test(untilText);
  const lastInstant = isLocalMidnight ? Math.ceil(until.instant / DAY_MS) * DAY_MS : until.instant;
  return (time) => time.instant > lastInstant;
}

/** Yields the times after `start` that a jCal `rule` gives. Repeats keep their clock time across DST. */
export function* iterateRule(rule, start) {
  if (!isSupportedRule(rule))
    throw new InvalidEventError('Repeats in a way that cannot be imported.');
  const { until, count = Infinity, ...pattern } = rule;
  const isAfterUntil = createUntilCheck(until, start);
  const firstOccurrence = ICAL.Time.fromJSDate(new Date(start.wallTime), true);
  const iterator = ICAL.Recur.fromData(pattern).iterator(firstOccurrence);

  // The start counts as the first occurrence, whether or not it matches the rule.
  let occurrenceCount = 1;
  while (occurrenceCount < count) {
    const occurrence = iterator.next();
    if (!occurrence) return;
    const { year, month, day, hour, minute, second } = occurrence;
    const time = createTime(
      Date.UTC(year, month - 1, day, hour, minute, second),
      start.zone,
      start.isDate,
    );
    if (isAfterUntil(time) || !(time.instant <= LIMITS.latestTime)) return;
    if (time.wallTime === start.wallTime || isRolledOver(rule, firstOccurrence, occurrence))
      continue;
    occurrenceCount += 1;
    yield time;
  }
}
