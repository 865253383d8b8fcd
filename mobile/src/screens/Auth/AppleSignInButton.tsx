import type { ReactElement } from 'react';

import { getApiErrorCode } from '../../api/apiError';
import { Button, Notice } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../errorMessage';
import { useSignIn } from '../../hooks/useSignIn';
import { useSubmission } from '../../hooks/useSubmission';
import { translate } from '../../locales';
import type { AppleSignInService } from '../../services/appleSignIn';
import { sizes, useTheme } from '../../theme';

function getAppleErrorMessage(error: unknown): string {
  // Email sign-in is no alternative while the server is unreachable.
  if (getApiErrorCode(error) === 'network_error') return getErrorMessage(error);
  return translate('auth.appleFailed');
}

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
