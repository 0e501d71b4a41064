const SIGN_IN_TIMEOUT_MS = 60_000;

/** Fills in and submits the sign-in form that `page` shows. */
export async function submitSignIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email, { timeout: SIGN_IN_TIMEOUT_MS });
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Opens the app, signs in as `user`, waits for the tabs, and then opens `path` if one is given. */
export async function signIn(page, user, path) {
  await page.goto('/');
  await submitSignIn(page, user);
  await page.getByRole('tab').first().waitFor({ timeout: SIGN_IN_TIMEOUT_MS });
  if (path) await page.goto(path);
}
