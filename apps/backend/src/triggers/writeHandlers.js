import { isSharedField, receivesCopies } from '@callboard/core/sharing';
import { difference } from 'es-toolkit';
import { refreshAccountName } from '../accounts/accountStore.js';
import { syncAuthUser } from '../accounts/authUsers.js';
import { removeDroppedMedia } from '../media/removeMedia.js';
import { recordFormerParticipants } from '../notices/formerParticipants.js';
import { deduplicatePushToken } from '../notices/pushTokens.js';
import {
  findReaderIds,
  refreshAllProfileCopies,
  refreshCopiesForReader,
  refreshCopiesNamingPerson,
  refreshEventCopiesWithField,
} from '../sharing/fanOut.js';
import { refreshEventCopies, refreshProfileCopy } from '../sharing/refreshCopies.js';

export async function handleEventWrite(change, { media }) {
  const { agencyId, id, before, after } = change;
  await recordFormerParticipants(change);
  const personIds = [before, after].flatMap((event) =>
    event && !event.deleted ? event.participantIds : [],
  );
  await refreshEventCopies(agencyId, id, await findReaderIds(agencyId, personIds));
  await removeDroppedMedia(media, 'events', change);
}

function getSharedName(person) {
  return person && !person.deleted ? person.fullName : null;
}

export async function handlePersonWrite(change, { media }) {
  const { agencyId, id, before, after } = change;
  if (receivesCopies(before) !== receivesCopies(after)) await refreshCopiesForReader(agencyId, id);
  else if (receivesCopies(after)) await refreshProfileCopy(agencyId, id);
  if (before && getSharedName(before) !== getSharedName(after)) {
    if (after?.accountState) await refreshAccountName(agencyId, id);
    await refreshCopiesNamingPerson(agencyId, id);
  }
  await removeDroppedMedia(media, 'people', change);
}

export async function handleFieldDefWrite({ agencyId, id, before, after }) {
  // No record has a value for a definition that was just created.
  if (!before || isSharedField(before) === isSharedField(after)) return;
  if (before.target === 'event') await refreshEventCopiesWithField(agencyId, id);
  else await refreshAllProfileCopies(agencyId);
}

/** Covers deleting or restoring a person, closing an agency, and a callable that failed midway. */
export async function handleAccountWrite({ agencyId, id, before, after }) {
  if (before?.role !== after?.role || before?.state !== after?.state)
    await syncAuthUser(agencyId, id);
}

export async function handlePushSettingsWrite({ before, after }) {
  const addedTokens = difference(after?.pushTokens ?? [], before?.pushTokens ?? []);
  for (const pushToken of addedTokens) await deduplicatePushToken(pushToken);
}
