import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Companion } from '../../components/companion';
import { PlanFallbackScreen } from '../../components/generation/PlanFallbackScreen';
import { Screen, ScreenHeader, Text } from '../../components/ui';
import { getRegenerationText } from '../../domain/generation';
import { useGeneration } from '../../hooks/generation';
import { usePlan } from '../../hooks/plans';
import { useRooms } from '../../hooks/rooms';
import { useIsPro } from '../../hooks/subscription';
import { translate } from '../../locales';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { GenerationFooter } from './GenerationFooter';
import { GenerationNotice } from './GenerationNotice';
import { GenerationPendingScreen } from './GenerationPendingScreen';
import { useOpenLimitPaywall } from './useOpenLimitPaywall';

const COMPANION_SIZE = 140;

export function RegeneratePlanScreen({
  navigation,
  route,
}: StackScreenProps<'RegeneratePlan'>): ReactElement {
  const isPro = useIsPro();
  const planQuery = usePlan(route.params.planId);
  const roomsQuery = useRooms();
  const openPaywall = useOpenLimitPaywall();
  const generation = useGeneration(showPlan, openPaywall);

  function showPlan(planId: string): void {
    navigation.popTo('PlanPreview', { planId });
  }

  const plan = planQuery.data;
  const [initialUpdatedAt, setInitialUpdatedAt] = useState<number>();
  if (plan && initialUpdatedAt === undefined) setInitialUpdatedAt(plan.updatedAt);
  const hasLateResult = !!plan && !generation.isPending && plan.updatedAt !== initialUpdatedAt;

  // After a timeout the steps can still be replaced, and a second press would use quota again.
  useEffect(() => {
    if (hasLateResult) navigation.popTo('PlanPreview', route.params);
  }, [hasLateResult, navigation, route.params]);

  const room = roomsQuery.data?.find(({ id }) => id === plan?.roomId);
  if (!plan || !room) return <PlanFallbackScreen queries={[planQuery, roomsQuery]} />;

  if (generation.isPending) {
    return (
      <GenerationPendingScreen
        subject={plan.title}
        onCancel={navigation.goBack}
        onWriteManually={() => showPlan(plan.id)}
      />
    );
  }

  const input = { roomId: room.id, planId: plan.id, text: getRegenerationText(plan, room.name) };
  return (
    <Screen
      hasGradient
      header={<ScreenHeader onClose={navigation.goBack} />}
      hasFooterText
      footer={
        <GenerationFooter
          label={translate('generation.regenerate.submit')}
          blocker={generation.blocker}
          onPress={() => void generation.start(input)}
          onUpgrade={() => openPaywall(room.id)}
        />
      }
    >
      <View style={styles.introduction}>
        <Companion pose="idle" size={COMPANION_SIZE} />
        <Text variant="title" align="center">
          {translate('generation.regenerate.title', { title: plan.title })}
        </Text>
        <Text tone="secondary" align="center">
          {translate(isPro ? 'generation.regenerate.proMessage' : 'generation.regenerate.message')}
        </Text>
      </View>
      <GenerationNotice
        generation={generation}
        invalidOutputKey="generation.problem.invalidSteps"
        onWriteManually={() => showPlan(plan.id)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
