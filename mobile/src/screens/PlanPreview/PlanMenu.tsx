import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeleteSheet } from '../../components/DeleteSheet';
import { ActionSheet, IconButton, type ActionSheetItem } from '../../components/ui';
import type { Plan } from '../../db/plans';
import { useDeletePlan } from '../../hooks/plans';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { ReportSheet } from './ReportSheet';

type PlanMenuProps = { plan: Plan };

export function PlanMenu({ plan }: PlanMenuProps): ReactElement {
  const navigation = useNavigation();
  const deletePlan = useDeletePlan();
  const menu = useSheetState();
  const deleteSheet = useSheetState();
  const reportSheet = useSheetState();

  const reportAction: ActionSheetItem = {
    icon: 'flag-outline',
    label: translate('planPreview.report.title'),
    onPress: reportSheet.open,
  };
  const actions: ActionSheetItem[] = [
    {
      icon: 'refresh-outline',
      label: translate('generation.regenerate.submit'),
      onPress: () => navigation.navigate('RegeneratePlan', { planId: plan.id }),
    },
    ...(plan.origin === 'generated' ? [reportAction] : []),
    {
      icon: 'trash-outline',
      label: translate('roomDetail.deletePlan'),
      isDestructive: true,
      onPress: deleteSheet.open,
    },
  ];

  async function deleteAndLeave(): Promise<void> {
    await deletePlan(plan.id);
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('common.moreOptions')}
        onPress={menu.open}
      />
      <ActionSheet isOpen={menu.isOpen} onClose={menu.close} title={plan.title} actions={actions} />
      <DeleteSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        name={plan.title}
        message={translate('roomDetail.deletePlanMessage')}
        onDelete={deleteAndLeave}
      />
      <ReportSheet
        key={reportSheet.key}
        isOpen={reportSheet.isOpen}
        onClose={reportSheet.close}
        plan={plan}
      />
    </>
  );
}
