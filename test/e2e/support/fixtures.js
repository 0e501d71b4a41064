import { test as base, expect } from '@playwright/test';
import { createTestAgency } from '../../support/index.js';
import { blockHotReload } from './metro.js';
import { signIn } from './signIn.js';

async function prepareContext(context, pageErrors) {
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  await blockHotReload(context);
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
export const test = base.extend({
  /** Uncaught errors of every page. Any that remains at the end fails the test. */
  async pageErrors({}, provide) {
    const pageErrors = [];
    await provide(pageErrors);
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  async agency({}, provide) {
    await provide(await createTestAgency());
  },

  async context({ context, pageErrors }, provide) {
    await prepareContext(context, pageErrors);
    await provide(context);
  },

  /** Opens a page with storage of its own, signed in as `user` if one is given. */
  async openDevice({ browser, pageErrors }, provide) {
    const contexts = [];
    await provide(async (user, { path, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await prepareContext(context, pageErrors);
      const page = await context.newPage();
      if (user) await signIn(page, user, path);
      else await page.goto(path ?? '/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
