import { createParticipant } from '@callboard/core/records';
import { createAllDayInterval } from '@callboard/core/time';
import { expect, getLocalTime, signIn, test } from './support/index.js';
import { getButton } from './support/locators.js';
import { getSchedulerRow, openView } from './support/schedule.js';

// The device's clock is set to these dates, which are ahead of the server's offline window.
const DAY = '2038-05-05';
const DST_DAYS = ['2038-03-28', '2038-10-31'];

const parseTime = (time, dayKey = DAY) => Date.parse(`${dayKey}T${time}`);
const getStartField = (page) => page.getByLabel('Start', { exact: true });
const getTimeline = (page) => getButton(page, 'Start an event on this day');
const getSelectedDay = (page) => page.getByRole('radio', { checked: true });

async function openViewAt(page, user, view, now = parseTime('09:00')) {
  await signIn(page, user);
  await page.clock.setFixedTime(now);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await openView(page, view);
}

for (const dayKey of DST_DAYS) {
  test(`Planner: 10:00 on ${dayKey}, a DST transition, is on the 10:00 line`, async ({
    page,
    agency,
  }) => {
    await agency.addEvent({ title: 'Lookbook', start: parseTime('10:00', dayKey) });
    await openViewAt(page, agency.admin, 'Planner', parseTime('09:00', dayKey));

    const block = await getButton(page, 'Lookbook, 10:00–12:00').boundingBox();
    const timeline = await getTimeline(page).boundingBox();
    expect(((block.y - timeline.y) / timeline.height) * 24).toBeCloseTo(10, 1);
  });
}

test('Planner: a swipe changes the day, and a free slot starts an event on it', async ({
  page,
  agency,
}) => {
  await openViewAt(page, agency.admin, 'Planner');
  await expect(page.getByRole('img', { name: 'Now, 09:00' })).toBeInViewport();

  await page.mouse.move(320, 500);
  await page.mouse.down();
  await page.mouse.move(120, 500, { steps: 8 });
  await page.mouse.up();
  await expect(getSelectedDay(page)).toHaveAccessibleName('Thursday 6 May 2038');

  const { height } = await getTimeline(page).boundingBox();
  await getTimeline(page).click({ position: { x: 100, y: (height / 24) * 11.5 } });
  await expect(getStartField(page)).toHaveValue('2038-05-06T11:00');
});

test('Planner: a crowded hour folds into "+N more"', async ({ page, agency }) => {
  await Promise.all(
    [1, 2, 3, 4, 5, 6].map((number) =>
      agency.addEvent({ title: `Job ${number}`, start: parseTime('10:00') }),
    ),
  );
  await openViewAt(page, agency.admin, 'Planner');

  await expect(getButton(page, /^Job \d/)).toHaveCount(2);
  await getButton(page, /^\+4 more/).click();
  await expect(getButton(page.getByRole('dialog'), /Job \d/)).toHaveCount(4);
});

test('Planner: a page that is rendered ahead takes focus only once it is shown', async ({
  page,
  agency,
}) => {
  await agency.addEvent({ title: 'Runway', start: parseTime('10:00', '2038-05-06') });
  await openViewAt(page, agency.admin, 'Planner');
  const block = page.getByRole('button', { name: /^Runway/, includeHidden: true });
  await block.focus();
  await expect(block).not.toBeFocused();

  await getButton(page, 'Next day').click();
  await block.hover();
  await block.focus();
  await expect(block).toBeFocused();
});

test('Planner: a day that is chosen with the keyboard keeps the focus', async ({
  page,
  agency,
}) => {
  await openViewAt(page, agency.admin, 'Planner');

  await page.getByRole('radio', { name: 'Thursday 6 May 2038' }).press('Space');

  await expect(getSelectedDay(page)).toHaveAccessibleName('Thursday 6 May 2038');
  await expect(getSelectedDay(page)).toBeFocused();
});

for (const [eventCount, label] of [
  [1, 'Lookbook'],
  [5, '+3 more'],
]) {
  test(`Planner: a long block keeps "${label}" in view after scrolling`, async ({
    page,
    agency,
  }) => {
    const event = { title: 'Lookbook', start: parseTime('09:00'), end: parseTime('20:00') };
    await Promise.all(Array.from({ length: eventCount }, () => agency.addEvent(event)));
    await openViewAt(page, agency.admin, 'Planner');
    const nowLine = page.getByRole('img', { name: 'Now, 09:00' });
    await expect(nowLine).toBeInViewport();

    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 300);

    await expect(nowLine).not.toBeInViewport();
    await expect(page.getByText(label)).toBeInViewport();
  });
}

/** Clicks `target` after Next has rendered the new page, and before the deferred render of its targets. */
async function clickDuringTurn(page, target) {
  const elements = [await getButton(page, /^Next /).elementHandle(), await target.elementHandle()];
  await page.evaluate(async ([nextButton, targetElement]) => {
    nextButton.click();
    await Promise.resolve();
    targetElement.click();
  }, elements);
}

test('Calendar: a tap during a turn opens the day that is drawn in that cell', async ({
  page,
  agency,
}) => {
  await openViewAt(page, agency.admin, 'Calendar');

  await clickDuringTurn(page, getButton(page, /^Wednesday 12 May/));

  await expect(getSelectedDay(page)).toHaveAccessibleName('Wednesday 16 June 2038');
});

test('Planner: a tap during a turn selects a day of the week that is drawn', async ({
  page,
  agency,
}) => {
  await openViewAt(page, agency.admin, 'Planner', parseTime('09:00', '2038-05-09'));

  await clickDuringTurn(page, page.getByRole('radio', { name: 'Friday 7 May 2038' }));

  await expect(getSelectedDay(page)).toHaveAccessibleName('Friday 14 May 2038');
});

test('Planner: a tap during a turn does not open an event of the previous page', async ({
  page,
  agency,
}) => {
  await agency.addEvent({ title: 'Lookbook', start: parseTime('10:00') });
  await openViewAt(page, agency.admin, 'Planner');

  await clickDuringTurn(page, getButton(page, 'Lookbook, 10:00–12:00'));

  await expect(getSelectedDay(page)).toHaveAccessibleName('Thursday 6 May 2038');
  await expect(page.getByRole('heading', { name: 'Lookbook' })).toBeHidden();
});

test('Scheduler: Booked keeps the focus when it is toggled', async ({ page, agency }) => {
  await openViewAt(page, agency.admin, 'Scheduler');
  const toggle = page.getByRole('checkbox', { name: 'Booked people only' });

  await toggle.press('Space');

  await expect(toggle).toBeChecked();
  await expect(toggle).toBeFocused();
});

for (const [view, text, expectedLabel] of [
  ['Planner', 'Lookbook', 'Lookbook, 10:00–12:00'],
  ['Planner', 'Sun', 'Sunday 9 May 2038'],
  ['Scheduler', 'Lookbook', 'Lookbook, 10:00–12:00, Wed 5 May'],
  ['Scheduler', 'Amara O.', 'Amara Okafor'],
  ['Calendar', '23', 'Sunday 23 May 2038, no events'],
]) {
  test(`${view}: "${text}" lies under its own touch target`, async ({ page, agency }) => {
    const amara = await agency.addPerson({ fullName: 'Amara Okafor' });
    await agency.addEvent({ title: 'Lookbook', start: parseTime('10:00'), people: [amara] });
    await openViewAt(page, agency.admin, view);

    const getLabelOverText = () =>
      page
        .getByText(text, { exact: true })
        .first()
        .evaluate((element) => {
          const { x, y, width, height } = element.getBoundingClientRect();
          return document.elementFromPoint(x + width / 2, y + height / 2).ariaLabel;
        });

    await expect.poll(getLabelOverText).toBe(expectedLabel);
  });
}

test('Scheduler: options, call times and book-outs show on their rows', async ({
  page,
  agency,
}) => {
  const [noor, mei] = await Promise.all(
    ['Noor Aziz', 'Mei Kuroda'].map((fullName) => agency.addPerson({ fullName })),
  );
  const addEvent = (title, person, entry) =>
    agency.addEvent({
      title,
      start: parseTime('10:00'),
      participants: { [person.id]: createParticipant('talent', entry) },
    });
  await addEvent('Resort', noor, { booking: 'option', optionOrder: 1 });
  await addEvent('Sport', noor, { booking: 'option', optionOrder: 2 });
  await addEvent('Casting', mei, { slot: { offsetMin: 30, durationMin: 15 } });
  await agency.addRecord('bookOuts', {
    personId: mei.id,
    parentOwnerId: agency.admin.id,
    ...createAllDayInterval('2038-05-06'),
  });
  await openViewAt(page, agency.admin, 'Scheduler');

  const noorRow = getSchedulerRow(page, 'Noor Aziz');
  await expect(getButton(noorRow, /^Option conflicts for Noor Aziz/)).toBeVisible();
  await expect(getButton(noorRow, /^Sport, .*2nd option/)).toBeVisible();
  const meiRow = getSchedulerRow(page, 'Mei Kuroda');
  await expect(getButton(meiRow, /Unavailable, All day, Thu 6 May/)).toBeVisible();
  const { width, height } = await getButton(meiRow, /^Casting, 10:30–10:45/).boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('Scheduler: a free cell starts an event for its person and day', async ({ page, agency }) => {
  await agency.addPerson({ fullName: 'Amara Okafor' });
  await openViewAt(page, agency.admin, 'Scheduler');
  await page.getByRole('radio', { name: '7 days' }).click();
  await getButton(page, 'Next 7 days').click();
  await expect(getButton(page, '12–18 May, jump to date')).toBeVisible();

  const cells = getButton(page, 'Start an event for Amara Okafor');
  const { width } = await cells.boundingBox();
  await cells.click({ position: { x: (width / 7) * 2.5, y: 20 } });
  await expect(getStartField(page)).toHaveValue('2038-05-14T09:00');
  await expect(getButton(page, /^Amara Okafor/)).toBeVisible();
});

test('Scheduler: the same people stay in view when the page turns', async ({ page, agency }) => {
  const people = await Promise.all(
    Array.from({ length: 80 }, (_, position) =>
      agency.addPerson({ fullName: `Model${position + 10}` }),
    ),
  );
  for (const title of ['Runway', 'Rehearsal']) {
    await agency.addEvent({ title, start: parseTime('10:00'), people: people.slice(0, 20) });
  }
  await openViewAt(page, agency.admin, 'Scheduler');
  await getButton(page, 'Model12').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getButton(page, 'Model45')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await expect(getButton(page, 'Model44')).toBeInViewport();

  await getButton(page, 'Next 3 days').click();
  await expect(getButton(page, 'Model44')).toBeInViewport();
});

test('Calendar: jump to a month whose grid starts in the one before, and return to today', async ({
  page,
  agency,
}) => {
  await openViewAt(page, agency.admin, 'Calendar');
  await getButton(page, /jump to date/).click();
  const dialog = page.getByRole('dialog');
  await getButton(dialog, 'Next month').click({ clickCount: 3 });
  await getButton(dialog, 'Tuesday 10 August 2038').click();

  const dayCells = getButton(page, /, no events$/);
  await expect(dayCells.nth(0)).toHaveAccessibleName(/^Monday 26 July/);
  await expect(dayCells.nth(6)).toHaveAccessibleName(/^Sunday 1 August/);

  await openView(page, 'Planner');
  await expect(getSelectedDay(page)).toHaveAccessibleName('Tuesday 10 August 2038');
  await getButton(page, 'Today').click();
  await expect(getSelectedDay(page)).toHaveAccessibleName('Wednesday 5 May 2038');
});

test('Calendar: an older month needs a connection, and then loads', async ({
  page,
  context,
  agency,
}) => {
  const now = new Date();
  const start = new Date(now.getFullYear(), now.getMonth() - 4, 15, 10).getTime();
  await agency.addEvent({ start }, { updatedAt: start });
  await signIn(page, agency.admin);
  await openView(page, 'Calendar');

  await context.setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await getButton(page, 'Previous month').click({ clickCount: 4 });
  await expect(page.getByText('Needs connection')).toBeVisible();

  await context.setOffline(false);
  await expect(getButton(page, / 15 .*, 1 event$/)).toBeVisible();
});

test('A US device has weeks from Sunday and 12-hour times', async ({ agency, openDevice }) => {
  await agency.addEvent({ title: 'Lookbook', start: getLocalTime(1, '14:00') });
  const page = await openDevice(agency.admin, { locale: 'en-US' });

  await expect(getButton(page, /Lookbook/)).toContainText('2:00 PM');
  await openView(page, 'Planner');
  await expect(page.getByRole('radio').first()).toHaveAccessibleName(/^Sunday/);
});
