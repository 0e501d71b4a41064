import { getInheritedAddresses } from '@callboard/dev/stack/addresses';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from '@callboard/dev/stack/chromium';
import { resolveFromRoot } from '@callboard/dev/stack/paths';
import { defineConfig } from '@playwright/test';

// Tests compute local times in the same zone as the browser.
process.env.TZ = PHONE_CONTEXT_OPTIONS.timezoneId;

// Playwright empties outputDir at start-up, which would break a concurrent run. Workers inherit this.
process.env.CALLBOARD_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: resolveFromRoot('test-results', process.env.CALLBOARD_RUN_ID),
  globalSetup: './support/globalSetup.js',
  reporter: 'list',
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 150_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: getInheritedAddresses().urls.web,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
});
