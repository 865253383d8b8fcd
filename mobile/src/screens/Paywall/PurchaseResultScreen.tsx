import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SignInRequiredNotice } from '../../components/account/SignInRequiredNotice';
import { Companion } from '../../components/companion';
import { Button, Screen, Text, useAnnouncement } from '../../components/ui';
import { translate } from '../../locales';
import { spacing } from '../../theme';

const COMPANION_SIZE = 180;

type PurchaseResultScreenProps = { isPending: boolean; onContinue: () => void };

export function PurchaseResultScreen({
  isPending,
  onContinue,
}: PurchaseResultScreenProps): ReactElement {
  const state = isPending ? 'pending' : 'success';
  const title = translate(`subscription.${state}Title`);
  useAnnouncement(title);

  return (
    <Screen
      hasGradient
      contentStyle={styles.content}
      footer={
        <>
          {isPending && <SignInRequiredNotice />}
          <Button label={translate('subscription.continue')} onPress={onContinue} />
        </>
      }
    >
      <Companion pose={isPending ? 'thinking' : 'celebrating'} size={COMPANION_SIZE} />
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {translate(`subscription.${state}Message`)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
