import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useDismissPermissionOffer } from '../../hooks/backup';
import { useNotificationPermission, useReminderTimeLabel } from '../../hooks/reminders';
import { translate } from '../../locales';
import { ConfirmSheet } from '../ui';
import { useErrorToast } from '../useErrorToast';

type PermissionOfferSheetProps = { isPending: boolean };

/** A restored reminder time has no effect until this phone allows notifications. */
export function PermissionOfferSheet({ isPending }: PermissionOfferSheetProps): ReactElement {
  const { reminders } = useServices();
  const time = useReminderTimeLabel();
  const permission = useNotificationPermission();
  const dismissOffer = useDismissPermissionOffer();
  const runWithErrorToast = useErrorToast();

  async function acceptOffer(): Promise<void> {
    await dismissOffer();
    await reminders.requestPermission();
  }

  return (
    <ConfirmSheet
      isOpen={isPending && time !== null && permission === 'requestable'}
      onClose={() => void runWithErrorToast(dismissOffer)}
      title={translate('backup.permissionTitle')}
      message={translate('backup.permissionMessage', { time: time ?? '' })}
      confirmLabel={translate('backup.permissionAllow')}
      cancelLabel={translate('backup.permissionDecline')}
      onConfirm={() => runWithErrorToast(acceptOffer)}
    />
  );
}
