import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { pressButton } from '../../../../test/native/support/pressButton';
import { renderWithKit } from '../../../../test/native/support/renderWithKit';
import { AppButton } from '../controls/AppButton';
import { useSnackbar } from './SnackbarProvider';

// The snackbar's animation and timeout would otherwise run after the test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function Trigger({ message, options }) {
  const showSnackbar = useSnackbar();
  return <AppButton label="Show" onPress={() => showSnackbar(message, options)} />;
}

async function renderSnackbar(message, options) {
  renderWithKit(<Trigger message={message} options={options} />);
  await pressButton('Show');
}

test.each([1, 2])('at font scale %d, the action runs once', async (fontScale) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  const onAction = jest.fn();
  await renderSnackbar('Event deleted', { actionLabel: 'Undo', onAction });

  await pressButton('Undo');

  expect(onAction).toHaveBeenCalledTimes(1);
});

test('a message that starts with an Arabic name reads left to right', async () => {
  await renderSnackbar('نور deleted');

  expect(screen.getByText('\u200Eنور deleted')).toBeOnTheScreen();
});
