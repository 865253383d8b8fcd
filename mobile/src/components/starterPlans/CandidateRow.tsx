import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PlanCandidate } from '../../domain/planCandidates';
import { translate } from '../../locales';
import { joinFacts } from '../../locales/format';
import { useSessionLauncher } from '../session/SessionLauncherProvider';
import { StartButton } from '../StartButton';
import { ListRow } from '../ui';

type CandidateRowProps = {
  candidate: PlanCandidate;
  /** Appended to the step count and duration. */
  detail?: string | null;
  /** Replaces the step count, for a plan outside the room that the screen shows. */
  isRoomShown?: boolean;
};

/** Opens the plan's preview, or starts it. */
export function CandidateRow({
  candidate: { title, source, room, stepCount, totalMinutes },
  detail = null,
  isRoomShown = false,
}: CandidateRowProps): ReactElement {
  const navigation = useNavigation();
  const { launchSession } = useSessionLauncher();

  function openPreview(): void {
    if (source.type === 'plan') navigation.navigate('PlanPreview', { planId: source.planId });
    else navigation.navigate('StarterPreview', { starterId: source.starterId, roomId: room.id });
  }

  return (
    <ListRow
      title={title}
      subtitle={joinFacts(
        isRoomShown ? room.name : translate('common.steps', { count: stepCount }),
        translate('common.minutes', { count: totalMinutes }),
        detail,
      )}
      hasSeparator
      onPress={openPreview}
      trailing={<StartButton planTitle={title} onPress={() => launchSession(source)} />}
    />
  );
}
