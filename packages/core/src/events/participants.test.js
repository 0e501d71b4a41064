import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createParticipant } from '../records/index.js';
import {
  addParticipants,
  assignOptionOrders,
  getConfirmedPersonIds,
  getRemovedPersonIds,
  getStalePersonIds,
  removeParticipants,
  setBooking,
  sortParticipantIds,
} from './participants.js';

const participants = {
  amara: createParticipant('talent', { label: 'Lead' }),
  harbor: createParticipant('client'),
  mei: createParticipant('talent', { booking: 'option', optionOrder: 1 }),
  noor: createParticipant('talent', { booking: 'released' }),
};
const event = { participants };

test('adding people on option leaves clients confirmed', () => {
  const people = [
    { id: 'zoe', kind: 'talent' },
    { id: 'brume', kind: 'client' },
  ];
  const { zoe, brume } = addParticipants({}, people, 'option');
  assert.deepEqual([zoe.booking, brume.booking], ['option', 'confirmed']);
});

test('adding a participant again keeps their entry', () => {
  assert.deepEqual(addParticipants(participants, [{ id: 'amara', kind: 'talent' }]), participants);
});

test('adding a released talent books them again', () => {
  const { noor } = addParticipants(participants, [{ id: 'noor', kind: 'talent' }]);
  assert.equal(noor.booking, 'confirmed');
});

test('only new options get an order', () => {
  const edited = setBooking(participants, ['noor'], 'option');
  const { amara, mei, noor } = assignOptionOrders(participants, edited, () => 7);
  assert.deepEqual([amara.optionOrder, mei.optionOrder, noor.optionOrder], [null, 1, 7]);
});

test('participants sort by role and order of addition, with released people last', () => {
  const participantIds = ['noor', 'harbor', 'mei', 'amara'];
  assert.deepEqual(sortParticipantIds({ participants, participantIds }), [
    'mei',
    'amara',
    'harbor',
    'noor',
  ]);
});

test('removed and newly released people are reported, but not those released earlier', () => {
  const edited = removeParticipants(setBooking(participants, ['mei'], 'released'), [
    'amara',
    'noor',
  ]);
  assert.deepEqual(getRemovedPersonIds(event, { participants: edited }), ['amara', 'mei']);
});

test('only a confirmed option is reported as confirmed', () => {
  const edited = setBooking(participants, ['mei'], 'confirmed');
  assert.deepEqual(getConfirmedPersonIds(event, { participants: edited }), ['mei']);
});

test('an edited entry is stale once a concurrent write removes it', () => {
  const after = { participants: setBooking(participants, ['mei'], 'confirmed') };
  const current = { participants: removeParticipants(participants, ['mei', 'amara']) };
  assert.deepEqual(getStalePersonIds(event, after, current), ['mei']);
});
