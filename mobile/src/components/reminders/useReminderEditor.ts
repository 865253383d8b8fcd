import { useCallback, useState } from 'react';

import type { LocalTime } from '../../domain/localTime';
import { useAccount } from '../../hooks/account';
import { useNotificationPermission, useSetReminderTime } from '../../hooks/reminders';
import { useErrorToast } from '../useErrorToast';
import type { ReminderTimePickerProps } from './ReminderTimePicker';

const DEFAULT_REMINDER_TIME = '18:00';

interface ReminderEditor {
  pickerProps: ReminderTimePickerProps;
  openPicker: () => void;
  /** True from a refused permission prompt until the permission is granted. */
  isDeclined: boolean;
}

export function useReminderEditor(): ReminderEditor {
  const { reminderTime } = useAccount();
  const permission = useNotificationPermission();
  const setReminderTime = useSetReminderTime();
  const runWithErrorToast = useErrorToast();
  const [isOpen, setIsOpen] = useState(false);
  const [wasDeclined, setWasDeclined] = useState(false);

  const onClose = useCallback(() => setIsOpen(false), []);
  const onSelect = useCallback(
    (time: LocalTime) => {
      setIsOpen(false);
      return runWithErrorToast(async () => setWasDeclined(!(await setReminderTime(time))));
    },
    [runWithErrorToast, setReminderTime],
  );

  return {
    pickerProps: { isOpen, initialTime: reminderTime ?? DEFAULT_REMINDER_TIME, onSelect, onClose },
    openPicker: () => setIsOpen(true),
    isDeclined: wasDeclined && permission !== 'granted',
  };
}
