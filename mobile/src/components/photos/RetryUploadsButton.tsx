import type { ReactElement } from 'react';

import { useRetryFailedUploads } from '../../hooks/photos';
import { translate } from '../../locales';
import { Button } from '../ui';
import { useErrorToast } from '../useErrorToast';

export function RetryUploadsButton(): ReactElement {
  const retryFailedUploads = useRetryFailedUploads();
  const runWithErrorToast = useErrorToast();

  return (
    <Button
      variant="secondary"
      size="small"
      label={translate('photos.retry')}
      onPress={() => runWithErrorToast(retryFailedUploads)}
    />
  );
}
