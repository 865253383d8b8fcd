import type { ReactElement } from 'react';

import { translate } from '../locales';
import { Button } from './ui';

type StartButtonProps = {
  planTitle: string;
  onPress: () => Promise<void>;
  /** Defaults to "Start" and `planTitle`. */
  accessibilityLabel?: string;
};

export function StartButton({
  planTitle,
  onPress,
  accessibilityLabel = translate('common.startPlan', { title: planTitle }),
}: StartButtonProps): ReactElement {
  return (
    <Button
      size="small"
      variant="secondary"
      label={translate('common.start')}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  );
}
