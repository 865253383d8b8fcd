import type { ReactElement } from 'react';

import { Button, Text } from '../../components/ui';
import { useAccount, usePreferences, useQuota } from '../../hooks/account';
import { translate } from '../../locales';

type GenerationFooterProps = { label: string; isDisabled: boolean; onPress: () => void };

export function GenerationFooter(buttonProps: GenerationFooterProps): ReactElement {
  const { hasAiConsent } = usePreferences();
  const { isPro } = useAccount();
  const { usedCount, limit } = useQuota();

  return (
    <>
      {!hasAiConsent && !buttonProps.isDisabled && (
        <Text variant="caption" align="center">
          {translate('generation.consent')}
        </Text>
      )}
      <Button {...buttonProps} />
      {!isPro && (
        <Text variant="caption" align="center">
          {translate('generation.quota', { usedCount, limit })}
        </Text>
      )}
    </>
  );
}
