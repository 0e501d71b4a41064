import { expect, signIn, test } from './support/index.js';
import { getButton, getField } from './support/locators.js';

test('People: a talent is added with sizes as typed, after correcting the errors', async ({
  page,
  agency,
}) => {
  await signIn(page, agency.admin);
  await page.getByRole('tab', { name: 'People' }).click();
  await page.getByRole('tab', { name: 'Talent' }).click();
  await expect(page.getByRole('heading', { name: 'No talents yet' })).toBeVisible();
  await getButton(page, 'Add a person').click();

  await getField(page, 'Height').fill('177,5');
  await getField(page, 'Waist').fill('301');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Name is required')).toBeVisible();
  await expect(page.getByText('Enter a size between 1 and 300')).toBeVisible();

  await getField(page, 'Name').fill('Zoë Laurent');
  await getField(page, 'Waist').fill('24 in');
  await page.getByRole('checkbox', { name: 'Women' }).click();
  await getField(page, 'Add a tag').fill('Curve');
  await getField(page, 'Notes').fill('Prefers mornings');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('group', { name: 'Height 177.5 cm' })).toBeVisible();
  await expect
    .poll(() => agency.listRecords('people'))
    .toContainEqual(
      expect.objectContaining({
        fullName: 'Zoë Laurent',
        sizes: { height_cm: 177.5, waist_cm: 60.96 },
        tags: ['Women', 'Curve'],
        notes: 'Prefers mornings',
      }),
    );
});

test('People: search ignores case and accents, within the chosen tab', async ({ page, agency }) => {
  await agency.addPerson({ fullName: 'Łukasz Nowak' });
  await agency.addPerson({ fullName: 'Søren Holm', kind: 'client' });
  await signIn(page, agency.admin);
  await page.getByRole('tab', { name: 'People' }).click();

  await page.getByRole('searchbox', { name: 'Search people' }).fill('LUKASZ');
  await expect(page.getByRole('button', { name: /Nowak|Holm/ })).toHaveText([/Łukasz Nowak/]);
  await page.getByRole('tab', { name: 'Client' }).click();
  await expect(page.getByRole('heading', { name: 'No one found' })).toBeVisible();
});

test("People: an edit in inches keeps untouched sizes and a colleague's change", async ({
  page,
  agency,
}) => {
  const { id } = await agency.addPerson({
    fullName: 'Amara Okafor',
    sizes: { height_cm: 178, bust_cm: 82 },
  });
  await signIn(page, agency.admin, `/people/${id}`);
  await getButton(page, 'Edit').click();
  await getField(page, 'Hips').fill('89');
  await getButton(page, 'Show sizes in feet and inches').click();
  await expect(getField(page, 'Height')).toHaveValue(`5'10"`);

  await agency.updateRecord('people', id, { notes: 'From a colleague' });
  await getField(page, 'Height').fill('5 ft 10.5');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => agency.getRecord('people', id))
    .toMatchObject({
      sizes: { height_cm: 179.07, bust_cm: 82, hips_cm: 89 },
      notes: 'From a colleague',
    });
});

test('People: a talent edits only their own profile fields', async ({ page, agency }) => {
  const talent = await agency.addUser({
    role: 'talent',
    fullName: 'Mei Kuroda',
    person: { notes: 'Private' },
  });
  await signIn(page, talent, `/person-form?personId=${talent.personId}`);

  await getField(page, 'Phone').fill('+44 7700 900123');
  await expect(page.getByRole('textbox', { name: /Notes|tag/ })).toHaveCount(0);
  await expect(page.getByRole('radiogroup', { name: 'Kind' })).toHaveCount(0);
  await getButton(page, 'Save').click();

  await expect
    .poll(() => agency.getRecord('people', talent.personId))
    .toMatchObject({ phone: '+44 7700 900123', notes: 'Private' });
});

test('People: the comp card prints the name as text, without contact details', async ({
  page,
  agency,
}) => {
  const { id } = await agency.addPerson({
    fullName: 'Amara <b>Okafor</b>',
    phone: '555 0100',
    sizes: { height_cm: 178 },
  });
  await signIn(page, agency.admin, `/people/${id}`);
  await getButton(page, 'Comp card').click();

  const card = page.frameLocator('iframe[title$="comp card"]').locator('body');
  await expect(card).toContainText(/Amara <b>Okafor<\/b>.*178 cm/s);
  await expect(card).not.toContainText('555 0100');
});
