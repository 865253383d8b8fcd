import type { ReactElement } from 'react';

import { ConfirmSheet, ListRow } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import type { RefusedRecord } from '../../db/outbox';
import { useRetryBackup } from '../../hooks/backup';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { formatDate, joinFacts } from '../../locales/format';

type RefusedRecordsRowProps = { records: RefusedRecord[] };

const MAX_LISTED_COUNT = 5;

function describeRecord({ kind, recordId, label, reason }: RefusedRecord): string {
  const isKeyedByDate = kind === 'checkIn' || kind === 'cleanedDate';
  const name = joinFacts(
    translate(`backup.kinds.${kind}`),
    isKeyedByDate ? formatDate(recordId) : label,
  );
  return `${name}\n${translate(`backup.refusalReasons.${reason}`)}`;
}

export function RefusedRecordsRow({ records }: RefusedRecordsRowProps): ReactElement | null {
  const retryBackup = useRetryBackup();
  const runWithErrorToast = useErrorToast();
  const sheet = useSheetState();
  if (records.length === 0) return null;

  const lines = records.slice(0, MAX_LISTED_COUNT).map(describeRecord);
  const unlistedCount = records.length - lines.length;
  if (unlistedCount > 0) lines.push(translate('backup.refusedMore', { count: unlistedCount }));

  return (
    <>
      <ListRow
        title={translate('backup.refused', { count: records.length })}
        subtitle={translate('backup.refusedHint')}
        icon="cloud-offline-outline"
        hasChevron
        hasSeparator
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={translate('backup.refusedTitle')}
        message={lines.join('\n\n')}
        confirmLabel={translate('backup.retry')}
        onConfirm={() => {
          sheet.close();
          return runWithErrorToast(retryBackup);
        }}
      />
    </>
  );
}
