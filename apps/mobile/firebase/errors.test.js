import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { toAuthError } from './authErrors';
import { createFunctionCaller } from './createFunctionCaller';

test.each([
  ['auth/invalid-credential', 'Wrong e-mail or password'],
  ['auth/wrong-password', 'Wrong e-mail or password'],
  ['auth/user-not-found', 'Wrong e-mail or password'],
  ['auth/user-disabled', 'Account disabled, contact your agency'],
  ['auth/network-request-failed', 'Needs connection'],
])('%s reads "%s"', (code, expectedMessage) => {
  expect(toAuthError({ code }).message).toBe(expectedMessage);
});

describe('a callable, through the real SDK', () => {
  const functions = getFunctions(
    initializeApp({ projectId: 'demo-callboard' }),
    'http://127.0.0.1',
  );
  const callFunction = createFunctionCaller(functions);
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const respondWithError = (status, error) =>
    fetchSpy.mockResolvedValue({ status, json: async () => ({ error }) });

  test('reports a network failure as offline', async () => {
    fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

    await expect(callFunction('inviteUser')).rejects.toMatchObject({
      reason: 'offline',
      message: 'Needs connection',
    });
  });

  test('does not report a server crash as offline', async () => {
    respondWithError(500, { status: 'INTERNAL', message: 'INTERNAL' });

    await expect(callFunction('inviteUser')).rejects.toMatchObject({ reason: 'unexpected' });
  });

  test('passes on the reason and message of a refusal', async () => {
    const message = 'This code has expired.';
    respondWithError(400, {
      status: 'FAILED_PRECONDITION',
      message,
      details: { reason: 'invite_expired' },
    });

    await expect(callFunction('redeemInvite')).rejects.toMatchObject({
      reason: 'invite_expired',
      message,
    });
  });
});
