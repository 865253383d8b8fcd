import type { ReactElement } from 'react';

import { ListRow } from '../../components/ui';
import type { HistoryEntry } from '../../db/history';
import type { LocalDate } from '../../domain/localDate';
import { getDurationMinutes } from '../../domain/session';
import { translate } from '../../locales';
import { formatPastDay, joinFacts } from '../../locales/format';

type HistoryRowProps = { entry: HistoryEntry; today: LocalDate; hasSeparator: boolean };

export function HistoryRow({ entry, today, hasSeparator }: HistoryRowProps): ReactElement {
  return (
    <ListRow
      title={entry.isPlanDeleted ? translate('roomDetail.deletedPlan') : entry.planTitle}
      subtitle={joinFacts(
        formatPastDay(entry.completedOn, today),
        translate('common.minutes', { count: getDurationMinutes(entry) }),
      )}
      hasSeparator={hasSeparator}
    />
  );
}
