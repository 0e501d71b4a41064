import { randomUUID } from 'node:crypto';
import { adminSdk, expect, signIn, submitSignIn, test } from './support/index.js';
import { getButton, getField, getVisibleText, selectOption } from './support/locators.js';

const PASSWORD = 'a long password';
const createEmail = () => `${randomUUID()}@example.test`;

async function confirmDeletion(page, password, buttonName) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page.getByRole('dialog'), buttonName).click();
}

test('Acceptance 1: a new agency has an empty Home and one admin', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create an agency' }).click();
  // The whole form works from the keyboard: Enter moves on, and submits from the last field.
  await getField(page, 'Agency name').focus();
  for (const [label, text] of [
    ['Agency name', 'Test Agency'],
    ['Your name', 'Olivia Owner'],
    ['E-mail', createEmail()],
    ['Password', PASSWORD],
  ]) {
    await expect(getField(page, label)).toBeFocused();
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }

  await expect(page.getByRole('heading', { name: 'Test Agency' })).toBeVisible();
  await expect(getVisibleText(page, 'No events yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Users/ }).click();
  await expect(page.getByRole('button', { name: /@/ })).toHaveText([/Olivia Owner.*Admin.*Active/]);
});

test('Sign-in: says why it was refused', async ({ page, context, agency }) => {
  const disabledUser = await agency.addUser({ role: 'staff', state: 'disabled' });
  await page.goto('/');

  await submitSignIn(page, { ...agency.admin, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password');

  await submitSignIn(page, disabledUser);
  await expect(page.getByRole('alert')).toHaveText('Account disabled, contact your agency');

  await context.setOffline(true);
  await submitSignIn(page, agency.admin);
  await expect(page.getByRole('alert')).toHaveText('Needs connection');
});

test('Sign-in: a forgotten password gets a reset link', async ({ page, agency }) => {
  await page.goto('/');
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'E-mail').fill(agency.admin.email);

  const resetResponse = page.waitForResponse(
    (response) => response.url().includes('sendOobCode') && response.request().method() === 'POST',
  );
  await getButton(page, 'Send reset link').click();

  expect(await (await resetResponse).json()).toMatchObject({ email: agency.admin.email });
  await expect(page.getByText('Check your inbox')).toBeVisible();
});

test('Sign-in: a user without an agency is asked to create or join', async ({ page }) => {
  const user = { email: createEmail(), password: PASSWORD };
  await adminSdk.auth.createUser(user);
  await page.goto('/');
  await submitSignIn(page, user);
  await expect(page.getByRole('heading', { name: 'Create or join' })).toBeVisible();

  await page.getByRole('button', { name: 'Create an agency' }).click();
  await getField(page, 'Agency name').fill('Second Attempt');
  await getField(page, 'Your name').fill('Olivia Owner');
  await getButton(page, 'Create agency').click();

  await expect(page.getByRole('heading', { name: 'Second Attempt' })).toBeVisible();
});

test('Leaving: the last admin hands over, then deletes their account', async ({ page, agency }) => {
  const booker = await agency.addUser({ role: 'staff', fullName: 'Ben Booker' });
  await signIn(page, agency.admin, '/delete-account');
  await expect(page.getByText('You are the only admin')).toBeVisible();

  await selectOption(page, 'New admin', 'Ben Booker (Staff)');
  await getButton(page, 'Make admin').click();
  await getButton(page, 'Delete my account').click();
  await confirmDeletion(page, 'not the password', 'Delete');
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
  await confirmDeletion(page, agency.admin.password, 'Delete');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await agency.listRecords('accounts')).toMatchObject([{ id: booker.id, role: 'admin' }]);
  await expect(adminSdk.auth.getUser(agency.admin.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('Leaving: closing the agency ends everyone’s access', async ({ page, agency }) => {
  const talent = await agency.addUser({ role: 'talent' });
  await signIn(page, agency.admin, '/delete-account');

  await getButton(page, 'Close agency').click();
  await confirmDeletion(page, agency.admin.password, 'Close and delete');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  await submitSignIn(page, talent);
  await expect(page.getByRole('alert')).toHaveText('Account disabled, contact your agency');
});
