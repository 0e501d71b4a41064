import { ACTIONS, AREAS, normalizeGrants } from '@callboard/core/permissions';
import { applyAs, buildCreate, buildUpdate, INTERVAL } from '../../functions/support/index.js';
import { createRulesClient } from './clients.js';

const FULL_GRANTS = AREAS.map((area) => ({ area, actions: ACTIONS, scope: 'all' }));

const VALID_EDITS = {
  events: { title: 'Edited' },
  people: { fullName: 'Edited' },
  eventTypes: { name: 'Edited' },
  templates: { name: 'Edited' },
  fieldDefs: { name: 'Edited' },
  bookOuts: { note: 'Edited' },
  replies: { answer: 'declined', location: '', ...INTERVAL },
};

export function buildValidEdit(collection, recordId) {
  return buildUpdate(collection, { id: recordId }, VALID_EDITS[collection]);
}

/** Adds a user, by default staff with every grant, and returns their rules client. */
export async function addMember(agency, options) {
  const user = await agency.addUser({ role: 'staff', grants: FULL_GRANTS, ...options });
  const client = createRulesClient(user);

  /** A book-out or reply is about the member, and a reply gets a new event to answer. */
  async function buildOwnCreate(collection, values) {
    const parentIds = { personId: user.personId, parentOwnerId: agency.admin.id };
    if (collection === 'bookOuts') return buildCreate(collection, { ...parentIds, ...values });
    if (collection !== 'replies') return buildCreate(collection, values);
    const { id: eventId } = await agency.addEvent({ people: [user] });
    return buildCreate(collection, { ...parentIds, eventId, ...values });
  }

  return {
    ...client,
    user,
    buildOwnCreate,

    async createOwnRecord(collection, values) {
      const operation = await buildOwnCreate(collection, values);
      if (collection === 'fieldDefs') await applyAs(user, operation);
      else await client.writeOperation(operation);
      return agency.getRecord(collection, operation.recordId);
    },

    /** Changes the account document only, so the client's token keeps its old claims. */
    updateAccount: ({ grants = user.grants, ...changes }) =>
      agency.ref
        .collection('accounts')
        .doc(user.id)
        .update({ ...changes, grants: normalizeGrants(grants) }),
  };
}
