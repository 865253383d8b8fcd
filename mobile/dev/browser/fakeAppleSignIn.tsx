import Ionicons from '@expo/vector-icons/Ionicons';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Touchable } from '../../src/components/ui';
import type { AppleButtonProps, AppleSignInService } from '../../src/services/appleSignIn';
import { radii, sizes, spacing, typography } from '../../src/theme';

function FakeAppleButton({ height, isDark, onPress }: AppleButtonProps): ReactElement {
  const [backgroundColor, color] = isDark ? ['white', 'black'] : ['black', 'white'];
  return (
    <Touchable
      aria-label="Continue with Apple"
      onPress={onPress}
      style={[styles.button, { height, backgroundColor }]}
    >
      <Ionicons name="logo-apple" size={sizes.iconSmall} color={color} />
      <Text allowFontScaling={false} style={[typography.button, { color }]}>
        Continue with Apple
      </Text>
    </Touchable>
  );
}

/** Only the dev server accepts this identity token. */
export const fakeAppleSignIn: AppleSignInService = {
  Button: FakeAppleButton,
  requestCredential: () =>
    Promise.resolve({
      identityToken: 'dev-apple-token',
      authorizationCode: 'dev-apple-code',
      nonce: randomUUID(),
    }),
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.full,
  },
});
