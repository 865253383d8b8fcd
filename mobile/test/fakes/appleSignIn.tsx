import { Pressable } from 'react-native';

import type { AppleButtonProps, AppleSignInService } from '../../src/services/appleSignIn';

export const APPLE_CREDENTIAL = {
  identityToken: 'identity-token',
  authorizationCode: 'authorization-code',
  nonce: 'nonce',
};

function FakeAppleButton({ onPress }: AppleButtonProps) {
  return <Pressable role="button" aria-label="Continue with Apple" onPress={onPress} />;
}

export function createFakeAppleSignIn() {
  const requestCredential: AppleSignInService['requestCredential'] = async () => APPLE_CREDENTIAL;
  return { Button: FakeAppleButton, requestCredential: jest.fn(requestCredential) };
}
