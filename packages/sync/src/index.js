export { wipeUserStorage } from './accountStorage.js';
export { selectEventChildren, selectInterval, selectRecord } from './copy/queries.js';
export { createSyncEngine } from './engine.js';
export { readQueuedOperations } from './queue/queueStorage.js';
export { singleTab } from './singleTab.js';
