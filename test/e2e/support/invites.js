import { getButton, getField } from './locators.js';

export async function readInviteCode(page) {
  const dialog = page.getByRole('dialog', { name: 'Invite code' });
  const code = await dialog.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await getButton(dialog, 'Done').click();
  return code;
}

export async function submitJoin(page, { code, email }) {
  await getField(page, 'Invite code').fill(code);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Join agency').click();
}
