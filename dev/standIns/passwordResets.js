import { PROJECT_ID } from '../stack/addresses.js';
import { sendRequest } from './sendRequest.js';

const POLL_INTERVAL_MS = 2000;

/** The Auth emulator sends no mail, so this passes each of its reset links to `onMessage`. */
export function watchPasswordResets({ authUrl, onMessage }, onExit) {
  const reportedLinks = new Set();

  async function reportNewLinks() {
    const response = await sendRequest(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    for (const { email, oobLink } of (await response.json()).oobCodes) {
      if (reportedLinks.has(oobLink)) continue;
      reportedLinks.add(oobLink);
      const body = `${oobLink}&newPassword=NEW_PASSWORD`;
      onMessage({ channel: 'mail', to: email, subject: 'Reset your password', body });
    }
  }

  const reportError = (error) => console.warn(`Failed to list password resets: ${error.message}`);
  const timer = setInterval(() => reportNewLinks().catch(reportError), POLL_INTERVAL_MS);
  onExit(() => clearInterval(timer));
}
