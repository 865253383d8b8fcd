import { useNavigation } from '@react-navigation/native';

import { requestEmailCode, verifyAppleCredential, verifyEmailCode } from '../api/auth';
import { createApiClient } from '../api/client';
import type { SignInResult } from '../api/generated';
import { useAuthController } from '../context/AuthProvider';
import { useServices } from '../context/ServicesContext';
import type { AppleCredential } from '../services/appleSignIn';

interface SignInActions {
  requestCode: (email: string) => Promise<void>;
  signInWithCode: (email: string, code: string) => Promise<void>;
  signInWithApple: (credential: AppleCredential) => Promise<void>;
}

export function useSignIn(): SignInActions {
  const services = useServices();
  const controller = useAuthController();
  const navigation = useNavigation();

  async function completeSignIn(result: SignInResult): Promise<void> {
    const state = controller.state.get();
    const isSameAccount =
      state.status === 'signedIn' && state.scope.accountId === result.account.id;
    await controller.signIn(result);
    // A sign-in to any other account replaces the whole navigator.
    if (isSameAccount && navigation.isFocused()) navigation.goBack();
  }

  return {
    requestCode: (email) => requestEmailCode(createApiClient(services), email),
    async signInWithCode(email, code) {
      const body = { email, code, timezone: services.clock.getTimeZone() };
      await completeSignIn(await verifyEmailCode(createApiClient(services), body));
    },
    async signInWithApple(credential) {
      const body = { ...credential, timezone: services.clock.getTimeZone() };
      await completeSignIn(await verifyAppleCredential(createApiClient(services), body));
    },
  };
}
