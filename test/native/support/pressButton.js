import { act, fireEvent, screen } from '@testing-library/react-native';

/** The handler's own promise is not awaited, because it can be waiting for a dialog. */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}
