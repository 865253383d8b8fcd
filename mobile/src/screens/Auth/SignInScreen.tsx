import { useState, type ReactElement } from 'react';

import type { StackScreenProps } from '../../navigation/routes';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

/** With an `email` parameter, it renews the sign-in of the account that is already open. */
export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>): ReactElement {
  const [emailText, setEmailText] = useState(route.params?.email ?? '');
  const [recipient, setRecipient] = useState<string | null>(null);

  if (recipient !== null) {
    return <CodeForm email={recipient} onChangeAddress={() => setRecipient(null)} />;
  }
  return (
    <EmailForm
      text={emailText}
      isReauthentication={route.params !== undefined}
      onChangeText={setEmailText}
      onCodeSent={setRecipient}
      onBack={() => navigation.goBack()}
    />
  );
}
