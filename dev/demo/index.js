import { connectAdminSdk } from '../seed/adminApp.js';
import { SEED_PASSWORD } from '../seed/seedAgency.js';
import { PROJECT_ID } from '../stack/addresses.js';
import { sendRequest } from '../standIns/sendRequest.js';
import { LOGINS } from './people.js';
import { seedDemoAgency } from './seedDemoAgency.js';

async function clearEmulators({ urls }) {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  await sendRequest(`${urls.auth}/${projectPath}/accounts`, { method: 'DELETE' });
  await sendRequest(`${urls.firestore}/${projectPath}/databases/(default)/documents`, {
    method: 'DELETE',
  });
}

/** Seeds the demo agency on the first run, and again if that run was interrupted. */
export async function seedDemoAgencyOnce(addresses) {
  const adminSdk = connectAdminSdk(addresses);
  const marker = adminSdk.firestore.doc('dev/demoSeed');
  const state = (await marker.get()).get('state');
  if (state === 'complete') return;
  if (state === 'started') await clearEmulators(addresses);

  console.log('Seeding the demo agency...');
  await marker.set({ state: 'started' });
  await seedDemoAgency(adminSdk, addresses);
  await marker.set({ state: 'complete' });
}

export function formatDemoLogins() {
  const lines = LOGINS.map(
    ({ role, email, fullName }) => `  ${email.padEnd(26)}${fullName}, ${role}`,
  );
  return [`Demo logins (password: ${SEED_PASSWORD})`, ...lines].join('\n');
}
