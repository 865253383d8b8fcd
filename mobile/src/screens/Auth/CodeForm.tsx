import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text, useAndroidBack, useAnnouncement } from '../../components/ui';
import { CODE_LENGTH, parseCodeInput, RESEND_DELAY_MS } from '../../domain/signIn';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignIn } from '../../hooks/useSignIn';
import { useSubmission } from '../../hooks/useSubmission';
import { translate } from '../../locales';
import { getSignInErrorMessage } from '../../signInErrorMessage';
import { spacing } from '../../theme';
import { CodeField } from './CodeField';
import { SignInLayout } from './SignInLayout';

type CodeFormProps = { email: string; onChangeAddress: () => void };

export function CodeForm({ email, onChangeAddress }: CodeFormProps): ReactElement {
  const { requestCode, signInWithCode } = useSignIn();
  const isOnline = useIsOnline();
  const { submit, isPending, errorMessage, setErrorMessage } = useSubmission((error) =>
    getSignInErrorMessage(error, isOnline),
  );
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_MS);
  const [code, setCode] = useState('');
  const [hasResent, setHasResent] = useState(false);
  const hint = translate(hasResent ? 'auth.resent' : 'auth.codeHint');
  useAnnouncement(hasResent ? hint : null);
  useAndroidBack(onChangeAddress, useIsFocused());

  function verifyCode(value: string): void {
    if (value.length < CODE_LENGTH) setErrorMessage(translate('auth.codeIncomplete'));
    else void submit(() => signInWithCode(email, value));
  }

  function handleChangeText(text: string): void {
    const nextCode = parseCodeInput(text, code);
    if (isPending || nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    await requestCode(email);
    restart();
    setCode('');
    setHasResent(true);
  }

  return (
    <SignInLayout
      title={translate('auth.codeTitle')}
      message={
        <>
          {translate('auth.codeMessage')} <Text style={styles.email}>{email}</Text>
        </>
      }
      pose="letter"
      onBack={onChangeAddress}
      footer={
        <Button
          label={translate('auth.signIn')}
          isLoading={isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <View>
        <CodeField code={code} hint={hint} error={errorMessage} onChangeText={handleChangeText} />
        <View style={styles.actions}>
          {remainingSeconds > 0 ? (
            <Text variant="secondary" style={styles.countdown}>
              {translate('auth.resendCountdown', { seconds: remainingSeconds })}
            </Text>
          ) : (
            <Button
              label={translate('auth.resend')}
              variant="text"
              size="small"
              onPress={() => submit(resendCode)}
            />
          )}
          <Button
            label={translate('auth.changeAddress')}
            variant="text"
            size="small"
            onPress={onChangeAddress}
          />
        </View>
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  email: { fontWeight: '600' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  countdown: { fontVariant: ['tabular-nums'] },
});
