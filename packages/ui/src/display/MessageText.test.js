import { screen } from '@testing-library/react-native';
import { renderWithKit } from '../../../../test/native/support/renderWithKit';
import { MessageText } from './MessageText';

test.each([
  ['نور is unavailable', '\u200Eنور is unavailable'],
  ['נועה is unavailable', '\u200Eנועה is unavailable'],
  ['Zoë is unavailable', 'Zoë is unavailable'],
])('"%s" starts with a left-to-right character', (message, expected) => {
  renderWithKit(<MessageText>{message}</MessageText>);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
