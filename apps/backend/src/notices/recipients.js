import { isOnEvent } from '@callboard/core/records';
import { intersection, isString, union } from 'es-toolkit';
import { readAccountsOfPeople } from '../accounts/accountStore.js';
import { readDocuments, readRecordsById } from '../database/documents.js';
import { getPushSettingsRef } from '../database/references.js';
import { filterFormerParticipants } from './formerParticipants.js';

async function listRecipientIds(event, { removedPersonIds, onlyPersonIds }) {
  const personIds = union(
    event.participantIds.filter((personId) => isOnEvent(event, personId)),
    await filterFormerParticipants(event, removedPersonIds),
  );
  return onlyPersonIds ? intersection(personIds, onlyPersonIds) : personIds;
}

function getSkipReason(account, pushSettings, pushTokens) {
  if (!account) return 'no_account';
  if (account.state !== 'active') return 'account_inactive';
  if (pushSettings?.notificationsEnabled === false) return 'push_off';
  return pushTokens.length === 0 ? 'no_device' : null;
}

/** Lists `{ personId, title, isActive, pushTokens, skipReason }` for everyone whom a notice addresses. */
export async function readRecipients(event, selection) {
  const { agencyId } = event;
  const peopleById = await readRecordsById(
    agencyId,
    'people',
    await listRecipientIds(event, selection),
  );
  const people = [...peopleById.values()].filter(({ deleted }) => !deleted);
  const linkedIds = people.filter(({ accountState }) => accountState).map(({ id }) => id);
  const accounts = await readAccountsOfPeople(agencyId, linkedIds);
  const settings = await readDocuments(accounts.map(({ id }) => getPushSettingsRef(agencyId, id)));
  const linksByPersonId = new Map(
    accounts.map((account, index) => [
      account.personId,
      { account, pushSettings: settings[index] },
    ]),
  );

  return people.map(({ id: personId }) => {
    const { account, pushSettings } = linksByPersonId.get(personId) ?? {};
    const pushTokens = pushSettings?.pushTokens?.filter(isString) ?? [];
    const skipReason = getSkipReason(account, pushSettings, pushTokens);
    const title = isOnEvent(event, personId) ? event.title : `Taken off: ${event.title}`;
    return { personId, title, isActive: account?.state === 'active', pushTokens, skipReason };
  });
}
