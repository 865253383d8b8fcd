import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUpdateAccountSettings } from '../../hooks/account';
import { useNotificationPermission, useReminderTimeLabel } from '../../hooks/reminders';
import { translate } from '../../locales';
import { ListRow, SectionHeader, SwitchRow } from '../ui';
import { useErrorToast } from '../useErrorToast';
import { PermissionNotice } from './PermissionNotice';
import { ReminderTimePicker } from './ReminderTimePicker';
import { useReminderEditor } from './useReminderEditor';

export function ReminderSection(): ReactElement {
  const timeLabel = useReminderTimeLabel();
  const permission = useNotificationPermission();
  const updateAccountSettings = useUpdateAccountSettings();
  const runWithErrorToast = useErrorToast();
  const { pickerProps, openPicker, isDeclined } = useReminderEditor();
  const isOn = timeLabel !== null;
  const needsPermission = isOn && permission !== null && permission !== 'granted';

  function handleToggle(shouldEnable: boolean): void {
    if (shouldEnable) openPicker();
    else void runWithErrorToast(() => updateAccountSettings({ reminderTime: null }));
  }

  return (
    <View>
      <SectionHeader title={translate('reminders.section')} />
      <SwitchRow
        icon="notifications-outline"
        title={translate('reminders.toggle')}
        subtitle={translate(needsPermission ? 'reminders.needsPermission' : 'reminders.toggleHint')}
        value={isOn || pickerProps.isOpen}
        onValueChange={handleToggle}
        hasSeparator={isOn}
      />
      {isOn && (
        <ListRow
          icon="time-outline"
          title={translate('reminders.time')}
          value={timeLabel}
          onPress={openPicker}
          hasChevron
        />
      )}
      {(needsPermission || isDeclined) && <PermissionNotice />}
      <ReminderTimePicker {...pickerProps} />
    </View>
  );
}
