import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet, ConfirmSheet, IconButton, type ActionSheetItem } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import type { Plan } from '../../db/plans';
import { useDeletePlan } from '../../hooks/plans';
import { useSheetState } from '../../hooks/useSheetState';
import { translate } from '../../locales';
import { ReportSheet } from './ReportSheet';

type PlanMenuProps = { plan: Plan };

export function PlanMenu({ plan }: PlanMenuProps): ReactElement {
  const navigation = useNavigation();
  const deletePlan = useDeletePlan();
  const runWithErrorToast = useErrorToast();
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
      icon: 'sparkles-outline',
      label: translate('generation.regenerate.submit'),
      onPress: () => navigation.navigate('RegeneratePlan', { planId: plan.id }),
    },
    ...(plan.origin === 'generated' ? [reportAction] : []),
    {
      icon: 'trash-outline',
      label: translate('common.delete'),
      isDestructive: true,
      onPress: deleteSheet.open,
    },
  ];

  function confirmDeletion(): Promise<void> {
    return runWithErrorToast(async () => {
      await deletePlan(plan.id);
      deleteSheet.close();
      navigation.goBack();
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('common.moreOptions')}
        onPress={menu.open}
      />
      <ActionSheet isOpen={menu.isOpen} onClose={menu.close} title={plan.title} actions={actions} />
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        title={translate('planPreview.deleteTitle', { title: plan.title })}
        message={translate('planPreview.deleteMessage')}
        confirmLabel={translate('planPreview.deleteConfirm')}
        onConfirm={confirmDeletion}
        isDestructive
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
