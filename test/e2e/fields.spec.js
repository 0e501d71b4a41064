import { EVENT_TYPE_COLORS } from '@callboard/core/records';
import { expect, signIn, test } from './support/index.js';
import { getButton, getField, selectOption } from './support/locators.js';

const addFieldDefs = (agency, definitions) =>
  Promise.all(
    definitions.map((values, order) =>
      agency.addRecord('fieldDefs', { target: 'event', order, ...values }),
    ),
  );

async function openSetting(page, name) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

async function returnToHome(page) {
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
}

test('Acceptance 5: the number field "Rate" rejects "abc", and saves and shows 250', async ({
  page,
  agency,
}) => {
  await signIn(page, agency.admin);
  await openSetting(page, 'Custom fields');
  await getButton(page, 'Add a field').click();
  await getField(page, 'Name').fill('Rate');
  await selectOption(page, 'Type', 'Number');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Rate Number · Agency only')).toBeVisible();
  await returnToHome(page);

  await getButton(page, 'New event').click();
  await getField(page, 'Title').fill('Spring lookbook');
  await getField(page, 'Rate').fill('abc');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Rate must be a number');
  await expect(getField(page, 'Rate')).toBeFocused();

  await getField(page, 'Rate').fill('250');
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Spring lookbook' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rate' })).toContainText('250');
  await expect
    .poll(async () =>
      (await agency.listRecords('events')).map(({ custom }) => Object.values(custom)),
    )
    .toEqual([[250]]);
});

test('Fields: text, date, select and yes-or-no values read the same in another zone', async ({
  page,
  agency,
  openDevice,
}) => {
  await addFieldDefs(agency, [
    { name: 'Brief', type: 'text' },
    { name: 'Due', type: 'date' },
    { name: 'Usage', type: 'select', options: ['Web', 'Print'] },
    { name: 'Paid', type: 'bool' },
  ]);
  await agency.addEvent();
  await signIn(page, agency.admin);
  await getButton(page, /Test shoot/).click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Brief').fill('Denim');
  await getField(page, 'Due').fill('2027-06-10');
  await selectOption(page, 'Usage', 'Print');
  await page.getByRole('switch', { name: 'Paid' }).click();
  await getButton(page, 'Save').click();

  const otherPage = await openDevice(agency.admin, { timezoneId: 'America/Los_Angeles' });
  await getButton(otherPage, /Test shoot/).click();
  await expect(otherPage.getByRole('group', { name: 'agency only' })).toHaveText([
    /Denim/,
    /10 Jun 2027/,
    /Print/,
    /Yes/,
  ]);
});

test('Fields: definitions are reordered', async ({ page, agency }) => {
  await addFieldDefs(
    agency,
    ['Rate', 'Usage', 'Brief'].map((name) => ({ name, type: 'text' })),
  );
  await signIn(page, agency.admin);
  await openSetting(page, 'Custom fields');
  await getButton(page, 'Move Brief up').click();
  await expect(getButton(page, /Agency only/)).toHaveText([/Rate/, /Brief/, /Usage/]);
});

test('Fields: deleting a definition hides its values and rewrites no event', async ({
  page,
  agency,
}) => {
  const [rate] = await addFieldDefs(agency, [{ name: 'Rate', type: 'number' }]);
  const event = await agency.addEvent({ custom: { [rate.id]: 250 } });
  await signIn(page, agency.admin);
  await openSetting(page, 'Custom fields');
  await getButton(page, /^Rate/).click();
  await expect(page.getByRole('combobox', { name: 'Type' })).toBeDisabled();
  await getButton(page, 'Delete field').click();
  await getButton(page, 'Delete').click();
  await expect.poll(() => agency.getRecord('fieldDefs', rate.id)).toMatchObject({ deleted: true });

  await returnToHome(page);
  await getButton(page, /Test shoot/).click();
  await expect(page.getByRole('heading', { name: 'Test shoot' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rate' })).toHaveCount(0);
  expect(await agency.getRecord('events', event.id)).toMatchObject({
    custom: event.custom,
    revision: event.revision,
  });
});

test('Fields: an event type is renamed and recoloured', async ({ page, agency }) => {
  await signIn(page, agency.admin);
  await openSetting(page, 'Event types');
  await getButton(page, 'Shoot').click();
  await getField(page, 'Name').fill('Photo shoot');
  await page.getByRole('radio', { name: 'Pink' }).click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => agency.getRecord('eventTypes', 'shoot'))
    .toMatchObject({ name: 'Photo shoot', color: EVENT_TYPE_COLORS.Pink });
});
