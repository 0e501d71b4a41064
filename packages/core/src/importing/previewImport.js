import { previewEvents } from './calendar/previewEvents.js';
import { previewCards, previewTable } from './people/previewPeople.js';

const PREVIEWS_BY_SOURCE_TYPE = {
  table: previewTable,
  cards: previewCards,
  calendar: previewEvents,
};

const compareProblems = (first, second) =>
  Number(second.severity === 'error') - Number(first.severity === 'error') ||
  first.position.row - second.position.row;

/**
 * Works out what importing `source` would do, and writes nothing.
 *
 * `agency` holds the Maps `people`, `events`, `eventTypes` and `fieldDefs`, by id.
 * `choices` holds the user's corrections, all optional: `targets` by column index, `answers` by
 * question id, and the `kind` and `typeId` of records that name none.
 *
 * Resolves to `{ collection, newRecords, duplicates, problems, columns, targets, questions }`.
 */
export async function previewImport(source, agency, choices = {}, signal = undefined) {
  const preview = await PREVIEWS_BY_SOURCE_TYPE[source.type](source, agency, choices, signal);
  const problems = [...source.problems, ...preview.problems].sort(compareProblems);
  return {
    collection: source.collection,
    columns: [],
    targets: [],
    ...preview,
    questions: [source.encodingQuestion, ...(preview.questions ?? [])].filter(Boolean),
    problems,
  };
}
