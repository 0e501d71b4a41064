import { connectAdminSdk } from '@callboard/dev/seed/adminApp';
import { getInheritedAddresses } from '@callboard/dev/stack/addresses';
import { connectClientSdk } from '@callboard/dev/stack/client';
import { fetchMessages } from '@callboard/dev/standIns/outbox';

export const addresses = getInheritedAddresses();
export const adminSdk = connectAdminSdk(addresses);

/** Lists what was sent to `recipient`, an e-mail address, phone number or push token. */
export function readOutbox(recipient) {
  return fetchMessages(addresses.urls.standIns, recipient);
}

/** Connects the client SDK, signed in as `user` if one is given. The caller must `close()` it. */
export function createClient(user, clientAddresses = addresses) {
  return connectClientSdk(clientAddresses, user);
}
