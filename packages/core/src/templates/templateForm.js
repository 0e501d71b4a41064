import { z } from 'zod';
import { createCustomInputSchema } from '../customFields/index.js';
import {
  createTrimmedSchema,
  durationInputSchema,
  formatDuration,
  getDuplicateValues,
  getDurationMin,
} from '../events/index.js';
import {
  createParticipant,
  eventSchema,
  pickWritableValues,
  templateSchema,
  withDefaults,
} from '../records/index.js';

function toDefaultParticipants(participants) {
  return Object.entries(participants).map(([personId, { role, label }]) => ({
    personId,
    role,
    label,
  }));
}

/** `context` is the `{ fieldDefs, isPersonDeleted }` of `getDuplicateValues`. */
export function createTemplateFromEvent(event, context) {
  const values = getDuplicateValues(event, context);
  return {
    ...pickWritableValues('templates', values),
    name: event.title,
    defaultDurationMin: getDurationMin(event),
    defaultParticipants: toDefaultParticipants(values.participants),
  };
}

/** The form holds people as an event does, so that the two forms share their people section. */
export function toTemplateFormValues(template) {
  const { defaultParticipants, ...values } = pickWritableValues(
    'templates',
    withDefaults('templates', template),
  );
  return {
    ...values,
    defaultDurationMin: formatDuration(values.defaultDurationMin),
    participants: Object.fromEntries(
      defaultParticipants.map(({ personId, role, label }) => [
        personId,
        createParticipant(role, { label }),
      ]),
    ),
  };
}

/** Converts the form's values to a template. */
export function createTemplateFormSchema({ initialValues, fieldDefs }) {
  const { defaultParticipants, ...shape } = templateSchema.shape;
  return z
    .object({
      ...shape,
      name: createTrimmedSchema(shape.name, initialValues.name),
      title: createTrimmedSchema(shape.title, initialValues.title),
      location: createTrimmedSchema(shape.location, initialValues.location),
      defaultDurationMin: durationInputSchema,
      custom: createCustomInputSchema(fieldDefs, initialValues.custom),
      participants: eventSchema.shape.participants,
    })
    .transform(({ participants, ...values }) => ({
      ...values,
      defaultParticipants: toDefaultParticipants(participants),
    }));
}
