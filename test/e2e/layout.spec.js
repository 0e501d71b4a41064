import { createTestAgency, expect, signIn, test } from './support/index.js';

test('Layout: a long e-mail address stays inside a 320 px screen', async ({ page, agency }) => {
  const email = 'aleksandra.konstantinopolskaya@internationalmodels.example.com';
  const person = await agency.addPerson({ kind: 'client', fullName: 'Aleksandra', email });
  await page.setViewportSize({ width: 320, height: 900 });

  await signIn(page, agency.admin, `/people/${person.id}`);

  await expect(page.getByText(email)).toBeInViewport({ ratio: 1 });
});

test('Layout: a list marks the row that is open beside it', async ({ page, agency }) => {
  await agency.addPerson({ kind: 'talent', fullName: 'Amara Okafor' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, agency.admin, '/people');

  await page.getByRole('button', { name: /^Amara Okafor/ }).click();

  await expect(page.locator('[aria-current]')).toContainText('Amara Okafor');
});

test('Layout: Home shows the whole of a three-word agency name', async ({ page }) => {
  const name = 'Maison Lumen Models';
  const agency = await createTestAgency({ name });

  await signIn(page, agency.admin);

  const overflow = await page.getByRole('heading', { name }).evaluate((heading) => ({
    width: heading.scrollWidth - heading.clientWidth,
    height: heading.scrollHeight - heading.clientHeight,
  }));
  expect(overflow).toEqual({ width: 0, height: 0 });
});
