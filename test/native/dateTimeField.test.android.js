import { DateTimeField } from '@callboard/ui';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithKit } from './support/renderWithKit';

const INITIAL_TIME = new Date(2027, 0, 15, 14, 0).getTime();

const getOpenedModes = () => DateTimePickerAndroid.open.mock.calls.map(([{ mode }]) => mode);
const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
const pickDate = (date) => act(() => getOpenDialog().onValueChange({}, date));

function openField(fieldProps) {
  const onChange = jest.fn();
  DateTimePickerAndroid.open.mockClear();
  renderWithKit(
    <DateTimeField label="Start" value={INITIAL_TIME} onChange={onChange} {...fieldProps} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return onChange;
}

test('asks for the date, then for the time on that date', () => {
  const onChange = openField();

  pickDate(new Date(2027, 1, 3, 14, 0));
  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: new Date(2027, 1, 3, 14, 0) });
  pickDate(new Date(2027, 1, 3, 9, 30, 12));

  expect(onChange.mock.calls).toEqual([[new Date(2027, 1, 3, 9, 30).getTime()]]);
});

test('cancelling the time leaves the value unchanged and reopens no dialog', () => {
  const onChange = openField();

  pickDate(new Date(2027, 1, 3, 14, 0));
  screen.rerender(<DateTimeField label="Start" value={INITIAL_TIME} onChange={onChange} />);
  act(() => getOpenDialog().onDismiss());

  expect(onChange).not.toHaveBeenCalled();
  expect(getOpenedModes()).toEqual(['date', 'time']);
});

test('date mode reports the local day', () => {
  const onChange = openField({ mode: 'date', value: '2027-06-10' });
  expect(getOpenDialog().value).toEqual(new Date(2027, 5, 10));

  pickDate(new Date(2027, 5, 11, 23, 59));

  expect(onChange.mock.calls).toEqual([['2027-06-11']]);
});

test('utc shows and picks the UTC clock', () => {
  openField({ utc: true, value: Date.UTC(2027, 2, 28, 2, 30) });

  expect(screen.getByText(/Sun 28 Mar( 2027)?, 0?2:30/)).toBeOnTheScreen();
  expect(getOpenDialog().timeZoneName).toBe('UTC');
});
