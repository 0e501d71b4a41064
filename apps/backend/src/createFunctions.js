import { assertAdapters } from '@callboard/core/services';
import { initializeApp } from 'firebase-admin/app';
import { createAgency } from './agency/createAgency.js';
import { createCallable } from './callables/createCallable.js';
import { applyOperations } from './operations/applyOperations.js';

/** Returns every Cloud Function by name. An adapter that is not set up is `null`. */
export function createFunctions({ mail, sms, push, media }) {
  const services = { mail, sms, push, media };
  assertAdapters('server', services);
  initializeApp();

  return {
    createAgency: createCallable(createAgency, services),
    applyOperations: createCallable(applyOperations, services),
    getServerTime: createCallable(() => ({ now: Date.now() }), services),
  };
}
