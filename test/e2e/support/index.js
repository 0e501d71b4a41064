export { expect } from '@playwright/test';
export * from '../../support/index.js';
export * from './fixtures.js';
export * from './signIn.js';
