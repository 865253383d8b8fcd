import { useState, type ReactElement } from 'react';

import { ConfirmSheet, ListRow } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { useAuthController } from '../../context/AuthProvider';
import { translate } from '../../locales';

export function SignOutRow(): ReactElement {
  const { signOut } = useAuthController();
  const runWithErrorToast = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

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
        message={translate('settings.signOutMessage')}
        confirmLabel={translate('settings.signOutConfirm')}
        cancelLabel={translate('settings.staySignedIn')}
        onConfirm={() => runWithErrorToast(signOut)}
      />
    </>
  );
}
