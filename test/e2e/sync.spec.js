import { cutBackend, readDeviceStorage, restoreBackend } from './support/connection.js';
import {
  adminSdk,
  createTestAgency,
  expect,
  getLocalTime,
  signIn,
  submitSignIn,
  test,
} from './support/index.js';
import { getButton, getField, getVisibleText } from './support/locators.js';

// The back-off after a silent loss of the backend reaches 30 s.
const RECONNECTION = { timeout: 60_000 };

const getBanner = (page) => page.getByRole('status').filter({ hasText: 'Offline' });

async function openEvent(page, user, event) {
  await signIn(page, user);
  await getButton(page, new RegExp(event.title)).click();
  await expect.poll(() => readDeviceStorage(page.context())).toContain(event.title);
}

async function editEventField(page, label, value) {
  await getButton(page, 'Edit').click();
  await getField(page, label).fill(value);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
}

test('Acceptance 11: an offline edit persists and reaches a second device', async ({
  page,
  context,
  agency,
  openDevice,
}) => {
  const event = await agency.addEvent({ title: 'Lookbook' });
  await openEvent(page, agency.admin, event);
  const secondPage = await openDevice(await agency.addUser({ role: 'staff' }));

  await context.setOffline(true);
  await expect(getBanner(page)).toBeVisible();
  await editEventField(page, 'Title', 'Spring campaign');
  await expect(getVisibleText(page, 'Spring campaign')).toBeVisible();
  await expect(getVisibleText(page, 'Waiting to sync')).toBeVisible();
  await expect(getBanner(page)).toContainText('1 change');
  await expect(getVisibleText(secondPage, 'Lookbook')).toBeVisible();

  await context.setOffline(false);
  await expect(getVisibleText(secondPage, 'Spring campaign')).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
  await expect(getVisibleText(page, 'Waiting to sync')).toBeHidden();
});

test('Offline: an edit and a photo survive a restart and arrive once', async ({
  page,
  context,
  agency,
  openDevice,
}) => {
  const event = await agency.addEvent({ title: 'Lookbook' });
  const person = await agency.addPerson({ fullName: 'Amara Okafor' });
  await openEvent(page, agency.admin, event);
  await cutBackend(context);
  await editEventField(page, 'Title', 'Spring campaign');

  await page.goto(`/people/${person.id}`);
  await getButton(page, 'Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await expect(getVisibleText(page, 'Photo for Amara Okafor')).toBeVisible();

  await page.goto('/sync');
  await expect(getVisibleText(page, 'Changes waiting (1)')).toBeVisible();
  await expect(getVisibleText(page, 'Photos waiting (1)')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Spring campaign')).toBeVisible();

  await restoreBackend(context);
  const secondPage = await openDevice(await agency.addUser({ role: 'staff' }));
  await expect(getVisibleText(secondPage, 'Spring campaign')).toBeVisible(RECONNECTION);
  await expect
    .poll(async () => (await agency.getRecord('people', person.id)).photoKeys, RECONNECTION)
    .toHaveLength(1);
  expect(await agency.getRecord('events', event.id)).toMatchObject({ revision: 2 });
  await expect(getVisibleText(page, 'Spring campaign')).toBeVisible();
});

test('Offline: an older event opens with its unsent edit after a restart', async ({
  page,
  context,
  agency,
}) => {
  const event = await agency.addEvent({ title: 'Last season', start: getLocalTime(-200, '10:00') });
  await signIn(page, await agency.addUser({ role: 'staff' }), `/events/${event.id}`);
  await context.route('**/applyOperations', (route) => route.abort());
  await editEventField(page, 'Title', 'Summer campaign');

  await cutBackend(context);

  await expect(page.getByRole('heading', { name: 'Summer campaign' })).toBeVisible();
});

test('Offline: two tabs share one queue, and the second takes over', async ({
  page,
  context,
  agency,
}) => {
  const event = await agency.addEvent({ title: 'Lookbook' });
  const getEvent = () => agency.getRecord('events', event.id);
  await openEvent(page, agency.admin, event);
  const secondTab = await context.newPage();
  await secondTab.goto(`/events/${event.id}`);
  await editEventField(secondTab, 'Location', 'Studio 4');
  await expect.poll(getEvent).toMatchObject({ location: 'Studio 4' });

  await context.setOffline(true);
  await editEventField(page, 'Title', 'Spring campaign');
  await expect(getVisibleText(secondTab, 'Spring campaign')).toBeVisible();
  await page.close();
  await context.setOffline(false);

  await expect.poll(getEvent).toMatchObject({ title: 'Spring campaign', revision: 3 });
});

test("Sync: a colleague's change survives a save of the open form", async ({ page, agency }) => {
  const event = await agency.addEvent({ title: 'Lookbook' });
  await openEvent(page, agency.admin, event);
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill('Spring campaign');

  await agency.updateRecord('events', event.id, { location: 'Pier 59' });
  await expect.poll(() => readDeviceStorage(page.context())).toContain('Pier 59');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => agency.getRecord('events', event.id))
    .toMatchObject({ title: 'Spring campaign', location: 'Pier 59' });
});

test('Sync: refused edits say why and can be copied, retried and discarded', async ({
  page,
  context,
  agency,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const event = await agency.addEvent({ title: 'Lookbook' });
  await openEvent(page, agency.admin, event);
  await context.setOffline(true);
  await editEventField(page, 'Location', 'Studio 4');
  await editEventField(page, 'Title', 'Spring campaign');
  await agency.updateRecord('events', event.id, { deleted: true, deletedAt: Date.now() });
  await context.setOffline(false);

  await expect(getVisibleText(page, /not saved\. This was deleted/)).toBeVisible();
  await page.goto('/sync');
  const getCard = (text) => page.getByRole('group').filter({ hasText: text });
  await getButton(getCard('Studio 4'), 'Copy').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Edited event: Lookbook\nLocation: Studio 4');
  await getButton(getCard('Studio 4'), 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();

  await agency.updateRecord('events', event.id, { deleted: false, deletedAt: null });
  await getButton(getCard('Spring campaign'), 'Retry').click();
  await expect(getVisibleText(page, 'Everything is synced')).toBeVisible();
  expect(await agency.getRecord('events', event.id)).toMatchObject({
    title: 'Spring campaign',
    location: '',
  });
});

test('Sync: sign-out warns of unsent edits and leaves nothing for the next user', async ({
  page,
  context,
  agency,
}) => {
  const event = await agency.addEvent({ title: 'Confidential shoot' });
  await openEvent(page, agency.admin, event);
  await context.setOffline(true);
  await editEventField(page, 'Location', 'Confidential studio');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog', { name: 'Discard 1 unsent change?' })).toBeVisible();
  await getButton(page, 'Discard and sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await context.setOffline(false);
  await submitSignIn(page, (await createTestAgency()).admin);
  await expect(getVisibleText(page, 'No events yet')).toBeVisible();
  expect(await readDeviceStorage(context)).not.toMatch(new RegExp(`Confidential|${agency.id}`));
});

test('Sync: an expired sign-in keeps the queue', async ({ page, context, agency }) => {
  const event = await agency.addEvent({ title: 'Lookbook' });
  await openEvent(page, agency.admin, event);
  await cutBackend(context);
  await editEventField(page, 'Title', 'Spring campaign');
  await page.goto('about:blank');
  await adminSdk.auth.updateUser(agency.admin.id, { disabled: true });
  await restoreBackend(context);
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await agency.getRecord('events', event.id)).toMatchObject({ title: 'Lookbook' });

  await adminSdk.auth.updateUser(agency.admin.id, { disabled: false });
  await submitSignIn(page, agency.admin);
  await expect
    .poll(() => agency.getRecord('events', event.id))
    .toMatchObject({ title: 'Spring campaign' });
});
