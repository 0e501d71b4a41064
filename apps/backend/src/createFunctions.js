import { assertAdapters } from '@callboard/core/services';
import { mapValues } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteMyAccount } from './accounts/deleteMyAccount.js';
import { updateAccount } from './accounts/updateAccount.js';
import { closeAgency } from './agency/closeAgency.js';
import { createAgency } from './agency/createAgency.js';
import { exportAgency } from './agency/exportAgency.js';
import { createCallable } from './callables/createCallable.js';
import { inviteUser, resendInvite, revokeInvite } from './invites/manageInvites.js';
import { redeemInvite } from './invites/redeemInvite.js';
import { discardUploads, registerUpload } from './media/trackUploads.js';
import { notifyParticipants } from './notices/notifyParticipants.js';
import { applyOperations } from './operations/applyOperations.js';
import { countPersonEvents } from './people/countPersonEvents.js';
import { erasePerson } from './people/erasePerson.js';
import { exportPerson } from './people/exportPerson.js';
import { purgeExpiredRecords } from './purge/purgeExpiredRecords.js';
import { createTrigger } from './triggers/createTrigger.js';
import {
  handleAccountWrite,
  handleEventWrite,
  handleFieldDefWrite,
  handlePersonWrite,
  handlePushSettingsWrite,
} from './triggers/writeHandlers.js';

const CALLABLE_HANDLERS = {
  createAgency,
  closeAgency,
  exportAgency,
  applyOperations,
  getServerTime: () => ({ now: Date.now() }),
  inviteUser,
  resendInvite,
  revokeInvite,
  redeemInvite,
  updateAccount,
  deleteMyAccount,
  notifyParticipants,
  countPersonEvents,
  erasePerson,
  exportPerson,
  registerUpload,
  discardUploads,
};

/** Returns every Cloud Function by name. An adapter that is not set up is `null`. */
export function createFunctions({ mail, sms, push, media }) {
  const services = { mail, sms, push, media };
  assertAdapters('server', services);
  initializeApp();

  return {
    ...mapValues(CALLABLE_HANDLERS, (handler) => createCallable(handler, services)),
    onEventWritten: createTrigger('events', handleEventWrite, services),
    onPersonWritten: createTrigger('people', handlePersonWrite, services),
    onFieldDefWritten: createTrigger('fieldDefs', handleFieldDefWrite, services),
    onAccountWritten: createTrigger('accounts', handleAccountWrite, services),
    onPushSettingsWritten: createTrigger(
      'accounts/{userId}/private',
      handlePushSettingsWrite,
      services,
    ),
    purgeExpiredRecords: onSchedule(
      { schedule: 'every day 03:00', timeoutSeconds: 1800, retryCount: 3 },
      () => purgeExpiredRecords(services),
    ),
  };
}
