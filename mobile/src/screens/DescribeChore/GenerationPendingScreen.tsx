import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Companion } from '../../components/companion';
import { Button, Screen, Text, useAnnouncement } from '../../components/ui';
import { translate } from '../../locales';
import { spacing } from '../../theme';
import { StepSkeleton } from './StepSkeleton';

type GenerationPendingScreenProps = {
  subject: string;
  onCancel: () => void;
  onWriteManually: () => void;
};

const COMPANION_SIZE = 168;
const PHASES = [
  { name: 'start', startMs: 0 },
  { name: 'middle', startMs: 3_000 },
  { name: 'end', startMs: 6_500 },
  { name: 'slow', startMs: 10_000 },
] as const;

export function GenerationPendingScreen({
  subject,
  onCancel,
  onWriteManually,
}: GenerationPendingScreenProps): ReactElement {
  const [phase, setPhase] = useState<(typeof PHASES)[number]['name']>('start');
  const isSlow = phase === 'slow';
  useAnnouncement(translate(isSlow ? 'generation.thinking.slow' : 'generation.thinking.title'));

  useEffect(() => {
    const timers = PHASES.map(({ name, startMs }) => setTimeout(() => setPhase(name), startMs));
    return () => timers.forEach(clearTimeout);
  }, []);

  return (
    <Screen
      hasGradient
      contentStyle={styles.content}
      footer={
        isSlow && (
          <>
            <Button
              variant="secondary"
              label={translate('generation.writeManually')}
              onPress={onWriteManually}
            />
            <Button variant="text" label={translate('common.cancel')} onPress={onCancel} />
          </>
        )
      }
    >
      <Companion pose="thinking" size={COMPANION_SIZE} />
      <Text variant="title" align="center">
        {translate('generation.thinking.title')}
      </Text>
      <Text variant="lead" align="center" numberOfLines={2}>
        {subject}
      </Text>
      <StepSkeleton />
      <Text tone="secondary" align="center">
        {translate(`generation.thinking.${phase}`)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
