import type { ReactElement } from 'react';

import { useHasReminderOffer, useReminderTimeLabel } from '../../hooks/reminders';
import { translate } from '../../locales';
import { Button } from '../ui';
import { PermissionNotice } from './PermissionNotice';
import { ReminderTimePicker } from './ReminderTimePicker';
import { useReminderEditor } from './useReminderEditor';

type ReminderOfferProps = { sessionId: string };

/** Offers reminders on the first celebration. Ignoring the button declines the offer. */
export function ReminderOffer({ sessionId }: ReminderOfferProps): ReactElement | null {
  const hasOffer = useHasReminderOffer(sessionId);
  const time = useReminderTimeLabel();
  const { pickerProps, openPicker, isDeclined } = useReminderEditor();
  const isAccepted = time !== null;

  if (!hasOffer) return null;
  return (
    <>
      {isDeclined ? (
        <PermissionNotice />
      ) : (
        <Button
          variant="text"
          icon={isAccepted ? 'checkmark' : 'notifications-outline'}
          label={translate(isAccepted ? 'reminders.offerAccepted' : 'reminders.offer', { time })}
          onPress={openPicker}
        />
      )}
      <ReminderTimePicker {...pickerProps} />
    </>
  );
}
