import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { renderWithKit } from '../../../../test/native/support/renderWithKit';
import { ItemRow } from './ItemRow';

test.each([
  [0.8, 1],
  [1, 1],
  [2, 2],
])('at font scale %d, a one-line title may take %d lines', (fontScale, expectedLineCount) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

  renderWithKit(<ItemRow title="Amara Okafor" numberOfLines={1} />);

  expect(screen.getByText('Amara Okafor')).toHaveProp('numberOfLines', expectedLineCount);
});
