import type { ReactElement } from 'react';

import { BrowseStartersRow } from '../../components/starterPlans/BrowseStartersRow';
import { CandidateRow } from '../../components/starterPlans/CandidateRow';
import { SectionHeader } from '../../components/ui';
import { searchPlans } from '../../domain/planSearch';
import { usePlanCandidates } from '../../hooks/suggestions';
import { translate } from '../../locales';

type QuickStartListProps = {
  roomId: string;
  query: string;
  /** True above the room picker, where the selected room may be out of view. */
  isRoomShown?: boolean;
};

export function QuickStartList({
  roomId,
  query,
  isRoomShown = false,
}: QuickStartListProps): ReactElement {
  const candidates = usePlanCandidates().data ?? [];

  return (
    <>
      <SectionHeader title={translate('generation.savedPlans')} />
      {searchPlans(candidates, roomId, query).map((candidate) => (
        <CandidateRow
          key={candidate.key}
          candidate={candidate}
          isRoomShown={isRoomShown || candidate.room.id !== roomId}
          detail={
            candidate.source.type === 'starter' ? translate('starterPlans.inlineLabel') : null
          }
        />
      ))}
      <BrowseStartersRow roomId={roomId} hasSeparator />
    </>
  );
}
