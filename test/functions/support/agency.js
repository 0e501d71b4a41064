import { randomUUID } from 'node:crypto';
import { createMediaKey, decodeRecord, getReplyId } from '@callboard/core/records';
import { createTestAgency } from '../../support/index.js';
import { auth, callAs, firestore, functions as defaultFunctions } from './backend.js';
import { buildValues } from './operations.js';

const TRIGGER_NAMES = {
  events: 'onEventWritten',
  people: 'onPersonWritten',
  fieldDefs: 'onFieldDefWritten',
  accounts: 'onAccountWritten',
};
const MISSING_SNAPSHOT = { exists: false };

/** Seeds an agency in this process's project. Its triggers run with `functions`. */
export async function createIsolatedAgency(functions = defaultFunctions) {
  const agency = await createTestAgency({ sdk: { auth, firestore } });
  const snapshotsByPath = new Map();

  /** Returns a function that runs the trigger for each document written since the last call. */
  async function collectTriggers() {
    const results = await Promise.all(
      Object.keys(TRIGGER_NAMES).map((name) => agency.ref.collection(name).get()),
    );
    return results
      .flatMap(({ docs }) => docs)
      .flatMap((after) => {
        const before = snapshotsByPath.get(after.ref.path) ?? MISSING_SNAPSHOT;
        if (before.updateTime?.isEqual(after.updateTime)) return [];
        snapshotsByPath.set(after.ref.path, after);
        const trigger = functions[TRIGGER_NAMES[after.ref.parent.id]];
        return () =>
          trigger.run({ params: { agencyId: agency.id, id: after.id }, data: { before, after } });
      });
  }

  return {
    ...agency,
    collectTriggers,

    async runTriggers() {
      for (const runTrigger of await collectTriggers()) await runTrigger();
    },

    getAgency: async () => decodeRecord((await agency.ref.get()).data()),

    addBookOut: (personId, values) =>
      agency.addRecord(
        'bookOuts',
        buildValues('bookOuts', { personId, parentOwnerId: agency.admin.id, ...values }),
      ),

    addReply({ id: eventId, createdBy: parentOwnerId }, personId) {
      const values = buildValues('replies', { eventId, personId, parentOwnerId });
      return agency.addRecord('replies', values, { id: getReplyId(eventId, personId) });
    },

    /** Invites a new person by SMS, as the admin. Resolves with the result and `personId`. */
    async addInvite(input) {
      const { id: personId } = await agency.addPerson({ fullName: 'Noor Haddad' });
      const defaults = { personId, role: 'talent', channel: 'sms', to: '+44 7700 900123' };
      return { personId, ...(await callAs(agency.admin, 'inviteUser', { ...defaults, ...input })) };
    },

    addNotice: (event) =>
      callAs(agency.admin, 'notifyParticipants', {
        noticeId: randomUUID(),
        eventId: event.id,
        message: 'Call time moved',
      }),

    createMediaKey: (recordId) =>
      createMediaKey({ agencyId: agency.id, recordId, fileId: randomUUID(), mime: 'image/jpeg' }),

    /** Attaches an image to `event` and resolves with its media key. */
    async addAttachment(event) {
      const storageKey = this.createMediaKey(event.id);
      const attachment = {
        id: 'board',
        ownerType: 'event',
        ownerId: event.id,
        storageKey,
        mime: 'image/jpeg',
        sizeBytes: 1,
      };
      await agency.updateRecord('events', event.id, { attachments: { board: attachment } });
      return storageKey;
    },
  };
}
