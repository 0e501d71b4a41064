import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildRecord } from '../operations/index.js';
import { createParticipant, withDefaults } from '../records/index.js';
import { buildEventCopy, buildProfileCopy } from './index.js';

function createRecord(collection, id, values) {
  return buildRecord(collection, id, withDefaults(collection, values), {
    agencyId: 'north',
    userId: 'admin',
    now: 1,
  });
}

function createPerson(id, overrides) {
  return { ...createRecord('people', id, { fullName: id.toUpperCase() }), ...overrides };
}

const people = new Map([
  ['amara', createPerson('amara', { accountState: 'active' })],
  ['mei', createPerson('mei', { accountState: 'invited' })],
  ['noor', createPerson('noor')],
  ['sofia', createPerson('sofia', { accountState: 'disabled', deleted: true })],
]);
const fieldDefs = new Map([
  ['dressCode', { target: 'event', visibleToTalent: true }],
  ['rate', { target: 'event', visibleToTalent: false }],
  ['removed', { target: 'event', visibleToTalent: true, deleted: true }],
  ['passport', { target: 'person', visibleToTalent: true }],
]);
const CUSTOM_VALUES = { dressCode: 'Black', rate: 250, removed: 'x', passport: 'UK', unknown: 'x' };
const SLOT = { offsetMin: 30, durationMin: 15 };

function buildCopy(values, personId = 'amara') {
  const defaults = { title: 'Lookbook', typeId: 'shoot', start: 0, end: 1 };
  const participants = { amara: createParticipant('talent'), ...values.participants };
  const event = createRecord('events', 'lookbook', { ...defaults, ...values, participants });
  return buildEventCopy({ event, personId, people, fieldDefs });
}

test('an event copy does not depend on any private value', () => {
  const slotArbitrary = fc.option(fc.record({ offsetMin: fc.nat(), durationMin: fc.nat() }));
  const privateValuesArbitrary = fc.record({
    agencyNotes: fc.string(),
    importUid: fc.string(),
    futureField: fc.string(),
    custom: fc.record({ rate: fc.nat() }),
    participants: fc.record({
      amara: fc.nat().map((optionOrder) => createParticipant('talent', { optionOrder })),
      mei: fc
        .record({ label: fc.string(), slot: slotArbitrary, optionOrder: fc.nat() })
        .map((entry) => createParticipant('talent', entry)),
      noor: fc
        .constantFrom('option', 'released')
        .map((booking) => createParticipant('talent', { booking })),
    }),
  });
  const expected = buildCopy({ participants: { mei: createParticipant('talent') } });
  fc.assert(
    fc.property(privateValuesArbitrary, (values) => assert.deepEqual(buildCopy(values), expected)),
    { seed: 1 },
  );
});

test("the reader's entry keeps its label, booking and slot", () => {
  const amara = createParticipant('talent', { label: 'Lead', booking: 'option', slot: SLOT });
  assert.deepEqual(buildCopy({ participants: { amara } }).participants.amara, {
    ...amara,
    name: 'AMARA',
  });
});

test('a confirmed participant appears with name and role', () => {
  const { participants } = buildCopy({ participants: { noor: createParticipant('client') } });
  assert.deepEqual(participants.noor, createParticipant('client', { name: 'NOOR' }));
});

test('deleted and missing people are omitted', () => {
  const participants = { sofia: createParticipant('talent'), missing: createParticipant('talent') };
  assert.deepEqual(buildCopy({ participants }).participantIds, ['amara']);
});

test('an event copy holds only the values of visible event fields', () => {
  assert.deepEqual(buildCopy({ custom: CUSTOM_VALUES }).custom, { dressCode: 'Black' });
});

test('a released reader gets no copy', () => {
  assert.equal(
    buildCopy({ participants: { amara: createParticipant('talent', { booking: 'released' }) } }),
    null,
  );
});

test('a person who is only invited, has no account or is deleted gets no copy', () => {
  for (const personId of ['mei', 'noor', 'sofia']) {
    assert.equal(
      buildCopy({ participants: { [personId]: createParticipant('talent') } }, personId),
      null,
    );
    assert.equal(buildProfileCopy({ person: people.get(personId), fieldDefs }), null);
  }
});

test('a profile copy is the person without notes, tags and hidden values', () => {
  const person = {
    ...people.get('amara'),
    phone: '07700900123',
    notes: 'Often late',
    tags: ['New faces'],
    custom: CUSTOM_VALUES,
  };
  const expected = {
    ...person,
    notes: '',
    tags: [],
    custom: { passport: 'UK' },
    personId: 'amara',
    shared: true,
  };
  assert.deepEqual(buildProfileCopy({ person, fieldDefs }), expected);
});
