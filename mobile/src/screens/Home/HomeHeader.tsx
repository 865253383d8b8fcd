import type { ReactElement } from 'react';

import { getHouseStateName } from '../../components/dollhouse';
import { ScreenHeader } from '../../components/ui';
import type { HouseState } from '../../domain/houseState';
import type { Streak } from '../../domain/streak';
import { translate } from '../../locales';
import { StreakChip } from './StreakChip';

type HomeHeaderProps = {
  houseState: HouseState;
  streak: Streak;
  hasRooms: boolean;
  isRestoring: boolean;
};

function getSubtitle({ houseState, streak, hasRooms, isRestoring }: HomeHeaderProps): string {
  if (isRestoring) return translate('backup.restoreSubtitle');
  if (!hasRooms) return translate('home.noRoomsSubtitle');
  if (!streak.isActive && streak.best > 0) return translate('home.welcomeBack');
  return translate(`home.stateSubtitles.${houseState}`);
}

export function HomeHeader(props: HomeHeaderProps): ReactElement {
  return (
    <ScreenHeader
      title={getHouseStateName(props.houseState)}
      subtitle={getSubtitle(props)}
      trailing={!props.isRestoring && <StreakChip streak={props.streak} />}
    />
  );
}
