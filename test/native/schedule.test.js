import { createParticipant, HOUR_MS, MINUTE_MS } from '@callboard/core/records';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as eventTags from '../../apps/mobile/components/eventCardParts/EventTags';
import * as dayNumber from '../../apps/mobile/screens/schedule/dated/DayNumber';
import * as blockTitle from '../../apps/mobile/screens/schedule/planner/BlockTitle';
import * as schedulerBlock from '../../apps/mobile/screens/schedule/scheduler/SchedulerBlock';
import { createAgencyServer, renderApp } from './support';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name) => fireEvent.press(screen.getByLabelText(name));

/** Renders Home at 09:00 on 14 January, with two events on that day and one on the next. */
async function renderView(viewName, now = '2027-01-14T09:00') {
  jest.useFakeTimers({ now: Date.parse(now), advanceTimers: true });
  const server = createAgencyServer();
  const bookings = [
    ['Lookbook', 'Amara', '2027-01-14T10:00'],
    ['Denim', 'Jonas', '2027-01-14T14:00'],
    ['Runway', 'Mei', '2027-01-15T10:00'],
  ];
  for (const [title, fullName, startText] of bookings) {
    const start = Date.parse(startText);
    const participants = { [fullName]: createParticipant('talent') };
    server.addRecord('people', { fullName }, { id: fullName });
    server.addRecord(
      'events',
      { title, typeId: 'shoot', start, end: start + HOUR_MS, participants },
      { id: title },
    );
  }
  await renderApp({ server });
  fireEvent.press(await screen.findByRole('tab', { name: viewName }));
  await advanceTime(1000);
  return server;
}

afterEach(() => jest.useRealTimers());

// Each spied component is not memoised and occurs once per row, so it renders whenever its row does.
test.each([
  ['Upcoming', eventTags, ({ event }) => event.id, 'Denim'],
  ['Groups', eventTags, ({ event }) => event.id, 'Denim'],
  ['Planner', blockTitle, ({ appearance }) => appearance.title, 'Denim'],
  ['Scheduler', schedulerBlock, ({ personId }) => personId, 'Jonas'],
  ['Calendar', dayNumber, ({ value }) => value, 14],
])(
  '%s re-renders only the row that a colleague’s edit touches',
  async (viewName, rowModule, getRowId, expectedRowId) => {
    const renderSpy = jest.spyOn(rowModule, Object.keys(rowModule)[0]);
    const server = await renderView(viewName);
    renderSpy.mockClear();

    await act(async () => server.updateRecord('events', 'Denim', { typeId: 'show' }));
    await advanceTime(1000);

    const rowIds = renderSpy.mock.calls.map(([props]) => getRowId(props));
    expect(new Set(rowIds)).toEqual(new Set([expectedRowId]));
  },
);

test('the next page is rendered ahead, hidden from accessibility until it is shown', async () => {
  await renderView('Planner');
  expect(screen.queryByLabelText(/^Runway/)).toBeNull();
  const hiddenBlock = screen.getByLabelText(/^Runway/, { includeHiddenElements: true });

  pressButton('Next day');
  expect(screen.getByLabelText(/^Runway/) === hiddenBlock).toBe(true);
});

test('a block that reuses the views of the previous page opens its own event', async () => {
  await renderView('Planner', '2027-01-12T09:00');
  pressButton('Thursday 14 January 2027');
  pressButton('Friday 15 January 2027');

  pressButton(/^Runway/);

  expect(await screen.findByRole('heading', { name: 'Runway' })).toBeOnTheScreen();
});

test('the view tree does not grow over 200 page turns', async () => {
  await renderView('Planner');
  const countViews = () => screen.root.findAll((node) => typeof node.type === 'string').length;
  const initialViewCount = countViews();

  for (const buttonName of ['Next day', 'Previous day']) {
    const button = screen.getByLabelText(buttonName);
    for (let turn = 1; turn <= 100; turn += 1) {
      fireEvent.press(button);
      if (turn % 5 === 0) await advanceTime(1000);
    }
  }
  expect(countViews()).toBe(initialViewCount);
});

test('the Planner moves on to the new day at midnight', async () => {
  await renderView('Planner', '2027-01-14T23:50');
  await advanceTime(10 * MINUTE_MS);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Friday 15 January 2027',
  );
});

test('Upcoming renames "Tomorrow" to "Today" at midnight', async () => {
  await renderView('Upcoming', '2027-01-14T23:50');
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();

  await advanceTime(10 * MINUTE_MS);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('the person filter lapses when its person is deleted', async () => {
  const server = await renderView('Upcoming');
  pressButton('Filter by person: Everyone');
  fireEvent.press(await screen.findByText('Amara'));
  expect(screen.queryByText('Denim')).toBeNull();

  await act(async () =>
    server.updateRecord('people', 'Amara', { deleted: true, deletedAt: Date.now() }),
  );
  expect(await screen.findByText('Denim')).toBeOnTheScreen();
});
