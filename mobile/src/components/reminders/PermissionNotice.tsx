import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../../hooks/account';
import { useNotificationPermission } from '../../hooks/reminders';
import { translate } from '../../locales';
import { Notice } from '../ui';
import { useErrorToast } from '../useErrorToast';

/** Says that notifications are not allowed, and offers the way to allow them. */
export function PermissionNotice(): ReactElement {
  const { reminders, systemSettings } = useServices();
  const hasTime = useAccount().reminderTime !== null;
  const canPrompt = useNotificationPermission() === 'requestable' && hasTime;
  const runWithErrorToast = useErrorToast();

  return (
    <Notice
      icon="notifications-off-outline"
      message={translate(hasTime ? 'reminders.permissionMessage' : 'reminders.declinedMessage')}
      action={{
        label: translate(canPrompt ? 'reminders.allow' : 'reminders.openSettings'),
        onPress: () =>
          runWithErrorToast(canPrompt ? reminders.requestPermission : systemSettings.open),
      }}
    />
  );
}
