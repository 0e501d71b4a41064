import { describe, test } from 'node:test';
import { createParticipant } from '@callboard/core/records';
import {
  addMember,
  assertDenied,
  buildCreate,
  buildDelete,
  buildUpdate,
  buildValidEdit,
  createIsolatedAgency,
} from './support/index.js';

const DELETED = { deleted: true, deletedAt: Date.now() };
const agency = await createIsolatedAgency();
const owner = await addMember(agency);

const PROTECTED_FIELDS = [
  ['events', { participantIds: ['unrelated'] }],
  ['events', { participants: { unrelated: createParticipant('talent') } }],
  ['events', { attachments: { board: { storageKey: 'other/record/file.jpg' } } }],
  ['people', { photoKeys: ['other/record/file.jpg'] }],
  ['people', { coverPhotoKey: 'other/record/file.jpg' }],
  ['people', { accountState: 'active' }],
  ['bookOuts', { parentOwnerId: 'unrelated' }],
  ['bookOuts', { personId: 'missing' }],
  ['replies', { parentOwnerId: 'unrelated' }],
  ['replies', { eventId: 'missing' }],
];

for (const [collection, data] of PROTECTED_FIELDS) {
  test(`${collection}: ${Object.keys(data)} cannot be set freely`, async () => {
    const create = await owner.buildOwnCreate(collection);
    for (const operation of [create, buildValidEdit(collection, create.recordId)]) {
      await assertDenied(owner.writeOperation(operation, { data }));
      await owner.writeOperation(operation);
    }
  });
}

test('events: a change to a removed participant does not revive the entry', async () => {
  const event = await owner.createOwnRecord('events', {
    participants: { mei: createParticipant('talent') },
  });
  const buildRelabel = (label) =>
    buildUpdate('events', event, { participants: { mei: createParticipant('talent', { label }) } });
  await owner.writeOperation(buildRelabel('Lead'));
  await owner.writeOperation(buildUpdate('events', event, { participants: {} }));
  await assertDenied(owner.writeOperation(buildRelabel('Opening look')));
});

test('fieldDefs: type and target are fixed', async () => {
  const edit = buildValidEdit('fieldDefs', (await owner.createOwnRecord('fieldDefs')).id);
  await assertDenied(owner.writeOperation(edit, { data: { type: 'text' } }));
  await assertDenied(owner.writeOperation(edit, { data: { target: 'person' } }));
  await owner.writeOperation(edit);
});

describe('bookOuts', () => {
  test('a deleted person cannot be booked out', async () => {
    const { id: personId } = await agency.addPerson({ fullName: 'Mei Tanaka' });
    await owner.createOwnRecord('bookOuts', { personId });
    await agency.updateRecord('people', personId, DELETED);
    await assertDenied(owner.createOwnRecord('bookOuts', { personId }));
  });

  test('without grants, a member writes only book-outs about themselves', async () => {
    const member = await addMember(agency);
    const values = { personId: agency.admin.personId };
    const { id } = await member.createOwnRecord('bookOuts', values);
    await member.updateAccount({ grants: [] });
    await assertDenied(member.createOwnRecord('bookOuts', values));
    await assertDenied(member.writeOperation(buildValidEdit('bookOuts', id)));
    await assertDenied(member.writeOperation(buildDelete('bookOuts', id)));
    await member.createOwnRecord('bookOuts');
  });
});

describe('replies', () => {
  const { personId } = owner.user;

  function writeReply(event, values, replyId) {
    const parentIds = { eventId: event.id, personId, parentOwnerId: event.createdBy };
    return owner.writeOperation(buildCreate('replies', { ...parentIds, ...values }, replyId));
  }
  const addBooking = (booking, metadata) =>
    agency.addEvent(
      { participants: { [personId]: createParticipant('talent', { booking }) } },
      metadata,
    );

  test('only someone who is on a live event replies to it', async () => {
    await assertDenied(writeReply(await agency.addEvent()));
    await assertDenied(writeReply(await addBooking('released')));
    await assertDenied(writeReply(await addBooking('option', DELETED)));
    await writeReply(await addBooking('option'));
  });

  test('nobody replies for another participant', async () => {
    const event = await agency.addEvent({ people: [owner.user, agency.admin] });
    await assertDenied(writeReply(event, { personId: agency.admin.personId }));
    await assertDenied(writeReply(event, {}, `${event.id}_${agency.admin.personId}`));
    await writeReply(event);
  });

  test('an author cannot edit a reply that is about another person', async () => {
    const { id } = await owner.createOwnRecord('replies');
    await owner.writeOperation(buildValidEdit('replies', id));
    await agency.updateRecord('replies', id, { personId: agency.admin.personId });
    await assertDenied(owner.writeOperation(buildValidEdit('replies', id)));
  });
});
