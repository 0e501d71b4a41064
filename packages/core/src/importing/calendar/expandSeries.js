import { getUtcDayKey } from '../../time/index.js';
import { iterateRule } from './recurrence.js';
import { convertToDate, createTime, getEndInstant } from './times.js';

/** `importUid` names the occurrence by its original start, so it survives a move. */
export function createOccurrence(event, importUid, start = event.start, duration = event.duration) {
  const interval = {
    start: start.instant,
    end: getEndInstant(start, duration),
    allDay: start.isDate,
  };
  return { event, importUid, ...interval, ...event.details?.interval };
}

export const getOccurrenceUid = (uid, originalTime) => `${uid}#${originalTime.instant}`;

// An exception names its occurrence by instant, or by date alone.
const getExceptionKey = (time) => (time.isDate ? getUtcDayKey(time.wallTime) : time.instant);
const listOccurrenceKeys = (time) => [time.instant, getUtcDayKey(time.wallTime)];

function* iterateOriginals(master, horizon, onHorizon) {
  const { start, duration } = master;
  yield { time: start, duration };
  yield* master.extraOccurrences;
  for (const rule of master.rules) {
    for (const time of iterateRule(rule, start)) {
      if (time.instant > horizon) {
        onHorizon();
        break;
      }
      yield { time, duration };
    }
  }
}

/**
 * Yields the occurrences of the repeating event `master` up to `horizon`, with the changes that
 * `overrides` make. Calls `onHorizon` if the series goes on after it.
 */
export function* expandSeries(master, overrides, horizon, onHorizon) {
  const getOriginalTime = ({ recurrenceId }) =>
    master.start.isDate ? convertToDate(recurrenceId) : recurrenceId;
  const overridesByKey = new Map(
    overrides.map((event) => [getExceptionKey(getOriginalTime(event)), event]),
  );
  const unusedOverrides = new Set(overridesByKey.values());
  const rangeOverrides = overrides
    .filter((event) => event.changesLaterOccurrences)
    .sort((first, second) => second.recurrenceId.instant - first.recurrenceId.instant);
  const skippedKeys = new Set(master.excludedTimes.map(getExceptionKey));

  for (const { time, duration } of iterateOriginals(master, horizon, onHorizon)) {
    const keys = listOccurrenceKeys(time);
    const override = keys.map((key) => overridesByKey.get(key)).find(Boolean);
    if (override ? !unusedOverrides.delete(override) : keys.some((key) => skippedKeys.has(key)))
      continue;
    skippedKeys.add(time.instant);

    const importUid = getOccurrenceUid(master.uid, time);
    const rangeOverride = rangeOverrides.find(
      (event) => getOriginalTime(event).instant < time.instant,
    );
    if (override) {
      yield createOccurrence(override, importUid);
    } else if (rangeOverride) {
      const shiftMs = rangeOverride.start.instant - getOriginalTime(rangeOverride).instant;
      const shiftedTime = createTime(time.wallTime + shiftMs, time.zone, time.isDate);
      yield createOccurrence(rangeOverride, importUid, shiftedTime, rangeOverride.duration);
    } else {
      yield createOccurrence(master, importUid, time, duration);
    }
  }
  // These were moved from past the horizon, or from a date that the rule no longer gives.
  for (const event of unusedOverrides) {
    yield createOccurrence(event, getOccurrenceUid(master.uid, getOriginalTime(event)));
  }
}
