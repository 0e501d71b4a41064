import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithKit } from '../../../../test/native/support/renderWithKit';
import { AppText } from '../display/AppText';
import { AppDialog } from './AppDialog';

function CoveredScreen() {
  const [isOpen, setIsOpen] = useState(true);
  const actions = [{ label: 'Close', onPress: () => setIsOpen(false) }];
  return (
    <>
      <AppText>Background</AppText>
      <AppDialog visible={isOpen} title="Dialog" actions={actions} />
    </>
  );
}

test('an open dialog hides the screen behind it from screen readers', () => {
  renderWithKit(<CoveredScreen />);

  expect(screen.queryByText('Background')).toBeNull();
});

test('closing the dialog exposes the screen again', () => {
  renderWithKit(<CoveredScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Background')).toBeOnTheScreen();
});
