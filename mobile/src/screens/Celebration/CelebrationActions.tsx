import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ShareButton } from '../../components/sharing/ShareButton';
import { Button } from '../../components/ui';
import type { Session } from '../../db/sessions';
import { translate } from '../../locales';
import { spacing } from '../../theme';

type CelebrationActionsProps = { session: Session; onShowHome: () => void };

/** In a shorter window, stacked buttons would cover the streak and the new letter. */
const MIN_STACKED_HEIGHT = 760;

export function CelebrationActions({ session, onShowHome }: CelebrationActionsProps): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_STACKED_HEIGHT;

  return (
    <View style={[styles.actions, isCompact && styles.row]}>
      <Button
        label={translate('celebration.goHome')}
        onPress={onShowHome}
        style={isCompact && styles.fill}
      />
      <ShareButton session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  row: { flexDirection: 'row-reverse', alignItems: 'center' },
  fill: { flex: 1 },
});
