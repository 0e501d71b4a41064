export * from './wallTime.js';
export * from './zoneNames.js';
