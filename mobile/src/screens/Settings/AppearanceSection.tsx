import type { ReactElement } from 'react';

import type { IconName } from '../../components/ui';
import { usePreferences, useUpdatePreferences } from '../../hooks/account';
import { translate } from '../../locales';
import type { Appearance } from '../../theme';
import { ChoiceSection } from './ChoiceSection';

const OPTIONS: { value: Appearance; icon: IconName }[] = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
];

export function AppearanceSection(): ReactElement {
  const { appearance } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <ChoiceSection
      title={translate('settings.appearanceTitle')}
      options={OPTIONS.map((option) => ({
        ...option,
        label: translate(`settings.appearances.${option.value}`),
      }))}
      value={appearance}
      onChange={(value) => updatePreferences({ appearance: value })}
    />
  );
}
