import type { ReactElement } from 'react';

import { SectionHeader, SwitchRow } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { usePreferences, useUpdatePreferences } from '../../hooks/account';
import { translate } from '../../locales';

export function AiConsentSection(): ReactElement {
  const { hasAiConsent } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const runWithErrorToast = useErrorToast();

  return (
    <>
      <SectionHeader title={translate('settings.aiTitle')} />
      <SwitchRow
        icon="bulb-outline"
        title={translate('settings.aiConsent')}
        subtitle={translate('settings.aiConsentHint')}
        value={hasAiConsent}
        onValueChange={(value) =>
          void runWithErrorToast(() => updatePreferences({ hasAiConsent: value }))
        }
      />
    </>
  );
}
