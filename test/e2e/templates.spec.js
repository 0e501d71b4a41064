import { createParticipant } from '@callboard/core/records';
import { declineNotifyPrompt, fillDateTime, togglePeople } from './support/eventForm.js';
import { expect, signIn, test } from './support/index.js';
import {
  getButton,
  getField,
  getVisibleText,
  selectMenuItem,
  selectOption,
} from './support/locators.js';

test('Acceptance 4: a 90-minute template started at 14:00 ends at 15:30 with its people', async ({
  page,
  agency,
}) => {
  await agency.addPerson({ fullName: 'Amara Okafor' });
  await agency.addPerson({ fullName: 'Atelier Brume', kind: 'client' });
  await signIn(page, agency.admin);
  await getButton(page, 'Create a template').click();
  await getField(page, 'Template name').fill('Couture fitting');
  await selectOption(page, 'Type', 'Fitting');
  await getField(page, 'Duration').fill('90');
  await togglePeople(page, 'Add talents', ['Amara Okafor']);
  await togglePeople(page, 'Add clients', ['Atelier Brume']);
  await getButton(page, 'Save').click();

  await getButton(page, 'Create an event').click();
  await getButton(page, 'Start from template').click();
  await getButton(page, /Couture fitting/).click();
  await fillDateTime(page, 'Start', 1, '14:00');
  await expect(getField(page, 'End')).toHaveValue(/T15:30$/);
  await getButton(page, 'Save').click();
  await declineNotifyPrompt(page);

  await expect(getVisibleText(page, '14:00–15:30')).toBeVisible();
  await expect(getButton(page, /Amara Okafor Talent/)).toBeVisible();
  await expect(getButton(page, /Atelier Brume Client/)).toBeVisible();
});

test('Templates: one saved from an event keeps its title, location and labels through an edit', async ({
  page,
  agency,
}) => {
  const amara = await agency.addPerson({ fullName: 'Amara Okafor' });
  const participants = { [amara.id]: createParticipant('talent', { label: 'Lead' }) };
  await agency.addEvent({ title: 'Lookbook', location: 'Studio 4', participants });
  await signIn(page, agency.admin);
  await getButton(page, /Lookbook/).click();
  await selectMenuItem(page, 'More actions', 'Save as template');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Lookbook' })).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Templates' }).click();
  await selectMenuItem(page, 'Actions for Lookbook', 'Edit');
  await getField(page, 'Template name').fill('Studio day');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => agency.listRecords('templates'))
    .toMatchObject([
      {
        name: 'Studio day',
        title: 'Lookbook',
        location: 'Studio 4',
        defaultDurationMin: 120,
        defaultParticipants: [{ personId: amara.id, role: 'talent', label: 'Lead' }],
      },
    ]);
});

test('Templates: one that names a deleted person and field works without them', async ({
  page,
  agency,
}) => {
  const deletion = { deleted: true, deletedAt: Date.now() };
  const mei = await agency.addPerson({ fullName: 'Mei Kuroda' });
  const deletedPerson = await agency.addPerson({ fullName: 'Dana Former' }, deletion);
  const deletedField = await agency.addRecord(
    'fieldDefs',
    { target: 'event', name: 'Rate', type: 'number' },
    deletion,
  );
  await agency.addRecord('templates', {
    name: 'Go-see',
    typeId: 'casting',
    custom: { [deletedField.id]: 250 },
    defaultParticipants: [mei.id, deletedPerson.id].map((personId) => ({
      personId,
      role: 'talent',
      label: '',
    })),
  });
  await signIn(page, agency.admin);
  await page.getByRole('tab', { name: 'Templates' }).click();
  await getButton(page, /^Go-see/).click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => agency.listRecords('events'))
    .toEqual([expect.objectContaining({ title: 'Go-see', custom: {}, participantIds: [mei.id] })]);
});

test('Templates: deleting the last one shows the empty state', async ({ page, agency }) => {
  await agency.addRecord('templates', { name: 'Go-see', typeId: 'casting' });
  await signIn(page, agency.admin);
  await page.getByRole('tab', { name: 'Templates' }).click();
  await selectMenuItem(page, 'Actions for Go-see', 'Delete');

  await expect(page.getByRole('heading', { name: 'No templates yet' })).toBeVisible();
  await expect.poll(() => agency.listRecords('templates')).toMatchObject([{ deleted: true }]);
});
