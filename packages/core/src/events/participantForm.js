import { z } from 'zod';
import { participantSchema } from '../records/index.js';
import { createTrimmedSchema } from './eventForm.js';
import { getDurationMin } from './eventTimes.js';
import { withBooking } from './participants.js';
import { createSlotSchema, isSlotInside, toSlotInputs } from './slots.js';

const DEFAULT_SLOT_MINUTES = 30;

// `event` is absent for a template, or while the times in the event form are invalid.

export function toParticipantFormValues({ label, booking, slot }, event) {
  if (!event) return { label, booking };
  const defaultSlot = { durationMin: Math.min(DEFAULT_SLOT_MINUTES, getDurationMin(event)) };
  // A time picker cannot change the date, so a slot that starts outside the event starts over.
  const startsInside = slot && isSlotInside(event, { ...slot, durationMin: 1 });
  const offsetMin = startsInside ? slot.offsetMin : null;
  return {
    label,
    booking,
    hasSlot: slot !== null,
    slot: toSlotInputs(event, { ...defaultSlot, ...slot, offsetMin }),
  };
}

/** Converts the form's values to the edited `entry`. */
export function createParticipantFormSchema(entry, event) {
  const baseSchema = z.object({
    label: createTrimmedSchema(participantSchema.shape.label, entry.label),
    booking: participantSchema.shape.booking,
  });
  const toEntry = ({ label, booking }) => ({ ...withBooking(entry, booking), label });
  if (!event) return baseSchema.transform(toEntry);

  return z
    .discriminatedUnion('hasSlot', [
      baseSchema.extend({ hasSlot: z.literal(false) }),
      baseSchema.extend({ hasSlot: z.literal(true), slot: createSlotSchema(event) }),
    ])
    .transform((values) => ({ ...toEntry(values), slot: values.slot ?? null }));
}
