import type { ReactElement } from 'react';

import { Button, TextField } from '../../components/ui';
import { isValidEmail, normalizeEmail } from '../../domain/signIn';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignIn } from '../../hooks/useSignIn';
import { useSubmission } from '../../hooks/useSubmission';
import { translate } from '../../locales';
import { getSignInErrorMessage } from '../../signInErrorMessage';
import { AppleSignInButton } from './AppleSignInButton';
import { SignInLayout } from './SignInLayout';

type EmailFormProps = {
  text: string;
  isReauthentication: boolean;
  onChangeText: (text: string) => void;
  onCodeSent: (email: string) => void;
  onBack: () => void;
};

export function EmailForm({
  text,
  isReauthentication,
  onChangeText,
  onCodeSent,
  onBack,
}: EmailFormProps): ReactElement {
  const { requestCode } = useSignIn();
  const isOnline = useIsOnline();
  const { submit, isPending, errorMessage, setErrorMessage } = useSubmission((error) =>
    getSignInErrorMessage(error, isOnline),
  );

  function sendCode(): void {
    const email = normalizeEmail(text);
    if (!isValidEmail(email)) {
      setErrorMessage(translate(email === '' ? 'auth.emailEmpty' : 'auth.emailInvalid'));
      return;
    }
    void submit(async () => {
      await requestCode(email);
      onCodeSent(email);
    });
  }

  function handleChangeText(nextText: string): void {
    setErrorMessage(null);
    onChangeText(nextText);
  }

  return (
    <SignInLayout
      title={translate(isReauthentication ? 'auth.againTitle' : 'auth.emailTitle')}
      message={translate(isReauthentication ? 'auth.againMessage' : 'auth.emailMessage')}
      pose="idle"
      onBack={onBack}
      footer={
        <>
          <Button label={translate('auth.sendCode')} isLoading={isPending} onPress={sendCode} />
          {isReauthentication && <AppleSignInButton />}
        </>
      }
    >
      <TextField
        label={translate('auth.emailLabel')}
        placeholder={translate('auth.emailPlaceholder')}
        value={text}
        error={errorMessage}
        onChangeText={handleChangeText}
        onSubmitEditing={sendCode}
        autoFocus={!isReauthentication}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
      />
    </SignInLayout>
  );
}
