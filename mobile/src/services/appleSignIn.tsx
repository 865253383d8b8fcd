import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import type { ComponentType, ReactElement } from 'react';

import { hasErrorCode } from './errorCode';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

export type AppleButtonProps = { height: number; isDark: boolean; onPress: () => void };

export interface AppleSignInService {
  Button: ComponentType<AppleButtonProps>;
  /** Resolves to null if the user cancels. */
  requestCredential: () => Promise<AppleCredential | null>;
}

function NativeAppleButton({ height, isDark, onPress }: AppleButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={height / 2}
      onPress={onPress}
      style={{ height }}
    />
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce,
    });
    if (identityToken === null || authorizationCode === null) {
      throw new Error('The Apple credential lacks identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

export const nativeAppleSignIn: AppleSignInService = {
  Button: NativeAppleButton,
  requestCredential,
};
