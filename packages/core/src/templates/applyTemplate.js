import isEqual from 'fast-deep-equal';
import moment from 'moment';
import { pickValidCustomValues } from '../customFields/index.js';
import { setAllDay } from '../events/index.js';
import { createParticipant, DAY_MS, MINUTE_MS } from '../records/index.js';

const CONTENT_FIELDS = ['title', 'location', 'notes', 'agencyNotes', 'custom', 'participants'];

/** Whether the form has changed in a field that a template replaces. */
export function hasEditedContent(values, initialValues) {
  return CONTENT_FIELDS.some((field) => !isEqual(values[field], initialValues[field]));
}

function getTemplateTimes(values, durationMin) {
  const isWholeDays = (durationMin * MINUTE_MS) % DAY_MS === 0;
  const { start, allDay } = setAllDay(values, values.allDay && isWholeDays);
  return { start, end: moment(start).add(durationMin, 'minutes').valueOf(), allDay };
}

/**
 * Fills event form `values` from `template`, keeping their start and their people.
 * Deleted people, and custom values that no longer match a definition, are left out.
 */
export function applyTemplate(values, template, { fieldDefs, isPersonDeleted }) {
  const { name, title, typeId, location, notes, agencyNotes } = template;
  const participants = { ...values.participants };
  for (const { personId, role, label } of template.defaultParticipants) {
    if (isPersonDeleted(personId)) continue;
    participants[personId] = createParticipant(role, { ...participants[personId], label });
  }
  return {
    ...values,
    ...getTemplateTimes(values, template.defaultDurationMin),
    title: title || name,
    typeId,
    location,
    notes,
    agencyNotes,
    custom: pickValidCustomValues(fieldDefs, template.custom),
    participants,
  };
}
