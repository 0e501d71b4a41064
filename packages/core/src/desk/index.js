export * from './sizeRanges.js';
export * from './talentFilter.js';
