import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Confetti } from '../../components/dollhouse';
import { ReminderOffer } from '../../components/reminders/ReminderOffer';
import { SessionLoader } from '../../components/session/SessionLoader';
import { Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { CelebrationActions } from './CelebrationActions';
import { CelebrationSummary } from './CelebrationSummary';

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
            <CelebrationSummary session={session} />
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
