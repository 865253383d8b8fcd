import type { ReactElement } from 'react';

import { translate } from '../../locales';
import { Button } from './Button';
import { SheetModal } from './SheetModal';
import { Text } from './Text';
import type { PressHandler } from './Touchable';

export type ConfirmSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Does not close the sheet: the caller does, once the operation has succeeded. */
  onConfirm: PressHandler;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = translate('common.cancel'),
  isDestructive = false,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <SheetModal
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
    >
      {message ? <Text tone="secondary">{message}</Text> : null}
    </SheetModal>
  );
}
