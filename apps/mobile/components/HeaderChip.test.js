import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { renderWithKit } from '../../../test/native/support/renderWithKit';
import { HeaderChip } from './HeaderChip';

function renderChip(fontScale) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  renderWithKit(<HeaderChip icon="calendar-search" label="Who is free" onPress={() => {}} />);
}

test('normal text draws the label', () => {
  renderChip(1);

  expect(screen.getByText('Who is free')).toBeOnTheScreen();
});

test('large text keeps the label only as the accessible name', () => {
  renderChip(2);

  expect(screen.getByRole('button', { name: 'Who is free' })).not.toHaveTextContent(/Who is free/);
});
