// Every filtered or ordered query of the server is here, so that a test can check its index.
import { FieldPath, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { getCollectionRef, getInvitesRef } from './references.js';

export function queryActiveAdmins(agencyId) {
  return getCollectionRef(agencyId, 'accounts')
    .where('role', '==', 'admin')
    .where('state', '==', 'active');
}

/** Firestore accepts at most 30 `personIds`. */
export function queryAccountsOfPeople(agencyId, personIds) {
  return getCollectionRef(agencyId, 'accounts').where('personId', 'in', personIds);
}

export function queryInvitesByCodeHash(codeHash) {
  return getInvitesRef().where('codeHash', '==', codeHash);
}

/** Spans all agencies, because a device can pass to a member of another one. */
export function queryPushSettingsByToken(pushToken) {
  return getFirestore().collectionGroup('private').where('pushTokens', 'array-contains', pushToken);
}

/** Latest first, so that upcoming events are processed before the history. */
export function queryEventsOfPerson(agencyId, personId, earliestStart = 0) {
  return getCollectionRef(agencyId, 'events')
    .where('participantIds', 'array-contains', personId)
    .where('start', '>=', Timestamp.fromMillis(earliestStart))
    .orderBy('start', 'desc');
}

export function queryImportedEvents(agencyId) {
  return getCollectionRef(agencyId, 'events').where('importUid', '>', '').orderBy('importUid');
}

export function queryEventCopies(agencyId) {
  return getCollectionRef(agencyId, 'participants').orderBy('start', 'desc');
}

export function queryByPerson(agencyId, collection, personId) {
  return getCollectionRef(agencyId, collection).where('personId', '==', personId);
}

export function queryByEvent(agencyId, collection, eventId) {
  return getCollectionRef(agencyId, collection).where('eventId', '==', eventId);
}

export function queryCopiesOfEvent(agencyId, eventId) {
  return getCollectionRef(agencyId, 'participants').where('id', '==', eventId);
}

export function queryLogsByRecipient(agencyId, personId) {
  return getCollectionRef(agencyId, 'notificationLogs').where(
    'recipientIds',
    'array-contains',
    personId,
  );
}

export function queryLogsBySender(agencyId, userId) {
  return getCollectionRef(agencyId, 'notificationLogs').where('sentBy', '==', userId);
}

export function queryUploadsOfRecord(agencyId, collection, recordId) {
  return getCollectionRef(agencyId, 'uploads')
    .where('collection', '==', collection)
    .where('recordId', '==', recordId);
}

export function queryExpiredRecords(agencyId, collection, cutoff) {
  return getCollectionRef(agencyId, collection)
    .where('deletedAt', '<=', Timestamp.fromMillis(cutoff))
    .orderBy('deletedAt');
}

export function queryInIdOrder(agencyId, collection) {
  return getCollectionRef(agencyId, collection).orderBy(FieldPath.documentId());
}
