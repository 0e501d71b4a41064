import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createParticipant, HOUR_MS, withDefaults } from '../records/index.js';
import { applyPatch, createPatch, operationSchema } from './index.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };
const keyArbitrary = fc.constantFrom('a', 'b', 'c', 'd');
const createMapArbitrary = (valueArbitrary) =>
  fc.dictionary(keyArbitrary, valueArbitrary, { noNullPrototype: true });
const eventArbitrary = fc
  .record({
    title: fc.constantFrom('Lookbook', 'Runway'),
    start: fc.constantFrom(0, HOUR_MS),
    end: fc.constantFrom(2 * HOUR_MS, 3 * HOUR_MS),
    timeZone: fc.constantFrom(null, 'Europe/Rome'),
    custom: createMapArbitrary(fc.constantFrom(0, false, 'Web')),
    participants: createMapArbitrary(
      fc
        .record({
          label: fc.constantFrom('', 'Lead'),
          booking: fc.constantFrom('confirmed', 'option'),
        })
        .map((overrides) => createParticipant('talent', overrides)),
    ),
  })
  .map((values) => withDefaults('events', values));

const event = withDefaults('events', {
  title: 'Lookbook',
  start: 0,
  end: HOUR_MS,
  participants: { amara: createParticipant('talent') },
});

test('applying a patch to its base gives the edited values', () => {
  fc.assert(
    fc.property(eventArbitrary, eventArbitrary, (before, after) => {
      const { participantIds, ...patched } = applyPatch(
        before,
        createPatch('events', before, after),
      );
      assert.deepEqual(patched, after);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every non-empty patch passes operationSchema', () => {
  fc.assert(
    fc.property(eventArbitrary, eventArbitrary, (before, after) => {
      const patch = createPatch('events', before, after);
      fc.pre(patch.length > 0);
      const operation = { id: 'op', kind: 'update', collection: 'events', recordId: 'e1', patch };
      assert.equal(operationSchema.safeParse(operation).success, true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('unchanged values give an empty patch', () => {
  assert.deepEqual(createPatch('events', event, structuredClone(event)), []);
});

test('a change to end also writes start and allDay', () => {
  const fields = createPatch('events', event, { end: 2 * HOUR_MS }).map(({ path }) => path[0]);
  assert.deepEqual(fields.sort(), ['allDay', 'end', 'start']);
});

test('participants added from the same base on two devices both survive', () => {
  const createAddition = (personId) =>
    createPatch('events', event, {
      participants: { ...event.participants, [personId]: createParticipant('talent') },
    });
  const merged = applyPatch(applyPatch(event, createAddition('mei')), createAddition('noor'));
  assert.deepEqual(merged.participantIds, ['amara', 'mei', 'noor']);
});

test('a change to a removed participant does not recreate the entry', () => {
  const removal = createPatch('events', event, { participants: {} });
  const relabelling = createPatch('events', event, {
    participants: { amara: createParticipant('talent', { label: 'Lead' }) },
  });
  assert.deepEqual(applyPatch(applyPatch(event, removal), relabelling).participants, {});
});

test('tags merge per element', () => {
  const patch = createPatch(
    'people',
    { tags: ['Women', 'New faces'] },
    { tags: ['Women', 'Main'] },
  );
  assert.deepEqual(applyPatch({ tags: ['Women', 'New faces', 'Runway'] }, patch).tags, [
    'Women',
    'Runway',
    'Main',
  ]);
});
