import type { ReactElement } from 'react';

import { Icon, ListRow } from '../../components/ui';
import type { Streak } from '../../domain/streak';
import { useStreak } from '../../hooks/progress';
import { translate } from '../../locales';

type StreakRowProps = { currentWeekCount: number };

function formatBest({ current, best }: Streak): string | undefined {
  if (best === 1) return undefined;
  return current === best
    ? translate('celebration.bestYet')
    : translate('celebration.best', { count: best });
}

export function StreakRow({ currentWeekCount }: StreakRowProps): ReactElement | null {
  const { data: streak } = useStreak();
  if (!streak?.isActive) return null;

  return (
    <ListRow
      leading={<Icon name="sparkles" tone="highlight" />}
      title={translate('celebration.streak', { count: streak.current })}
      subtitle={
        currentWeekCount > 1
          ? translate('celebration.weekCount', { count: currentWeekCount })
          : undefined
      }
      value={formatBest(streak)}
    />
  );
}
