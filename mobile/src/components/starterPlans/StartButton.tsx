import type { ReactElement } from 'react';

import { translate } from '../../locales';
import { Button } from '../ui';

type StartButtonProps = { planTitle: string; onPress: () => Promise<void> };

export function StartButton({ planTitle, onPress }: StartButtonProps): ReactElement {
  return (
    <Button
      size="small"
      variant="secondary"
      label={translate('common.start')}
      accessibilityLabel={translate('generation.startPlan', { title: planTitle })}
      onPress={onPress}
    />
  );
}
