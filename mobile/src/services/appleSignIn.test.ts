import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';

import { nativeAppleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

function mockCredential(identityToken: string | null) {
  const credential = { identityToken, authorizationCode: 'code' } as AppleAuthenticationCredential;
  jest.mocked(signInAsync).mockResolvedValue(credential);
}

it('returns the nonce that it passed to Apple', async () => {
  mockCredential('token');

  const credential = await nativeAppleSignIn.requestCredential();

  const nonce = jest.mocked(signInAsync).mock.lastCall?.[0]?.nonce;
  expect(credential).toEqual({ identityToken: 'token', authorizationCode: 'code', nonce });
});

it('creates a new nonce for each request', async () => {
  mockCredential('token');

  const first = await nativeAppleSignIn.requestCredential();
  const second = await nativeAppleSignIn.requestCredential();

  expect(first?.nonce).not.toBe(second?.nonce);
});

it('resolves to null when the user cancels', async () => {
  const error = Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' });
  jest.mocked(signInAsync).mockRejectedValue(error);

  await expect(nativeAppleSignIn.requestCredential()).resolves.toBeNull();
});

it('rejects a credential without an identity token', async () => {
  mockCredential(null);

  await expect(nativeAppleSignIn.requestCredential()).rejects.toThrow('identityToken');
});
