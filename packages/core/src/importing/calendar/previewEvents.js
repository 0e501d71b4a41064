import { mapInChunks } from '../../chunking/index.js';
import { selectFieldDefs } from '../../customFields/index.js';
import { eventSchema } from '../../records/index.js';
import { isAbroad } from '../../zones/index.js';
import { createError, createWarning } from '../problems.js';
import { buildEvent } from './buildEvent.js';
import { createEventMatcher } from './eventMatcher.js';
import { createPersonFinder, createTypeFinder } from './lookups.js';

function getTimeZone({ event, start, end, allDay }) {
  if (event.details) return event.details.timeZone;
  const timeZone = event.start.zone.name;
  return isAbroad({ start, end, allDay, timeZone }) ? timeZone : null;
}

export async function previewEvents({ occurrences }, agency, choices, signal) {
  const eventTypes = [...agency.eventTypes.values()].filter((eventType) => !eventType.deleted);
  const lookups = {
    findPerson: await createPersonFinder(agency.people, signal),
    findType: createTypeFinder(eventTypes),
    defaultTypeId: choices.typeId ?? eventTypes[0]?.id,
    fieldDefs: selectFieldDefs(agency.fieldDefs.values(), 'event'),
  };
  const matchEvent = await createEventMatcher(agency.events, occurrences, signal);
  const preview = { newRecords: [], duplicates: [], problems: [] };
  const buildsByEvent = new Map();
  const reportedProblems = new Set();

  /** A series reports each of its problems once. */
  function addProblem(createProblem, { position, title }, message) {
    const key = `${position.row} ${message}`;
    if (!reportedProblems.has(key)) preview.problems.push(createProblem(position, title, message));
    reportedProblems.add(key);
  }

  function addOccurrence(occurrence) {
    const { event, ...occurrenceValues } = occurrence;
    const { position } = event;
    if (!buildsByEvent.has(event)) buildsByEvent.set(event, buildEvent(event, lookups));
    const { values: sharedValues, warnings } = buildsByEvent.get(event);
    const values = { ...sharedValues, ...occurrenceValues, timeZone: getTimeZone(occurrence) };
    const error = eventSchema.safeParse(values).error?.issues[0].message;
    if (error) {
      addProblem(createError, event, `${error}.`);
      return;
    }
    const { id, duplicateOf } = matchEvent(values, position);
    if (duplicateOf) {
      preview.duplicates.push({ position, values, duplicateOf });
      return;
    }
    preview.newRecords.push({ position, id, values });
    warnings.forEach((message) => addProblem(createWarning, event, message));
  }

  await mapInChunks(occurrences, addOccurrence, signal);
  return preview;
}
