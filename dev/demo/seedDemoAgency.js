import { getReplyId } from '@callboard/core/records';
import { createRandom } from '../seed/random.js';
import { seedAgency } from '../seed/seedAgency.js';
import { connectClientSdk } from '../stack/client.js';
import { waitUntil } from '../stack/waitUntil.js';
import { createHttpMediaStore } from '../standIns/httpMediaStore.js';
import { createBookOuts, createFeaturedEvents, generateBackgroundEvents } from './events.js';
import { createPeople, LOGINS, TALENTS } from './people.js';
import { uploadPortraits } from './portraits.js';
import { FIELD_DEFS, TEMPLATES } from './settings.js';

const AGENCY_ID = 'north-studio';
const TRIGGER_TIMEOUT_MS = 180_000;

async function addRecords(agency, collection, valuesById, metadata) {
  for (const [id, values] of Object.entries(valuesById)) {
    await agency.addRecord(collection, values, { id, ...metadata });
  }
}

async function createPeopleWithPhotos(random, media) {
  const people = createPeople(random);
  for (const [paletteIndex, talent] of TALENTS.entries()) {
    const photoKeys = await uploadPortraits(media, { agencyId: AGENCY_ID, talent, paletteIndex });
    Object.assign(people[talent.id], { photoKeys, coverPhotoKey: photoKeys[0] });
  }
  return people;
}

async function addReplies(agency, talent, events, answersByEventId) {
  const { id: createdBy, personId } = talent;
  for (const [eventId, answer] of Object.entries(answersByEventId)) {
    const { start, end, location } = events[eventId];
    await agency.addRecord(
      'replies',
      { eventId, personId, parentOwnerId: agency.admin.id, answer, start, end, location },
      { id: getReplyId(eventId, personId), createdBy },
    );
  }
}

async function sendNotices(addresses, sender, messagesByEventId) {
  const client = await connectClientSdk(addresses, sender);
  for (const [eventId, message] of Object.entries(messagesByEventId)) {
    await client.callFunction('notifyParticipants', { noticeId: eventId, eventId, message });
  }
  await client.close();
}

/** Triggers write the copies, and the emulator drops those that are still queued when it stops. */
async function waitForSharedCopies(agency, { personId }) {
  const events = await agency.ref
    .collection('events')
    .where('participantIds', 'array-contains', personId)
    .get();
  const copyQuery = agency.ref.collection('participants').where('personId', '==', personId);
  await waitUntil(async () => (await copyQuery.get()).size === events.size, {
    timeoutMs: TRIGGER_TIMEOUT_MS,
    description: `the shared copies of ${personId}`,
  });
}

export async function seedDemoAgency(adminSdk, addresses) {
  const random = createRandom(AGENCY_ID);
  const [adminLogin, bookerLogin, talentLogin] = LOGINS;
  const { [talentLogin.personId]: talentPerson, ...otherPeople } = await createPeopleWithPhotos(
    random,
    createHttpMediaStore(addresses.urls.standIns),
  );

  const agency = await seedAgency(adminSdk, {
    id: AGENCY_ID,
    name: 'North Studio',
    admin: adminLogin,
  });
  await addRecords(agency, 'fieldDefs', FIELD_DEFS);
  const booker = await agency.addUser(bookerLogin);
  const talent = await agency.addUser({
    ...talentLogin,
    person: talentPerson,
    pushTokens: ['demo-phone'],
  });
  await addRecords(agency, 'people', otherPeople);
  await addRecords(agency, 'templates', TEMPLATES);

  // Each staff login owns some events, so that edits use both the direct route and the Function.
  const featuredEvents = createFeaturedEvents();
  await addRecords(agency, 'events', featuredEvents);
  await addRecords(agency, 'events', generateBackgroundEvents(random), { createdBy: booker.id });

  for (const bookOut of createBookOuts()) {
    await agency.addRecord('bookOuts', { ...bookOut, parentOwnerId: agency.admin.id });
  }
  await addReplies(agency, talent, featuredEvents, {
    lookbook: 'accepted',
    denim: 'declined',
    newYork: 'accepted',
  });
  await sendNotices(addresses, booker, {
    lookbook: 'Spring lookbook is confirmed. Please use the side entrance.',
    beauty: 'You are booked for the beauty campaign. Can you confirm?',
  });
  await waitForSharedCopies(agency, talent);
}
