import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoComparison } from '../../components/photos/PhotoComparison';
import { RoomComparison } from '../../components/session/RoomComparison';
import { SessionLoader } from '../../components/session/SessionLoader';
import { ShareButton } from '../../components/sharing/ShareButton';
import { Icon, ListRow, Screen, ScreenHeader, SectionHeader, Text } from '../../components/ui';
import type { Session } from '../../db/sessions';
import { countCompletedSteps, getDurationMinutes } from '../../domain/session';
import { useToday } from '../../hooks/useToday';
import { translate } from '../../locales';
import { formatPastDay, joinFacts } from '../../locales/format';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { PhotoRows } from './PhotoRows';

export function SessionDetailScreen({
  route,
  navigation,
}: StackScreenProps<'SessionDetail'>): ReactElement {
  const today = useToday();

  return (
    <SessionLoader sessionId={route.params.sessionId} onLeave={() => navigation.popToTop()}>
      {(session) => (
        <Screen
          header={
            <ScreenHeader
              onBack={navigation.goBack}
              trailing={<ShareButton session={session} size="small" />}
            />
          }
        >
          <PhotoComparison sessionId={session.id} fallback={<RoomComparison session={session} />} />
          <View style={styles.heading}>
            <Text variant="title">{session.planTitle}</Text>
            <Text tone="secondary">
              {joinFacts(
                session.completedOn && formatPastDay(session.completedOn, today),
                translate('common.steps', { count: countCompletedSteps(session) }),
                translate('common.minutes', { count: getDurationMinutes(session) }),
              )}
            </Text>
          </View>
          <PhotoRows sessionId={session.id} />
          <SectionHeader title={translate('photos.stepsTitle')} />
          <StepRows session={session} />
        </Screen>
      )}
    </SessionLoader>
  );
}

function StepRows({ session: { steps, outcomes } }: { session: Session }): ReactElement[] {
  return steps.map(({ text }, index) => {
    const isDone = outcomes[index] === 'done';
    const outcome = translate(isDone ? 'photos.stepDone' : 'photos.stepSkipped');
    return (
      <ListRow
        key={index}
        leading={
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isDone ? 'accent' : 'secondary'}
          />
        }
        title={text}
        value={isDone ? undefined : outcome}
        accessibilityLabel={joinFacts(text, outcome)}
        hasSeparator={index < steps.length - 1}
      />
    );
  });
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
