import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderWithKit } from '../../../../test/native/support/renderWithKit';
import { Overlay } from './Overlay';

function renderOverlay({ isKeyboardVisible }) {
  const onDismiss = jest.fn();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  renderWithKit(<Overlay label="Message" onDismiss={onDismiss} />);
  return onDismiss;
}

function pressBackdrop() {
  const backdrop = screen.getByLabelText('Message').find(({ props }) => props.onResponderRelease);
  fireEvent(backdrop, 'responderRelease', { preventDefault() {} });
}

test('opening an overlay hides the keyboard of the field behind it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderOverlay({ isKeyboardVisible: true });

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a tap on the backdrop closes the overlay', () => {
  const onDismiss = renderOverlay({ isKeyboardVisible: false });

  pressBackdrop();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a tap on the backdrop keeps the overlay open while the keyboard is visible', () => {
  const onDismiss = renderOverlay({ isKeyboardVisible: true });

  pressBackdrop();

  expect(onDismiss).not.toHaveBeenCalled();
});
