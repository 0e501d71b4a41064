import { connectAdminSdk } from '@callboard/dev/seed/adminApp';
import { getInheritedAddresses } from '@callboard/dev/stack/addresses';
import { fetchMessages } from '@callboard/dev/standIns/outbox';

export const addresses = getInheritedAddresses();
export const adminSdk = connectAdminSdk(addresses);

/** Lists what was sent to `recipient`, an e-mail address, phone number or push token. */
export function readOutbox(recipient) {
  return fetchMessages(addresses.urls.standIns, recipient);
}
