import { getEventCopyId } from '@callboard/core/sharing';
import { getFirestore } from 'firebase-admin/firestore';

export function getAgenciesRef() {
  return getFirestore().collection('agencies');
}

export function getAgencyRef(agencyId) {
  return getAgenciesRef().doc(agencyId);
}

export function getCollectionRef(agencyId, collection) {
  return getAgencyRef(agencyId).collection(collection);
}

export function getRecordRef(agencyId, collection, recordId) {
  return getCollectionRef(agencyId, collection).doc(recordId);
}

export function getAccountRef(agencyId, accountId) {
  return getRecordRef(agencyId, 'accounts', accountId);
}

export function getReceiptRef(agencyId, userId, operationId) {
  return getAccountRef(agencyId, userId).collection('ops').doc(operationId);
}

export function getPushSettingsRef(agencyId, userId) {
  return getAccountRef(agencyId, userId).collection('private').doc('push');
}

/** `{ agencyId, inviteCodeHash }`. Limits a user to one agency before their token has the claim. */
export function getMembershipRef(userId) {
  return getFirestore().collection('memberships').doc(userId);
}

/** Invites are outside the agency, because the user who redeems one knows only its code. */
export function getInvitesRef() {
  return getFirestore().collection('invites');
}

/** `{ agencyId, accountId, codeHash }` */
export function getInviteRef(agencyId, personId) {
  return getInvitesRef().doc(`${agencyId}_${personId}`);
}

/** `{ failureCount, expiresAt }` */
export function getInviteAttemptsRef(userId) {
  return getFirestore().collection('inviteAttempts').doc(userId);
}

/** `{ personIds }`: the people who were removed from the event and may be notified of that. */
export function getFormerParticipantsRef(agencyId, eventId) {
  return getRecordRef(agencyId, 'formerParticipants', eventId);
}

export function getEventCopyRef(agencyId, eventId, personId) {
  return getRecordRef(agencyId, 'participants', getEventCopyId(eventId, personId));
}

/** `{ mediaKey, collection, recordId, deletedAt }`: a file that may be in the media store. */
export function getUploadRef(agencyId, mediaKey) {
  return getRecordRef(agencyId, 'uploads', encodeURIComponent(mediaKey));
}
