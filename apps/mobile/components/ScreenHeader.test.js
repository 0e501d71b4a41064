import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { renderWithKit } from '../../../test/native/support/renderWithKit';
import { ScreenHeader } from './ScreenHeader';

test.each([
  { fontScale: 1, height: 30, fontSize: 24 },
  { fontScale: 1, height: 60, fontSize: 17 },
  { fontScale: 2, height: 42, fontSize: 24 },
  { fontScale: 2, height: 84, fontSize: 17 },
])(
  'a title of height $height at font scale $fontScale gets font size $fontSize',
  ({ fontScale, height, fontSize }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    renderWithKit(<ScreenHeader title="Maison Lumen" />);

    fireEvent(screen.getByRole('heading'), 'layout', { nativeEvent: { layout: { height } } });

    expect(screen.getByRole('heading')).toHaveStyle({ fontSize });
  },
);
