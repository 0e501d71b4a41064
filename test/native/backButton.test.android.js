import { fireEvent, screen } from '@testing-library/react-native';
import { pressHardwareBack, renderApp } from './support';

async function pressBackInChangedForm() {
  await renderApp({ path: 'event-form' });
  fireEvent.changeText(screen.getByLabelText('Title'), 'Resort campaign');
  await screen.findByDisplayValue('Resort campaign');
  await pressHardwareBack();
  await screen.findByText('Discard changes?');
}

test('back leaves an unchanged form', async () => {
  await renderApp({ path: 'event-form' });

  await pressHardwareBack();

  expect(screen.getByText('No events yet')).toBeOnTheScreen();
});

test('back leaves a changed form after Discard', async () => {
  await pressBackInChangedForm();

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

test('back closes an open dialog and keeps the form', async () => {
  await pressBackInChangedForm();

  await pressHardwareBack();

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByDisplayValue('Resort campaign')).toBeOnTheScreen();
});
