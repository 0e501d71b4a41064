import { z } from 'zod';
import { DAY_MS, getIntervalError, LIMITS, MINUTE_MS } from '../records/index.js';
import { fromWallTime, toWallTime } from '../zones/index.js';
import { durationInputSchema, formatDuration } from './duration.js';
import { getDurationMin, setAllDay } from './eventTimes.js';
import { updateParticipants } from './participants.js';

// The start of an all-day event is a UTC midnight, which is already a wall time.

export function getSlotWallTime({ start, allDay, timeZone }, offsetMin) {
  const time = start + offsetMin * MINUTE_MS;
  return allDay ? time : toWallTime(time, timeZone);
}

export function getSlotOffset({ start, allDay, timeZone }, wallTime) {
  const time = allDay ? wallTime : fromWallTime(wallTime, timeZone);
  return Math.round((time - start) / MINUTE_MS);
}

export function isSlotInside(event, { offsetMin, durationMin }) {
  return offsetMin >= 0 && offsetMin + durationMin <= getDurationMin(event);
}

export function isSingleDay(event) {
  const getDayNumber = (offsetMin) => Math.floor(getSlotWallTime(event, offsetMin) / DAY_MS);
  return getDayNumber(0) === getDayNumber(getDurationMin(event) - 1);
}

/** Returns the participants of `event` with slots at the same clock readings under `nextTimes`. */
export function rebaseSlots(event, nextTimes) {
  const { participants } = event;
  const personIds = Object.keys(participants).filter((personId) => participants[personId].slot);
  return updateParticipants(participants, personIds, ({ slot }) => {
    const wallTime = getSlotWallTime(event, slot.offsetMin);
    return { slot: { ...slot, offsetMin: getSlotOffset({ ...event, ...nextTimes }, wallTime) } };
  });
}

/**
 * Gives `personIds` consecutive slots, the first of them `firstSlot`. Returns `{ participants, end }`;
 * the end of a timed event moves later if the slots need it.
 */
export function assignSlots(event, personIds, firstSlot) {
  const { offsetMin, durationMin } = firstSlot;
  const participants = updateParticipants(event.participants, personIds, (_, index) => ({
    slot: { offsetMin: offsetMin + index * durationMin, durationMin },
  }));
  const lastSlotEnd = event.start + (offsetMin + personIds.length * durationMin) * MINUTE_MS;
  return { participants, end: event.allDay ? event.end : Math.max(event.end, lastSlotEnd) };
}

/** Returns the form inputs for `slot`. Without an `offsetMin`, it is the first slot of the event. */
export function toSlotInputs(event, { offsetMin, durationMin }) {
  const firstWallTime = toWallTime(setAllDay(event, false).start, event.timeZone);
  return {
    offsetMin: offsetMin ?? (event.allDay ? getSlotOffset(event, firstWallTime) : 0),
    durationMin: formatDuration(durationMin),
  };
}

const slotInputSchema = z.object({
  offsetMin: z.int('Choose a time').min(0, 'Choose a time after the event starts'),
  durationMin: durationInputSchema,
});

/** Converts slot inputs to a slot inside `event`. */
export function createSlotSchema(event) {
  return slotInputSchema.refine((slot) => slot.offsetMin < 0 || isSlotInside(event, slot), {
    path: ['durationMin'],
    message: 'This runs past the end of the event',
  });
}

/** Converts slot inputs to the `firstSlot` of `assignSlots` for `personCount` people. */
export function createSlotSeriesSchema(event, personCount) {
  return slotInputSchema.superRefine(({ offsetMin, durationMin }, context) => {
    if (offsetMin < 0) return;
    const end = event.start + (offsetMin + personCount * durationMin) * MINUTE_MS;
    const message =
      event.allDay && end > event.end
        ? 'These run past the last day of the event'
        : getIntervalError({ start: event.start, end }, LIMITS.eventDays);
    if (message) context.addIssue({ code: 'custom', path: ['durationMin'], message });
  });
}
