import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Confetti } from '../../components/dollhouse';
import { NewLetterRow } from '../../components/letters/NewLetterRow';
import { PhotoComparison } from '../../components/photos/PhotoComparison';
import { ReminderOffer } from '../../components/reminders/ReminderOffer';
import { SessionLoader } from '../../components/session/SessionLoader';
import { Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { CelebrationActions } from './CelebrationActions';
import { CelebrationHeader } from './CelebrationHeader';
import { RoomComparison } from './RoomComparison';
import { StreakRow } from './StreakRow';

export function CelebrationScreen({
  route,
  navigation,
}: StackScreenProps<'Celebration'>): ReactElement {
  const showHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  return (
    <SessionLoader sessionId={route.params.sessionId} onLeave={showHome}>
      {(session) => (
        <View style={styles.container}>
          <Screen
            hasGradient
            footer={
              <>
                <CelebrationActions session={session} onShowHome={showHome} />
                <ReminderOffer sessionId={session.id} />
              </>
            }
            contentStyle={styles.content}
          >
            <CelebrationHeader session={session} />
            <PhotoComparison
              sessionId={session.id}
              fallback={<RoomComparison session={session} />}
            />
            <View>
              <StreakRow />
              <NewLetterRow sessionId={session.id} />
            </View>
          </Screen>
          <Confetti />
        </View>
      )}
    </SessionLoader>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { justifyContent: 'center', gap: spacing.md },
});
