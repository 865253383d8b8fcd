import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInRequiredNotice } from '../../components/account/SignInRequiredNotice';
import { Companion } from '../../components/companion';
import { Text } from '../../components/ui';
import { useAccount } from '../../hooks/account';
import { translate } from '../../locales';
import { radii, spacing, useIsLargeText, useTheme } from '../../theme';
import { QuotaMeter } from './QuotaMeter';

const COMPANION_SIZE = 56;
/** An address has no spaces to wrap at. */
const MAX_EMAIL_FONT_SCALE = 1.4;

export function ProfileSection(): ReactElement {
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  const { email } = useAccount();

  return (
    <View style={styles.section}>
      <SignInRequiredNotice />
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <View style={styles.identity}>
          {!isLargeText && <Companion pose="idle" size={COMPANION_SIZE} />}
          <View accessible style={styles.labels}>
            <Text variant="secondary">{translate('settings.signedInAs')}</Text>
            <Text variant="rowStrong" maxFontSizeMultiplier={MAX_EMAIL_FONT_SCALE}>
              {email ?? translate('settings.appleAccount')}
            </Text>
          </View>
        </View>
        <QuotaMeter />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
});
