import type { ReactElement } from 'react';

import { getHouseStateName } from '../../components/dollhouse';
import { ScreenHeader } from '../../components/ui';
import type { HouseState } from '../../domain/houseState';
import type { LocalDate } from '../../domain/localDate';
import type { Streak } from '../../domain/streak';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../locales';
import { composeHomeSubtitle } from '../../locales/composeHomeSubtitle';
import { StreakChip } from './StreakChip';

type HomeHeaderProps = {
  houseState: HouseState;
  streak: Streak;
  hasRooms: boolean;
  isRestoring: boolean;
};

function getSubtitle({ streak, hasRooms, isRestoring }: HomeHeaderProps, today: LocalDate): string {
  if (isRestoring) return translate('backup.restoreSubtitle');
  if (!hasRooms) return translate('home.noRoomsSubtitle');
  return composeHomeSubtitle(streak.lastCleanedOn, today);
}

export function HomeHeader(props: HomeHeaderProps): ReactElement {
  const today = useToday();

  return (
    <ScreenHeader
      title={getHouseStateName(props.houseState)}
      subtitle={getSubtitle(props, today)}
      trailing={!props.isRestoring && <StreakChip streak={props.streak} />}
    />
  );
}
