import { getSyncSources } from '@callboard/core/permissions';
import { AGENCY_FORMAT_VERSION, MINUTE_MS } from '@callboard/core/records';
import isEqual from 'fast-deep-equal';
import { createScope } from '../support/scope.js';
import { createReplica } from './replica.js';

/** `updatedAt` is the time of the request, so a change can commit behind the cursor. */
export const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

/** The offline copy in memory: the account, the agency, and a replica for each source it may view. */
export function createOfflineCopy(store) {
  const state = {
    account: null,
    agency: null,
    windowStart: null,
    lastSyncedAt: null,
    // Whether the people and the nearest weeks are present.
    isReady: false,
  };
  const replicasByKey = new Map();
  const ownAccountPartition = store.addPartition('accounts', createScope());

  function getReplicas(collection) {
    const replicas = [...replicasByKey.values()];
    return collection
      ? replicas.filter(({ source }) => source.collection === collection)
      : replicas;
  }

  function resetReplica(source) {
    replicasByKey.get(source.key)?.dispose();
    replicasByKey.set(source.key, createReplica(source, store));
  }

  /** Drops the sources that `account` may no longer view, and adds empty replicas for new ones. */
  function setAccount(account) {
    if (isEqual(account, state.account)) return;
    state.account = account;
    const sources = getSyncSources(account);
    for (const [key, replica] of replicasByKey) {
      if (sources.some((source) => source.key === key)) continue;
      replicasByKey.delete(key);
      replica.dispose();
    }
    sources.filter(({ key }) => !replicasByKey.has(key)).forEach(resetReplica);
    ownAccountPartition.set(account.id, account);
    store.refreshRecords('accounts', [account.id]);
  }

  // No delta reports a hard delete, so the device repeats the server's purge.
  function removePurgedRecords(deltaReplicas, purgedThrough) {
    const isPurged = (record) => Boolean(record?.deleted) && record.deletedAt <= purgedThrough;
    const hasPurgedParent = ({ eventId, personId }) =>
      isPurged(store.getServerRecord('events', eventId)) ||
      isPurged(store.getServerRecord('people', personId));
    const purgedIdLists = deltaReplicas.map(({ records }) =>
      [...records.values()]
        .filter((record) => isPurged(record) || hasPurgedParent(record))
        .map(({ id }) => id),
    );
    deltaReplicas.forEach((replica, index) => replica.applyChanges([], purgedIdLists[index]));
  }

  function setAgency(agency) {
    if (isEqual(agency, state.agency)) return;
    const { purgedThrough } = agency;
    const hasNewPurge = purgedThrough && purgedThrough !== state.agency?.purgedThrough;
    state.agency = agency;
    if (!hasNewPurge) return;

    const deltaReplicas = getReplicas().filter(({ source }) => source.mode === 'delta');
    removePurgedRecords(deltaReplicas, purgedThrough);
    for (const { source, verifiedCursor } of deltaReplicas) {
      const mayHaveMissedDelete =
        verifiedCursor !== null && verifiedCursor - CURSOR_OVERLAP_MS <= purgedThrough;
      if (mayHaveMissedDelete) resetReplica(source);
    }
  }

  return {
    state,
    getReplicas,
    setAccount,
    setAgency,
    isUpdateRequired: () => state.agency?.formatVersion > AGENCY_FORMAT_VERSION,
  };
}
