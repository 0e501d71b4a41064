import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { renderWithKit } from '../../../../test/native/support/renderWithKit';
import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 'draft', label: 'Draft' },
  { value: 'done', label: 'Done' },
];

function openField(fieldProps) {
  const onChange = jest.fn();
  // The list opens only once its anchor has been measured.
  View.prototype.measureInWindow.mockImplementation((callback) => callback(16, 100, 358, 50));
  renderWithKit(
    <SelectField
      label="Status"
      options={OPTIONS}
      value="draft"
      onChange={onChange}
      {...fieldProps}
    />,
  );
  fireEvent.press(screen.getByRole('combobox', { name: 'Status', expanded: false }));
  return onChange;
}

test('exposes the expanded state and the selected option', () => {
  openField();

  expect(screen.getByRole('combobox', { name: 'Status' })).toBeExpanded();
  expect(screen.getByRole('option', { name: 'Draft' })).toBeSelected();
});

test('choosing an option reports its value and closes the list', () => {
  const onChange = openField();

  fireEvent.press(screen.getByRole('option', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['done']]);
  expect(screen.queryByRole('option')).toBeNull();
});

test('None clears a clearable field', () => {
  const onChange = openField({ clearable: true });

  fireEvent.press(screen.getByRole('option', { name: 'None' }));

  expect(onChange.mock.calls).toEqual([[null]]);
});
