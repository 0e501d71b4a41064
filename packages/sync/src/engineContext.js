import { createAccountStorage } from './accountStorage.js';
import { createCopyWriter } from './copy/copyWriter.js';
import { createOfflineCopy } from './copy/offlineCopy.js';
import { createReplicator } from './copy/replicator.js';
import { createShardStorage } from './copy/shardStorage.js';
import { createBaseRecordCache } from './queue/baseRecordCache.js';
import { createQueueState } from './queue/queueState.js';
import { createSender } from './queue/sender.js';
import { createSettler } from './queue/settler.js';
import { createWriteQueue } from './queue/writeQueue.js';
import { createRecordStore } from './recordStore.js';
import { createStatus } from './status.js';
import { createRetryRunner } from './support/retryRunner.js';
import { createScope } from './support/scope.js';

/** Builds the engine's parts in dependency order. Each part takes what it needs from the context. */
export function createEngineContext({ storage, ...options }) {
  const context = { ...options, scope: createScope() };
  context.storage = createAccountStorage(storage, context.identity);
  context.retryRunner = createRetryRunner(context);
  context.queueState = createQueueState({
    ...context,
    refreshRecords: (collection, ids) => context.store.refreshRecords(collection, ids),
  });
  context.store = createRecordStore(context.queueState.applyOverlay);
  context.copy = createOfflineCopy(context.store);
  context.shardStorage = createShardStorage(context);
  context.baseRecordCache = createBaseRecordCache(context);
  context.writeQueue = createWriteQueue(context);
  context.copyWriter = createCopyWriter(context);
  context.replicator = createReplicator(context);
  context.sender = createSender(context);
  context.settler = createSettler(context);
  context.status = createStatus(context);
  return context;
}
