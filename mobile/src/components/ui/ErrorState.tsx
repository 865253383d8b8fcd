import type { ReactElement } from 'react';

import { translate } from '../../locales';
import { EmptyState } from './EmptyState';
import { RowIcon } from './RowIcon';
import type { PressHandler } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type ErrorStateProps = { onRetry: PressHandler };

export function ErrorState({ onRetry }: ErrorStateProps): ReactElement {
  const title = translate('common.loadFailedTitle');
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={<RowIcon name="refresh-outline" />}
      title={title}
      message={translate('common.loadFailedMessage')}
      action={{ label: translate('common.tryAgain'), onPress: onRetry }}
    />
  );
}
