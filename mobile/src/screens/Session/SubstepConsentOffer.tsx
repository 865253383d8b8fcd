import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { useUpdatePreferences } from '../../hooks/account';
import { translate } from '../../locales';
import { spacing } from '../../theme';

type SubstepConsentOfferProps = { onConsent: () => Promise<void> };

/** For a Pro user who has not yet agreed, on this device, to send text to a model. */
export function SubstepConsentOffer({ onConsent }: SubstepConsentOfferProps): ReactElement {
  const updatePreferences = useUpdatePreferences();
  const runWithErrorToast = useErrorToast();

  function saveConsent(): Promise<void> {
    return runWithErrorToast(async () => {
      await updatePreferences({ hasAiConsent: true });
      await onConsent();
    });
  }

  return (
    <View style={styles.offer}>
      {/* Above the button, so that large text cannot show the button without it. */}
      <Text variant="caption" align="center">
        {translate('session.consentMessage')}
      </Text>
      <Button
        variant="secondary"
        size="small"
        label={translate('session.consent')}
        onPress={saveConsent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { alignItems: 'center', gap: spacing.xxs },
});
