import { DAY_MS, RETENTION_DAYS } from '@callboard/core/records';

function removeLinks(server, purgedId) {
  for (const collection of ['replies', 'bookOuts']) {
    for (const { id, eventId, personId } of server.listRecords(collection)) {
      if (eventId === purgedId || personId === purgedId) server.removeRecord(collection, id);
    }
  }
  for (const event of server.listRecords('events')) {
    const { [purgedId]: purgedEntry, ...participants } = event.participants;
    if (!purgedEntry) continue;
    server.updateRecord('events', event.id, {
      participants,
      participantIds: Object.keys(participants),
    });
  }
}

/** The daily purge, for a memory server. */
export function purgeServer(server) {
  const cutoff = server.getTime() - RETENTION_DAYS * DAY_MS;
  for (const collection of ['bookOuts', 'events', 'people']) {
    for (const { id, deleted, deletedAt } of server.listRecords(collection)) {
      if (!deleted || deletedAt > cutoff) continue;
      server.updateAgency({ purgedThrough: Math.max(server.getAgency().purgedThrough, deletedAt) });
      server.removeRecord(collection, id);
      removeLinks(server, id);
    }
  }
}
