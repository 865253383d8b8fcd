import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSessionLauncher } from '../../components/session/SessionLauncherProvider';
import { Button, ListRow, SectionHeader } from '../../components/ui';
import { searchPlans } from '../../domain/planSearch';
import { useRoomPlans } from '../../hooks/plans';
import { translate } from '../../locales';
import { formatStepSummary } from '../../locales/format';

type QuickStartListProps = { roomId: string; query: string };

const MAX_PLAN_COUNT = 5;

export function QuickStartList({ roomId, query }: QuickStartListProps): ReactElement | null {
  const navigation = useNavigation();
  const { launchSession } = useSessionLauncher();
  const savedPlans = useRoomPlans(roomId).data?.filter((plan) => !plan.isDraft) ?? [];
  const plans = searchPlans(savedPlans, query).slice(0, MAX_PLAN_COUNT);
  if (plans.length === 0) return null;

  return (
    <>
      <SectionHeader title={translate('generation.savedPlans')} />
      {plans.map(({ id: planId, title, steps }) => (
        <ListRow
          key={planId}
          title={title}
          subtitle={formatStepSummary(steps)}
          hasSeparator
          onPress={() => navigation.navigate('PlanPreview', { planId })}
          trailing={
            <Button
              size="small"
              variant="secondary"
              label={translate('common.start')}
              accessibilityLabel={translate('generation.startPlan', { title })}
              onPress={() => launchSession({ type: 'plan', planId })}
            />
          }
        />
      ))}
    </>
  );
}
