import type { ReactElement } from 'react';

import { translate } from '../locales';
import { ConfirmSheet, useToast } from './ui';
import { useErrorToast } from './useErrorToast';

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
