import { createParticipant } from '@callboard/core/records';
import { fillDateTime } from './support/eventForm.js';
import { expect, signIn, test } from './support/index.js';
import { getButton, getField } from './support/locators.js';

test.use({ viewport: { width: 320, height: 568 } });

test('Forms: Enter in a single-line field saves', async ({ page, agency }) => {
  await signIn(page, agency.admin, '/event-form');

  await getField(page, 'Title').fill('Resort campaign');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Resort campaign' })).toBeVisible();
});

test('Forms: a failed save reveals an error that belongs to no input', async ({ page, agency }) => {
  const person = await agency.addPerson({ kind: 'talent', fullName: 'Amara Okafor' });
  const entry = { ...createParticipant('talent'), slot: { offsetMin: 60, durationMin: 30 } };
  const event = await agency.addEvent({ participants: { [person.id]: entry } });
  await signIn(page, agency.admin, `/event-form?eventId=${event.id}`);

  await fillDateTime(page, 'End', 1, '10:30');
  await getField(page, 'Title').focus();
  await getButton(page, 'Save').click();

  await expect(page.getByText(/outside the event's hours/)).toBeInViewport({ ratio: 1 });
});

test('Forms: a tap outside the Notify prompt keeps its message', async ({ page, agency }) => {
  const event = await agency.addEvent({ people: [agency.admin] });
  await signIn(page, agency.admin, `/events/${event.id}`);
  await getButton(page, 'Notify').click();
  await getField(page, 'Message').fill('Use the side entrance');

  await page.mouse.click(4, 560);

  await expect(getField(page, 'Message')).toHaveValue('Use the side entrance');
});

test('Forms: a select is changed with the arrow keys', async ({ page, agency }) => {
  await signIn(page, agency.admin, '/event-form');
  const statusField = page.getByRole('combobox', { name: 'Status' });

  await statusField.press('Enter');
  await expect(page.getByRole('option', { name: 'Confirmed' })).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');

  await expect(statusField).toContainText('Draft');
  await expect(statusField).toBeFocused();
});
