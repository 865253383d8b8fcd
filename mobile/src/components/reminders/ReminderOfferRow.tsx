import type { ReactElement } from 'react';

import { useHasReminderOffer, useReminderTimeLabel } from '../../hooks/reminders';
import { translate } from '../../locales';
import { ListRow, RowIcon } from '../ui';
import { PermissionNotice } from './PermissionNotice';
import { ReminderTimePicker } from './ReminderTimePicker';
import { useReminderEditor } from './useReminderEditor';

type ReminderOfferRowProps = { sessionId: string };

/** Offers reminders on the first celebration. Ignoring the row declines the offer. */
export function ReminderOfferRow({ sessionId }: ReminderOfferRowProps): ReactElement | null {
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
        <ListRow
          leading={<RowIcon name={isAccepted ? 'checkmark' : 'notifications-outline'} />}
          title={translate(isAccepted ? 'reminders.offerAccepted' : 'reminders.offerTitle', {
            time,
          })}
          subtitle={translate(isAccepted ? 'reminders.offerAcceptedHint' : 'reminders.offerHint')}
          onPress={openPicker}
          isStrong
          hasChevron
        />
      )}
      <ReminderTimePicker {...pickerProps} />
    </>
  );
}
