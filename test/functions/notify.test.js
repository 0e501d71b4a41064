import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, mock, test } from 'node:test';
import { getNoticeFingerprint } from '@callboard/core/notices';
import { createParticipant, LIMITS } from '@callboard/core/records';
import { Timestamp } from 'firebase-admin/firestore';
import {
  applyAs,
  assertRejectsWith,
  buildDelete,
  buildUpdate,
  createBackend,
  createIsolatedAgency,
  firestore,
} from './support/index.js';

const MESSAGE = 'Call time moved';
let agency, send, talent, client, event;

beforeEach(async () => {
  send = mock.fn(async ([token]) => {
    if (token === 'rejected-token') throw new Error('Unregistered token');
  });
  agency = await createIsolatedAgency();
  talent = await agency.addUser({ role: 'talent', pushTokens: ['talent-token'] });
  client = await agency.addPerson({ fullName: 'Atelier Rossi', kind: 'client' });
  event = await agency.addEvent({ title: 'Lookbook', people: [talent, client] });
});

async function sendNotice(input, push = { send }) {
  const defaults = { noticeId: randomUUID(), eventId: event.id, message: MESSAGE };
  const { recipients } = await createBackend({ push }).callAs(agency.admin, 'notifyParticipants', {
    ...defaults,
    ...input,
  });
  return recipients;
}

const listPersonIds = (entries) => entries.map(({ personId }) => personId).sort();
const listOutcomes = (recipients) => recipients.map(({ delivered, reason }) => [delivered, reason]);

test('an active talent is sent a push and a client without an account is logged', async () => {
  const recipients = await sendNotice({ noticeId: 'notice' });
  const log = await agency.getRecord('notificationLogs', 'notice');
  assert.deepEqual(recipients, [
    { personId: talent.personId, delivered: 'sent', reason: null },
    { personId: client.id, delivered: 'no_account', reason: 'no_account' },
  ]);
  assert.deepEqual([log.recipients, log.fingerprint], [recipients, getNoticeFingerprint(event)]);
  assert.deepEqual(
    send.mock.calls.map((call) => call.arguments),
    [[['talent-token'], 'Lookbook', MESSAGE, { eventId: event.id }]],
  );
});

test('each undelivered push is logged with its reason', async () => {
  const people = await Promise.all(
    [
      { state: 'disabled', pushTokens: ['token'] },
      { pushTokens: ['token'] },
      {},
      { pushTokens: ['rejected-token'] },
    ].map((options) => agency.addUser({ role: 'talent', ...options })),
  );
  await firestore
    .doc(`${agency.ref.path}/accounts/${people[1].id}/private/push`)
    .update({ notificationsEnabled: false });
  const { id: eventId } = await agency.addEvent({ people });
  assert.deepEqual(listOutcomes(await sendNotice({ eventId })), [
    ['no_account', 'account_inactive'],
    ['no_account', 'push_off'],
    ['no_account', 'no_device'],
    ['failed', 'send_failed'],
  ]);
});

test('without a push adapter nothing is logged as sent', async () => {
  assert.deepEqual(listOutcomes(await sendNotice({}, null))[0], ['failed', 'not_configured']);
});

test('an update holds the message without the other recipients', async () => {
  await sendNotice({ noticeId: 'notice' });
  const updates = (await agency.listRecords('updates')).map(({ sentAt, ...update }) => update);
  const { personId } = talent;
  assert.deepEqual(updates, [
    { id: `notice_${personId}`, personId, eventId: event.id, title: 'Lookbook', message: MESSAGE },
  ]);
});

test('concurrent and later retries send once and return the same result', async () => {
  const results = await Promise.all([1, 2, 3].map(() => sendNotice({ noticeId: 'notice' })));
  const laterResult = await sendNotice({ noticeId: 'notice' });
  assert.equal(send.mock.callCount(), 1);
  assert.equal(laterResult[0].delivered, 'sent');
  assert.deepEqual(results, Array(3).fill(laterResult));
});

test('a retry of an interrupted send logs a failure and does not send again', async () => {
  await agency.ref
    .collection('noticeLocks')
    .doc('notice')
    .set({ eventId: event.id, expiresAt: Timestamp.now() });
  assert.deepEqual(listOutcomes(await sendNotice({ noticeId: 'notice' }))[0], [
    'failed',
    'send_failed',
  ]);
  assert.equal(send.mock.callCount(), 0);
});

test("a noticeId does not return another event's log", async () => {
  await sendNotice({ noticeId: 'notice' });
  const { id: eventId } = await agency.addEvent({ people: [client] });
  await assertRejectsWith(sendNotice({ noticeId: 'notice', eventId }), 'invalid');
});

test('a reminder reaches only the named participants', async () => {
  const recipients = await sendNotice({ onlyPersonIds: [client.id, agency.admin.personId] });
  assert.deepEqual(listPersonIds(recipients), [client.id]);
});

test('a released talent is notified only when named', async () => {
  const participants = {
    ...event.participants,
    [talent.personId]: createParticipant('talent', { booking: 'released' }),
  };
  await applyAs(agency.admin, buildUpdate('events', event, { participants }));
  assert.deepEqual(listPersonIds(await sendNotice()), [client.id]);
  assert.deepEqual(
    listPersonIds(await sendNotice({ removedPersonIds: [talent.personId] })),
    [client.id, talent.personId].sort(),
  );
});

test('removed people are notified even if the trigger runs after the call starts', async () => {
  await agency.runTriggers();
  await applyAs(agency.admin, buildUpdate('events', event, { participants: {} }));
  const removedPersonIds = [client.id, talent.personId].sort();
  const [recipients] = await Promise.all([sendNotice({ removedPersonIds }), agency.runTriggers()]);
  assert.deepEqual(listPersonIds(recipients), removedPersonIds);
});

test('the push and update of a removed talent say that they were taken off', async () => {
  await agency.runTriggers();
  await applyAs(agency.admin, buildUpdate('events', event, { participants: {} }));
  await sendNotice({ removedPersonIds: [talent.personId] });
  const [, pushTitle] = send.mock.calls[0].arguments;
  const [update] = await agency.listRecords('updates');
  assert.deepEqual([pushTitle, update.title], ['Taken off: Lookbook', 'Taken off: Lookbook']);
});

test('someone who was never on the event is not notified', async () => {
  const { id: eventId } = await agency.addEvent({ people: [client] });
  const recipients = await sendNotice({ eventId, removedPersonIds: [talent.personId] });
  assert.deepEqual(listPersonIds(recipients), [client.id]);
  assert.deepEqual(await agency.listRecords('updates'), []);
});

test('a deleted person is not a recipient', async () => {
  await applyAs(agency.admin, buildDelete('people', client.id));
  assert.deepEqual(listPersonIds(await sendNotice()), [talent.personId]);
});

test('an event without participants is refused', async () => {
  await assertRejectsWith(sendNotice({ eventId: (await agency.addEvent()).id }), 'no_recipients');
});

test('a message has at most LIMITS.messageLength characters', async () => {
  await sendNotice({ message: 'x'.repeat(LIMITS.messageLength) });
  await assertRejectsWith(sendNotice({ message: 'x'.repeat(LIMITS.messageLength + 1) }), 'invalid');
});

test('notifying needs the right to edit that event', async () => {
  const booker = await agency.addUser({
    role: 'staff',
    grants: [{ area: 'events', actions: ['edit'], scope: 'own' }],
  });
  const ownEvent = await agency.addEvent({ people: [client] }, { createdBy: booker.id });
  const notifyAsBooker = ({ id }) =>
    createBackend().callAs(booker, 'notifyParticipants', {
      noticeId: id,
      eventId: id,
      message: MESSAGE,
    });
  await notifyAsBooker(ownEvent);
  await assertRejectsWith(notifyAsBooker(event), 'forbidden');
});
