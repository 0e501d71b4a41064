import { randomUUID } from 'node:crypto';
import { expect, readOutbox, signIn, test } from './support/index.js';
import { readInviteCode, submitJoin } from './support/invites.js';
import { getButton, getField, getVisibleText } from './support/locators.js';

const getScopeOption = (page, groupName, name) =>
  page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name });

test('Team: a new booker joins with the resent code, however it is typed', async ({
  page,
  agency,
  openDevice,
}) => {
  const email = `${randomUUID()}@example.test`;
  await signIn(page, agency.admin, '/users');
  await getButton(page, 'Invite a user').click();
  await page.getByRole('searchbox', { name: 'Search people' }).fill('Nia Newcomer');
  await getButton(page, 'Add “Nia Newcomer” as staff').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send invite').click();
  const replacedCode = await readInviteCode(page);

  await page.getByRole('button', { name: /Nia Newcomer.*Invited/ }).click();
  await getButton(page, 'Resend invite').click();
  const code = await readInviteCode(page);
  expect((await readOutbox(email)).at(-1).body).toContain(code);
  await getButton(page, 'Back').click();

  const inviteePage = await openDevice(null, { path: '/join' });
  await submitJoin(inviteePage, { code: replacedCode, email });
  await expect(inviteePage.getByRole('alert')).toHaveText(/This code is not valid/);
  await submitJoin(inviteePage, { code: ` ${code.toLowerCase().replaceAll('-', ' ')}`, email });

  await expect(inviteePage.getByRole('tab', { name: 'Templates' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Nia Newcomer.*Staff.*Active/ })).toBeVisible();
});

test('Team: an invite that could not be delivered says so, and can be revoked', async ({
  page,
  agency,
}) => {
  const person = await agency.addPerson({
    kind: 'talent',
    fullName: 'Tess Talent',
    phone: '+999 555 0100',
  });
  await signIn(page, agency.admin, `/invite?personId=${person.id}`);
  await getButton(page, 'Send invite').click();
  await expect(page.getByText(/could not be sent to \+999/)).toBeVisible();
  await getButton(page, 'Done').click();

  await page.goto('/users');
  await page.getByRole('button', { name: /Tess Talent/ }).click();
  await getButton(page, 'Revoke invite').click();
  await getButton(page, 'Revoke').click();

  await expect(page.getByRole('heading', { name: 'Users' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Tess Talent/ })).toHaveCount(0);
});

test('Team: a change of grants reaches a signed-in device at once', async ({
  page,
  agency,
  openDevice,
}) => {
  const booker = await agency.addUser({ role: 'staff' });
  await agency.addEvent({ title: 'Spring lookbook' });
  const bookerPage = await openDevice(booker);
  await expect(getVisibleText(bookerPage, 'Spring lookbook')).toBeVisible();
  await bookerPage.getByRole('tab', { name: 'People' }).click();
  await signIn(page, agency.admin, `/users/${booker.id}`);

  await getScopeOption(page, 'People: View', 'Off').click();
  await expect(getScopeOption(page, 'People: Edit', 'Off')).toBeChecked();
  await expect(page.getByText(/shows as “Hidden person”/)).toBeVisible();
  await getScopeOption(page, 'Events: View', 'Own').press('Space');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(bookerPage, 'No events yet')).toBeVisible();
  await expect(bookerPage.getByRole('tab', { name: 'People' })).toHaveCount(0);
});

test('Team: disabling locks a signed-in device, and enabling lets it in again', async ({
  page,
  agency,
  openDevice,
}) => {
  const booker = await agency.addUser({ role: 'staff' });
  const bookerPage = await openDevice(booker);
  await signIn(page, agency.admin, `/users/${booker.id}`);

  await getButton(page, 'Disable account').click();
  await getButton(page, 'Disable').click();
  await expect(bookerPage.getByText('Account disabled, contact your agency')).toBeVisible();
  await getButton(bookerPage, 'Sign out').click();
  await expect(getButton(bookerPage, 'Sign in')).toBeVisible();

  await getButton(page, 'Enable account').click();
  await expect(page.getByText('Account enabled')).toBeVisible();
  await signIn(bookerPage, booker);
  await expect(bookerPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});
