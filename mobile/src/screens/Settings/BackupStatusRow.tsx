import type { ReactElement } from 'react';

import { IconButton, ListRow } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { useServices } from '../../context/ServicesContext';
import type { BackupStatus } from '../../db/backupStatus';
import { toLocalDate } from '../../domain/localDate';
import { toLocalTime } from '../../domain/localTime';
import { useRetryBackup } from '../../hooks/backup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../locales';
import { formatPastDay, formatTime, joinFacts } from '../../locales/format';

type BackupStatusRowProps = { status: BackupStatus };

function getTitle(status: BackupStatus): string {
  if (status.isRestoring) return translate('backup.restoring');
  if (status.waitingCount > 0) return translate('backup.waiting', { count: status.waitingCount });
  if (status.lastSyncedAt === null) return translate('backup.notStarted');
  return translate(status.failureCount > 0 ? 'backup.partial' : 'backup.upToDate');
}

export function BackupStatusRow({ status }: BackupStatusRowProps): ReactElement {
  const { timePicker } = useServices();
  const today = useToday();
  const isOnline = useIsOnline();
  const retryBackup = useRetryBackup();
  const runWithErrorToast = useErrorToast();
  const { lastSyncedAt, waitingCount } = status;
  const isWaiting = waitingCount > 0 || lastSyncedAt === null;

  const lines = [];
  if (lastSyncedAt !== null) {
    const time = joinFacts(
      formatPastDay(toLocalDate(lastSyncedAt), today),
      formatTime(toLocalTime(lastSyncedAt), timePicker.uses24HourClock()),
    );
    lines.push(translate('backup.lastBackup', { time }));
  }
  if (isWaiting && !isOnline) lines.push(translate('backup.offline'));

  return (
    <ListRow
      title={getTitle(status)}
      subtitle={lines.join('\n')}
      icon={isWaiting ? 'cloud-upload-outline' : 'cloud-done-outline'}
      hasSeparator
      trailing={
        isWaiting &&
        isOnline && (
          <IconButton
            icon="refresh"
            label={translate('backup.backUpNow')}
            onPress={() => runWithErrorToast(retryBackup)}
          />
        )
      }
    />
  );
}
