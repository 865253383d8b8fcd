import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Companion } from '../../components/companion';
import { Text, useAnnouncement } from '../../components/ui';
import type { Session } from '../../db/sessions';
import { countCompletedSteps, getDurationMinutes } from '../../domain/session';
import { translate } from '../../locales';
import { composeCelebrationTitle } from '../../locales/composeCelebration';
import { joinFacts } from '../../locales/format';

type CelebrationHeaderProps = { session: Session; totalCount: number };

const COMPANION_HEIGHT_RATIO = 0.18;

export function CelebrationHeader({ session, totalCount }: CelebrationHeaderProps): ReactElement {
  const { height } = useWindowDimensions();
  const title = composeCelebrationTitle(session, totalCount);
  const result = translate('celebration.result', {
    steps: translate('common.steps', { count: countCompletedSteps(session) }),
    minutes: translate('celebration.minutes', { count: getDurationMinutes(session) }),
  });
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <Companion pose="celebrating" size={height * COMPANION_HEIGHT_RATIO} />
      <Text variant="display" align="center">
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {joinFacts(session.planTitle, result)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
