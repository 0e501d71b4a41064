export * from './dayKeys.js';
export * from './intervals.js';
export * from './months.js';
export * from './timeFormat.js';
