import { loadCopy } from './copy/copyLoader.js';
import { MANIFEST_KEY, parseManifest } from './copy/manifest.js';
import { selectDeletedRecords, selectInterval } from './copy/queries.js';
import { createEngineContext } from './engineContext.js';
import { createActions } from './queue/actions.js';
import { groupRefusedEntries } from './queue/dependencies.js';
import { singleTab } from './singleTab.js';
import { systemClock } from './support/clock.js';

/**
 * The offline copy and write queue of one account. docs/offline.md describes `storage`, `transport` and
 * `tabs`. `onError` receives faults that the engine survives but a developer should see.
 */
export function createSyncEngine({
  userId,
  agencyId,
  tabs = singleTab,
  clock = systemClock,
  ...options
}) {
  const identity = { userId, agencyId };
  const context = createEngineContext({
    ...options,
    identity,
    tabs,
    clock,
    onChange: handleChange,
  });
  const { copy, copyWriter, queueState, replicator, retryRunner, scope } = context;
  const { sender, settler, shardStorage, status, storage, transport, writeQueue } = context;
  let isLeader = false;
  let disconnectTabs = null;
  let queueSummary = null;

  function handleChange() {
    if (scope.isClosed) return;
    context.baseRecordCache.dropForbiddenRecords();
    status.publishStatus();
    settler.scheduleCheck();
    if (!isLeader) return;
    copyWriter.scheduleWrite();
    if (!copy.isUpdateRequired()) sender.sendPendingOperations();
  }

  function handleConnectionChange(isConnected) {
    if (isConnected === status.flags.isConnected) return;
    status.flags.isConnected = isConnected;
    if (isConnected) retryRunner.resetBackOff();
    handleChange();
  }

  async function readStorageIndex() {
    const [[manifestText]] = await Promise.all([
      storage.getMany([MANIFEST_KEY]),
      shardStorage.scanShards(),
      writeQueue.loadEntries(),
    ]);
    return manifestText;
  }

  async function assumeLeadership(manifestText) {
    await retryRunner.runTask(scope, async () => {
      await writeQueue.loadEntries();
      await copyWriter.takeOverStorage(manifestText);
    });
    isLeader = true;
    handleChange();
  }

  /** Resolves when the stored copy is in memory. Syncing continues until `stop`. */
  async function start() {
    const leadership = new Promise((onLeadership) => {
      disconnectTabs = tabs.connect({ onLeadership, onMessage: writeQueue.receiveMessage });
    });
    const manifestText = await retryRunner.runTask(scope, readStorageIndex);
    const manifest = parseManifest(manifestText);
    if (manifest) await loadCopy(context, manifest, handleChange);
    status.flags.isReadingStorage = false;
    replicator.startListening(handleConnectionChange);
    leadership.then(() => assumeLeadership(manifestText));
    handleChange();
  }

  /** Resolves when the engine has made its last write to storage. */
  async function stop() {
    scope.close();
    await storage.close();
    disconnectTabs?.();
  }

  /** Skips the back-off of the engine and of the transport. */
  function reconnect() {
    if (!status.flags.isConnected) transport.reconnect().catch(context.onError);
    retryRunner.resetBackOff();
  }

  /** The device's own view of the network. It affects the status, and never holds back the queue. */
  function setHasNetwork(hasNetwork) {
    if (hasNetwork === status.flags.hasNetwork) return;
    status.flags.hasNetwork = hasNetwork;
    if (hasNetwork) reconnect();
    handleChange();
  }

  function getLoadStatus(selectors) {
    if (selectors.every(replicator.isSelectionLoaded)) return 'ready';
    return status.canReceiveRecords() ? 'loading' : 'offline';
  }

  /** Resolves when the store holds every record that `selectors` name. Rejects when offline. */
  function loadRecords(selectors) {
    return status.waitUntil(() => {
      selectors.forEach(replicator.requestSelection);
      return selectors.every(replicator.isSelectionLoaded);
    });
  }

  function getQueueSummary() {
    if (queueSummary?.version !== queueState.getVersion()) {
      queueSummary = {
        version: queueState.getVersion(),
        pendingEntries: [...queueState.getEntries('pending')],
        refusedGroups: groupRefusedEntries(queueState.getEntries('refused')),
      };
    }
    return queueSummary;
  }

  return {
    start,
    stop,
    setHasNetwork,
    store: context.store.reader,
    actions: {
      ...createActions(context),
      reconnect,
      retryOperations: writeQueue.retryOperations,
      discardOperations: writeQueue.discardOperations,
      loadDeletedEvents: () => loadRecords([selectDeletedRecords('events')]),
      loadEventRange: (startMs, endMs) => loadRecords(selectInterval(startMs, endMs)),
    },
    /** `listener` is called when any of the getters below may return a new value. */
    subscribe: status.subscribe,
    getStatus: status.getStatus,
    getAccount: () => copy.state.account,
    getAgency: () => copy.state.agency,
    getWindowStart: () => copy.state.windowStart,
    getQueueSummary,
    getLoadStatus,
    loadRecords,
    isPending: (collection, id) => queueState.getPendingEntries(collection, id).length > 0,
    subscribeToRefusals: writeQueue.subscribeToRefusals,
    subscribeToPending: queueState.subscribeToRecord,
  };
}
