import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CompanionMessage } from '../../components/companion';
import { Button } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { useUpdatePreferences } from '../../hooks/account';
import { translate } from '../../locales';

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
    <>
      <CompanionMessage pose="idle" message={translate('session.consentMessage')} />
      <Button
        variant="text"
        size="small"
        label={translate('session.consent')}
        onPress={saveConsent}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end' },
});
