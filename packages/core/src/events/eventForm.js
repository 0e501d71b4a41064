import { z } from 'zod';
import { createCustomInputSchema, pickValidCustomValues } from '../customFields/index.js';
import {
  eventSchema,
  getIntervalError,
  isOnEvent,
  LIMITS,
  pickWritableValues,
  withDefaults,
} from '../records/index.js';
import { formatCount } from '../text/index.js';
import { isTimeZone } from '../zones/index.js';
import { removeParticipants, sortParticipantIds, updateParticipants } from './participants.js';
import { isSlotInside } from './slots.js';

/** Returns the fields that the event form edits. A save leaves all others untouched. */
export function toEventFormValues(event) {
  const record = withDefaults('events', event);
  const { attachments, importUid, ...values } = pickWritableValues('events', record);
  return {
    ...values,
    timeZone: isTimeZone(values.timeZone) ? values.timeZone : null,
    participants: Object.fromEntries(
      sortParticipantIds(record).map((personId) => [personId, record.participants[personId]]),
    ),
  };
}

/** Returns form values for a copy of `event`. Its options are new ones, so they rank last. */
export function getDuplicateValues(event, { fieldDefs, isPersonDeleted }) {
  const values = toEventFormValues(event);
  const participants = removeParticipants(
    values.participants,
    Object.keys(values.participants).filter((id) => isPersonDeleted(id) || !isOnEvent(event, id)),
  );
  return {
    ...values,
    status: event.status === 'draft' ? 'draft' : 'confirmed',
    custom: pickValidCustomValues(fieldDefs, event.custom),
    participants: updateParticipants(participants, Object.keys(participants), () => ({
      optionOrder: null,
    })),
  };
}

/** Trims edited text only, so that an untouched field is never part of the patch. */
export function createTrimmedSchema(schema, initialText) {
  return z.preprocess((text) => (text === initialText ? text : text.trim()), schema);
}

function listPersonIdsOutsideEvent(event) {
  return Object.keys(event.participants).filter((personId) => {
    const { slot } = event.participants[personId];
    return slot !== null && !isSlotInside(event, slot);
  });
}

/** A negative offset cannot be stored. Validation leaves one only on a deleted or released person. */
function clearNegativeSlots(event) {
  const personIds = Object.keys(event.participants).filter(
    (personId) => event.participants[personId].slot?.offsetMin < 0,
  );
  const participants = updateParticipants(event.participants, personIds, () => ({ slot: null }));
  return { ...event, participants };
}

const timesSchema = z.object({ start: eventSchema.shape.start, end: eventSchema.shape.end });

export function hasValidTimes(times) {
  return timesSchema.safeParse(times).success && getIntervalError(times, LIMITS.eventDays) === null;
}

export function createEventFormSchema({ initialValues, fieldDefs, isPersonDeleted }) {
  const { attachments, importUid, ...shape } = eventSchema.shape;

  function checkTimes(event, context) {
    const addIssue = (field, message) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const intervalError = getIntervalError(event, LIMITS.eventDays);
    if (intervalError) return addIssue('end', intervalError);

    const outsideCount = listPersonIdsOutsideEvent(event).filter(
      (personId) => isOnEvent(event, personId) && !isPersonDeleted(personId),
    ).length;
    if (outsideCount > 0) {
      const subject = formatCount(outsideCount, 'call time is', 'call times are');
      addIssue('participants', `${subject} outside the event's hours`);
    }
  }

  return z
    .object({
      ...shape,
      title: createTrimmedSchema(shape.title, initialValues.title),
      location: createTrimmedSchema(shape.location, initialValues.location),
      custom: createCustomInputSchema(fieldDefs, initialValues.custom),
      participants: z.record(z.string(), z.unknown()),
    })
    .superRefine(checkTimes, { when: ({ value }) => timesSchema.safeParse(value).success })
    .transform(clearNegativeSlots)
    .pipe(z.looseObject({ participants: shape.participants }));
}
