import { expect, signIn, submitSignIn, test } from './support/index.js';
import { getButton, getField } from './support/locators.js';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('Navigation: a link opens after sign-in, and Back and reload retrace it', async ({
  page,
  agency,
}) => {
  const person = await agency.addPerson({ kind: 'talent', fullName: 'Amara Okafor' });
  const event = await agency.addEvent({ title: 'Spring lookbook', people: [person] });
  await page.goto(`/events/${event.id}`);
  await submitSignIn(page, agency.admin);

  await page.getByRole('button', { name: /^Amara Okafor/ }).click();
  await expect(page).toHaveURL(`/people/${person.id}`);
  await page.reload();
  await expect(getHeading(page, 'Amara Okafor')).toBeVisible();
  await page.goBack();
  await expect(getHeading(page, 'Spring lookbook')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('Navigation: the next user starts on their first tab', async ({ page, agency }) => {
  const talent = await agency.addUser({ role: 'talent' });
  await signIn(page, agency.admin, '/settings');

  await getButton(page, 'Sign out').click();
  await submitSignIn(page, talent);

  await expect(page.getByRole('tab', { name: 'My Schedule', selected: true })).toBeVisible();
});

test('Navigation: the browser’s Back asks before leaving a changed form', async ({
  page,
  agency,
}) => {
  await signIn(page, agency.admin);
  await getButton(page, 'New event').click();
  await getField(page, 'Title').fill('Resort campaign');

  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Title')).toHaveValue('Resort campaign');
  await expect(page).toHaveURL(/event-form/);

  await page.goBack();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('Navigation: a covered list stays virtualised', async ({ page, agency }) => {
  const eventCount = 60;
  await Promise.all(
    Array.from({ length: eventCount }, () => agency.addEvent({ title: 'Fitting day' })),
  );
  await signIn(page, agency.admin, '/sync');
  await expect(getHeading(page, 'Sync')).toBeVisible();

  const mountedRows = page.getByText('Fitting day');
  await expect(mountedRows.first()).toBeAttached();
  expect(await mountedRows.first().evaluate((row) => row.offsetHeight)).toBeGreaterThan(0);
  expect(await mountedRows.count()).toBeLessThan(eventCount / 2);
});

test.describe('at a desk', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('Navigation: a list stays beside its detail, and each choice replaces the last', async ({
    page,
    agency,
  }) => {
    await agency.addPerson({ kind: 'talent', fullName: 'Amara Okafor' });
    await agency.addPerson({ kind: 'talent', fullName: 'Mei Kuroda' });
    await signIn(page, agency.admin, '/people');

    await page.getByRole('button', { name: /^Amara Okafor/ }).click();
    await page.getByRole('button', { name: /^Mei Kuroda/ }).click();
    await expect(getHeading(page, 'Mei Kuroda')).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(getHeading(page, 'Choose a person')).toBeVisible();
  });

  test('Navigation: a person’s address opens beside People', async ({ page, agency }) => {
    await signIn(page, agency.admin, `/people/${agency.admin.personId}`);

    await expect(getHeading(page, 'Alex Admin')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'People', selected: true })).toBeVisible();
  });

  test('Navigation: the side navigation asks before closing a changed form', async ({
    page,
    agency,
  }) => {
    await signIn(page, agency.admin, '/event-form');
    await getField(page, 'Title').fill('Resort campaign');

    await page.getByRole('tab', { name: 'People' }).click();
    await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(getField(page, 'Title')).toHaveValue('Resort campaign');

    await page.getByRole('tab', { name: 'People' }).click();
    await getButton(page, 'Discard').click();
    await expect(page).toHaveURL('/people');
  });
});
