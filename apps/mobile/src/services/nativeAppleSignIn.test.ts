import { signInAsync } from 'expo-apple-authentication';

import { nativeAppleSignIn } from './nativeAppleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  formatFullName: () => 'Robin Park',
  signInAsync: jest.fn(async () => ({
    identityToken: 'identity-token',
    authorizationCode: 'code',
    fullName: { givenName: 'Robin', familyName: 'Park' },
  })),
}));

function rejectSignIn(code: string) {
  jest.mocked(signInAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('passes the nonce hash to Apple', async () => {
  await nativeAppleSignIn.requestCredential('nonce-hash');

  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce-hash' }));
});

test('returns the token, the code and the formatted name', async () => {
  expect(await nativeAppleSignIn.requestCredential('nonce-hash')).toEqual({
    identityToken: 'identity-token',
    authorizationCode: 'code',
    fullName: 'Robin Park',
  });
});

test('returns null when the user cancels', async () => {
  rejectSignIn('ERR_REQUEST_CANCELED');

  expect(await nativeAppleSignIn.requestCredential('nonce-hash')).toBeNull();
});

test('rejects on any other failure', async () => {
  rejectSignIn('ERR_REQUEST_FAILED');

  await expect(nativeAppleSignIn.requestCredential('nonce-hash')).rejects.toThrow(
    'ERR_REQUEST_FAILED',
  );
});
