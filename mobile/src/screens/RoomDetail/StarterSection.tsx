import type { ReactElement } from 'react';

import { BrowseStartersRow } from '../../components/starterPlans/BrowseStartersRow';
import { CandidateRow } from '../../components/starterPlans/CandidateRow';
import { SectionHeader } from '../../components/ui';
import { usePlanCandidates } from '../../hooks/suggestions';
import { translate } from '../../locales';

type StarterSectionProps = { roomId: string };

const PLAN_COUNT = 3;

/** The shortest starter plans of a room that has no plans. */
export function StarterSection({ roomId }: StarterSectionProps): ReactElement {
  const candidates = (usePlanCandidates().data ?? [])
    .filter(({ room, isGeneric }) => room.id === roomId && !isGeneric)
    .sort((first, second) => first.totalMinutes - second.totalMinutes)
    .slice(0, PLAN_COUNT);

  return (
    <>
      <SectionHeader title={translate('starterPlans.title')} />
      {candidates.map((candidate) => (
        <CandidateRow key={candidate.key} candidate={candidate} />
      ))}
      <BrowseStartersRow roomId={roomId} />
    </>
  );
}
