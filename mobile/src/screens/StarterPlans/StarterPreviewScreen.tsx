import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Companion } from '../../components/companion';
import { PlanFallbackScreen } from '../../components/generation/PlanFallbackScreen';
import { SavePlanButton } from '../../components/generation/SavePlanButton';
import { StepNumber } from '../../components/generation/StepNumber';
import { useSessionLauncher } from '../../components/session/SessionLauncherProvider';
import { Button, ListRow, Screen, ScreenHeader, Text } from '../../components/ui';
import { findStarterPlan } from '../../domain/starterPlans';
import { useRoomPlans } from '../../hooks/plans';
import { useRooms } from '../../hooks/rooms';
import { useSaveStarterPlan } from '../../hooks/suggestions';
import { translate } from '../../locales';
import { formatStepSummary, joinFacts } from '../../locales/format';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing, useIsLargeText } from '../../theme';

const COMPANION_SIZE = 76;

/** Read-only, so looking at a starter plan stores nothing. */
export function StarterPreviewScreen({
  navigation,
  route: { params },
}: StackScreenProps<'StarterPreview'>): ReactElement {
  const rooms = useRooms();
  const roomPlans = useRoomPlans(params.roomId);
  const saveStarterPlan = useSaveStarterPlan();
  const { launchSession } = useSessionLauncher();

  const isLargeText = useIsLargeText();
  const plan = findStarterPlan(params.starterId);
  const room = rooms.data?.find(({ id }) => id === params.roomId);
  if (!plan || !room || !roomPlans.data) return <PlanFallbackScreen queries={[rooms, roomPlans]} />;

  return (
    <Screen
      header={<ScreenHeader title={translate('starterPlans.label')} onBack={navigation.goBack} />}
      footer={
        <>
          <Button
            label={translate('common.start')}
            onPress={() => launchSession({ type: 'starter', ...params })}
          />
          <SavePlanButton
            roomName={room.name}
            isSaved={roomPlans.data.some(({ starterId }) => starterId === plan.id)}
            onSave={() => saveStarterPlan(params)}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <View style={styles.labels}>
          <Text variant="title">{plan.title}</Text>
          <Text tone="secondary">{joinFacts(room.name, formatStepSummary(plan.steps))}</Text>
        </View>
        {!isLargeText && <Companion pose="idle" size={COMPANION_SIZE} />}
      </View>
      {plan.steps.map(({ text, estMinutes }, index) => (
        <ListRow
          key={text}
          leading={<StepNumber index={index} />}
          title={text}
          subtitle={translate('common.minutes', { count: estMinutes })}
          hasSeparator={index < plan.steps.length - 1}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingBottom: spacing.xs,
  },
  labels: { flex: 1, gap: spacing.xxs },
});
