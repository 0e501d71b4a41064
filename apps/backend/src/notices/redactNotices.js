import { redactName } from '@callboard/core/notices';
import { isEqual, mapValues } from 'es-toolkit';
import pMap from 'p-map';
import { stampChanges } from '../database/documents.js';
import { readPages, writeInPages } from '../database/paging.js';
import { queryByEvent, queryEventsOfPerson, queryLogsByRecipient } from '../database/queries.js';

/** Lists the events that the person is on or was notified about. */
async function listEventIds(agencyId, personId) {
  const eventIds = new Set();
  for await (const events of readPages(queryEventsOfPerson(agencyId, personId).select('start'))) {
    for (const { id } of events) eventIds.add(id);
  }
  for await (const logs of readPages(queryLogsByRecipient(agencyId, personId).select('eventId'))) {
    for (const log of logs) eventIds.add(log.get('eventId'));
  }
  return eventIds;
}

/** Removes a person's name from the notices of their events, which no user can edit. Idempotent. */
export async function redactNotices({ agencyId, id: personId, fullName }) {
  /** Returns the redacted fields of `snapshot`, or null if none has the name. */
  function getChanges(snapshot) {
    const changes = mapValues(snapshot.data(), (text) => redactName(text, fullName));
    return isEqual(changes, snapshot.data()) ? null : changes;
  }

  async function redactEventNotices(eventId) {
    const logsQuery = queryByEvent(agencyId, 'notificationLogs', eventId).select('message');
    await writeInPages(logsQuery, (batch, snapshot) => {
      const changes = getChanges(snapshot);
      if (changes) batch.update(snapshot.ref, stampChanges(changes));
    });
    const updatesQuery = queryByEvent(agencyId, 'updates', eventId).select('title', 'message');
    await writeInPages(updatesQuery, (batch, snapshot) => {
      const changes = getChanges(snapshot);
      if (changes) batch.update(snapshot.ref, changes);
    });
  }

  await pMap(await listEventIds(agencyId, personId), redactEventNotices, { concurrency: 16 });
}
