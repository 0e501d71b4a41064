import { DateTimeField } from '@callboard/ui';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithKit } from './support/renderWithKit';

const PICKED_DATE = new Date(2027, 1, 3, 9, 30);

test.each([
  { buttonName: 'Done', expectedCalls: [[PICKED_DATE.getTime()]] },
  { buttonName: 'Cancel', expectedCalls: [] },
])(
  'the picked time is reported only on Done: $buttonName',
  async ({ buttonName, expectedCalls }) => {
    const onChange = jest.fn();
    renderWithKit(<DateTimeField label="Start" value={null} onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: 'Start' }));
    const button = await screen.findByRole('button', { name: buttonName });

    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, PICKED_DATE);
    fireEvent.press(button);

    expect(onChange.mock.calls).toEqual(expectedCalls);
  },
);
