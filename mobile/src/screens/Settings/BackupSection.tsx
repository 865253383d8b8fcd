import type { ReactElement } from 'react';

import { ListRow, SectionHeader } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import { useBackupStatus, useExportAccountData } from '../../hooks/backup';
import { translate } from '../../locales';
import { BackupStatusRow } from './BackupStatusRow';
import { FailedUploadsRow } from './FailedUploadsRow';
import { RefusedRecordsRow } from './RefusedRecordsRow';

export function BackupSection(): ReactElement {
  const { data: status } = useBackupStatus();
  const exportAccountData = useExportAccountData();
  const runWithErrorToast = useErrorToast();

  return (
    <>
      <SectionHeader title={translate('backup.title')} />
      {status && <BackupStatusRow status={status} />}
      {status && <FailedUploadsRow count={status.failedUploadCount} />}
      {status && <RefusedRecordsRow records={status.refusedRecords} />}
      <ListRow
        title={translate('backup.export')}
        subtitle={translate('backup.exportHint')}
        icon="download-outline"
        hasChevron
        onPress={() => runWithErrorToast(exportAccountData)}
      />
    </>
  );
}
