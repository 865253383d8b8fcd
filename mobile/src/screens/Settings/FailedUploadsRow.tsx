import type { ReactElement } from 'react';

import { RetryUploadsButton } from '../../components/photos/RetryUploadsButton';
import { ListRow } from '../../components/ui';
import { translate } from '../../locales';

type FailedUploadsRowProps = { count: number };

export function FailedUploadsRow({ count }: FailedUploadsRowProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <ListRow
      title={translate('photos.failedUploads', { count })}
      subtitle={translate('backup.refusedHint')}
      icon="cloud-offline-outline"
      trailing={<RetryUploadsButton />}
      hasSeparator
    />
  );
}
