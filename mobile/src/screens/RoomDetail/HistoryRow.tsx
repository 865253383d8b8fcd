import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SessionThumbnails } from '../../components/photos/SessionThumbnails';
import { ListRow } from '../../components/ui';
import type { HistoryEntry } from '../../db/history';
import type { LocalDate } from '../../domain/localDate';
import { getDurationMinutes } from '../../domain/session';
import { translate } from '../../locales';
import { formatPastDay, joinFacts } from '../../locales/format';

type HistoryRowProps = { entry: HistoryEntry; today: LocalDate; hasSeparator: boolean };

export function HistoryRow({ entry, today, hasSeparator }: HistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const title = entry.isPlanDeleted ? translate('roomDetail.deletedPlan') : entry.planTitle;
  const openDetail = (): void => navigation.navigate('SessionDetail', { sessionId: entry.id });

  return (
    <ListRow
      title={title}
      subtitle={joinFacts(
        formatPastDay(entry.completedOn, today),
        translate('common.minutes', { count: getDurationMinutes(entry) }),
      )}
      trailing={<SessionThumbnails sessionId={entry.id} title={title} onPress={openDetail} />}
      onPress={openDetail}
      hasSeparator={hasSeparator}
    />
  );
}
