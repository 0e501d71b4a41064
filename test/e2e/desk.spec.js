import { createParticipant, HOUR_MS } from '@callboard/core/records';
import { declineNotifyPrompt, fillDateTime, getNotifyPrompt } from './support/eventForm.js';
import { expect, getLocalTime, signIn, test } from './support/index.js';
import { getButton, getField, getVisibleText, selectMenuItem } from './support/locators.js';

const MAX_TAPS_TO_OPTION = 12;

const addAmara = (agency) => agency.addUser({ role: 'talent', fullName: 'Amara Okafor' });
const getTomorrowChip = (page) =>
  page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(1);

test('Desk: the call finds who is free, sends their cards and holds two, offline', async ({
  page,
  context,
  agency,
}) => {
  const addTalent = (fullName, height) =>
    agency.addPerson({ fullName, phone: '+39 02 555 0100', sizes: { height_cm: height } });
  await addTalent('Amara Okafor', 178);
  await addTalent('Mei Kuroda', 175);
  await addTalent('Sofia Nyberg', 182);
  await agency.addEvent({ title: 'Denim campaign', people: [await addTalent('Noor Aziz', 180)] });
  // The count of free talents appears once the first sync is complete.
  await signIn(page, agency.admin, '/who-is-free');
  await expect(getVisibleText(page, '4 free of 4 talents')).toBeVisible();
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  let tapCount = 0;
  async function tap(locator) {
    tapCount += 1;
    await locator.click();
  }

  await tap(getButton(page, 'Who is free'));
  await tap(getTomorrowChip(page));
  await getField(page, 'Height from').fill('175');
  await getField(page, 'Height to').fill('180');
  await expect(getVisibleText(page, '2 free of 3 talents')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Noor Aziz' })).toContainText('Booked');
  await tap(page.getByRole('checkbox', { name: 'Amara Okafor' }));
  await tap(page.getByRole('checkbox', { name: 'Mei Kuroda' }));

  await tap(getButton(page, 'Send cards'));
  const cards = page.frameLocator('iframe[srcdoc]').locator('body');
  await expect(cards).toContainText(/Amara Okafor.*Mei Kuroda/s);
  await expect(cards).not.toContainText('555 0100');

  await tap(getButton(page, 'Option'));
  await getField(page, 'Title').fill('Resort campaign');
  await tap(getButton(page, 'Save'));
  await tap(getButton(getNotifyPrompt(page), 'Not now'));
  await expect(getVisibleText(page, '1st option')).toHaveCount(2);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAPS_TO_OPTION);

  await context.setOffline(false);
  await expect
    .poll(async () => {
      const event = (await agency.listRecords('events')).find(
        ({ title }) => title === 'Resort campaign',
      );
      return Object.values(event?.participants ?? {}).map(({ booking }) => booking);
    })
    .toEqual(['option', 'option']);
});

test('Desk: the confirmation releases the rival option and tells the talent', async ({
  page,
  agency,
  openDevice,
}) => {
  const amara = await addAmara(agency);
  const addOption = (title, optionOrder) =>
    agency.addEvent({
      title,
      participants: {
        [amara.personId]: createParticipant('talent', { booking: 'option', optionOrder }),
      },
    });
  await addOption('Sport catalogue', 1);
  const resort = await addOption('Resort campaign', 2);
  const talentPage = await openDevice(amara);
  await expect(getButton(talentPage, 'Accept Sport catalogue')).toBeVisible();
  await signIn(page, agency.admin, `/events/${resort.id}`);
  await expect(getVisibleText(page, '2nd option')).toBeVisible();

  await selectMenuItem(page, 'Change booking for Amara Okafor', 'Confirm');
  await getButton(page.getByRole('dialog'), 'Release').click();
  await declineNotifyPrompt(page);
  await expect(getNotifyPrompt(page)).toContainText(
    'About Sport catalogue, to 1 person taken off it',
  );
  await getButton(page, 'Send').click();

  await expect(talentPage.getByRole('button', { name: 'Sport catalogue' })).toHaveCount(0);
  await talentPage.getByRole('tab', { name: 'Updates' }).click();
  await expect(getVisibleText(talentPage, 'Taken off: Sport catalogue').first()).toBeVisible();
});

test('Desk: the talent accepts, and the reminder goes only to who has not replied', async ({
  page,
  agency,
  openDevice,
}) => {
  const amara = await addAmara(agency);
  const mei = await agency.addUser({ role: 'talent', fullName: 'Mei Kuroda' });
  const event = await agency.addEvent({ title: 'Resort campaign', people: [amara, mei] });
  await signIn(page, agency.admin, `/events/${event.id}`);
  await expect(getVisibleText(page, '2 talents have not replied')).toBeVisible();

  await getButton(await openDevice(amara), 'Accept Resort campaign').click();

  await expect(getButton(page, /Amara Okafor/)).toContainText('Accepted');
  await expect(getButton(page, /Mei Kuroda/)).toContainText('No reply');
  await getButton(page, 'Remind').click();
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, 'Updates sent')).toBeVisible();
  const [log] = await agency.listRecords('notificationLogs');
  expect(log.recipientIds).toEqual([mei.personId]);
});

test('Desk: a time change asks the talent again', async ({ page, agency, openDevice }) => {
  const amara = await addAmara(agency);
  const event = await agency.addEvent({ title: 'Resort campaign', people: [amara] });
  const talentPage = await openDevice(amara);
  await getButton(talentPage, 'Accept Resort campaign').click();
  await signIn(page, agency.admin, `/events/${event.id}`);
  await expect(getButton(page, /Amara Okafor/)).toContainText('Accepted');

  await getButton(page, 'Edit').click();
  await fillDateTime(page, 'Start', 1, '14:00');
  await getButton(page, 'Save').click();
  await declineNotifyPrompt(page);

  await expect(getButton(page, /Amara Okafor/)).toContainText('No reply');
  await expect(getVisibleText(talentPage, 'Time changed')).toBeVisible();
  await getButton(talentPage, 'Decline Resort campaign').click();
  await expect(getButton(page, /Amara Okafor/)).toContainText('Declined');
});

test("Desk: a talent's book-out makes them unavailable and warns on their booking", async ({
  page,
  agency,
  openDevice,
}) => {
  const amara = await addAmara(agency);
  const event = await agency.addEvent({ title: 'Resort campaign', people: [amara] });
  const talentPage = await openDevice(amara);
  await getButton(talentPage, 'Book out').click();
  const lastDay = new Date(getLocalTime(30, '12:00')).toISOString().slice(0, 10);
  await getField(talentPage, 'To').fill(lastDay);
  await expect(getVisibleText(talentPage, 'Overlaps 1 booking')).toBeVisible();
  await getButton(talentPage, 'Save').click();

  await signIn(page, agency.admin, `/events/${event.id}`);
  await expect(getVisibleText(page, /Amara Okafor is unavailable/)).toBeVisible();
  await page.goto('/who-is-free');
  await expect(page.getByRole('checkbox', { name: 'Amara Okafor' })).toContainText('Unavailable');
});

test('Desk: a job abroad is stored in UTC and shows its local time', async ({ page, agency }) => {
  await signIn(page, agency.admin, '/event-form');
  await getField(page, 'Title').fill('Tokyo editorial');
  await getButton(page, 'Time zone').click();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('tokyo');
  await page.getByRole('dialog').getByRole('button', { name: 'Tokyo' }).click();
  await getField(page, 'Start').fill('2040-01-12T18:00');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Thu 12 Jan 2040, 10:00–11:00')).toBeVisible();
  await expect(getVisibleText(page, /18:00–19:00/)).toContainText('Tokyo');
  const start = Date.parse('2040-01-12T09:00Z');
  await expect
    .poll(() => agency.listRecords('events'))
    .toMatchObject([{ start, end: start + HOUR_MS, timeZone: 'Asia/Tokyo' }]);
});

test('a booker who cannot see all events is never told that a talent is free', async ({
  page,
  agency,
}) => {
  const grants = [
    { area: 'events', actions: ['view', 'create'], scope: 'own' },
    { area: 'people', actions: ['view'], scope: 'all' },
  ];
  await agency.addPerson({ fullName: 'Noor Aziz' });
  await signIn(page, await agency.addUser({ role: 'staff', grants }), '/who-is-free');

  await expect(getVisibleText(page, /may have other bookings/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Noor Aziz' })).not.toContainText('Free');
});
