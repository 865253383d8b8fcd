import { useState, type ReactElement } from 'react';

import { ConfirmSheet, ListRow } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { useAuthController } from '../../context/AuthProvider';
import { useBackupStatus } from '../../hooks/backup';
import { translate } from '../../locales';

export function SignOutRow(): ReactElement {
  const { signOut } = useAuthController();
  const runWithErrorToast = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: status } = useBackupStatus();
  const unsavedCount = status ? status.waitingCount + status.failureCount : 0;

  return (
    <>
      <ListRow
        title={translate('settings.signOut')}
        icon="log-out-outline"
        hasSeparator
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={translate('settings.signOutTitle')}
        message={
          unsavedCount > 0
            ? translate('backup.signOutWarning', { count: unsavedCount })
            : translate('settings.signOutMessage')
        }
        confirmLabel={translate(
          unsavedCount > 0 ? 'backup.signOutAnyway' : 'settings.signOutConfirm',
        )}
        cancelLabel={translate('settings.staySignedIn')}
        onConfirm={() => runWithErrorToast(signOut)}
      />
    </>
  );
}
