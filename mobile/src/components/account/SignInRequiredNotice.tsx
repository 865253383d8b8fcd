import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAccount, useIsSignInRequired } from '../../hooks/account';
import { translate } from '../../locales';
import { Notice } from '../ui';

/** Renders nothing until the server refuses this device's token. */
export function SignInRequiredNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { email } = useAccount();
  const isSignInRequired = useIsSignInRequired();
  if (!isSignInRequired) return null;

  return (
    <Notice
      icon="key-outline"
      message={translate('auth.requiredMessage')}
      action={{
        label: translate('auth.requiredAction'),
        onPress: () => navigation.navigate('SignIn', { email: email ?? '' }),
      }}
    />
  );
}
