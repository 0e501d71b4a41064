import { expect, getLocalTime, signIn, test } from './support/index.js';
import { getButton, selectMenuItem } from './support/locators.js';

async function seedBookedTalent(agency, dayOffsets) {
  const talent = await agency.addPerson({ fullName: 'Amara Okafor' });
  const client = await agency.addPerson({ fullName: 'Harbor & Vale', kind: 'client' });
  const events = await Promise.all(
    dayOffsets.map((dayOffset, index) =>
      agency.addEvent(
        {
          title: `Job ${index + 1}`,
          start: getLocalTime(dayOffset, '10:00'),
          people: [talent, client],
        },
        // A recently updated event reaches the device whatever its date.
        { updatedAt: getLocalTime(-7, '10:00') },
      ),
    ),
  );
  return { talent, events };
}

async function openTalent(page, agency) {
  await signIn(page, agency.admin);
  await expect(page.getByRole('button', { name: /Job 1/ })).toBeVisible();
  await page.getByRole('tab', { name: 'People' }).click();
  await page.getByRole('button', { name: /^Amara Okafor/ }).click();
}

const confirmDialog = (page, name) => getButton(page.getByRole('dialog'), name).click();

test('Acceptance 12: deleting a person states their 3 events and takes them off each', async ({
  page,
  agency,
}) => {
  const { events } = await seedBookedTalent(agency, [1, 2, 3]);
  await openTalent(page, agency);

  await selectMenuItem(page, 'More actions', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('removed from 3 events');
  await confirmDialog(page, 'Delete');

  await page.getByRole('tab', { name: 'Home' }).click();
  for (const { title } of events) {
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Harbor & Vale/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Amara Okafor|Hidden person/ })).toHaveCount(0);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('Deletion: the count includes events older than the offline copy', async ({
  page,
  agency,
}) => {
  await seedBookedTalent(agency, [1, -400]);
  await openTalent(page, agency);
  await selectMenuItem(page, 'More actions', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('removed from 2 events');
});

test('Deletion: offline, the count is a lower bound and Undo works', async ({
  page,
  context,
  agency,
}) => {
  await seedBookedTalent(agency, [1, -400]);
  await openTalent(page, agency);
  await context.setOffline(true);

  await selectMenuItem(page, 'More actions', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('at least 1 event');
  await confirmDialog(page, 'Delete');
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /^Amara Okafor/ })).toBeVisible();
});

test('Deletion: Recently deleted restores people, events and templates with their links', async ({
  page,
  agency,
}) => {
  const deletion = { deleted: true, deletedAt: getLocalTime(-2, '10:00') };
  const talent = await agency.addPerson({ fullName: 'Amara Okafor' }, deletion);
  const event = await agency.addEvent({ title: 'Lookbook', people: [talent] }, deletion);
  await agency.addEvent({ title: 'Old campaign', start: getLocalTime(-400, '10:00') }, deletion);
  await agency.addRecord('templates', { name: 'Go-see', typeId: 'casting' }, deletion);
  await signIn(page, agency.admin, '/recently-deleted');

  for (const name of ['Amara Okafor', 'Lookbook', 'Old campaign', 'Go-see']) {
    await page.getByRole('button', { name: `Restore ${name}` }).click();
    await expect(page.getByText(`${name} restored`)).toBeVisible();
  }
  await expect(page.getByRole('heading', { name: 'Nothing deleted' })).toBeVisible();

  await page.goto(`/events/${event.id}`);
  await expect(page.getByRole('button', { name: /^Amara Okafor/ })).toBeVisible();
});

test('Deletion: an admin erases a person at once', async ({ page, agency }) => {
  const { talent } = await seedBookedTalent(agency, [1]);
  await openTalent(page, agency);

  await selectMenuItem(page, 'More actions', 'Erase for good');
  await confirmDialog(page, 'Erase');

  await expect(page.getByText('Amara Okafor erased')).toBeVisible();
  expect(await agency.getRecord('people', talent.id)).toMatchObject({ fullName: '', erased: true });
});
