import { type ReactElement, useState } from 'react';

import { translate } from '../../locales';
import { ConfirmSheet } from './ConfirmSheet';
import { SheetModal, type SheetModalProps } from './SheetModal';

type SheetProps = Omit<SheetModalProps, 'canSwipeToClose'> & {
  /** Disables swipe to close; the backdrop and Android's back button then ask before `onClose`. */
  hasUnsavedChanges?: boolean;
};

export function Sheet({
  hasUnsavedChanges = false,
  onClose,
  ...modalProps
}: SheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <SheetModal
        {...modalProps}
        canSwipeToClose={!hasUnsavedChanges}
        onClose={hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose}
      />
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title={translate('common.discardTitle')}
        confirmLabel={translate('common.discard')}
        cancelLabel={translate('common.keepEditing')}
        onConfirm={discardChanges}
        isDestructive
      />
    </>
  );
}
