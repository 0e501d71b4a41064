import { declineNotifyPrompt, getNotifyPrompt } from './support/eventForm.js';
import { expect, signIn, test } from './support/index.js';
import { getButton, getField, getVisibleText } from './support/locators.js';

async function readPushSettings(agency, user) {
  const snapshot = await agency.ref.collection('accounts').doc(`${user.id}/private/push`).get();
  return snapshot.data();
}

async function openTalentDevice({ agency, openDevice }) {
  const talent = await agency.addUser({ role: 'talent', fullName: 'Amara Okafor' });
  const talentPage = await openDevice(talent);
  await expect
    .poll(() => readPushSettings(agency, talent))
    .toEqual({ pushTokens: [expect.any(String)] });
  return { talent, talentPage };
}

async function sendNotice(page) {
  await getButton(page, 'Notify').click();
  await getButton(page, 'Send').click();
}

test('Acceptance 10: Notify logs sent and no_account, and the talent gets a push', async ({
  page,
  agency,
  openDevice,
}) => {
  const { talent, talentPage } = await openTalentDevice({ agency, openDevice });
  const client = await agency.addPerson({ fullName: 'Harbor & Vale', kind: 'client' });
  const event = await agency.addEvent({ title: 'Spring lookbook', people: [talent, client] });
  await signIn(page, agency.admin, `/events/${event.id}`);

  await sendNotice(page);

  const push = talentPage.getByRole('status', { name: 'Push notification' });
  await expect(push).toContainText('Spring lookbook updated: ');
  await push.getByRole('link').click();
  await expect(talentPage.getByRole('heading', { name: 'Spring lookbook' })).toBeVisible();
  await expect(getVisibleText(page, /^Amara OkaforSent$|^AOAmara OkaforSent$/)).toBeVisible();
  await expect(getVisibleText(page, 'Tell them yourself')).toBeVisible();
  const [log] = await agency.listRecords('notificationLogs');
  expect(log.recipients).toMatchObject([
    { personId: talent.personId, delivered: 'sent' },
    { personId: client.id, delivered: 'no_account' },
  ]);
});

test('a retry after a lost response sends no second notice', async ({ page, agency }) => {
  const event = await agency.addEvent({
    people: [await agency.addPerson({ fullName: 'Mei Kuroda' })],
  });
  await signIn(page, agency.admin, `/events/${event.id}`);
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/notifyParticipants', dropResponse, { times: 1 });

  await sendNotice(page);
  await expect(getNotifyPrompt(page)).toContainText('Needs connection');
  await getButton(page, 'Send').click();

  await expect(getNotifyPrompt(page)).toBeHidden();
  expect(await agency.listRecords('notificationLogs')).toHaveLength(1);
});

test('offline, Notify needs a connection and the event says that it changed', async ({
  page,
  context,
  agency,
}) => {
  const event = await agency.addEvent({
    people: [await agency.addPerson({ fullName: 'Mei Kuroda' })],
  });
  await signIn(page, agency.admin, `/events/${event.id}`);
  await sendNotice(page);
  await expect(getNotifyPrompt(page)).toBeHidden();
  await expect(getVisibleText(page, 'Updates sent')).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Edit').click();
  await getField(page, 'Location').fill('Pier Studios');
  await getButton(page, 'Save').click();

  await expect(getNotifyPrompt(page)).toContainText('Needs connection');
  await expect(getButton(page, 'Send')).toBeDisabled();
  await declineNotifyPrompt(page);
  await expect(getVisibleText(page, 'Changed since the last update was sent')).toBeVisible();
});

test("the switch turns pushes off, and sign-out removes the device's token", async ({
  agency,
  openDevice,
}) => {
  const { talent, talentPage } = await openTalentDevice({ agency, openDevice });
  await talentPage.getByRole('tab', { name: 'My Profile' }).click();

  await talentPage.getByRole('switch', { name: 'Notifications' }).click();
  await getButton(talentPage, /^Sign out/).click();

  await expect
    .poll(() => readPushSettings(agency, talent))
    .toEqual({ pushTokens: [], notificationsEnabled: false });
});
