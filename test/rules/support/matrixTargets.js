import { randomUUID } from 'node:crypto';
import { buildRecord } from '@callboard/core/operations';
import { createParticipant, getReplyId } from '@callboard/core/records';
import { buildValues } from '../../functions/support/index.js';

/** The collections whose permissions follow each area. */
export const COLLECTIONS_BY_AREA = {
  events: ['events', 'eventTypes', 'replies'],
  people: ['people', 'bookOuts'],
  templates: ['templates'],
  fields: ['fieldDefs'],
};

/**
 * Lists `{ collection, record, parent }` for each relation that a record of `collection` can have to
 * `user`: owned or not, about them or not, and under a parent that they own or not.
 */
export function buildTargets(collection, user) {
  const ownerIds = [user.id, 'colleague'];

  function buildTarget(targetCollection, userId, values, id = randomUUID()) {
    const context = { agencyId: user.agencyId, userId, now: Date.now() };
    return {
      collection: targetCollection,
      record: buildRecord(targetCollection, id, buildValues(targetCollection, values), context),
    };
  }

  function buildReply(ownerId, personId, parentOwnerId) {
    const parent = buildTarget('events', parentOwnerId, {
      participants: { [personId]: createParticipant('talent') },
    });
    const eventId = parent.record.id;
    return {
      ...buildTarget(
        'replies',
        ownerId,
        { eventId, personId, parentOwnerId },
        getReplyId(eventId, personId),
      ),
      parent,
    };
  }

  function buildBookOut(ownerId, parent) {
    const values = { personId: parent.record.id, parentOwnerId: parent.record.createdBy };
    return { ...buildTarget('bookOuts', ownerId, values), parent };
  }

  const buildOwnedAndNot = (values) =>
    ownerIds.map((ownerId) => buildTarget(collection, ownerId, values));

  switch (collection) {
    case 'people':
      return [...buildOwnedAndNot(), buildTarget('people', 'colleague', {}, user.personId)];
    case 'bookOuts':
      return buildTargets('people', user).flatMap((parent) =>
        ownerIds.map((ownerId) => buildBookOut(ownerId, parent)),
      );
    case 'replies':
      return [
        buildReply(user.id, user.personId, 'colleague'),
        ...ownerIds.map((parentOwnerId) => buildReply('colleague', 'otherPerson', parentOwnerId)),
      ];
    default:
      return buildOwnedAndNot();
  }
}
