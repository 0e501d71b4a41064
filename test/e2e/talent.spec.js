import { randomUUID } from 'node:crypto';
import { createParticipant } from '@callboard/core/records';
import { readDeviceStorage } from './support/connection.js';
import { expect, signIn, test } from './support/index.js';
import { readInviteCode, submitJoin } from './support/invites.js';
import { getButton, getField } from './support/locators.js';

test('Acceptance 9: an invited talent sees only their events, without Edit or Delete', async ({
  page,
  agency,
  openDevice,
}) => {
  const email = `${randomUUID()}@example.test`;
  const amara = await agency.addPerson({ fullName: 'Amara Okafor', email });
  await agency.addEvent({ title: 'Spring lookbook', people: [amara] });
  await agency.addEvent({
    title: 'Denim campaign',
    people: [await agency.addPerson({ fullName: 'Mei Kuroda' })],
  });
  await signIn(page, agency.admin, `/invite?personId=${amara.id}`);
  await getButton(page, 'Send invite').click();
  const code = await readInviteCode(page);

  const talentPage = await openDevice(null, { path: '/join' });
  await submitJoin(talentPage, { code, email });

  await expect(getButton(talentPage, /^Next.*Spring lookbook/)).toBeVisible();
  await expect(talentPage.getByText('Denim campaign')).toHaveCount(0);
  await getButton(talentPage, /^Next.*Spring lookbook/).click();
  await expect(talentPage.getByRole('heading', { name: 'Spring lookbook' })).toBeVisible();
  await expect(getButton(talentPage, 'Edit')).toHaveCount(0);
  await getButton(talentPage, 'More actions').click();
  await expect(talentPage.getByRole('menuitem')).toHaveText([/calendar/i]);
});

test("nothing private is in a talent's device storage", async ({ page, context, agency }) => {
  const addField = (name, visibleToTalent) =>
    agency.addRecord('fieldDefs', { target: 'event', type: 'text', name, visibleToTalent });
  const rate = await addField('SECRET rate', false);
  const dressCode = await addField('Dress code', true);
  const amara = await agency.addUser({
    role: 'talent',
    fullName: 'Amara Okafor',
    person: { notes: 'SECRET note', tags: ['SECRET board'], phone: '+39 02 555 0100' },
  });
  const rival = await agency.addPerson({ fullName: 'SECRET rival' });
  const client = await agency.addPerson({
    fullName: 'Harbor & Vale',
    kind: 'client',
    phone: 'SECRET phone',
  });
  await agency.addEvent({ title: 'SECRET event', people: [rival] });
  await agency.addEvent({
    agencyNotes: 'SECRET agency note',
    custom: { [rate.id]: 'SECRET 1800', [dressCode.id]: 'Black heels' },
    participants: {
      [amara.personId]: createParticipant('talent'),
      [rival.id]: createParticipant('talent', { booking: 'option', optionOrder: 1 }),
      [client.id]: createParticipant('client', { label: 'SECRET label' }),
    },
  });

  await signIn(page, amara);

  for (const sharedText of ['Black heels', 'Dress code', '555 0100']) {
    await expect.poll(() => readDeviceStorage(context)).toContain(sharedText);
  }
  expect(await readDeviceStorage(context)).not.toMatch(new RegExp(`SECRET|${rival.id}`));
});

test("a talent's profile edit reaches the agency and keeps its notes", async ({ page, agency }) => {
  const amara = await agency.addUser({ role: 'talent', person: { notes: 'Prefers mornings' } });
  await signIn(page, amara);
  await page.getByRole('tab', { name: 'My Profile' }).click();

  await getButton(page, 'Edit').click();
  await getField(page, 'Phone').fill('+39 02 555 0199');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => agency.getRecord('people', amara.personId))
    .toMatchObject({ phone: '+39 02 555 0199', notes: 'Prefers mornings' });
});

test('Talent: an answered request keeps its position', async ({ page, agency }) => {
  const talent = await agency.addUser({ role: 'talent' });
  await agency.addEvent({ title: 'Resort', people: [talent] });
  await agency.addEvent({ title: 'Denim', people: [talent] });
  await signIn(page, talent);
  const acceptButtons = getButton(page, /^Accept /);
  await expect(acceptButtons).toHaveCount(2);

  await acceptButtons.first().click();

  await expect(acceptButtons.first()).toBeDisabled();
  await expect(acceptButtons.last()).toBeEnabled();
});
