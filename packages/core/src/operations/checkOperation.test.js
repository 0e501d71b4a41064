import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDefaultGrants } from '../permissions/index.js';
import { createParticipant, DAY_MS, HOUR_MS, withDefaults } from '../records/index.js';
import { applyOperation, buildRecord, checkOperation, createPatch } from './index.js';

function createAccount(id, role) {
  return {
    id,
    agencyId: 'north',
    personId: `${id}-person`,
    role,
    state: 'active',
    grants: getDefaultGrants(role),
  };
}
function createRecord(collection, id, values) {
  return buildRecord(collection, id, withDefaults(collection, values), {
    agencyId: 'north',
    userId: 'admin',
    now: 1,
  });
}

const admin = createAccount('admin', 'admin');
const staff = createAccount('staff', 'staff');
const talent = createAccount('talent', 'talent');
const profile = createRecord('people', talent.personId, { fullName: 'Amara Okafor' });
const event = createRecord('events', 'e1', {
  title: 'Lookbook',
  typeId: 'shoot',
  start: 0,
  end: HOUR_MS,
  custom: { usage: 'Print' },
  participants: { [talent.personId]: createParticipant('talent') },
});
const fieldDefs = new Map([['usage', { name: 'Usage', type: 'select', options: ['Web'] }]]);
const deletion = { id: 'op', kind: 'delete', collection: 'events', recordId: 'e1' };

function checkPatch(account, collection, record, patch) {
  const operation = { id: 'op', kind: 'update', collection, recordId: record.id, patch };
  return checkOperation({ account, operation, record, fieldDefs });
}
function checkEdit(account, collection, record, after) {
  return checkPatch(account, collection, record, createPatch(collection, record, after));
}
function checkReply(account, parent) {
  const values = {
    eventId: 'e1',
    personId: talent.personId,
    parentOwnerId: 'admin',
    answer: 'accepted',
    start: 0,
    end: HOUR_MS,
    location: '',
  };
  const operation = {
    id: 'op',
    kind: 'create',
    collection: 'replies',
    recordId: `e1_${talent.personId}`,
    values,
  };
  return checkOperation({ account, operation, parent });
}

test('editing an event needs the edit grant', () => {
  assert.equal(checkEdit(staff, 'events', event, { title: 'Runway' }), null);
  assert.equal(checkEdit(talent, 'events', event, { title: 'Runway' }).reason, 'forbidden');
});

test('a disabled account is refused', () => {
  assert.equal(
    checkEdit({ ...admin, state: 'disabled' }, 'events', event, { title: 'Runway' }).reason,
    'account_disabled',
  );
});

test('a talent edits profile fields only', () => {
  assert.equal(checkEdit(talent, 'people', profile, { phone: '+44 20 7946 0000' }), null);
  assert.equal(checkEdit(talent, 'people', profile, { notes: 'Punctual' }).reason, 'forbidden');
});

test('an event lasts at most 336 hours', () => {
  assert.equal(checkEdit(admin, 'events', event, { end: 14 * DAY_MS }), null);
  assert.equal(
    checkEdit(admin, 'events', event, { end: 14 * DAY_MS + 1 }).message,
    'An event can last at most 14 days',
  );
});

test('a removed select option does not block an unrelated edit', () => {
  assert.equal(checkEdit(admin, 'events', event, { location: 'Loft 2' }), null);
});

test('an assigned select value must be an option', () => {
  assert.equal(checkEdit(admin, 'events', event, { custom: { usage: 'Web' } }), null);
  assert.equal(
    checkEdit(admin, 'events', event, { custom: { usage: 'TV' } }).message,
    'Usage must be one of its options',
  );
});

test("a record cannot name another record's media key", () => {
  assert.equal(
    checkEdit(admin, 'people', profile, { photoKeys: [`north/${profile.id}/a.jpg`] }),
    null,
  );
  assert.equal(
    checkEdit(admin, 'people', profile, { photoKeys: ['north/other/a.jpg'] }).reason,
    'invalid',
  );
});

for (const [field, value] of [
  ['createdBy', 'staff'],
  ['deleted', true],
  ['participantIds', []],
  ['participants', {}],
  ['end', DAY_MS],
]) {
  test(`a patch that sets only ${field} is invalid`, () => {
    assert.equal(
      checkPatch(admin, 'events', event, [{ action: 'set', path: [field], value }]).reason,
      'invalid',
    );
  });
}

test('a delete wins over a later edit', () => {
  const deleted = applyOperation(event, deletion, { now: 2 });
  assert.equal(checkEdit(admin, 'events', deleted, { title: 'Runway' }).reason, 'deleted');
});

test('a second delete succeeds and changes nothing', () => {
  const deleted = applyOperation(event, deletion, { now: 2 });
  assert.equal(checkOperation({ account: admin, operation: deletion, record: deleted }), null);
  assert.equal(applyOperation(deleted, deletion, { now: 3 }), deleted);
});

test('a change to a removed participant is refused', () => {
  const patch = [{ action: 'set', path: ['participants', 'mei', 'label'], value: 'Lead' }];
  assert.equal(checkPatch(admin, 'events', event, patch).reason, 'participant_removed');
});

test('only the person concerned replies', () => {
  assert.equal(checkReply(talent, event), null);
  assert.equal(checkReply(admin, event).reason, 'forbidden');
});

test('a released talent cannot reply', () => {
  const participants = { [talent.personId]: createParticipant('talent', { booking: 'released' }) };
  assert.equal(checkReply(talent, { ...event, participants }).reason, 'not_on_event');
});
