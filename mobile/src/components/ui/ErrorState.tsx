import type { ReactElement, ReactNode } from 'react';

import { translate } from '../../locales';
import { EmptyState } from './EmptyState';
import { RowIcon } from './RowIcon';
import type { PressHandler } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type ErrorStateProps = {
  onRetry: PressHandler;
  illustration?: ReactNode;
  title?: string;
  message?: string;
};

export function ErrorState({
  onRetry,
  illustration = <RowIcon name="refresh-outline" />,
  title = translate('common.loadFailedTitle'),
  message = translate('common.loadFailedMessage'),
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={illustration}
      title={title}
      message={message}
      action={{ label: translate('common.tryAgain'), onPress: onRetry }}
    />
  );
}
