import type { ReactElement } from 'react';

import { Button, Text } from '../../components/ui';
import type { GenerationBlocker } from '../../domain/generation';
import { usePreferences, useQuota } from '../../hooks/account';
import { useIsPro } from '../../hooks/subscription';
import { translate } from '../../locales';

type GenerationFooterProps = {
  label: string;
  blocker: GenerationBlocker | null;
  onPress: () => void;
  /** Replaces `onPress` at the free limit. */
  onUpgrade: () => void;
};

export function GenerationFooter({
  label,
  blocker,
  onPress,
  onUpgrade,
}: GenerationFooterProps): ReactElement {
  const { hasAiConsent } = usePreferences();
  const isPro = useIsPro();
  const { usedCount, limit } = useQuota();

  return (
    <>
      {!hasAiConsent && blocker === null && (
        <Text variant="caption" align="center">
          {translate('generation.consent')}
        </Text>
      )}
      {blocker === 'freeLimit' ? (
        <Button label={label} onPress={onUpgrade} />
      ) : (
        <Button label={label} isDisabled={blocker !== null} onPress={onPress} />
      )}
      {!isPro && (
        <Text variant="caption" align="center">
          {translate('generation.quota', { usedCount, limit })}
        </Text>
      )}
    </>
  );
}
