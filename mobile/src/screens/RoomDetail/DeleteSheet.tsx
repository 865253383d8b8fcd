import type { ReactElement } from 'react';

import { ConfirmSheet, useToast } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { translate } from '../../locales';

type DeleteSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  name: string;
  message: string;
  onDelete: () => Promise<void>;
};

export function DeleteSheet({ name, onDelete, ...sheetProps }: DeleteSheetProps): ReactElement {
  const showToast = useToast();
  const runWithErrorToast = useErrorToast();

  async function confirmDeletion(): Promise<void> {
    await onDelete();
    sheetProps.onClose();
    showToast(translate('roomDetail.deleted', { name }));
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={translate('roomDetail.deleteTitle', { name })}
      confirmLabel={translate('common.delete')}
      onConfirm={() => runWithErrorToast(confirmDeletion)}
    />
  );
}
