export * from './images.js';
export * from './mediaValues.js';
export * from './uploadQueue.js';
export * from './urlCache.js';
export * from './withTimeout.js';
