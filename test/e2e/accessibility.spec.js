import { expectAccessible } from './support/accessibility.js';
import { expect, getLocalTime, signIn, test } from './support/index.js';
import { getButton } from './support/locators.js';

async function seedAgency(agency) {
  const talent = await agency.addUser({
    role: 'talent',
    fullName: 'Amara Okafor',
    person: { phone: '+39 02 5550100', sizes: { height_cm: 178 } },
  });
  const event = await agency.addEvent({
    title: 'Spring lookbook',
    location: 'Studio 4',
    people: [talent],
  });
  await Promise.all([
    agency.addEvent({
      title: 'Denim campaign',
      status: 'draft',
      typeId: 'casting',
      people: [talent],
    }),
    agency.addEvent({
      title: 'Couture fitting',
      status: 'cancelled',
      start: getLocalTime(0, '12:00'),
      people: [talent],
    }),
    agency.addRecord('templates', { name: 'Studio day', typeId: 'shoot', defaultDurationMin: 90 }),
    agency.addRecord('fieldDefs', { target: 'event', name: 'Rate', type: 'number' }),
  ]);
  return { talent, event };
}

async function checkScreen(page, description) {
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expectAccessible(page, description);
}

/** Moves through the browser's history, which is much faster than reloading the app. */
async function checkPaths(page, paths) {
  for (const path of paths) {
    await page.evaluate((nextPath) => {
      history.pushState(null, '', nextPath);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await checkScreen(page, path);
    await expect(page).toHaveURL(path);
  }
}

const VARIANTS = [
  { name: 'light phone', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'dark desktop', colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
];

for (const { name, ...contextOptions } of VARIANTS) {
  test.describe(name, () => {
    test.use(contextOptions);

    test('Accessibility: signed-out screens', async ({ page }) => {
      await page.goto('/');
      await checkScreen(page, 'sign-in');
      await checkPaths(page, ['/join', '/reset-password', '/create-agency']);
      await getButton(page, 'Create agency').click();
      await checkScreen(page, 'form errors');
    });

    test('Accessibility: schedule and event screens', async ({ page, agency }) => {
      const { event } = await seedAgency(agency);
      await signIn(page, agency.admin);
      for (const viewName of ['Upcoming', 'Groups', 'Planner', 'Scheduler', 'Calendar']) {
        await page.getByRole('tab', { name: viewName }).click();
        await checkScreen(page, viewName);
      }
      await checkPaths(page, [
        '/search',
        `/events/${event.id}`,
        `/event-form?eventId=${event.id}`,
        '/templates',
        '/template-form',
      ]);
    });

    test('Accessibility: people screens', async ({ page, agency }) => {
      const { personId } = (await seedAgency(agency)).talent;
      await signIn(page, agency.admin);
      await checkPaths(page, [
        '/people',
        `/people/${personId}`,
        `/people/${personId}/schedule`,
        `/person-form?personId=${personId}`,
        '/who-is-free',
        `/book-out?personId=${personId}`,
      ]);
    });

    test('Accessibility: settings screens', async ({ page, agency }) => {
      const { talent } = await seedAgency(agency);
      await signIn(page, agency.admin);
      await checkPaths(page, [
        '/settings',
        '/users',
        `/users/${talent.id}`,
        `/invite?personId=${talent.personId}`,
        '/custom-fields',
        '/field-form',
        '/event-types',
        '/import',
        '/export',
        '/sync',
        '/recently-deleted',
        '/delete-account',
      ]);
    });

    test('Accessibility: the talent’s screens', async ({ page, agency }) => {
      const { talent, event } = await seedAgency(agency);
      await signIn(page, talent);
      await checkPaths(page, ['/my-schedule', '/updates', '/my-profile', `/events/${event.id}`]);
    });

    test('Accessibility: dropdowns, sheets, menus and dialogs', async ({ page, agency }) => {
      const { event } = await seedAgency(agency);
      await signIn(page, agency.admin, `/events/${event.id}`);

      async function checkOverlay(trigger) {
        await trigger.press('Enter');
        await expect(page.getByRole('dialog')).toBeVisible();
        await expectAccessible(page, String(trigger));
        await page.keyboard.press('Escape');
        await expect(trigger).toBeFocused();
      }

      await checkOverlay(getButton(page, 'More actions'));
      await checkOverlay(getButton(page, 'Notify'));
      await getButton(page, 'Edit').click();
      await checkOverlay(page.getByRole('combobox', { name: 'Type' }));
      await checkOverlay(getButton(page, 'Add talents'));
    });
  });
}
