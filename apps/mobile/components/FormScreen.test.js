import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderWithKit } from '../../../test/native/support/renderWithKit';
import { FormScreen } from './FormScreen';

jest.mock('../hooks/useLeaveGuard', () => ({ useLeaveGuard: () => () => {} }));
jest.mock('./OfflineBanner', () => ({ OfflineBanner: () => null }));

function EmptyForm({ onSave }) {
  return <FormScreen isAllowed form={useForm()} onSave={onSave} onSaved={() => {}} />;
}

async function saveTwice(onSave) {
  renderWithKit(<EmptyForm onSave={onSave} />);
  const pressSave = async () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(pressSave);
  await act(pressSave);
}

test('a second press after a successful save is ignored', async () => {
  const onSave = jest.fn().mockResolvedValue();

  await saveTwice(onSave);

  expect(onSave).toHaveBeenCalledTimes(1);
});

test('a second press after a failed save retries', async () => {
  const onSave = jest.fn().mockRejectedValue(new Error('Storage is full'));

  await saveTwice(onSave);

  expect(onSave).toHaveBeenCalledTimes(2);
});
