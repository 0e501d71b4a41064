import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { getThumbnailKey, HOUR_MS } from '@callboard/core/records';
import { createCalendar, previewFile } from '../files/index.js';
import {
  applyAs,
  assertRejectsWith,
  auth,
  buildCreate,
  buildRestore,
  callAs,
  createBackend,
  createIsolatedAgency,
  createLogin,
  createMediaRecorder,
  listPathsContaining,
  seedLinkedRecords,
} from './support/index.js';

let agency, admin, talent, photoKey;

beforeEach(async () => {
  agency = await createIsolatedAgency();
  admin = agency.admin;
  ({ talent, photoKey } = await seedLinkedRecords(agency));
});

const assertLoginDeleted = ({ id }) =>
  assert.rejects(auth.getUser(id), { code: 'auth/user-not-found' });

describe('deleteMyAccount', () => {
  test('deletes the login, the account with its private documents, and the copies', async () => {
    await applyAs(
      talent,
      buildCreate('bookOuts', { personId: talent.personId, parentOwnerId: admin.id }),
    );
    await callAs(talent, 'deleteMyAccount');
    await assertLoginDeleted(talent);
    assert.equal(await agency.getRecord('accounts', talent.id), undefined);
    assert.deepEqual(await agency.ref.collection('accounts').doc(talent.id).listCollections(), []);
    assert.deepEqual(
      [await agency.listRecords('participants'), await agency.listRecords('updates')],
      [[], []],
    );
  });

  test('keeps the person record, which can be invited again', async () => {
    await callAs(talent, 'deleteMyAccount');
    assert.equal((await agency.getRecord('people', talent.personId)).accountState, null);
    await agency.addInvite({ personId: talent.personId });
  });

  test('needs a recent sign-in', async () => {
    await assertRejectsWith(
      callAs({ ...talent, signedInAt: Date.now() - HOUR_MS }, 'deleteMyAccount'),
      'recent_sign_in_required',
    );
  });

  test("passes the owner's agency to another admin", async () => {
    const successor = await agency.addUser({ role: 'admin' });
    await callAs(admin, 'deleteMyAccount');
    assert.equal((await agency.getAgency()).ownerUserId, successor.id);
  });

  test('works for a user without an agency', async () => {
    const user = await createLogin();
    await callAs(user, 'deleteMyAccount');
    await assertLoginDeleted(user);
  });
});

describe('closeAgency', () => {
  test('needs an admin', async () => {
    await assertRejectsWith(callAs(talent, 'closeAgency'), 'forbidden');
  });

  test('disables other accounts permanently', async () => {
    await callAs(admin, 'closeAgency');
    assert.equal((await agency.getRecord('accounts', talent.id)).state, 'disabled');
    await assertRejectsWith(
      callAs(admin, 'updateAccount', { accountId: talent.id, state: 'active' }),
      'agency_closed',
    );
  });

  test('lets nobody else join', async () => {
    const { code } = await agency.addInvite();
    await callAs(admin, 'closeAgency');
    await assertRejectsWith(
      callAs(await createLogin(), 'redeemInvite', { code }),
      'invite_invalid',
    );
    await assertRejectsWith(agency.addInvite(), 'agency_closed');
  });

  test('lets the last admin delete their account', async () => {
    await callAs(admin, 'closeAgency');
    await callAs(admin, 'deleteMyAccount');
    await assertLoginDeleted(admin);
  });
});

describe('erasePerson', () => {
  const erasePerson = (caller, { personId }, adapters) =>
    createBackend(adapters).callAs(caller, 'erasePerson', { personId });

  test('leaves no personal data, login or photo', async () => {
    const media = createMediaRecorder();
    await erasePerson(admin, talent, { media });
    for (const text of ['Amara', talent.email, '900456', 'Prefers mornings', 'Dentist', photoKey]) {
      assert.deepEqual(await listPathsContaining(agency, text), [], text);
    }
    await assertLoginDeleted(talent);
    assert.deepEqual(media.removedKeys, [photoKey, getThumbnailKey(photoKey)]);
  });

  test("removes a sender's name from their notices", async () => {
    await erasePerson(await agency.addUser({ role: 'admin' }), admin);
    assert.deepEqual(await listPathsContaining(agency, admin.fullName), []);
  });

  test("removes their name from the notices that an event's other participants got", async () => {
    const colleague = await agency.addUser({ role: 'talent', fullName: 'Mei Tanaka' });
    const event = await agency.addEvent({
      title: 'Amara Okafor fitting',
      people: [talent, colleague],
    });
    await callAs(admin, 'notifyParticipants', {
      noticeId: 'fitting',
      eventId: event.id,
      message: 'Amara Okafor fitting updated: 5 May',
    });
    await erasePerson(admin, talent);
    assert.deepEqual(await listPathsContaining(agency, 'Amara'), [`events/${event.id}`]);
  });

  test("removes their name from other participants' copies", async () => {
    const colleague = await agency.addUser({ role: 'talent', fullName: 'Mei Tanaka' });
    await agency.addEvent({ people: [talent, colleague] });
    await agency.runTriggers();
    await erasePerson(admin, talent);
    await agency.runTriggers();
    assert.deepEqual(await listPathsContaining(agency, 'Amara'), []);
  });

  test('removes them from the attendees that a calendar import listed in notes', async () => {
    const attendee = `ATTENDEE;CN=Amara Okafor;PARTSTAT=DECLINED:mailto:${talent.email}`;
    const { values } = await previewFile(
      createCalendar(['UID:a', 'DTSTART:20270610T100000Z', attendee]),
    );
    await agency.addRecord('events', values[0]);
    assert.match(values[0].agencyNotes, /Amara/);
    await erasePerson(admin, talent);
    assert.deepEqual(await listPathsContaining(agency, 'Amara'), []);
  });

  test('leaves only records marked deleted, which devices can sync', async () => {
    await erasePerson(admin, talent);
    const paths = await listPathsContaining(agency, talent.personId);
    assert.deepEqual(
      paths.map((path) => path.split('/')[0]),
      ['bookOuts', 'people', 'replies'],
    );
    for (const path of paths)
      assert.equal((await agency.getRecord(...path.split('/'))).deleted, true, path);
  });

  test('cannot be undone', async () => {
    await erasePerson(admin, talent);
    assert.deepEqual(await applyAs(admin, buildRestore('people', talent.personId)), ['not_found']);
  });

  test('can be repeated after a media failure', async () => {
    const failingMedia = { remove: () => Promise.reject(new Error('Store unavailable')) };
    await assert.rejects(erasePerson(admin, talent, { media: failingMedia }), /Store unavailable/);
    const media = createMediaRecorder();
    await erasePerson(admin, talent, { media });
    assert.ok(media.removedKeys.includes(photoKey));
  });

  test('needs an admin other than that person', async () => {
    await assertRejectsWith(erasePerson(talent, admin), 'forbidden');
    await assertRejectsWith(erasePerson(admin, admin), 'erase_self');
  });
});
