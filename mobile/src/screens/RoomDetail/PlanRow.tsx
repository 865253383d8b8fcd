import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeleteSheet } from '../../components/DeleteSheet';
import { RowActions } from '../../components/RowActions';
import { useSessionLauncher } from '../../components/session/SessionLauncherProvider';
import { ActionSheet, ListRow } from '../../components/ui';
import type { PlanSummary } from '../../db/plans';
import { isRecurrenceDays } from '../../domain/recurrence';
import { useDeletePlan } from '../../hooks/plans';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { formatStepSummary, joinFacts } from '../../locales/format';

type PlanRowProps = { plan: PlanSummary };

export function PlanRow({ plan }: PlanRowProps): ReactElement {
  const { id: planId, title, steps, completionCount, recurrenceDays } = plan;
  const navigation = useNavigation();
  const { launchSession } = useSessionLauncher();
  const deletePlan = useDeletePlan();
  const menu = useSheetState();
  const deleteSheet = useSheetState();

  function openPlan(): void {
    navigation.navigate('PlanPreview', { planId });
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={joinFacts(
          formatStepSummary(steps),
          completionCount > 0
            ? translate('roomDetail.completionCount', { count: completionCount })
            : null,
          isRecurrenceDays(recurrenceDays)
            ? translate(`recurrence.inlineLabels.${recurrenceDays}`)
            : null,
        )}
        hasSeparator
        onPress={openPlan}
        trailing={
          <RowActions
            start={{ planTitle: title, onPress: () => launchSession({ type: 'plan', planId }) }}
            secondaryAction={{
              icon: 'ellipsis-vertical',
              label: translate('roomDetail.planOptions', { title }),
              onPress: menu.open,
            }}
          />
        }
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={title}
        actions={[
          { icon: 'create-outline', label: translate('roomDetail.editPlan'), onPress: openPlan },
          {
            icon: 'refresh-outline',
            label: translate('roomDetail.regeneratePlan'),
            subtitle: translate('roomDetail.regeneratePlanHint'),
            onPress: () => navigation.navigate('RegeneratePlan', { planId }),
          },
          {
            icon: 'trash-outline',
            label: translate('roomDetail.deletePlan'),
            isDestructive: true,
            onPress: deleteSheet.open,
          },
        ]}
      />
      <DeleteSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        name={title}
        message={translate('roomDetail.deletePlanMessage')}
        onDelete={() => deletePlan(planId)}
      />
    </>
  );
}
