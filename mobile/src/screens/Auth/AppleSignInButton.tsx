import type { ReactElement } from 'react';

import { Button, Notice } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useSignIn } from '../../hooks/useSignIn';
import { useSubmission } from '../../hooks/useSubmission';
import { translate } from '../../locales';
import type { AppleSignInService } from '../../services/appleSignIn';
import { getAppleErrorMessage } from '../../signInErrorMessage';
import { sizes, useTheme } from '../../theme';

/** Renders nothing on a device without Sign in with Apple. */
export function AppleSignInButton(): ReactElement | null {
  const { appleSignIn } = useServices();
  const { isDark } = useTheme();
  const { signInWithApple } = useSignIn();
  const { submit, isPending, errorMessage } = useSubmission(getAppleErrorMessage);
  if (appleSignIn === null) return null;

  function startSignIn(service: AppleSignInService): void {
    void submit(async () => {
      const credential = await service.requestCredential();
      if (credential !== null) await signInWithApple(credential);
    });
  }

  return (
    <>
      {isPending ? (
        <Button
          label={translate('auth.signingIn')}
          variant="secondary"
          isLoading
          onPress={() => startSignIn(appleSignIn)}
        />
      ) : (
        <appleSignIn.Button
          height={sizes.button}
          isDark={isDark}
          onPress={() => startSignIn(appleSignIn)}
        />
      )}
      {errorMessage !== null && <Notice message={errorMessage} />}
    </>
  );
}
