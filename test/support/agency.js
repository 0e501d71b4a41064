import { createParticipant, decodeRecord, HOUR_MS } from '@callboard/core/records';
import { updateDocument } from '@callboard/dev/seed/documents';
import { getLocalTime } from '@callboard/dev/seed/relativeTime';
import { seedAgency } from '@callboard/dev/seed/seedAgency';
import { adminSdk } from './stack.js';

/** Takes a person record or a user. */
function createParticipantEntry({ id, kind, personId, role }) {
  return [personId ?? id, createParticipant(kind ?? (role === 'talent' ? 'talent' : 'staff'))];
}

/** Seeds a new agency, so that no test depends on the data of another. */
export async function createTestAgency({
  name = 'Test Agency',
  adminName = 'Alex Admin',
  sdk = adminSdk,
} = {}) {
  const agency = await seedAgency(sdk, { name, admin: { fullName: adminName } });
  const getDocument = (collection, recordId) => agency.ref.collection(collection).doc(recordId);

  return {
    ...agency,

    addPerson: (values, metadata) => agency.addRecord('people', values, metadata),

    /** Defaults to a two-hour shoot tomorrow at 10:00. `people` become confirmed participants. */
    addEvent({ people = [], start = getLocalTime(1, '10:00'), ...values } = {}, metadata) {
      const defaults = { title: 'Test shoot', typeId: 'shoot', start, end: start + 2 * HOUR_MS };
      const participants = {
        ...Object.fromEntries(people.map(createParticipantEntry)),
        ...values.participants,
      };
      return agency.addRecord('events', { ...defaults, ...values, participants }, metadata);
    },

    async getRecord(collection, recordId) {
      const snapshot = await getDocument(collection, recordId).get();
      return snapshot.exists ? decodeRecord(snapshot.data()) : undefined;
    },

    async listRecords(collection) {
      const { docs } = await agency.ref.collection(collection).get();
      return docs.map((snapshot) => decodeRecord(snapshot.data()));
    },

    updateRecord: (collection, recordId, values) =>
      updateDocument(getDocument(collection, recordId), values),
  };
}
