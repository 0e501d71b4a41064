import { isDeepStrictEqual } from 'node:util';
import { createMemoryNetwork } from './memoryNetwork.js';

const cloneValue = (value) => JSON.parse(JSON.stringify(value ?? null));

/** Returns a function that gives the query's changes since its last call, or undefined for none. */
function trackQueryChanges(server, query) {
  let previousResult = null;
  return () => {
    const result = new Map(server.runQuery(query).map((record) => [record.id, record]));
    const records = [...result.values()].filter(
      (record) => !isDeepStrictEqual(record, previousResult?.get(record.id)),
    );
    const removedIds = [...(previousResult?.keys() ?? [])].filter((id) => !result.has(id));
    const isChanged = previousResult === null || records.length + removedIds.length > 0;
    previousResult = result;
    return isChanged ? cloneValue({ records, removedIds }) : undefined;
  };
}

function trackDocumentChanges(getDocument) {
  let previousDocument;
  return () => {
    const document = getDocument() ?? null;
    const isChanged = document !== previousDocument;
    previousDocument = document;
    return isChanged ? cloneValue(document) : undefined;
  };
}

/** A transport to a memory server. `getReadCount()` counts the records that queries have returned. */
export function createMemoryTransport(server, { userId }, network = createMemoryNetwork()) {
  let readCount = 0;

  function watchChanges(getChanges, observer) {
    let isSubscribed = true;
    let wasOnline = null;
    const sendToDevice = (callback) => network.sendSnapshot(() => isSubscribed && callback());

    function sendChanges() {
      const isOnline = network.isOnline();
      if (isOnline !== wasOnline) sendToDevice(() => observer.onConnectionChange?.(isOnline));
      wasOnline = isOnline;
      const snapshot = isOnline ? getChanges() : undefined;
      readCount += snapshot?.records?.length ?? 0;
      if (snapshot !== undefined) sendToDevice(() => observer.onSnapshot(snapshot));
    }

    const subscriptions = [server.subscribe(sendChanges), network.subscribe(sendChanges)];
    sendChanges();
    return () => {
      isSubscribed = false;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  return {
    getReadCount: () => readCount,
    getServerTime: () => network.sendRequest(() => server.getTime()),
    sendOperations: (operations) =>
      network.sendRequest(() => server.applyOperations(userId, cloneValue(operations))),
    async fetchQuery(query) {
      const records = await network.sendRequest(() => cloneValue(server.runQuery(query)));
      readCount += records.length;
      return records;
    },
    watchQuery: (query, observer) => watchChanges(trackQueryChanges(server, query), observer),
    watchAgency: (observer) => watchChanges(trackDocumentChanges(server.getAgency), observer),
    watchAccount: (observer) =>
      watchChanges(
        trackDocumentChanges(() => server.getRecord('accounts', userId)),
        observer,
      ),
    reconnect: async () => {},
  };
}
