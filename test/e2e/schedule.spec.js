import { formatLongDay, getDayKey } from '@callboard/core/time';
import { declineNotifyPrompt, fillDateTime, togglePeople } from './support/eventForm.js';
import { expect, getLocalTime, signIn, test } from './support/index.js';
import { getButton, getField, selectOption } from './support/locators.js';
import { filterByPerson, getDotColors, getSchedulerRow, openView } from './support/schedule.js';

async function createEventTomorrow(page, { title, start, end, talentName }) {
  await getButton(page, 'New event').click();
  await getField(page, 'Title').fill(title);
  await selectOption(page, 'Type', 'Shoot');
  await fillDateTime(page, 'Start', 1, start);
  await fillDateTime(page, 'End', 1, end);
  await togglePeople(page, 'Add talents', [talentName]);
  await getButton(page, 'Save').click();
  await declineNotifyPrompt(page);
  await getButton(page, 'Back').click();
}

test('Acceptance 2: a new event is in the Planner tomorrow and has a Calendar dot', async ({
  page,
  agency,
}) => {
  await agency.addPerson({ fullName: 'Amara Okafor' });
  await signIn(page, agency.admin);
  await createEventTomorrow(page, {
    title: 'Lookbook',
    start: '10:00',
    end: '12:00',
    talentName: 'Amara Okafor',
  });
  const block = getButton(page, 'Lookbook, 10:00–12:00');

  await openView(page, 'Planner');
  await expect(block).toBeHidden();

  await getButton(page, 'Next day').click();
  await expect(block).toBeVisible();

  await openView(page, 'Calendar');
  const dayCell = getButton(page, `${formatLongDay(getDayKey(getLocalTime(1, '12:00')))}, 1 event`);
  await expect.poll(() => getDotColors(dayCell)).toEqual(['rgb(21, 89, 193)']);
  await dayCell.click();
  await expect(block).toBeVisible();
});

test('Acceptance 6: Groups shows Shoot (2) and Show (1), and a group collapses', async ({
  page,
  agency,
}) => {
  await agency.addEvent({ title: 'Lookbook' });
  await agency.addEvent({ title: 'Denim' });
  await agency.addEvent({ title: 'Runway', typeId: 'show' });
  await signIn(page, agency.admin);
  const cards = getButton(page, /Lookbook|Denim|Runway/);

  await openView(page, 'Groups');
  await expect(getButton(page, 'Shoot (2)')).toHaveAttribute('aria-expanded', 'true');
  await expect(getButton(page, 'Show (1)')).toBeVisible();
  await expect(cards).toHaveCount(3);

  await getButton(page, 'Shoot (2)').click();
  await expect(cards).toHaveText([/Runway/]);
});

test('Acceptance 7: the person filter lists only that person’s events, in every view', async ({
  page,
  agency,
}) => {
  await agency.addEvent({
    title: 'Lookbook',
    people: [await agency.addPerson({ fullName: 'Amara Okafor' })],
  });
  await agency.addEvent({
    title: 'Denim',
    people: [await agency.addPerson({ fullName: 'Bea Lind' })],
  });
  await signIn(page, agency.admin);
  const events = getButton(page, /Lookbook|Denim/);
  await expect(events).toHaveCount(2);

  await filterByPerson(page, 'Amara Okafor');
  await expect(events).toHaveText([/Lookbook/]);

  await openView(page, 'Planner');
  await getButton(page, 'Next day').click();
  for (const view of ['Planner', 'Scheduler', 'Groups']) {
    await openView(page, view);
    await expect(events).toHaveCount(1);
    await expect(events).toHaveAccessibleName(/Lookbook/);
  }
  await openView(page, 'Calendar');
  await expect(getButton(page, /, 1 event$/)).toBeVisible();

  await getButton(page, 'Clear person filter').click();
  await expect(getButton(page, /, 2 events$/)).toBeVisible();
});

test('Acceptance 8: overlapping events put a conflict badge on the talent’s Scheduler row', async ({
  page,
  agency,
}) => {
  const amara = await agency.addPerson({ fullName: 'Amara Okafor' });
  const bea = await agency.addPerson({ fullName: 'Bea Lind' });
  await agency.addEvent({ title: 'Lookbook', people: [amara, bea] });
  await signIn(page, agency.admin);
  await createEventTomorrow(page, {
    title: 'Denim',
    start: '11:00',
    end: '13:00',
    talentName: 'Amara Okafor',
  });

  await openView(page, 'Scheduler');
  await expect(getButton(page, /^Conflicts for/)).toHaveCount(1);
  await getButton(
    getSchedulerRow(page, 'Amara Okafor'),
    'Conflicts for Amara Okafor: 2 bookings',
  ).click();

  const sheet = page.getByRole('dialog', { name: 'Conflicts for Amara Okafor' });
  await expect(getButton(sheet, /Conflict/)).toHaveText([/Lookbook/, /Denim/]);
  await getButton(sheet, /Lookbook/).click();
  await expect(page.getByRole('heading', { name: 'Lookbook' })).toBeVisible();
});

test('The empty Home leads on to importing and inviting', async ({ page, agency }) => {
  await signIn(page, agency.admin);
  await expect(page.getByRole('heading', { name: 'No events yet' })).toBeVisible();
  const steps = [
    [/^Import your people/, /Import/],
    [/^Invite your team/, /Invite/],
    ['Create a template', /template/i],
  ];
  for (const [buttonName, heading] of steps) {
    await getButton(page, buttonName).click();
    await expect(page.getByRole('heading', { name: heading, level: 1 })).toBeVisible();
    await page.goBack();
  }
});

test('Search finds events by title, location and person, and reaches older months', async ({
  page,
  agency,
}) => {
  await agency.addEvent({
    title: 'Lookbook',
    people: [await agency.addPerson({ fullName: 'Søren Holm' })],
  });
  await agency.addEvent({ title: 'Denim', location: 'Mill Lane' });
  await agency.addEvent(
    { title: 'Archive', start: getLocalTime(-80, '10:00') },
    { updatedAt: getLocalTime(-80, '10:00') },
  );
  await signIn(page, agency.admin);
  await getButton(page, 'Search events').click();
  const results = getButton(page, /Lookbook|Denim|Archive/);

  for (const [query, expected] of [
    ['LOOK', /Lookbook/],
    ['mill', /Denim/],
    ['soren', /Lookbook/],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(results).toHaveText([expected]);
  }

  await page.getByRole('searchbox').fill('archive');
  await expect(page.getByRole('heading', { name: 'No events found' })).toBeVisible();
  await getButton(page, 'Look further back').click();
  await expect(results).toHaveText([/Archive/]);
});

test('A person’s schedule has their upcoming and past events', async ({ page, agency }) => {
  const amara = await agency.addPerson({ fullName: 'Amara Okafor' });
  await agency.addEvent({ title: 'Lookbook', people: [amara] });
  await agency.addEvent({ title: 'Denim', people: [amara], start: getLocalTime(-3, '10:00') });
  await agency.addEvent({ title: 'Runway' });
  await signIn(page, agency.admin, `/people/${amara.id}/schedule`);
  const cards = getButton(page, /Lookbook|Denim|Runway/);

  await expect(cards).toHaveText([/Lookbook/]);
  await openView(page, 'Past');
  await expect(cards).toHaveText([/Denim/]);
});

test('Upcoming keeps loading as it scrolls', async ({ page, agency }) => {
  const dayOffsets = Array.from({ length: 70 }, (_, position) => position + 1);
  await Promise.all(
    dayOffsets.map((offset) =>
      agency.addEvent({ title: `Job ${offset}`, start: getLocalTime(offset, '10:00') }),
    ),
  );
  await signIn(page, agency.admin);
  await getButton(page, /Job 1 /).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(getButton(page, /Job 70 /)).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await getButton(page, /Job \d/).count()).toBeLessThan(30);
});

test('A view-only booker with scope own is warned about conflicts and cannot start events', async ({
  page,
  agency,
}) => {
  const grants = [{ area: 'events', actions: ['view'], scope: 'own' }];
  await signIn(page, await agency.addUser({ role: 'staff', grants }));
  await openView(page, 'Planner');

  await expect(page.getByText('conflicts may be incomplete')).toBeVisible();
  await expect(getButton(page, /New event|Start an event/)).toHaveCount(0);
});
