import type { ReactElement } from 'react';

import { ConfirmSheet, ListRow } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { useAuthController } from '../../context/AuthProvider';
import { useBackupStatus } from '../../hooks/backup';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';

export function SignOutRow(): ReactElement {
  const { signOut } = useAuthController();
  const runWithErrorToast = useErrorToast();
  const sheet = useSheetState();
  const { data: status } = useBackupStatus();
  const unsavedCount = status ? status.waitingCount + status.failureCount : 0;

  return (
    <>
      <ListRow
        title={translate('settings.signOut')}
        icon="log-out-outline"
        hasSeparator
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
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
