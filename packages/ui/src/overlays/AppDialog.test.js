import { screen } from '@testing-library/react-native';
import { renderWithKit } from '../../../../test/native/support/renderWithKit';
import { AppDialog } from './AppDialog';

test('the error is outside the scrolling content', () => {
  renderWithKit(<AppDialog visible title="Notify participants?" error="Could not send" />);

  const scrollView = screen.UNSAFE_getByType('RCTScrollView');

  expect(scrollView).not.toContainElement(screen.getByText('Could not send'));
});
