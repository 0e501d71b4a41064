import { z } from 'zod';
import {
  BOOKING_STATES,
  EVENT_STATUSES,
  FIELD_TARGETS,
  FIELD_TYPES,
  IMAGE_MIME_TYPES,
  NUMERIC_SIZE_KEYS,
  PERSON_KINDS,
  REPLY_ANSWERS,
  TEXT_SIZE_KEYS,
} from './constants.js';
import { LIMITS } from './limits.js';
import {
  createIntervalRefinement,
  createListSchema,
  createMapSchema,
  createRequiredTextSchema,
  createTextSchema,
  customValuesSchema,
  emailSchema,
  idSchema,
  mediaKeySchema,
  timeSchema,
  typeIdSchema,
} from './valueSchemas.js';

const MAX_EVENT_MINUTES = LIMITS.eventDays * 24 * 60;
const SIZE_RANGE_MESSAGE = `Enter a size between ${LIMITS.minimumSize} and ${LIMITS.maximumSize}`;

const locationSchema = createTextSchema('Location', LIMITS.locationLength);
const notesSchema = createTextSchema('Notes', LIMITS.notesLength);
const roleLabelSchema = createTextSchema('Role label', LIMITS.labelLength);

export const participantSchema = z.strictObject({
  role: z.enum(PERSON_KINDS),
  label: roleLabelSchema,
  booking: z.enum(BOOKING_STATES),
  optionOrder: z.number().nullable(),
  // Relative to the event's start, so that a concurrent move of the event also moves the slot.
  slot: z
    .strictObject({
      offsetMin: z.int().min(0).max(MAX_EVENT_MINUTES),
      durationMin: z.int().min(1).max(MAX_EVENT_MINUTES),
    })
    .nullable(),
});

const attachmentSchema = z.strictObject({
  id: idSchema,
  ownerType: z.literal('event'),
  ownerId: idSchema,
  storageKey: mediaKeySchema,
  mime: z.enum(IMAGE_MIME_TYPES),
  sizeBytes: z.int().min(1).max(LIMITS.photoBytes),
});

export const eventSchema = z
  .strictObject({
    title: createRequiredTextSchema('Title', LIMITS.titleLength),
    typeId: typeIdSchema,
    start: timeSchema,
    end: timeSchema,
    allDay: z.boolean(),
    timeZone: createTextSchema('Time zone', LIMITS.timeZoneLength).nullable(),
    location: locationSchema,
    status: z.enum(EVENT_STATUSES),
    notes: notesSchema,
    agencyNotes: notesSchema,
    custom: customValuesSchema,
    importUid: createTextSchema('Calendar UID', LIMITS.importUidLength).nullable(),
    participants: createMapSchema(participantSchema, LIMITS.participantCount, 'people'),
    attachments: createMapSchema(attachmentSchema, LIMITS.attachmentCount, 'attachments'),
  })
  .superRefine(createIntervalRefinement(LIMITS.eventDays));

const numericSizeSchema = z
  .number(SIZE_RANGE_MESSAGE)
  .min(LIMITS.minimumSize, SIZE_RANGE_MESSAGE)
  .max(LIMITS.maximumSize, SIZE_RANGE_MESSAGE);
const textSizeSchema = createTextSchema('This', LIMITS.labelLength);

export const sizesSchema = z.strictObject({
  ...Object.fromEntries(NUMERIC_SIZE_KEYS.map((key) => [key, numericSizeSchema.optional()])),
  ...Object.fromEntries(TEXT_SIZE_KEYS.map((key) => [key, textSizeSchema.optional()])),
});

export const personSchema = z.strictObject({
  kind: z.enum(PERSON_KINDS),
  fullName: createRequiredTextSchema('Name', LIMITS.nameLength),
  phone: createTextSchema('Phone', LIMITS.phoneLength).nullable(),
  email: emailSchema.nullable(),
  photoKeys: createListSchema(mediaKeySchema, LIMITS.photoCount, 'photos'),
  coverPhotoKey: mediaKeySchema.nullable(),
  sizes: sizesSchema,
  tags: createListSchema(
    createRequiredTextSchema('A tag', LIMITS.labelLength),
    LIMITS.tagCount,
    'tags',
  ),
  notes: notesSchema,
  custom: customValuesSchema,
});

export const eventTypeSchema = z.strictObject({
  name: createRequiredTextSchema('Name', LIMITS.labelLength),
  color: z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Choose a colour'),
});

export const templateSchema = z.strictObject({
  name: createRequiredTextSchema('Name', LIMITS.nameLength),
  title: createTextSchema('Title', LIMITS.titleLength),
  location: locationSchema,
  typeId: typeIdSchema,
  defaultDurationMin: z
    .int('Enter a duration')
    .min(1, 'Enter a duration of at least 1 minute')
    .max(MAX_EVENT_MINUTES, `An event can last at most ${LIMITS.eventDays} days`),
  notes: notesSchema,
  agencyNotes: notesSchema,
  custom: customValuesSchema,
  defaultParticipants: createListSchema(
    z.strictObject({ personId: idSchema, role: z.enum(PERSON_KINDS), label: roleLabelSchema }),
    LIMITS.participantCount,
    'people',
  ),
});

export const fieldDefSchema = z
  .strictObject({
    target: z.enum(FIELD_TARGETS),
    name: createRequiredTextSchema('Name', LIMITS.labelLength),
    type: z.enum(FIELD_TYPES),
    options: createListSchema(
      createRequiredTextSchema('An option', LIMITS.labelLength),
      LIMITS.optionCount,
      'options',
    ),
    order: z.number(),
    visibleToTalent: z.boolean(),
  })
  .refine(({ type, options }) => type !== 'select' || options.length > 0, {
    path: ['options'],
    message: 'Add at least one option',
  });

export const bookOutSchema = z
  .strictObject({
    personId: idSchema,
    parentOwnerId: idSchema,
    start: timeSchema,
    end: timeSchema,
    allDay: z.boolean(),
    note: createTextSchema('Note', LIMITS.bookOutNoteLength),
  })
  .superRefine(createIntervalRefinement());

const replySchema = z
  .strictObject({
    eventId: idSchema,
    personId: idSchema,
    parentOwnerId: idSchema,
    answer: z.enum(REPLY_ANSWERS),
    start: timeSchema,
    end: timeSchema,
    location: locationSchema,
  })
  .superRefine(createIntervalRefinement());

/** The values that a device may write, by collection. */
export const RECORD_SCHEMAS = {
  events: eventSchema,
  people: personSchema,
  eventTypes: eventTypeSchema,
  templates: templateSchema,
  fieldDefs: fieldDefSchema,
  bookOuts: bookOutSchema,
  replies: replySchema,
};

export const WRITABLE_COLLECTIONS = Object.keys(RECORD_SCHEMAS);
