// Writes the README's screenshots of the demo agency to docs/screenshots. Needs `npm run dev`.
import { chromium } from '@playwright/test';
import { LOGINS } from '@callboard/dev/demo/people';
import { SEED_PASSWORD } from '@callboard/dev/seed/seedAgency';
import { getAddresses, PORT_OFFSETS } from '@callboard/dev/stack/addresses';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from '@callboard/dev/stack/chromium';
import { resolveFromRoot } from '@callboard/dev/stack/paths';
import { runScript } from '@callboard/dev/stack/runScript';
import { signIn } from './e2e/support/signIn.js';

const PHOTO_LOAD_DELAY_MS = 2000;
const DESKTOP_VIEWPORT = { width: 1280, height: 720 };

async function openPage(browser, role) {
  const baseURL = getAddresses(PORT_OFFSETS.dev).urls.web;
  const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL, deviceScaleFactor: 1.5 });
  const { email } = LOGINS.find((login) => login.role === role);
  await signIn(page, { email, password: SEED_PASSWORD });
  return page;
}

async function saveScreenshot(page, name) {
  await page.waitForTimeout(PHOTO_LOAD_DELAY_MS);
  await page.screenshot({ path: resolveFromRoot(`docs/screenshots/${name}.png`) });
}

await runScript(async (onExit) => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  onExit(() => browser.close());

  const page = await openPage(browser, 'admin');
  await saveScreenshot(page, 'upcoming');
  await page.getByRole('tab', { name: 'Planner' }).click();
  await saveScreenshot(page, 'planner');
  await page.getByRole('button', { name: 'Who is free' }).click();
  await page.getByRole('button', { name: 'Show photos' }).click();
  await saveScreenshot(page, 'who-is-free');
  await page.goBack();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.getByRole('tab', { name: 'Scheduler' }).click();
  await saveScreenshot(page, 'scheduler-desktop');

  await saveScreenshot(await openPage(browser, 'talent'), 'my-schedule');
});
