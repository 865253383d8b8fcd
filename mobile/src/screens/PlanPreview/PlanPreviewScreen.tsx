import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PlanFallbackScreen } from '../../components/generation/PlanFallbackScreen';
import { usePlan } from '../../hooks/plans';
import { useRooms } from '../../hooks/rooms';
import { translate } from '../../locales';
import type { StackScreenProps } from '../../navigation/routes';
import { PlanView } from './PlanView';

export function PlanPreviewScreen({
  navigation,
  route: { params },
}: StackScreenProps<'PlanPreview'>): ReactElement {
  const [createdPlanId, setCreatedPlanId] = useState('');
  const manualParams = 'roomId' in params ? params : null;
  const planQuery = usePlan('planId' in params ? params.planId : createdPlanId);
  const roomsQuery = useRooms();

  const plan = planQuery.data ?? null;
  const roomId = plan?.roomId ?? manualParams?.roomId;
  const room = roomsQuery.data?.find(({ id }) => id === roomId);
  if (!room) return <PlanFallbackScreen queries={[planQuery, roomsQuery]} />;

  function showCreatedPlan(planId: string): void {
    setCreatedPlanId(planId);
    // The chore text is now stored as the title, so Back skips the form that held it.
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'DescribeChore');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  const defaultTitle = translate('planPreview.defaultTitle', { roomName: room.name });
  return (
    <PlanView
      plan={plan}
      roomId={room.id}
      roomName={room.name}
      initialTitle={manualParams?.title || defaultTitle}
      onCreate={showCreatedPlan}
    />
  );
}
