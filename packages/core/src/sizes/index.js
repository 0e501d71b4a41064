export * from './definitions.js';
export * from './formatSize.js';
export * from './parseSize.js';
export * from './sizeInputs.js';
