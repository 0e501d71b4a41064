import { z } from 'zod';
import { DEFAULT_EVENT_TYPES, EVENT_TYPE_COLORS, eventTypeSchema } from '../records/index.js';
import { foldText } from '../text/index.js';

function getDefaultTypeIndex(eventType) {
  const index = DEFAULT_EVENT_TYPES.findIndex(({ id }) => id === eventType.id);
  return index === -1 ? DEFAULT_EVENT_TYPES.length : index;
}

/** Sorts the default types first, then the agency's own by name. */
export function sortEventTypes(eventTypes) {
  return [...eventTypes].sort(
    (first, second) =>
      getDefaultTypeIndex(first) - getDefaultTypeIndex(second) ||
      first.name.localeCompare(second.name),
  );
}

export function getLeastUsedColor(eventTypes) {
  const countUses = (color) => eventTypes.filter((eventType) => eventType.color === color).length;
  return Object.values(EVENT_TYPE_COLORS).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

/** `editedTypeId` is undefined for a new type. */
export function createEventTypeFormSchema(eventTypes, editedTypeId) {
  const takenNames = eventTypes
    .filter(({ id }) => id !== editedTypeId)
    .map(({ name }) => foldText(name));
  return eventTypeSchema.extend({
    name: z
      .string()
      .trim()
      .pipe(eventTypeSchema.shape.name)
      .refine(
        (name) => !takenNames.includes(foldText(name)),
        'There is already a type with this name',
      ),
  });
}
