import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithKit } from '../../../../test/native/support/renderWithKit';
import { AppButton } from './AppButton';

test.each(['numberOfLines', 'maxFontSizeMultiplier'])('the label has no %s limit', (propName) => {
  renderWithKit(<AppButton label="Discard and sign out" onPress={() => {}} />);

  expect(screen.getByText('Discard and sign out')).not.toHaveProp(propName);
});

test.each([
  { state: 'enabled', props: {}, callCount: 1 },
  { state: 'disabled', props: { disabled: true }, callCount: 0 },
  { state: 'loading', props: { loading: true }, callCount: 0 },
])('a press while $state calls onPress $callCount times', ({ props, callCount }) => {
  const onPress = jest.fn();
  renderWithKit(<AppButton label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(callCount);
});

test('a loading button is busy to a screen reader', () => {
  renderWithKit(<AppButton loading label="Save" onPress={() => {}} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
