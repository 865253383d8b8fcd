import type { ReactElement } from 'react';

import { useSheetState } from '../../hooks/useSheetState';
import { DiscardSheet } from './DiscardSheet';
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
  const discardSheet = useSheetState();

  function discardChanges(): void {
    discardSheet.close();
    onClose();
  }

  return (
    <>
      <SheetModal
        {...modalProps}
        canSwipeToClose={!hasUnsavedChanges}
        onClose={hasUnsavedChanges ? discardSheet.open : onClose}
      />
      <DiscardSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={discardChanges}
      />
    </>
  );
}
