import type { ReactElement } from 'react';

import { translate } from '../../locales';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

type DiscardSheetProps = Pick<ConfirmSheetProps, 'isOpen' | 'onClose' | 'onConfirm'> &
  Partial<ConfirmSheetProps>;

export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title={translate('common.discardTitle')}
      confirmLabel={translate('common.discard')}
      cancelLabel={translate('common.keepEditing')}
      isDestructive
      {...props}
    />
  );
}
