export * from '../../functions/support/index.js';
export * from './clients.js';
export * from './members.js';
