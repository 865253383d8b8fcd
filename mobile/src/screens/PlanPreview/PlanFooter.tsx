import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSessionLauncher } from '../../components/session/SessionLauncherProvider';
import { Button, Icon, Text, useAnnouncement } from '../../components/ui';
import { useErrorToast } from '../../components/useErrorToast';
import type { Plan } from '../../db/plans';
import { useUpdatePlan } from '../../hooks/plans';
import { translate } from '../../locales';
import { sizes, spacing } from '../../theme';

type PlanFooterProps = { plan: Plan; roomName: string };

export function PlanFooter({ plan, roomName }: PlanFooterProps): ReactElement {
  const { launchSession } = useSessionLauncher();
  const updatePlan = useUpdatePlan();
  const runWithErrorToast = useErrorToast();
  const [wasDraft] = useState(plan.isDraft);
  const isNewlySaved = wasDraft && !plan.isDraft;
  const savedLabel = translate('planPreview.savedToRoom', { roomName });
  useAnnouncement(isNewlySaved ? savedLabel : null);

  return (
    <>
      <Button
        label={translate('common.start')}
        onPress={() => launchSession({ type: 'plan', planId: plan.id })}
      />
      {plan.isDraft && (
        <Button
          variant="secondary"
          label={translate('planPreview.saveToRoom', { roomName })}
          onPress={() => runWithErrorToast(() => updatePlan(plan.id, { isDraft: false }))}
        />
      )}
      {isNewlySaved && (
        <View style={styles.status}>
          <Icon name="checkmark-circle" tone="accent" />
          <Text tone="secondary" style={styles.label}>
            {savedLabel}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the save button, so the second tap of a double tap cannot land on Start.
  status: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
