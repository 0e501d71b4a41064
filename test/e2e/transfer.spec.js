import { readFile } from 'node:fs/promises';
import { createCalendar, createWorkbook } from '../files/index.js';
import { expect, getLocalTime, signIn, test } from './support/index.js';
import { getButton, getVisibleText, selectMenuItem } from './support/locators.js';

const formatUtc = (time) => new Date(time).toISOString().replace(/[-:]|\.000/g, '');
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

function createEventLines(title, dayOffset, ...lines) {
  const start = formatUtc(getLocalTime(dayOffset, '10:00'));
  return [`UID:${title}`, `SUMMARY:${title}`, `DTSTART:${start}`, 'DURATION:PT2H', ...lines];
}

async function chooseFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose a file|Import another file|Change)$/ }).click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

async function downloadFile(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path(), 'utf8');
}

test('Import: a roster and a calendar appear in the Scheduler, and are not added twice', async ({
  page,
  agency,
  openDevice,
}) => {
  const roster = createWorkbook({
    Roster: [
      ['Spring board'],
      ['First name', 'Surname', 'Write to', 'Phone', 'Waist'],
      ['Zoë', 'Lund', 'zoe@example.com', '0039 055 123456', 24],
      [null, null, null, '0551', null],
    ],
  });
  const calendar = createCalendar(
    createEventLines('Lookbook', 1, 'ATTENDEE:mailto:zoe@example.com', 'DESCRIPTION:Rate 900'),
    createEventLines('Last season', -200),
  );
  const booker = await agency.addUser({ role: 'staff' });
  await signIn(page, booker, '/import');

  await chooseFile(page, 'roster.xlsx', roster);
  await expect(getButton(page, 'Answer 1 question first')).toBeDisabled();
  await page.getByRole('radio', { name: 'Inches' }).click();
  await getButton(page, 'Column Write to: Add to notes').click();
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await openTab(page, 'Problems');
  await expect(page.getByText('Row 4')).toBeVisible();
  await expect(page.getByText('Has no name.')).toBeVisible();
  expect(await agency.listRecords('people')).toHaveLength(2);
  await getButton(page, 'Import 1 person').click();
  await expect(page.getByRole('heading', { name: '1 person added' })).toBeVisible();

  await chooseFile(page, 'diary.ics', calendar);
  await getButton(page, 'Import 2 events').click();
  await getButton(page, 'View schedule').click();
  await openTab(page, 'Scheduler');
  const row = page.getByRole('listitem').filter({ has: getButton(page, 'Zoë Lund') });
  await expect(row.getByRole('button', { name: /^Lookbook, 10:00–12:00/ })).toBeVisible();

  await expect.poll(() => agency.listRecords('events')).toHaveLength(2);
  expect(await agency.listRecords('people')).toContainEqual(
    expect.objectContaining({
      phone: '0039 055 123456',
      sizes: { waist_cm: 60.96 },
      createdBy: booker.id,
    }),
  );
  expect(await agency.listRecords('notificationLogs')).toEqual([]);

  // This device's offline copy does not hold last season's event.
  const secondPage = await openDevice(agency.admin, { path: '/import' });
  await chooseFile(secondPage, 'diary.ics', calendar);
  await expect(getButton(secondPage, '2 Already here')).toBeVisible();
  await expect(getButton(secondPage, 'Nothing new to import')).toBeDisabled();
});

test('Export: an admin saves people, a calendar, a person and the whole agency', async ({
  page,
  agency,
}) => {
  const zoe = await agency.addPerson({ fullName: 'Zoë Lund', phone: '+39 055 123456' });
  await agency.addEvent({ title: 'Lookbook', agencyNotes: 'Rate 900', people: [zoe] });
  await agency.addEvent({ title: 'Team meeting' });
  await agency.addEvent({
    title: 'Last season',
    start: getLocalTime(-200, '10:00'),
    people: [zoe],
  });
  await signIn(page, agency.admin, '/export');
  const downloadByButton = (name) => downloadFile(page, () => getButton(page, name).click());
  const downloadByMenu = (name) =>
    downloadFile(page, () => selectMenuItem(page, 'More actions', name));
  const listTitles = (calendar) => calendar.match(/(?<=^SUMMARY:).*/gm).sort();

  expect(await downloadByButton('Export CSV')).toContain(`Zoë Lund,Talent,"'+39 055 123456"`);
  await expect(getVisibleText(page, 'Exported 2 people')).toBeVisible();

  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  const calendar = await downloadByButton('Export calendar');
  expect(listTitles(calendar)).toEqual(['Last season', 'Lookbook', 'Team meeting']);
  expect(calendar).not.toContain('Rate 900');
  await page.getByRole('switch', { name: 'Include agency-only details' }).click();
  expect(await downloadByButton('Export calendar')).toContain('Rate 900');

  const archive = JSON.parse(await downloadByButton('Export everything'));
  expect([archive.people.length, archive.events.length]).toEqual([2, 3]);

  await page.goto(`/people/${zoe.id}`);
  expect(listTitles(await downloadByMenu('Export schedule'))).toEqual(['Lookbook']);
  expect(JSON.parse(await downloadByMenu('Export all their data')).events).toHaveLength(2);

  await page.goto('/import');
  await chooseFile(page, 'export.ics', calendar);
  await expect(getButton(page, '3 Already here')).toBeVisible();
});

test('Export: a booker with scope own saves only their own events', async ({ page, agency }) => {
  const grants = [{ area: 'events', actions: ['view', 'create'], scope: 'own' }];
  const booker = await agency.addUser({ role: 'staff', grants });
  await agency.addEvent({ title: 'Mine' }, { createdBy: booker.id });
  await agency.addEvent({ title: 'Not mine' });
  await signIn(page, booker, '/export');

  const calendar = await downloadFile(page, () => getButton(page, 'Export calendar').click());
  expect(calendar.match(/^SUMMARY:.*/gm)).toEqual(['SUMMARY:Mine']);
  await expect(page.getByRole('button', { name: /^Export/ })).toHaveCount(1);
});
