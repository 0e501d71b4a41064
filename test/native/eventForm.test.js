import { HOUR_MS } from '@callboard/core/records';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, ScrollView, View } from 'react-native';
import { createAgencyServer, renderApp } from './support';

const START = Date.UTC(2099, 5, 10, 14, 15);

async function openEventForm(values) {
  const server = createAgencyServer();
  const { id } = server.addRecord('events', {
    title: 'Editorial',
    typeId: 'shoot',
    start: START,
    end: START + HOUR_MS,
    ...values,
  });
  await renderApp({ server, path: `event-form?eventId=${id}` });
  return () => server.getRecord('events', id);
}

/** The form runs the system pickers in UTC, so `date` holds the clock reading in its UTC fields. */
async function pickStart(date) {
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  if (Platform.OS === 'android') {
    const confirmDialog = () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
    await act(async () => confirmDialog());
    await act(async () => confirmDialog());
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));
  }
}

test("a start picked for a job abroad is read in the job's zone", async () => {
  const getEvent = await openEventForm({ timeZone: 'Asia/Tokyo' });

  await pickStart(new Date('2099-06-12T09:00Z'));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  const start = Date.parse('2099-06-12T09:00+09:00');
  await waitFor(() => expect(getEvent()).toMatchObject({ start, end: start + HOUR_MS }));
});

test('turning All day on and off again keeps the hours', async () => {
  const getEvent = await openEventForm();

  fireEvent.press(screen.getByRole('checkbox', { name: 'All day' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'All day', checked: true }));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Cover');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(getEvent()).toMatchObject({ title: 'Cover', start: START, allDay: false }),
  );
});

test('a failed save scrolls to an invalid field that is not a text input', async () => {
  await openEventForm({ end: START - HOUR_MS });
  View.prototype.measureLayout.mockImplementation((_, callback) => callback(16, 900));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('End must be after the start');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 836 });
});
