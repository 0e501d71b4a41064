import { createParticipant } from '@callboard/core/records';
import { declineNotifyPrompt, fillDateTime } from './support/eventForm.js';
import { expect, getAllDayInterval, getLocalTime, signIn, test } from './support/index.js';
import { getButton, getField, getVisibleText, selectMenuItem } from './support/locators.js';

const createOption = (person, optionOrder) => ({
  [person.id]: createParticipant('talent', { booking: 'option', optionOrder }),
});

const addTalents = (agency, names) =>
  Promise.all(names.map((fullName) => agency.addPerson({ fullName })));

async function openTalentPicker(page) {
  await getButton(page, 'New event').click();
  await fillDateTime(page, 'Start', 1, '10:00');
  await getButton(page, 'Add talents').click();
}

test('Bookings: an option is taken, reordered and confirmed, releasing its rival', async ({
  page,
  agency,
}) => {
  const [noor] = await addTalents(agency, ['Noor Aziz']);
  const rival = await agency.addEvent({ title: 'Sportswear', participants: createOption(noor, 1) });
  await signIn(
    page,
    agency.admin,
    `/event-form?start=${rival.start}&personIds=${noor.id}&booking=option`,
  );
  await getField(page, 'Title').fill('Resort');
  await expect(getButton(page, /Noor Aziz.*2nd option/)).toBeVisible();
  await getButton(page, 'Save').click();
  await declineNotifyPrompt(page);

  await selectMenuItem(page, 'Change booking for Noor Aziz', 'Make 1st option');
  await expect(getButton(page, /Noor Aziz.*1st option/)).toBeVisible();

  await selectMenuItem(page, 'Change booking for Noor Aziz', 'Confirm');
  const rivalPrompt = page.getByRole('dialog', { name: 'Release the other option?' });
  await expect(rivalPrompt).toContainText('Sportswear');
  await getButton(rivalPrompt, 'Release').click();
  await expect(getField(page, 'Message')).toHaveValue(/^Resort/);
  await declineNotifyPrompt(page);
  await expect(getField(page, 'Message')).toHaveValue(/^Sportswear/);
  await declineNotifyPrompt(page);

  await expect(page.getByRole('group', { name: 'Conflicts' })).toBeHidden();
  await expect
    .poll(() => agency.getRecord('events', rival.id))
    .toMatchObject({ participants: { [noor.id]: { booking: 'released' } } });
});

test('Bookings: dealt call times extend the event and must stay inside it', async ({
  page,
  agency,
}) => {
  const talents = await addTalents(agency, ['Amara', 'Mei', 'Noor']);
  const event = await agency.addEvent({ people: talents, end: getLocalTime(1, '10:30') });
  await signIn(page, agency.admin, `/event-form?eventId=${event.id}`);
  await getButton(page, 'Deal out call times').click();
  await getField(page, 'Each slot').fill('20');
  await getButton(page, 'Deal out').click();
  await expect(getField(page, 'End')).toHaveValue(/T11:00$/);

  await fillDateTime(page, 'End', 1, '10:50');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText("1 call time is outside the event's hours");
  await getButton(page, /Noor/).click();
  await getField(page, 'Length').fill('10');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await declineNotifyPrompt(page);

  await expect(getButton(page, /Call \d/)).toHaveText([
    /Amara.*10:00–10:20/s,
    /Mei.*10:20–10:40/s,
    /Noor.*10:40–10:50/s,
  ]);
});

test('Bookings: a job abroad is entered in its zone and shown in both', async ({
  page,
  agency,
}) => {
  const year = new Date().getFullYear() + 1;
  await signIn(page, agency.admin);
  await getButton(page, 'New event').click();
  await getField(page, 'Title').fill('Editorial');
  await getField(page, 'Start').fill(`${year}-06-10T10:00`);
  await getButton(page, 'Time zone').click();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill('miami');
  await getButton(page, /New York/).click();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '10:00–11:00 in New York')).toBeVisible();
  await expect(getVisibleText(page, '16:00–17:00')).toBeVisible();
  await expect
    .poll(() => agency.listRecords('events'))
    .toMatchObject([{ start: Date.UTC(year, 5, 10, 14), timeZone: 'America/New_York' }]);
});

test('Bookings: the picker shows the availability of each talent', async ({ page, agency }) => {
  const [amara, , noor, sofia] = await addTalents(agency, ['Amara', 'Mei', 'Noor', 'Sofia']);
  await agency.addEvent({ people: [amara], participants: createOption(noor, 1) });
  await agency.addRecord('bookOuts', {
    personId: sofia.id,
    parentOwnerId: sofia.createdBy,
    ...getAllDayInterval(1),
  });
  await signIn(page, agency.admin);
  await openTalentPicker(page);

  for (const name of [/Amara.*Booked/, /Mei.*Free/, /Noor.*On option/, /Sofia.*Unavailable/]) {
    await expect(page.getByRole('checkbox', { name })).toBeVisible();
  }
});

test('Bookings: a booker who cannot see all events is never told "Free"', async ({
  page,
  agency,
}) => {
  const booker = await agency.addUser({
    role: 'staff',
    grants: [
      { area: 'events', actions: ['view', 'create', 'edit'], scope: 'own' },
      { area: 'people', actions: ['view'], scope: 'all' },
    ],
  });
  await agency.addEvent({ people: await addTalents(agency, ['Amara']) });
  await signIn(page, booker);
  await openTalentPicker(page);

  await page.getByRole('checkbox', { name: 'Amara' }).click();
  await expect(page.getByRole('dialog').getByText('Free')).toHaveCount(0);
  await getButton(page, 'Done (1)').click();
  await expect(getVisibleText(page, 'conflicts may be incomplete')).toBeVisible();
});

test('Bookings: nobody is "Free" on dates that are not on an offline device', async ({
  page,
  context,
  agency,
}) => {
  await addTalents(agency, ['Amara']);
  await signIn(page, agency.admin);
  await openTalentPicker(page);
  await page.getByRole('checkbox', { name: /Amara.*Free/ }).click();
  await getButton(page, 'Done (1)').click();

  await context.setOffline(true);
  await fillDateTime(page, 'Start', -200, '10:00');
  await expect(page.getByText('Needs connection to check these dates')).toBeVisible();
  await getButton(page, 'Add talents').click();
  await expect(page.getByRole('checkbox', { name: 'Amara' })).not.toContainText('Free');
});
