import { useState, type ReactElement } from 'react';

import { SavePlanButton } from '../../components/generation/SavePlanButton';
import { useSessionLauncher } from '../../components/session/SessionLauncherProvider';
import { Button } from '../../components/ui';
import type { Plan } from '../../db/plans';
import { useUpdatePlan } from '../../hooks/plans';
import { translate } from '../../locales';

type PlanFooterProps = { plan: Plan; roomName: string };

export function PlanFooter({ plan, roomName }: PlanFooterProps): ReactElement {
  const { launchSession } = useSessionLauncher();
  const updatePlan = useUpdatePlan();
  const [wasDraft] = useState(plan.isDraft);

  return (
    <>
      <Button
        label={translate('common.start')}
        onPress={() => launchSession({ type: 'plan', planId: plan.id })}
      />
      {wasDraft && (
        <SavePlanButton
          roomName={roomName}
          isSaved={!plan.isDraft}
          onSave={() => updatePlan(plan.id, { isDraft: false })}
        />
      )}
    </>
  );
}
