import { createParticipant, HOUR_MS } from '@callboard/core/records';
import { getUtcDayKey } from '@callboard/core/time';
import {
  declineNotifyPrompt,
  fillDateTime,
  getNotifyPrompt,
  togglePeople,
} from './support/eventForm.js';
import { expect, getAllDayInterval, getLocalTime, signIn, test } from './support/index.js';
import {
  getButton,
  getField,
  getVisibleText,
  selectMenuItem,
  selectOption,
} from './support/locators.js';

test('Acceptance 3: an end before the start blocks the save with an inline error', async ({
  page,
  agency,
}) => {
  await signIn(page, agency.admin);
  await getButton(page, 'New event').click();
  await getField(page, 'Title').fill('Resort campaign');
  await fillDateTime(page, 'Start', 1, '14:00');
  await fillDateTime(page, 'End', 1, '13:00');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('End must be after the start');
  await expect(getField(page, 'End')).toHaveAttribute('aria-invalid', 'true');

  await fillDateTime(page, 'End', 1, '16:00');
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Notify')).toBeDisabled();
  await expect
    .poll(() => agency.listRecords('events'))
    .toMatchObject([
      { title: 'Resort campaign', status: 'confirmed', end: getLocalTime(1, '16:00') },
    ]);
});

test('Events: an all-day event is made with a type and a person added in the form', async ({
  page,
  agency,
}) => {
  const expectedTimes = getAllDayInterval(3, 2);
  await signIn(page, agency.admin);
  await getButton(page, 'New event').click();
  await getField(page, 'Title').fill('Milan trip');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await selectOption(page, 'Type', 'New type…');
  await getField(page, 'Name').fill('Travel');
  await getButton(page, 'Add type').click();
  await fillDateTime(page, 'Start', 1, '10:00');
  await fillDateTime(page, 'End', 2, '10:00');
  await page.getByRole('checkbox', { name: 'All day' }).click();
  await getField(page, 'Start').fill(getUtcDayKey(expectedTimes.start));
  await getButton(page, 'Add talents').click();
  await page.getByRole('searchbox', { name: 'Search people' }).fill('Zoë Laurent');
  await getButton(page, 'Add “Zoë Laurent” as talent').click();
  await getButton(page, 'Done (1)').click();
  await getButton(page, /Zoë Laurent/).click();
  await getField(page, 'Role label').fill('Lead');
  await getButton(page, 'Done').click();
  await getField(page, 'Agency-only notes').fill('Invoice in euros');
  await getButton(page, 'Save').click();
  await declineNotifyPrompt(page);

  await expect(getVisibleText(page, 'Travel')).toBeVisible();
  await expect
    .poll(() => agency.listRecords('events'))
    .toMatchObject([{ ...expectedTimes, agencyNotes: 'Invoice in euros' }]);
  await getButton(page, /Zoë Laurent Talent · Lead/).click();
  await expect(page.getByRole('heading', { name: 'Zoë Laurent' })).toBeVisible();
});

test("Events: a save keeps deleted people and a colleague's concurrent changes", async ({
  page,
  agency,
}) => {
  const amara = await agency.addPerson({ fullName: 'Amara Okafor' });
  const mei = await agency.addPerson({ fullName: 'Mei Kuroda' });
  const deletedPerson = await agency.addPerson(
    { fullName: 'Dana Former' },
    { deleted: true, deletedAt: Date.now() },
  );
  const event = await agency.addEvent({ people: [amara, deletedPerson] });
  await signIn(page, agency.admin);
  await getButton(page, /Test shoot/).click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Title').fill('Spring lookbook');
  await getButton(page, /Amara Okafor/).click();
  await getField(page, 'Role label').fill('Lead');
  await getButton(page, 'Done').click();
  await expect(page.getByText('Dana Former')).toHaveCount(0);

  const participants = {
    [deletedPerson.id]: createParticipant('talent'),
    [mei.id]: createParticipant('talent'),
  };
  const concurrentChanges = {
    location: 'Pier Studios',
    end: event.end + HOUR_MS,
    participants,
    participantIds: Object.keys(participants),
  };
  await agency.updateRecord('events', event.id, concurrentChanges);
  await expect(page.getByText('Pier Studios').first()).toBeAttached();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Someone you changed has been taken off this event')).toBeVisible();
  await expect
    .poll(() => agency.getRecord('events', event.id))
    .toMatchObject({ title: 'Spring lookbook', ...concurrentChanges });
});

test('Events: a hidden person survives a change of talents', async ({ page, agency }) => {
  const actions = ['view', 'create', 'edit'];
  const booker = await agency.addUser({
    role: 'staff',
    grants: [
      { area: 'events', actions, scope: 'all' },
      { area: 'people', actions, scope: 'own' },
    ],
  });
  const hiddenPerson = await agency.addPerson({ fullName: 'Amara Okafor' });
  const ownPerson = await agency.addPerson({ fullName: 'Mei Kuroda' }, { createdBy: booker.id });
  const event = await agency.addEvent({ people: [hiddenPerson] });
  await signIn(page, booker, `/event-form?eventId=${event.id}`);

  await expect(getButton(page, /Hidden person/)).toBeVisible();
  await togglePeople(page, 'Add talents', ['Mei Kuroda']);
  await getButton(page, 'Save').click();
  await expect
    .poll(() => agency.getRecord('events', event.id))
    .toMatchObject({ participantIds: [hiddenPerson.id, ownPerson.id] });
});

test('Events: a duplicate shows its conflict live and on the detail, and still saves', async ({
  page,
  agency,
}) => {
  const amara = await agency.addPerson({ fullName: 'Amara Okafor' });
  await agency.addEvent({ title: 'Denim campaign', people: [amara] });
  const conflicts = page.getByRole('group', { name: 'Conflicts' });
  await signIn(page, agency.admin);
  await getButton(page, /Denim campaign/).click();
  await selectMenuItem(page, 'More actions', 'Duplicate');

  await expect(conflicts).toContainText('Amara Okafor is also on Denim campaign, 10:00');
  await fillDateTime(page, 'Start', 1, '12:00');
  await expect(getField(page, 'End')).toHaveValue(/T14:00$/);
  await expect(conflicts).toBeHidden();

  await fillDateTime(page, 'Start', 1, '11:00');
  await getField(page, 'Title').fill('Denim film');
  await getButton(page, 'Save').click();
  await declineNotifyPrompt(page);
  await expect(page.getByRole('heading', { name: 'Denim film' })).toBeVisible();
  await getButton(conflicts, /Denim campaign/).click();
  await expect(page.getByRole('heading', { name: 'Denim campaign' })).toBeVisible();
});

test('Events: Cancel offers to notify, and Delete can be undone', async ({ page, agency }) => {
  const event = await agency.addEvent({ people: [await agency.addPerson({ fullName: 'Mei' })] });
  const getEvent = () => agency.getRecord('events', event.id);
  await signIn(page, agency.admin);
  await getButton(page, /Test shoot/).click();

  await selectMenuItem(page, 'More actions', 'Cancel event');
  await getButton(page, 'Cancel event').click();
  await declineNotifyPrompt(page);
  await expect.poll(getEvent).toMatchObject({ status: 'cancelled' });

  await selectMenuItem(page, 'More actions', 'Delete');
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /Test shoot/)).toBeVisible();
  await expect.poll(getEvent).toMatchObject({ deleted: false, revision: event.revision + 3 });
});

test('Events: removing the last participant still offers to notify them', async ({
  page,
  agency,
}) => {
  const mei = await agency.addPerson({ fullName: 'Mei Kuroda' });
  const event = await agency.addEvent({ people: [mei] });
  await signIn(page, agency.admin, `/event-form?eventId=${event.id}`);
  await togglePeople(page, 'Add talents', ['Mei Kuroda']);
  await getButton(page, 'Save').click();

  await getButton(getNotifyPrompt(page), 'Send').click();
  await expect
    .poll(() => agency.listRecords('notificationLogs'))
    .toMatchObject([{ recipientIds: [mei.id] }]);
});

test('Events: a form keeps its text when the event is deleted elsewhere', async ({
  page,
  agency,
}) => {
  const event = await agency.addEvent();
  await signIn(page, agency.admin);
  await getButton(page, /Test shoot/).click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Notes').fill('Bring flats');
  await agency.updateRecord('events', event.id, { deleted: true, deletedAt: Date.now() });
  await expect(page.getByText('This event was deleted')).toBeAttached();

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This was deleted before your change arrived');
  await expect(getField(page, 'Notes')).toHaveValue('Bring flats');
});

test('Events: an address loads an old event, and reports an unknown one', async ({
  page,
  agency,
}) => {
  const event = await agency.addEvent({
    title: 'Archive shoot',
    start: getLocalTime(-400, '10:00'),
  });
  await signIn(page, agency.admin, `/events/${event.id}`);
  await expect(page.getByRole('heading', { name: 'Archive shoot' })).toBeVisible();

  await page.goto('/events/unknown');
  await expect(page.getByRole('heading', { name: 'This event was not found' })).toBeVisible();
});

test("Events: a talent's copy is read-only and has no agency-only notes", async ({
  page,
  agency,
}) => {
  const talent = await agency.addUser({ role: 'talent' });
  const event = await agency.addEvent({
    people: [talent],
    notes: 'Clean hair',
    agencyNotes: 'Pays late',
  });
  await signIn(page, talent, `/events/${event.id}`);

  await expect(getVisibleText(page, 'Clean hair')).toBeVisible();
  await expect(page.getByText('Pays late')).toHaveCount(0);
  await expect(getButton(page, /^(Edit|Notify)$/)).toHaveCount(0);
  await getButton(page, 'More actions').click();
  await expect(page.getByRole('menuitem')).toHaveText([/Add to calendar/]);
});
