export * from './discardedUploads.js';
export * from './images.js';
export * from './mediaFiles.js';
export * from './mediaValues.js';
export * from './uploadQueue.js';
export * from './urlCache.js';
