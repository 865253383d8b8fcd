import { useState, type ReactElement } from 'react';

import { useSessionLauncher } from '../../components/session/SessionLauncherProvider';
import { Button, useAnnouncement } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import type { Plan } from '../../db/plans';
import { useUpdatePlan } from '../../hooks/plans';
import { translate } from '../../locales';

type PlanFooterProps = { plan: Plan; roomName: string };

export function PlanFooter({ plan, roomName }: PlanFooterProps): ReactElement {
  const { launchSession } = useSessionLauncher();
  const updatePlan = useUpdatePlan();
  const runWithErrorToast = useErrorToast();
  // The save button remains after saving, so the second tap of a double tap cannot land on Start.
  const [hasSaveButton] = useState(plan.isDraft);
  const savedLabel = translate('planPreview.savedToRoom', { roomName });
  useAnnouncement(hasSaveButton && !plan.isDraft ? savedLabel : null);

  return (
    <>
      <Button
        label={translate('common.start')}
        onPress={() => launchSession({ type: 'plan', planId: plan.id })}
      />
      {hasSaveButton && (
        <Button
          variant="secondary"
          icon={plan.isDraft ? undefined : 'checkmark'}
          label={plan.isDraft ? translate('planPreview.saveToRoom', { roomName }) : savedLabel}
          isDisabled={!plan.isDraft}
          onPress={() => runWithErrorToast(() => updatePlan(plan.id, { isDraft: false }))}
        />
      )}
    </>
  );
}
